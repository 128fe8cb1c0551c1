import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ask} from './feedback';
import {useRead} from './localQuery';
import {addDays} from '../../../contract/days.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {findLastDayCharged} from '../database/charges';
import {showDays} from '../locales/format';
import {monthOf} from '../rules/dates';

/** From after its last day rate, or else the start of its last month, to the day it left. */
const findUnchargedDays = async (sql, {id, arrivedOn, leftOn}) => {
  const charged = await findLastDayCharged(sql, id);
  const start = charged ? addDays(charged, 1) : monthOf(leftOn).fromDate;
  const fromDate = arrivedOn > start ? arrivedOn : start;
  return fromDate <= leftOn && {fromDate, date: leftOn};
};

/**
 * A return replaces a horse's stay. Gives a function that first offers to charge
 * the rest of the earlier one, and resolves to whether `changes` may be saved now.
 */
export const useEarlierStayOffer = horse => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useRead();
  return async changes => {
    const isReturn =
      horse.leftOn &&
      changes.arrivedOn > horse.leftOn &&
      findEntryProblems('horse', horse, ['leftOn']).length === 0;
    const period =
      isReturn && (await read(sql => findUnchargedDays(sql, horse)));
    if (!period) {
      return true;
    }
    const answer = await ask({
      title: t('days.stayTitle'),
      message: t('days.stayMessage', {
        name: horse.name,
        days: showDays(period),
      }),
      choices: [
        {key: 'charge', label: t('days.chargeStay')},
        {key: 'save', label: t('days.skipStay'), look: 'outline'},
      ],
    });
    if (answer === 'charge') {
      navigation.navigate('ChargeEdit', {horseId: horse.id, period});
    }
    return answer === 'save';
  };
};
