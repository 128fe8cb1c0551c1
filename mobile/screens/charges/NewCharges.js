import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  AmountRow,
  DescriptionField,
  ItemField,
  ModeChips,
  QuantityField,
  RateField,
  TotalField,
} from './ChargeFields';
import {ChooseHorses} from './ChooseHorses';
import {DayPlan} from './DayPlan';
import {ActionButton} from '../../components/ActionButton';
import {DateField} from '../../components/fields/DateField';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {FieldPair} from '../../components/fields/FieldPair';
import {HorseField} from '../../components/fields/HorseField';
import {FormPage} from '../../components/layout/FormPage';
import {PagedSection} from '../../components/PagedSection';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useNewCharges} from '../../src/hooks/newCharges';
import {joinDetails, showAmount} from '../../src/locales/format';
import {showName} from '../../src/locales/phrases';
import {space} from '../../src/theme';

const NAMES_SHOWN = 2;

const Horses = ({entry}) => {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const {horseIds, isSeveral} = entry.values;
  const choose = () => setIsChoosing(true);
  const names = horseIds
    .slice(0, NAMES_SHOWN)
    .map(id => showName(entry.nameOf(id)));
  const more =
    horseIds.length > NAMES_SHOWN ? ` +${horseIds.length - NAMES_SHOWN}` : '';

  return (
    <>
      {isSeveral ? (
        <FieldFrame label={t('chargeForm.horses')} {...entry.place('horseIds')}>
          <Section>
            <Row
              title={t('count.horses', {count: horseIds.length})}
              details={[names.join(', ') + more]}
              onPress={choose}
            />
          </Section>
        </FieldFrame>
      ) : (
        <>
          <HorseField
            {...entry.place('horseIds')}
            value={horseIds[0] ?? ''}
            onChange={id => entry.chooseHorses(id ? [id] : [], false)}
          />
          <ActionButton
            look="compact"
            icon="checkbox-multiple-marked-outline"
            label={t('chargeForm.several')}
            onPress={choose}
            style={styles.several}
          />
        </>
      )}
      {isChoosing && (
        <ChooseHorses
          horseIds={horseIds}
          onDone={ids => {
            setIsChoosing(false);
            entry.chooseHorses(ids, ids.length > 1);
          }}
        />
      )}
    </>
  );
};

const SplitParts = ({entry}) => (
  <PagedSection
    records={entry.lines}
    renderRow={({horseId, rate = null}) => (
      <Row
        key={horseId}
        title={showName(entry.nameOf(horseId))}
        value={showAmount(rate)}
      />
    )}
  />
);

export const NewCharges = ({seed, onSaved}) => {
  const {t} = useTranslation();
  const entry = useNewCharges(seed, onSaved);
  const {mode, isSeveral} = entry.values;
  const seesPrices = 'rate' in entry.values;
  const count = entry.lines.length;
  const date = <DateField label={t('field.date')} {...entry.bind('date')} />;
  const rate = seesPrices && <RateField entry={entry} />;

  return (
    <FormPage
      entry={entry}
      submitLabel={
        count > 1
          ? joinDetails(
              t('chargeForm.saveSeveral', {count}),
              typeof entry.amount === 'number' && showAmount(entry.amount),
            )
          : undefined
      }
      secondary={{
        label: t('chargeForm.saveAndAdd'),
        onPress: entry.submitAndAdd,
      }}>
      <Horses entry={entry} />
      <ItemField entry={entry} />
      <ModeChips
        entry={entry}
        labels={{
          each: isSeveral ? 'chargeForm.each' : 'chargeForm.once',
          split: isSeveral && seesPrices && 'chargeForm.split',
          days: 'chargeForm.days',
        }}
      />
      {mode === 'each' && (
        <FieldPair>
          <QuantityField entry={entry} />
          {rate || date}
        </FieldPair>
      )}
      {mode === 'each' && seesPrices && (
        <>
          <View style={styles.amount}>
            <AmountRow entry={entry} />
          </View>
          {date}
        </>
      )}
      {mode === 'split' && (
        <FieldPair>
          {date}
          <TotalField entry={entry} />
        </FieldPair>
      )}
      {mode === 'days' && (
        <>
          <FieldPair>
            <DateField
              label={t('field.fromDate')}
              {...entry.bind('firstDay')}
            />
            <DateField label={t('chargeForm.to')} {...entry.bind('lastDay')} />
          </FieldPair>
          {rate}
        </>
      )}
      <DescriptionField entry={entry} />
      <View style={styles.end}>
        {mode === 'days' && <DayPlan entry={entry} />}
        {mode === 'days' && <AmountRow entry={entry} />}
        {mode === 'split' && <SplitParts entry={entry} />}
      </View>
    </FormPage>
  );
};

const styles = StyleSheet.create({
  several: {marginBottom: space.md},
  amount: {paddingBottom: space.lg},
  end: {gap: space.lg, paddingTop: space.xs},
});
