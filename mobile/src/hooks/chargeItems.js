import {asTypedRate} from './chargeDraft';
import {useLocalQuery} from './localQuery';
import {listChargeItems} from '../database/charges';

/** The item and rate of a charge form. A rate follows its item's default until one is typed. */
export const useItemChoice = entry => {
  const {data: items} = useLocalQuery(['chargeItems'], listChargeItems);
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

  return {
    items,
    item: itemOf(entry.values.itemCode),
    chooseItem,
    typeRate: rate => entry.set({rate, wasDefaultRate: false}),
  };
};
