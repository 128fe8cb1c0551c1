import {ask} from './feedback';
import {useRead} from './localQuery';
import {countDays} from '../../../contract/days.js';
import {showCalendarDate, showDays} from '../locales/format';
import {i18n} from '../locales/i18n';
import {showHorseOf} from '../locales/phrases';
import {USUAL_DELAY_DAYS, findSlips} from '../services/chargeSlips';

const {t} = i18n;
const MOST_NAMED = 5;

const describeDouble = ({other}) =>
  t(other.enteredBy ? 'slip.doubleBy' : 'slip.double', {
    horse: showHorseOf(other),
    item: other.itemName || other.itemCode,
    days: showDays(other),
    user: other.enteredBy,
  });

const describe = ({doubles, future, old, tooMany}) =>
  [
    ...doubles.slice(0, MOST_NAMED).map(describeDouble),
    doubles.length > MOST_NAMED &&
      t('slip.moreDoubles', {count: doubles.length - MOST_NAMED}),
    future && t('slip.future', {date: showCalendarDate(future.date)}),
    old &&
      t('slip.old', {date: showCalendarDate(old.date), days: USUAL_DELAY_DAYS}),
    tooMany &&
      t('slip.tooMany', {
        quantity: tooMany.quantity,
        count: countDays(tooMany.fromDate, tooMany.date),
      }),
  ].filter(Boolean);

/**
 * Gives a function that questions likely slips. It resolves to the charges to
 * save, each with `isMeantTwice`, or to nothing if the user goes back.
 */
export const useSlipQuestion = () => {
  const read = useRead();
  return async (charges, {maySkip}) => {
    const slips = await read(sql => findSlips(sql, charges));
    const doubled = new Set(slips.doubles.map(({charge}) => charge));
    const canSkip =
      maySkip && doubled.size > 0 && doubled.size < charges.length;
    const lines = describe(slips);
    const answer =
      lines.length === 0
        ? 'save'
        : await ask({
            title: t(doubled.size > 0 ? 'slip.doubleTitle' : 'slip.title'),
            message: lines.join('\n\n'),
            choices: [
              ...(canSkip ? [{key: 'skip', label: t('slip.skip')}] : []),
              {key: 'save', label: t('slip.saveAnyway'), look: 'outline'},
            ],
            cancelLabel: t('entry.keepEditing'),
          });
    return (
      answer &&
      charges
        .filter(charge => answer === 'save' || !doubled.has(charge))
        .map(charge => ({...charge, isMeantTwice: Number(doubled.has(charge))}))
    );
  };
};
