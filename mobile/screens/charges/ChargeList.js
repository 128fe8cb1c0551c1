import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChargeFilters} from './ChargeFilters';
import {lineRow} from './chargeRows';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {Outcome} from '../../components/feedback/Outcome';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {SectionHeading} from '../../components/Section';
import {formForLacking, useChargeList} from '../../src/hooks/chargeList';
import {
  showAmount,
  showCalendarDate,
  showMonth,
} from '../../src/locales/format';
import {showSomeNames} from '../../src/locales/phrases';
import {space} from '../../src/theme';

const Lacking = ({lacking, items, navigation}) => {
  const {t} = useTranslation();
  const {horseIds, itemCode, month, names} = lacking;
  const count = horseIds.length;
  const words = {
    item: items?.find(({code}) => code === itemCode)?.name ?? itemCode,
    month: showMonth(month),
  };
  return count === 0 ? (
    <Notice tone="success" text={t('month.noneLacking', words)} />
  ) : (
    <Notice
      text={t('month.lacking', {...words, count, names: showSomeNames(names)})}>
      <ActionButton
        look="compact"
        label={t('month.chargeLacking', {count})}
        onPress={() =>
          navigation.navigate('ChargeEdit', formForLacking(lacking))
        }
      />
    </Notice>
  );
};

const Tally = ({found}) => {
  const {t} = useTranslation();
  return (
    <View aria-live="polite" style={styles.tally}>
      <AppText variant="caption" color="muted">
        {t('count.charges', {count: found.count})}
      </AppText>
      {'amount' in found && (
        <AppText variant="figure">
          {t('month.total', {amount: showAmount(found.amount)})}
        </AppText>
      )}
    </View>
  );
};

const NoCharges = ({filter: {month, itemCode, typed}}) => {
  const {t} = useTranslation();
  if (itemCode || typed) {
    return (
      <Outcome
        icon="magnify"
        title={t('month.noMatch')}
        hint={t('month.noMatchHint')}
      />
    );
  }
  return (
    <Outcome
      icon="receipt-text-outline"
      title={
        month ? t('month.empty', {month: showMonth(month)}) : t('charge.empty')
      }
      hint={t(month ? 'month.emptyHint' : 'charge.emptyHint')}
    />
  );
};

export const ChargeList = ({navigation}) => {
  const {t} = useTranslation();
  const list = useChargeList();

  const renderRow = ({lines, filter}, line, index) => {
    const isUnderDate = filter.isWholeStable;
    return (
      <>
        {isUnderDate && line.date !== lines[index - 1]?.date && (
          <SectionHeading>{showCalendarDate(line.date)}</SectionHeading>
        )}
        <CardRow {...lineRow(line, navigation, {isUnderDate})} />
      </>
    );
  };

  return (
    <ScreenFrame title={t('list.charges')}>
      <Loaded query={list.query}>
        {found => (
          <ListPage
            heading={t('charge.heading')}
            add={{
              label: t('charge.add'),
              onPress: () => navigation.navigate('ChargeEdit', {}),
            }}
            controls={<ChargeFilters list={list} />}
            intro={
              <View style={styles.intro}>
                {found.count > 0 && <Tally found={found} />}
                {found.lacking && (
                  <Lacking
                    lacking={found.lacking}
                    items={list.items}
                    navigation={navigation}
                  />
                )}
              </View>
            }
            records={found.lines}
            filterKey={JSON.stringify([
              found.filter,
              !found.filter.isWholeStable && found.lines[0]?.id,
            ])}
            renderRow={(line, index) => renderRow(found, line, index)}
            onEndReached={list.showMore}
            empty={<NoCharges filter={found.filter} />}
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  intro: {gap: space.sm, paddingBottom: 10},
  tally: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
