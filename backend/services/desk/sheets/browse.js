import {groupBy} from '../../../../contract/groups.js';
import {searchKeyOf} from '../../../../contract/nameKeys.js';
import {findRecords, listRecords} from '../../../database/records.js';
import {sortedBy, textOf} from '../books.js';
import {showShares} from '../wording.js';

const MOST_SHARES_SHOWN = 4;

const withShares = (db, horses) =>
  horses.map(horse => ({
    ...horse,
    owners: showShares(
      findRecords(db, 'ownerships', horse.id),
      id => findRecords(db, 'owners', id)[0]?.name,
      MOST_SHARES_SHOWN,
    ),
  }));

const withHorseCounts = (db, owners) => {
  const shares = groupBy(listRecords(db, 'ownerships'), ({ownerId}) => ownerId);
  return owners.map(owner => ({
    ...owner,
    horseCount: shares.get(owner.id)?.length ?? 0,
  }));
};

// A list is in the order of its first searched field.
const LISTS = {
  horses: {
    stored: 'horses',
    searched: ['name', 'sire', 'dam', 'location'],
    complete: withShares,
  },
  owners: {
    stored: 'owners',
    searched: ['name', 'email', 'phone'],
    complete: withHorseCounts,
  },
  items: {
    stored: 'chargeItems',
    searched: ['code', 'description'],
    complete: (db, items) => items,
  },
};

/** One page of the `records` that fit a search, how many were `found`, and the list's `total`. */
export const browseList = (db, {list, search, offset, limit}) =>
  db.read(() => {
    const {stored, searched, complete} = LISTS[list];
    const all = listRecords(db, stored);
    const key = searchKeyOf(search);
    const fits = text =>
      key ? searchKeyOf(text).includes(key) : text.includes(search);
    const found = search
      ? all.filter(record =>
          searched.some(field => fits(textOf(record[field]))),
        )
      : all;
    const page = sortedBy(found, searched[0]).slice(offset, offset + limit);
    return {
      records: complete(db, page),
      found: found.length,
      total: all.length,
    };
  });
