import {today} from './dates.js';

/**
 * The dates that change in a form when the status of a `saved` horse goes `from`
 * one `to` another. One that goes has its last day today, one that comes back
 * starts a new stay, and going back to the saved status undoes either.
 */
export const stayAfter = (saved, from, to) => {
  const isActive = to === 'active';
  if (isActive === (from === 'active')) {
    return {};
  }
  const {status, arrivedOn, leftOn} = saved;
  if (status === 'active') {
    return {leftOn: isActive ? leftOn : leftOn ?? today()};
  }
  return isActive ? {arrivedOn: today(), leftOn: null} : {arrivedOn, leftOn};
};
