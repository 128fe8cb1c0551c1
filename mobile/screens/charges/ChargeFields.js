import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TEXT_LIMITS} from '../../../contract/limits.js';
import {Chip} from '../../components/Chip';
import {Notice} from '../../components/feedback/Notice';
import {NumberField} from '../../components/fields/NumberField';
import {SearchChoiceField} from '../../components/fields/SearchChoiceField';
import {TextField} from '../../components/fields/TextField';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {DAY_TEXT_LIMIT} from '../../src/locales/chargeText';
import {showAmount} from '../../src/locales/format';
import {space} from '../../src/theme';

// The parts that the forms for new and for saved charges share.

export const ItemField = ({entry}) => {
  const {t} = useTranslation();
  const {items} = entry;
  const chosen = entry.values.itemCode;
  const options = useMemo(
    () =>
      (items ?? [])
        .filter(({code, status}) => status !== 'retired' || code === chosen)
        .map(({code, name, searchKey}) => ({
          value: code,
          label: name,
          name,
          searchKey,
        })),
    [items, chosen],
  );
  return (
    <>
      <SearchChoiceField
        label={t('field.itemCode')}
        searchLabel={t('charge.findItem')}
        missingLabel={entry.values.itemCode}
        options={options}
        {...entry.bind('itemCode')}
        onChange={entry.chooseItem}
      />
      {items?.length === 0 && <Notice text={t('charge.noItems')} />}
    </>
  );
};

/** `labels` names the modes on offer. One alone is no choice, and does not show. */
export const ModeChips = ({entry, labels}) => {
  const {t} = useTranslation();
  const modes = Object.keys(labels).filter(mode => labels[mode]);
  return (
    modes.length > 1 && (
      <View
        role="radiogroup"
        aria-label={t('chargeForm.mode')}
        style={styles.chips}>
        {modes.map(mode => (
          <Chip
            key={mode}
            label={t(labels[mode])}
            isSelected={mode === entry.values.mode}
            onPress={() => entry.set({mode})}
          />
        ))}
      </View>
    )
  );
};

export const QuantityField = ({entry, ...field}) => (
  <NumberField
    name="quantity"
    label={useTranslation().t('field.quantity')}
    {...entry.bind('quantity')}
    {...field}
  />
);

export const RateField = ({entry, ...field}) => {
  const {t} = useTranslation();
  return (
    <NumberField
      name="rate"
      label={t('field.rate')}
      placeholder={t('charge.defaultRate')}
      {...entry.bind('rate')}
      onChange={entry.typeRate}
      {...field}
    />
  );
};

export const TotalField = ({entry}) => (
  <NumberField
    name="rate"
    label={useTranslation().t('charge.total')}
    {...entry.bind('total')}
  />
);

export const DescriptionField = ({entry}) => {
  const {t} = useTranslation();
  const {values} = entry;
  return (
    <TextField
      label={t('field.description')}
      hint={'rate' in values ? t('chargeForm.staffCanRead') : undefined}
      limit={
        values.mode === 'days' ? DAY_TEXT_LIMIT : TEXT_LIMITS.charge.description
      }
      {...entry.bind('description')}
    />
  );
};

export const AmountRow = ({entry}) => {
  const {t} = useTranslation();
  return (
    'amount' in entry && (
      <Section>
        <Row title={t('charge.total')} value={showAmount(entry.amount)} />
      </Section>
    )
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: space.md,
  },
});
