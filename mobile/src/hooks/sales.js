import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {confirmAndRun, postFailure, postToast} from './feedback';
import {useRuntime} from './runtime';
import {lastSaleDay, withoutLastSale} from '../../../contract/shareHistory.js';
import {showCalendarDate} from '../locales/format';
import {showShares} from '../locales/phrases';
import {findSaleProblems, redateSale, takeBackSale} from '../services/horses';

const needsSaleDay = ({changeState, isSealed, ownerships}) =>
  ownerships.length > 0 && (changeState !== 'new' || isSealed);

/**
 * Gives the open question, and a function that asks it if a horse's `changes` may
 * be a sale. That resolves to `{soldOn}`, to `{}` for no sale, or to nothing if cancelled.
 */
export const useSaleQuestion = horse => {
  const [question, setQuestion] = useState(null);
  const ask = () =>
    new Promise(resolve => {
      const answer = sale => {
        setQuestion(null);
        resolve(sale);
      };
      setQuestion({
        findProblems: day => findSaleProblems(horse, day),
        onDay: soldOn => answer({soldOn}),
        onCorrection: () => answer({}),
        onClose: () => answer(),
      });
    });
  return [
    question,
    async changes => (changes.ownerships && needsSaleDay(horse) ? ask() : {}),
  ];
};

/** What can be done about the latest sale of a horse that has one. */
export const useLastSale = horse => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const day = lastSaleDay(horse);
  return {
    day,
    findProblems: date =>
      findSaleProblems(withoutLastSale(horse), date, {mayReplace: false}),
    redate: date =>
      redateSale(runtime, horse.id, date).then(
        () => postToast(t('sale.redated')),
        failure => postFailure('save', failure),
      ),
    takeBack: () =>
      confirmAndRun(
        {
          title: t('sale.takeBackTitle', {date: showCalendarDate(day)}),
          message: t('sale.takeBackMessage', {
            shares: showShares(horse.earlierShares.at(-1).ownerships),
          }),
          action: t('sale.takeBack'),
          done: t('sale.takenBack'),
        },
        () => takeBackSale(runtime, horse.id),
      ),
  };
};
