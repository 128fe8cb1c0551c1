import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {batchRow, memberRow} from './chargeRows';
import {ButtonRow} from '../../components/ButtonRow';
import {Loaded} from '../../components/feedback/Loaded';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow, Row} from '../../components/Row';
import {Section, SectionHeading} from '../../components/Section';
import {useChargeActions} from '../../src/hooks/chargeActions';
import {useBatch} from '../../src/hooks/charges';
import {space} from '../../src/theme';

const BatchActions = ({batch, navigation}) => {
  const {t} = useTranslation();
  const {batchId, reverses, pending, exported, reversed, isReversed} = batch;
  const {isAdmin, remove, reverse, enterAgain} = useChargeActions({batchId});
  const reversible = reverses ? 0 : exported - reversed;
  return (
    <ButtonRow
      buttons={[
        pending > 0 &&
          !reverses && {
            icon: 'pencil',
            label: t('batch.change', {count: pending}),
            onPress: () => navigation.push('ChargeEdit', {batchId}),
          },
        pending > 0 &&
          (isAdmin || !reverses) && {
            icon: 'delete-outline',
            label: t('charge.delete', {
              count: pending,
              context: reverses ? 'reversal' : undefined,
            }),
            onPress: remove,
          },
        isAdmin &&
          reversible > 0 && {
            icon: 'undo',
            label: t('reversal.reverse', {count: reversible}),
            onPress: reverse,
          },
        isAdmin &&
          isReversed && {
            icon: 'plus',
            label: t('reversal.again'),
            onPress: enterAgain,
          },
      ]}
    />
  );
};

// A batch can be deleted here, in its form, or horse by horse.
const useLeaveOnceGone = (batch, navigation) => {
  const isFocused = useIsFocused();
  const wasShown = useRef(false);
  useEffect(() => {
    if (batch) {
      wasShown.current = true;
    } else if (batch === null && wasShown.current && isFocused) {
      navigation.goBack();
    }
  }, [batch, isFocused, navigation]);
};

export const ChargeBatch = ({route, navigation}) => {
  const {t} = useTranslation();
  const {query, showMore} = useBatch(route.params.batchId);
  useLeaveOnceGone(query.data, navigation);
  return (
    <ScreenFrame title={t('batch.title')}>
      <Loaded query={query}>
        {batch => (
          <ListPage
            intro={
              <>
                <View style={styles.summary}>
                  <Section>
                    <Row {...batchRow(batch)} />
                  </Section>
                  <BatchActions batch={batch} navigation={navigation} />
                </View>
                <SectionHeading>{t('list.horses')}</SectionHeading>
              </>
            }
            records={batch.charges}
            renderRow={charge => (
              <CardRow {...memberRow(charge, batch, navigation)} />
            )}
            onEndReached={showMore}
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  summary: {gap: space.md, paddingBottom: space.lg},
});
