import {useTranslation} from 'react-i18next';

import {readNumbers, useEntry} from './entry';
import {confirmAndRun, postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useFormSeed, useLocalQuery} from './localQuery';
import {useRuntime, useSeesPrices} from './runtime';
import {findEntryProblems} from '../../../contract/entries.js';
import {pickFields} from '../../../contract/fields.js';
import {chargeAmount, rateDigits} from '../../../contract/money.js';
import {
  findCharge,
  listChargeItems,
  listEnteredCharges,
} from '../database/charges';
import {today} from '../rules/dates';
import {asTypedNumber, readNumber} from '../rules/typedNumbers';
import {removeCharge, saveCharge} from '../services/charges';

export {isWaitingForAdmin} from '../database/pending';

export const useChargeList = () =>
  useLocalQuery(['charges'], listEnteredCharges);

export const useChargeSeed = ({id, horseId = ''}) =>
  useFormSeed(sql =>
    id
      ? findCharge(sql, id)
      : {horseId, date: today(), itemCode: '', quantity: 1, description: ''},
  );

// An office's default that could not be typed, such as a credit, is left blank,
// which stands for that default.
const asTypedRate = (rate = null) =>
  rate === null || findEntryProblems('charge', {rate}, ['rate']).length > 0
    ? ''
    : asTypedNumber(rateDigits(rate));

const totalOf = (typed, item) => {
  const {value: quantity = null} = readNumber('quantity', typed.quantity);
  const {value: rate, problem} = readNumber('rate', typed.rate);
  return problem
    ? null
    : chargeAmount(quantity, rate ?? item?.defaultRate ?? null);
};

export const useChargeEntry = (charge, onDone) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const seesPrices = useSeesPrices();
  const {data: items} = useLocalQuery(['chargeItems'], listChargeItems);
  const {id} = charge;
  const itemOf = code => items?.find(item => item.code === code);

  const entry = useEntry({
    initial: {
      horseId: charge.horseId,
      date: charge.date,
      itemCode: charge.itemCode,
      quantity: asTypedNumber(String(charge.quantity)),
      ...(seesPrices && {
        rate: asTypedRate(charge.rate),
        wasDefaultRate: Boolean(charge.wasDefaultRate),
      }),
      description: charge.description,
    },
    isNew: !id,
    onSaved: onDone,
    save: async entered => {
      const {wasDefaultRate, ...shown} = entry.latest.current;
      // The rate on show is the one meant, whether or not it was touched.
      const {values, problems} = readNumbers(
        pickFields(
          shown,
          Object.keys(shown).filter(
            field => field in entered || field === 'rate',
          ),
        ),
        ['quantity', 'rate'],
      );
      problems.push(
        ...findEntryProblems('charge', values, Object.keys(values)),
      );
      if (problems.length > 0) {
        return {problems};
      }
      const saved = await saveCharge(runtime, {
        id,
        changes: values,
        wasDefaultRate,
      });
      postToast(t('charge.saved'));
      return {saved};
    },
  });
  useLeaveGuard(entry);
  const {values} = entry;

  const chooseItem = itemCode => {
    const item = itemOf(itemCode);
    const isOwnText = ![itemOf(values.itemCode)?.name, ''].includes(
      values.description,
    );
    entry.set({
      itemCode,
      ...(!isOwnText && {description: item?.name ?? ''}),
      ...(seesPrices && {
        rate: asTypedRate(item?.defaultRate),
        wasDefaultRate: true,
      }),
    });
  };

  const remove = async () => {
    const question = {
      title: t('charge.deleteTitle'),
      message: t('charge.deleteMessage'),
      action: t('charge.delete'),
      done: t('charge.deleted'),
    };
    if (await confirmAndRun(question, () => removeCharge(runtime, id))) {
      entry.close();
    }
  };

  return {
    ...entry,
    items,
    chooseItem,
    typeRate: rate => entry.set({rate, wasDefaultRate: false}),
    remove,
    ...(seesPrices && {amount: totalOf(values, itemOf(values.itemCode))}),
  };
};
