import {smallStable} from '../../backend/testing/smallStable.js';

/** Figures that nothing else in a device's storage would match. */
export const MARKED = {
  horseBalance: 731942.17,
  ownerBalance: 642853.29,
  defaultRate: 58317.43,
  officeRate: 47219.61,
  officeAmount: 94439.22,
  exportedRate: 36128.79,
  unexportedRate: 25937.83,
};

export const markedStable = () => {
  const stable = smallStable();
  stable.horses[0].balance = MARKED.horseBalance;
  stable.owners[0].balance = MARKED.ownerBalance;
  stable.chargeItems[0].defaultRate = MARKED.defaultRate;
  Object.assign(stable.charges[0], {
    quantity: 2,
    rate: MARKED.officeRate,
    amount: MARKED.officeAmount,
  });
  return stable;
};
