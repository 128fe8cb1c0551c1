import {LISTS} from '../../contract/fields.js';
import {mergeExported} from '../../contract/merge.js';
import {addMoney} from '../../contract/money.js';
import {divideCharge} from '../../contract/ownerParts.js';

// The least that an accounting program does with an export. Its "book" has the
// shape of a snapshot.

const sharesOf = (book, horseId) =>
  book.ownerships.filter(share => share.horseId === horseId);

const applyEdit = (book, kind, exported) => {
  const list = book[LISTS[kind]];
  const {id} = exported;
  let held = list.find(record => record.id === id);
  if (!held && exported.changeState !== 'new') {
    return [];
  }
  if (!held) {
    held = {id};
    list.push(held);
  }
  const {merged, overwritten} = mergeExported(
    kind,
    {...held, ownerships: sharesOf(book, id)},
    exported,
  );
  const {ownerships, ...profile} = merged;
  Object.assign(held, profile);
  held.remoteId ??= `${kind[0].toUpperCase()}-${id.slice(0, 8)}`;
  held.balance ??= 0;
  book.ownerships = [
    ...book.ownerships.filter(share => share.horseId !== id),
    ...ownerships.map(share => ({...share, horseId: id})),
  ];
  return overwritten.map(loss => ({kind, id, ...loss}));
};

const addToBalance = (records, id, amount) => {
  const record = records.find(candidate => candidate.id === id);
  if (record) {
    record.balance = addMoney(record.balance || 0, amount);
  }
};

export const postCharge = (book, charge) => {
  if (!book.charges.some(({id}) => id === charge.id)) {
    book.charges.push(charge);
  }
  const amount = charge.amount ?? 0;
  addToBalance(book.horses, charge.horseId, amount);
  const {earlierShares} =
    book.horses.find(({id}) => id === charge.horseId) ?? {};
  const shares = {earlierShares, ownerships: sharesOf(book, charge.horseId)};
  // A charge that cannot be divided stays on its horse's balance for someone to place.
  for (const part of divideCharge({...charge, amount}, shares) ?? []) {
    addToBalance(book.owners, part.ownerId, part.amount);
  }
};

// A restored relay may have forgotten the first.
const isSecondCredit = (book, {id, reverses}) =>
  reverses &&
  book.charges.some(other => other.reverses === reverses && other.id !== id);

/** Gives the values of the office's own that the export overwrote. */
export const applyExport = (book, exported) => {
  book.appliedThrough = exported.sequence;
  // After a restore of the relay, a package can come a second time.
  book.appliedPackages ??= [];
  if (book.appliedPackages.includes(exported.packageId)) {
    return [];
  }
  book.appliedPackages.push(exported.packageId);
  const overwritten = [
    ...exported.owners.flatMap(owner => applyEdit(book, 'owner', owner)),
    ...exported.horses.flatMap(horse => applyEdit(book, 'horse', horse)),
  ];
  for (const charge of exported.charges) {
    if (!isSecondCredit(book, charge)) {
      postCharge(book, charge);
    }
  }
  return overwritten;
};
