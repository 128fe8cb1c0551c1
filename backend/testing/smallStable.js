const horse = (id, name, details) => ({
  id,
  remoteId: id.toUpperCase(),
  name,
  foalYear: 2022,
  sex: 'gelding',
  colour: 'Bay',
  sire: 'Northern Tally',
  dam: 'Late Entry',
  location: 'Barn A',
  status: 'active',
  ...details,
});

const owner = (id, name, details) => ({
  id,
  remoteId: id.toUpperCase(),
  name,
  phone: '01632 960001',
  email: `${id}@example.com`,
  noteEmails: [],
  address1: '1 Gallops Road',
  address2: '',
  ...details,
});

export const LONG_OWNER_NAME =
  'The Very Long Name Partnership of Upper Fenwick '.repeat(2).slice(0, 90);

/** Every price holds 77, which nothing else here does, so a leak is easy to find. */
export const TELL_TALE = /77/;

/** A small snapshot with the awkward values that offices really hold. */
export const smallStable = overrides => ({
  snapshotId: 'small',
  createdAt: '2027-01-05T18:00:00Z',
  horses: [
    horse('amber', 'Amber Meridian', {sex: 'filly', balance: 2477.5}),
    horse('bold', "Bold O'Mara (IRE)", {
      sex: 'Rig',
      colour: null,
      balance: -177,
    }),
    horse('desert', 'Désert Vif', {
      sex: 'Mare',
      status: 'retired',
      balance: 7.77,
    }),
  ],
  owners: [
    owner('lark', 'Larkfield Racing', {
      noteEmails: ['notes@example.org'],
      balance: 1277.25,
    }),
    owner('oak', 'Hollow Oak Stud', {balance: 877}),
    owner('long', LONG_OWNER_NAME, {email: null, balance: 77}),
  ],
  ownerships: [
    {horseId: 'amber', ownerId: 'lark', sharePercent: 62.5},
    {horseId: 'amber', ownerId: 'oak', sharePercent: 37.5},
    {horseId: 'bold', ownerId: 'oak', sharePercent: 66.66},
    {horseId: 'bold', ownerId: 'long', sharePercent: 33.33},
  ],
  chargeItems: [
    {code: 'DAY', description: 'Training day', defaultRate: 77.25},
    {code: 'WORM', description: 'Wormer', defaultRate: 20},
  ],
  charges: [
    {
      id: 'december',
      horseId: 'amber',
      itemCode: 'DAY',
      date: '2026-12-31',
      quantity: 10,
      rate: 77.25,
      description: 'Training day',
      amount: 772.5,
    },
  ],
  ...overrides,
});
