import {asTypedRate} from './chargeDraft';
import {useLocalQuery} from './localQuery';
import {chargeAmount, totalAmount} from '../../../contract/money.js';
import {listChargeItems} from '../database/charges';
import {gather} from '../rules/groups';

export const useChargeItems = () =>
  useLocalQuery(['chargeItems'], listChargeItems).data;

/** The item and rate of a charge form. A rate follows its item's default until one is typed. */
export const useItemChoice = entry => {
  const items = useChargeItems();
  const itemOf = code => items?.find(item => item.code === code);

  const chooseItem = itemCode => {
    const before = entry.latest.current;
    const oldName = itemOf(before.itemCode)?.name;
    const followsItem =
      'rate' in before && (before.wasDefaultRate || before.rate.trim() === '');
    entry.set({
      itemCode,
      // Text that starts with the old item's name was written about that item.
      ...(oldName &&
        before.description.startsWith(oldName) && {
          description: before.description
            .slice(oldName.length)
            .replace(/^[\s,:;–-]+/, ''),
        }),
      ...(followsItem && {
        rate: asTypedRate(itemOf(itemCode)?.defaultRate),
        wasDefaultRate: true,
      }),
    });
  };

  // A batch's charges are mostly alike, so each price is worked out once.
  const totalOf = charges => {
    const {defaultRate = null} = itemOf(entry.values.itemCode) ?? {};
    return totalAmount(
      gather(charges, ({quantity, rate}) => `${quantity} ${rate}`).map(
        alike => {
          const [{quantity, rate}] = alike;
          return chargeAmount(
            alike.length,
            chargeAmount(quantity, rate ?? defaultRate),
          );
        },
      ),
    );
  };

  return {
    items,
    totalOf,
    chooseItem,
    typeRate: rate => entry.set({rate, wasDefaultRate: false}),
  };
};
