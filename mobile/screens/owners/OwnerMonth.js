import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {MonthStepper} from '../../components/MonthStepper';
import {PagedSection} from '../../components/PagedSection';
import {Row} from '../../components/Row';
import {useOwnerMonth} from '../../src/hooks/owners';
import {showAmount, showMonth} from '../../src/locales/format';
import {showName} from '../../src/locales/phrases';
import {space} from '../../src/theme';

/** For Admin: an owner's part of a month's charges. */
export const OwnerMonth = ({ownerId, navigation}) => {
  const {t} = useTranslation();
  const {month, stepMonth, query} = useOwnerMonth(ownerId);
  const ifAny = (words, count) => count > 0 && t(words, {count});

  const totalRow = estimate => ({
    id: '',
    title: t('estimate.title', {month: showMonth(estimate.month)}),
    titleVariant: 'strong',
    details: [t('estimate.hint')],
    highlight: ifAny('estimate.leftOut', estimate.leftOut),
    value: showAmount(estimate.amount),
  });
  const horseRow = ({id, name, count, amount, unpriced, undivided}) => ({
    id,
    title: showName(name),
    details: [
      t('count.charges', {count}),
      ifAny('estimate.unpriced', unpriced),
      ifAny('estimate.undivided', undivided),
    ],
    value: showAmount(amount),
    onPress: () => navigation.navigate('HorseCharges', {id}),
  });

  return (
    <View>
      <View style={styles.head}>
        <AppText
          variant="label"
          color="muted"
          role="heading"
          style={styles.label}>
          {t('estimate.label')}
        </AppText>
        <MonthStepper month={month} onStep={stepMonth} />
      </View>
      <Loaded query={query}>
        {estimate => (
          <PagedSection
            records={[totalRow(estimate), ...estimate.horses.map(horseRow)]}
            renderRow={({id, ...row}) => <Row key={id} {...row} />}
          />
        )}
      </Loaded>
    </View>
  );
};

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', marginTop: -space.md},
  label: {flex: 1},
});
