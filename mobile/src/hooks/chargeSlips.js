import {ask} from './feedback';
import {useRead} from './localQuery';
import {countDays} from '../../../contract/days.js';
import {showCalendarDate, showDays} from '../locales/format';
import {i18n} from '../locales/i18n';
import {showHorseOf, showItemOf, showSomeNames} from '../locales/phrases';
import {gather} from '../rules/groups';
import {USUAL_DELAY_DAYS, findSlips} from '../services/chargeSlips';

const {t} = i18n;
const MOST_SENTENCES = 3;

const describeAlike = charges => {
  const [{enteredBy}] = charges;
  return t('slip.double', {
    count: charges.length,
    horses: showSomeNames(charges.map(showHorseOf)),
    item: showItemOf(charges[0]),
    days: showDays(charges[0]),
    by: enteredBy ? t('slip.by', {user: enteredBy}) : '',
  });
};

// Horses that one user charged for the same days share a sentence.
const describeDoubles = doubles => {
  const groups = gather(
    [...new Set(doubles.map(({other}) => other))],
    ({fromDate, date, enteredBy}) => `${fromDate} ${date} ${enteredBy}`,
  );
  const count = groups.slice(MOST_SENTENCES).flat().length;
  return [
    ...groups.slice(0, MOST_SENTENCES).map(describeAlike),
    count > 0 && t('slip.moreDoubles', {count}),
  ];
};

const describe = ({doubles, future, old, tooMany}) =>
  [
    ...describeDoubles(doubles),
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
