import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {enteredChargeRow} from './chargeRows';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {DateField} from '../../components/fields/DateField';
import {FieldPair} from '../../components/fields/FieldPair';
import {HorseField} from '../../components/fields/HorseField';
import {NumberField} from '../../components/fields/NumberField';
import {SearchChoiceField} from '../../components/fields/SearchChoiceField';
import {TextField} from '../../components/fields/TextField';
import {FormPage} from '../../components/layout/FormPage';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useChargeEntry, useChargeSeed} from '../../src/hooks/charges';
import {showAmount} from '../../src/locales/format';
import {space} from '../../src/theme';

const ChargeForm = ({charge, onDone}) => {
  const {t} = useTranslation();
  const entry = useChargeEntry(charge, onDone);
  const {items, values} = entry;
  const itemOptions = useMemo(
    () =>
      (items ?? []).map(({code, name, searchKey}) => ({
        value: code,
        label: name,
        name,
        searchKey,
      })),
    [items],
  );
  const date = {label: t('field.date'), ...entry.bind('date')};

  return (
    <FormPage entry={entry}>
      <HorseField {...entry.bind('horseId')} />
      <DateField {...date} />
      <SearchChoiceField
        label={t('field.itemCode')}
        searchLabel={t('charge.findItem')}
        missingLabel={values.itemCode}
        options={itemOptions}
        {...entry.bind('itemCode')}
        onChange={entry.chooseItem}
      />
      <FieldPair>
        <NumberField
          name="quantity"
          label={t('field.quantity')}
          {...entry.bind('quantity')}
        />
        {'rate' in values && (
          <NumberField
            name="rate"
            label={t('field.rate')}
            placeholder={t('charge.defaultRate')}
            {...entry.bind('rate')}
            onChange={entry.typeRate}
          />
        )}
      </FieldPair>
      <TextField
        label={t('field.description')}
        limit={TEXT_LIMITS.charge.description}
        {...entry.bind('description')}
      />
      <View style={styles.end}>
        {items?.length === 0 && <Notice text={t('charge.noItems')} />}
        <Section>
          {'amount' in entry && (
            <Row title={t('charge.total')} value={showAmount(entry.amount)} />
          )}
        </Section>
        {charge.id && (
          <ActionButton
            look="danger"
            label={t('charge.delete')}
            onPress={entry.remove}
          />
        )}
      </View>
    </FormPage>
  );
};

const LockedCharge = ({charge}) => {
  const {t} = useTranslation();
  return (
    <Page>
      <Section>
        <Row {...enteredChargeRow(charge)} />
      </Section>
      <Notice text={t(`failure.${charge.exportState}`)} />
    </Page>
  );
};

export const ChargeEdit = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t(params.id ? 'charge.title' : 'charge.add')}>
      <Loaded query={useChargeSeed(params)}>
        {charge =>
          charge.id && charge.exportState !== 'pending' ? (
            <LockedCharge charge={charge} />
          ) : (
            <ChargeForm charge={charge} onDone={() => navigation.goBack()} />
          )
        }
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({end: {gap: space.lg}});
