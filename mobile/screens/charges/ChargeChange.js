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
import {ActionButton} from '../../components/ActionButton';
import {Notice} from '../../components/feedback/Notice';
import {DateField} from '../../components/fields/DateField';
import {FieldPair} from '../../components/fields/FieldPair';
import {HorseField} from '../../components/fields/HorseField';
import {FormPage} from '../../components/layout/FormPage';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useDeleteCharges} from '../../src/hooks/chargeActions';
import {useChargeChange} from '../../src/hooks/chargeChange';
import {space} from '../../src/theme';

const Days = ({entry}) => {
  const {t} = useTranslation();
  const field = (name, label) => (
    <DateField
      label={t(label)}
      {...entry.bind(name)}
      onChange={day => entry.setDays({[name]: day})}
    />
  );
  return (
    <FieldPair>
      {field('fromDate', 'field.fromDate')}
      {field('date', 'chargeForm.to')}
    </FieldPair>
  );
};

/** Changes one unexported charge, or what those of a batch have in common. */
export const ChargeChange = ({charges, onDone}) => {
  const {t} = useTranslation();
  const entry = useChargeChange(charges, onDone);
  const remove = useDeleteCharges(charges);
  const {mode} = entry.values;
  const isBatch = charges.length > 1;
  const seesPrices = 'rate' in entry.values;
  const varying = isBatch ? {placeholder: t('chargeForm.varies')} : {};

  return (
    <FormPage entry={entry}>
      {isBatch ? (
        <View style={styles.batch}>
          <Section>
            <Row
              title={t('count.charges', {count: charges.length})}
              details={[t('chargeForm.changesAll')]}
            />
          </Section>
        </View>
      ) : (
        <HorseField {...entry.bind('horseId')} />
      )}
      <ItemField entry={entry} />
      {entry.dropsAdminsRate && (
        <View style={styles.batch}>
          <Notice text={t('chargeForm.dropsRate')} />
        </View>
      )}
      {isBatch && seesPrices && mode !== 'days' && (
        <ModeChips
          entry={entry}
          labels={{each: 'chargeForm.each', split: 'chargeForm.split'}}
        />
      )}
      {mode === 'days' && !isBatch && <Days entry={entry} />}
      {mode === 'split' ? (
        <TotalField entry={entry} />
      ) : (
        <FieldPair>
          {!(mode === 'days' && isBatch) && (
            <QuantityField entry={entry} {...varying} />
          )}
          {seesPrices && <RateField entry={entry} {...varying} />}
        </FieldPair>
      )}
      {mode !== 'days' && (
        <DateField label={t('field.date')} {...entry.bind('date')} />
      )}
      <DescriptionField entry={entry} />
      <View style={styles.end}>
        <AmountRow entry={entry} />
        <ActionButton
          look="danger"
          label={t('charge.delete', {count: charges.length})}
          onPress={async () => (await remove()) && entry.close()}
        />
      </View>
    </FormPage>
  );
};

const styles = StyleSheet.create({
  batch: {paddingBottom: space.md},
  end: {gap: space.lg},
});
