// An accounting program written from the manual alone. It shares no code with
// the relay, so that the two cannot agree on a mistake.

const PROFILE = {
  owners: ['name', 'phone', 'email', 'noteEmails', 'address1', 'address2'],
  horses: ['name', 'colour', 'location', 'ownerships'],
};

/** A value as users see it: without the office's spelling of a blank, or its order of shares. */
export const valueOf = (record, field) =>
  field === 'ownerships'
    ? (record.ownerships ?? [])
        .map(({ownerId, sharePercent}) => ({ownerId, sharePercent}))
        .sort((a, b) => a.ownerId.localeCompare(b.ownerId))
    : record[field] ?? '';

export const profileOf = (list, record) =>
  PROFILE[list].map(field => [field, valueOf(record, field)]);

const isSame = (first, second, field) =>
  JSON.stringify(valueOf(first, field)) ===
  JSON.stringify(valueOf(second, field));

export const openBooks = ({ownerships, ...snapshot}) => ({
  ...snapshot,
  horses: snapshot.horses.map(horse => ({
    ...horse,
    ownerships: ownerships.filter(share => share.horseId === horse.id),
  })),
  notes: [],
  appliedThrough: 0,
  appliedPackages: [],
  overwritten: [],
  ignored: [],
  secondCredits: [],
});

const applyRecord = (books, list, {previous, changeState, ...sent}) => {
  const held = books[list].find(({id}) => id === sent.id);
  if (!held && changeState === 'new') {
    books[list].push(sent);
    return;
  }
  for (const field of Object.keys(previous ?? sent)) {
    const {id} = sent;
    if (!held) {
      books.ignored.push({id, field, lost: valueOf(sent, field)});
      continue;
    }
    if (
      previous &&
      !isSame(held, previous, field) &&
      !isSame(held, sent, field)
    ) {
      books.overwritten.push({id, field, lost: valueOf(held, field)});
    }
    held[field] = sent[field];
  }
};

const postCharge = (books, charge) => {
  const isSecondCredit =
    charge.reverses &&
    books.charges.some(({reverses}) => reverses === charge.reverses);
  (isSecondCredit ? books.secondCredits : books.charges).push(charge);
};

export const applyToBooks = (books, exported) => {
  books.appliedThrough = exported.sequence;
  if (!books.appliedPackages.includes(exported.packageId)) {
    books.appliedPackages.push(exported.packageId);
    for (const list of Object.keys(PROFILE)) {
      exported[list].forEach(record => applyRecord(books, list, record));
    }
    exported.charges.forEach(charge => postCharge(books, charge));
    books.notes.push(...exported.notes);
  }
};

/** A charge that has been invoiced stays in the books and leaves the snapshot. */
export const snapshotOf = books => ({
  ...books,
  ownerships: books.horses.flatMap(({id, ownerships = []}) =>
    ownerships.map(share => ({...share, horseId: id})),
  ),
  charges: books.charges.filter(({isInvoiced}) => !isInvoiced),
});
