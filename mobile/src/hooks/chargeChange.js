import {useTranslation} from 'react-i18next';

import {draftOf, readTotal} from './chargeDraft';
import {useItemChoice} from './chargeItems';
import {useSlipQuestion} from './chargeSlips';
import {readNumbers, useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useRuntime, useSeesPrices} from './runtime';
import {splitEqually} from '../../../contract/apportion.js';
import {countDays} from '../../../contract/days.js';
import {pickFields} from '../../../contract/fields.js';
import {ownTextOf, withDays} from '../locales/chargeText';
import {changeCharges, findChargeProblems} from '../services/charges';

const QUESTIONED = ['horseId', 'itemCode', 'fromDate', 'date', 'quantity'];

/** What each charge is to get: the fields in `entered`, and the price on show. */
const readChanges = (charges, entered, shown) => {
  const isSplit = shown.mode === 'split';
  const hasOneRate = charges.every(({rate}) => rate === charges[0].rate);
  // The rate on show is the one meant, whether or not it was touched.
  const showsRate =
    'rate' in shown && !isSplit && (hasOneRate || 'rate' in entered);
  const fields = [
    ...QUESTIONED.filter(field => field in entered),
    ...(showsRate ? ['rate'] : []),
  ];
  const {values, problems} = readNumbers(pickFields(shown, fields), [
    'quantity',
    'rate',
  ]);
  const {total, problems: totalProblems = []} = isSplit
    ? readTotal(shown.total)
    : {};
  const rates = total === undefined ? [] : splitEqually(total, charges.length);
  const isReworded = ['description', 'itemCode', 'fromDate', 'date'].some(
    field => field in entered,
  );

  const changes = charges.map((charge, index) => {
    const change = {
      id: charge.id,
      ...values,
      ...(isSplit && {quantity: 1, rate: rates[index] ?? null}),
    };
    const text =
      'description' in entered ? shown.description : ownTextOf(charge);
    return {
      ...change,
      ...(isReworded && {description: withDays(text, {...charge, ...change})}),
    };
  });
  return {changes, problems: [...problems, ...totalProblems]};
};

/** The form that changes one unexported charge, or a whole batch. */
export const useChargeChange = (charges, onDone) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const seesPrices = useSeesPrices();
  const questionSlips = useSlipQuestion();
  const [first] = charges;
  const merged = changes =>
    changes.map((change, index) => ({...charges[index], ...change}));

  const save = async entered => {
    const shown = entry.latest.current;
    const {changes, problems} = readChanges(charges, entered, shown);
    const fields = Object.keys(changes[0]).filter(field => field !== 'id');
    problems.push(...findChargeProblems(merged(changes), fields));
    if (problems.length > 0) {
      return {problems};
    }
    if (QUESTIONED.some(field => field in entered)) {
      const answered = await questionSlips(merged(changes), {maySkip: false});
      if (!answered) {
        return undefined;
      }
      answered.forEach(({isMeantTwice}, index) =>
        Object.assign(changes[index], {isMeantTwice}),
      );
    }
    await changeCharges(runtime, changes, {
      wasDefaultRate: shown.mode !== 'split' && shown.wasDefaultRate,
    });
    postToast(t('charge.saved', {count: charges.length}));
    return {saved: true};
  };

  const initial = {
    ...(charges.length === 1 && pickFields(first, ['horseId', 'fromDate'])),
    ...draftOf(charges, seesPrices),
  };
  const entry = useEntry({initial, save, onSaved: onDone});
  useLeaveGuard(entry);
  const {values} = entry;
  const choice = useItemChoice(entry);

  const amountNow = () => {
    const changed = Object.keys(values).filter(
      field => values[field] !== initial[field],
    );
    const {changes, problems} = readChanges(
      charges,
      pickFields(values, changed),
      values,
    );
    return problems.length > 0 ? null : choice.totalOf(merged(changes));
  };

  return {
    ...entry,
    ...choice,
    /** The quantity follows the days. */
    setDays: days => {
      const {fromDate, date} = {...values, ...days};
      const count = countDays(fromDate, date);
      entry.set({...days, ...(count > 0 && {quantity: String(count)})});
    },
    dropsAdminsRate:
      !seesPrices &&
      charges.some(
        ({hasOwnRate, itemCode}) =>
          hasOwnRate && values.itemCode && itemCode !== values.itemCode,
      ),
    ...(seesPrices && {amount: amountNow()}),
  };
};
