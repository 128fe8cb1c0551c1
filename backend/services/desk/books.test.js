import {readBooks, readHorses, readItems, readOwners} from './books.js';
import {changeRecords} from './changeRecords.js';
import {addDeskStable, sharesOf} from '../../testing/deskStable.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';
import {publishSnapshot} from '../publish.js';

const relay = shareStandIn();

const readAfresh = db => ({
  horses: readHorses(db),
  owners: readOwners(db),
  items: readItems(db),
});

test('the kept lists follow the desk and the phones, and read only what changed', () => {
  const stable = addDeskStable(relay);
  const db = stable.db();
  const before = readBooks(db);
  stable.send({
    horses: [
      {
        id: 'bold',
        ownerships: sharesOf({oak: 100}),
        previous: {ownerships: []},
      },
    ],
  });
  changeRecords(db, {
    chargeItems: [{code: 'DAY', description: 'Training day', defaultRate: 65}],
  });

  const after = readBooks(db);
  expect(after).toEqual(readAfresh(db));
  expect(after.horses.get('bold').ownerships).toEqual(sharesOf({oak: 100}));
  expect(after.items.get('DAY').defaultRate).toBe(65);
  expect(before.items.get('DAY').defaultRate).toBe(62);
  expect(after.horses.get('amber')).toBe(before.horses.get('amber'));
  expect(after.owners).toBe(before.owners);
});

test('they follow a change of shares alone', () => {
  const db = addDeskStable(relay).db();
  const ownerships = sharesOf({oak: 100});
  const amber = readBooks(db).horses.get('amber');
  expect(amber.ownerships).not.toEqual(ownerships);
  changeRecords(db, {horses: [{...amber, ownerships}]});
  expect(readBooks(db).horses.get('amber').ownerships).toEqual(ownerships);
});

test('they forget a change that was rolled back', () => {
  const db = addDeskStable(relay).db();
  const addAndFail = () => {
    changeRecords(db, {owners: [{id: 'undone', name: 'Undone'}]});
    readBooks(db);
    throw new Error('Cut off');
  };
  expect(() => db.write(addAndFail)).toThrow('Cut off');
  changeRecords(db, {owners: [{id: 'later', name: 'Later'}]});
  expect([...readBooks(db).owners.keys()]).toEqual(['lark', 'oak', 'later']);
});

test('they lose what a program removed', () => {
  const db = relay.addStable(smallStable()).db();
  readBooks(db);
  publishSnapshot(db, smallStable({horses: smallStable().horses.slice(0, 2)}));
  expect([...readBooks(db).horses.keys()]).toEqual(['amber', 'bold']);
});
