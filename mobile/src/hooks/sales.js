import {useTranslation} from 'react-i18next';

import {confirmAndRun, postFailure, postToast} from './feedback';
import {useRuntime} from './runtime';
import {lastSaleDay, withoutLastSale} from '../../../contract/shareHistory.js';
import {showCalendarDate} from '../locales/format';
import {showShares} from '../locales/phrases';
import {findSaleProblems, redateSale, takeBackSale} from '../services/horses';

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
