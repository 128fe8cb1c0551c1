import {smallStable} from './smallStable.js';

const broken = change => {
  const snapshot = smallStable();
  change(snapshot);
  return snapshot;
};

/** Each structural fault, with the words that must name it. Relay and phone both refuse them. */
export const BROKEN_SNAPSHOTS = [
  ['The snapshot: charges is missing', s => delete s.charges],
  ['The snapshot: horses must be a list', s => (s.horses = {})],
  ['The snapshot: snapshotId is missing', s => delete s.snapshotId],
  ['horses[0] (Amber Meridian): id is missing', s => delete s.horses[0].id],
  ['horses[0] (Amber Meridian): id is missing', s => (s.horses[0].id = '')],
  ['owners[1] (Hollow Oak Stud): id must be text', s => (s.owners[1].id = 7)],
  [
    'horses[2] (Désert Vif): id “amber” is repeated',
    s => (s.horses[2].id = 'amber'),
  ],
  [
    'owners[1] (Hollow Oak Stud): id “lark” is repeated',
    s => (s.owners[1].id = 'lark'),
  ],
  [
    'charges[1] (december): id “december” is repeated',
    s => s.charges.push(s.charges[0]),
  ],
  [
    'chargeItems[1] (DAY): code “DAY” is repeated',
    s => (s.chargeItems[1].code = 'DAY'),
  ],
  ['charges[0]: id is missing', s => delete s.charges[0].id],
  ['charges[0] must be an object', s => (s.charges[0] = null)],
  ['charges[0] must be an object', s => (s.charges[0] = 'text')],
  [
    'charges[0] (december): amount must be a number',
    s => (s.charges[0].amount = '772.50'),
  ],
  [
    'charges[0] (december): rate must be a number',
    s => (s.charges[0].rate = {}),
  ],
  [
    'charges[0] (december): rate must be a number',
    s => (s.charges[0].rate = true),
  ],
  [
    'charges[0] (december): quantity must be a number',
    s => (s.charges[0].quantity = 'ten'),
  ],
  [
    'horses[0] (Amber Meridian): balance must be a number',
    s => (s.horses[0].balance = '$5'),
  ],
  [
    'chargeItems[0] (DAY): defaultRate must be a number',
    s => (s.chargeItems[0].defaultRate = 'n/a'),
  ],
  ['ownerships[0]: ownerId is missing', s => delete s.ownerships[0].ownerId],
  ['ownerships[0]: horseId is missing', s => delete s.ownerships[0].horseId],
  [
    'ownerships[0]: sharePercent must be a number',
    s => (s.ownerships[0].sharePercent = '50%'),
  ],
].map(([message, change]) => [message, broken(change)]);
