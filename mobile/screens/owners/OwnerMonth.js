import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Loaded} from '../../components/feedback/Loaded';
import {MonthStepper} from '../../components/MonthStepper';
import {PagedSection} from '../../components/PagedSection';
import {Row} from '../../components/Row';
import {HeadingLine} from '../../components/Section';
import {useOwnerMonth} from '../../src/hooks/owners';
import {showAmount, showMonth} from '../../src/locales/format';
import {showName} from '../../src/locales/phrases';

/** For Admin: an owner's part of a month's charges. */
export const OwnerMonth = ({ownerId, navigation}) => {
  const {t} = useTranslation();
  const {month, stepMonth, query} = useOwnerMonth(ownerId);
  const ifAny = (words, count) => count > 0 && t(words, {count});

  const totalRow = estimate => ({
    title: t('estimate.title', {month: showMonth(estimate.month)}),
    titleVariant: 'strong',
    details: [t('estimate.hint')],
    highlight: ifAny('estimate.leftOut', estimate.leftOut),
    value: showAmount(estimate.amount),
  });
  const horseRow = ({id, name, count, amount, unpriced, undivided}) => ({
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
      <HeadingLine label={t('estimate.label')}>
        <MonthStepper month={month} onStep={stepMonth} />
      </HeadingLine>
      <Loaded query={query}>
        {estimate => (
          <PagedSection
            first={<Row {...totalRow(estimate)} />}
            records={estimate.horses}
            renderRow={horse => <Row key={horse.id} {...horseRow(horse)} />}
          />
        )}
      </Loaded>
    </View>
  );
};
