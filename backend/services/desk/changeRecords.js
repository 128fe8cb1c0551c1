import {randomUUID} from 'node:crypto';

import {readSettings} from './settings.js';
import {mapValues} from '../../../contract/fields.js';
import {chargeAmount} from '../../../contract/money.js';
import {SNAPSHOT_LISTS} from '../../../contract/snapshot.js';
import {
  findPublish,
  rememberRate,
  replacePublish,
} from '../../database/records.js';
import {listWaiting, refreshWaiting} from '../../database/waiting.js';
import {claimOffice} from '../office.js';
import {storeDifferences} from '../recordDifferences.js';

/** A charge that came while its item had no rate takes the first one that the item gets. */
const priceWaitingCharges = (db, items) => {
  const rates = new Map(
    items
      .filter(({defaultRate}) => typeof defaultRate === 'number')
      .map(item => [item.code, item.defaultRate]),
  );
  rates.forEach((rate, code) => rememberRate(db, code, rate));
  return (rates.size > 0 ? listWaiting(db) : [])
    .map(({charge}) => charge)
    .filter(
      ({rate, amount, itemCode, quantity}) =>
        (rate ?? amount ?? null) === null &&
        rates.has(itemCode) &&
        typeof quantity === 'number',
    )
    .map(charge => {
      const rate = rates.get(charge.itemCode);
      return {...charge, rate, amount: chargeAmount(charge.quantity, rate)};
    });
};

/**
 * Stores whole records as the desk, all or none, for the phones' next import. Takes any
 * of `horses`, `owners` and `chargeItems`. A horse with `ownerships` gets those shares.
 */
export const changeRecords = (
  db,
  {horses = [], owners = [], chargeItems = []},
) =>
  db.write(() => {
    claimOffice(db, 'desk');
    const records = {
      horses,
      owners,
      chargeItems,
      charges: priceWaitingCharges(db, chargeItems),
    };
    const lists = mapValues(
      SNAPSHOT_LISTS,
      ({key}, list) =>
        new Map((records[list] ?? []).map(record => [record[key], [record]])),
    );
    for (const {id, ownerships} of horses.filter(horse => horse.ownerships)) {
      lists.ownerships.set(
        id,
        ownerships.map(share => ({...share, horseId: id})),
      );
    }
    const held = findPublish(db);
    // A change of price alone must not show to Staff, even as a new time.
    if (storeDifferences(db, lists, {isPartial: true}) || !held) {
      replacePublish(db, {
        snapshotId: randomUUID(),
        createdAt: new Date().toISOString(),
        horseBirthday: readSettings(db).horseBirthday,
        appliedThrough: held?.appliedThrough ?? 0,
      });
    }
    records.charges.forEach(({id}) => refreshWaiting(db, id));
  });
