import {changeSettings} from '../../services/desk/settings.js';
import {addDeskStable, sharesOf} from '../../testing/deskStable.js';
import {signInAtDesk} from '../../testing/deskVisitor.js';
import {call, chargeOf, packageOf} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();
const deskOf = stable => signInAtDesk(relay.url, stable.login('admin'));
const wordsOf = async (stable, path = '/desk') =>
  (await (await deskOf(stable)).get(path)).words;
const move = (location, from) => ({
  horses: [
    {
      id: 'amber',
      changeState: 'modified',
      location,
      previous: {location: from},
    },
  ],
});

test('the steps are ticked as they are done, and then give way to what is waiting', async () => {
  const fresh = await wordsOf(relay.addStable());
  expect(fresh).toMatch(/Get going.*No phone has exported yet/);
  expect(fresh).not.toMatch(/Done|Waiting/);

  const stable = addDeskStable(relay);
  expect((await wordsOf(stable)).match(/\w+ Done/g)).toEqual([
    'owners Done',
    'horses Done',
    'items Done',
  ]);
  changeSettings(stable.db(), {name: 'Oak'});
  stable.charge({quantity: 100});
  const going = await wordsOf(stable);
  expect(going).not.toContain('Get going');
  expect(going).toContain('1 charge 2,000.00 before tax 20 Dec 2026');
});

test('exports read as words, newest first, with what they overwrote', async () => {
  const stable = addDeskStable(relay);
  stable.send(move('Barn A', null));
  stable.send(move('<b>Paddock', null));
  stable.send({
    owners: [{id: 'ann', changeState: 'new', name: 'Ann', phone: '0123'}],
    horses: [
      {
        id: 'bold',
        changeState: 'modified',
        ownerships: sharesOf({lark: 50, ann: 50}),
        earlierShares: [
          {until: '2026-12-14', ownerships: sharesOf({lark: 50, oak: 50})},
        ],
        previous: {
          ownerships: sharesOf({lark: 50, oak: 50}),
          earlierShares: [],
        },
      },
    ],
    notes: [
      {
        id: 'n',
        horseId: 'amber',
        subject: 'Galloped',
        recipients: ['a@example.com'],
      },
    ],
  });
  const {html, words} = await (await deskOf(stable)).get('/desk');
  expect(html).not.toContain('<b>');
  const places = [
    'admin exported 1 owner, 1 horse and 1 note',
    'Shares: Larkfield Racing 50%, Hollow Oak Stud 50% → Ann 50%, Larkfield Racing 50% From 15 Dec 2026 Ann',
    'Ann New owner Phone: 0123',
    'Amber Meridian Note Galloped · to 1 address',
    'Amber Meridian Overwritten Stable location: Barn A → <b>Paddock',
    'Amber Meridian Stable location: blank → Barn A',
  ].map(line => {
    expect(words).toContain(line);
    return words.indexOf(line);
  });
  expect(places).toEqual(places.toSorted((a, b) => a - b));
});

test('a batch and its warnings are summed up, and listed in full on request', async () => {
  const stable = addDeskStable(relay);
  const charges = Array.from({length: 500}, (_, index) =>
    chargeOf({batchId: 'b', horseId: index % 2 ? 'amber' : 'bold'}),
  );
  const {sequence} = stable.send({charges});
  const words = await wordsOf(stable);
  expect(words).toContain('Wormer · 2 horses 1 Jan 2027 20,000.00');
  expect(words).toContain('498 charges Warning Someone has already exported');
  expect(words.length).toBeLessThan(1500);

  const last = await wordsOf(stable, `/desk/exports/${sequence}?page=10`);
  expect(last.match(/2 × 20.00 40.00/g)).toHaveLength(98);
  expect(last).toContain('Page 10 of 10');
});

test('exports are paged, whatever the address asks for', async () => {
  const stable = addDeskStable(relay);
  for (let box = 1; box <= 9; box += 1) {
    stable.send(move(`Box ${box}`, `Box ${box - 1}`));
  }
  const {get} = await deskOf(stable);
  expect((await get('/desk?page=2')).words).toMatch(
    /→ Box 1 Previous Page 2 of 2/,
  );
  expect((await get('/desk?page=-1&page=x')).words).toContain('Page 1 of 2');
  expect((await get('/desk?page=99')).words).toContain('Past the last page');
  expect((await get('/desk/exports/x')).status).toBe(404);
});

test('a program’s stable sees its exports, and looking does not collect them', async () => {
  const stable = relay.addStable(smallStable());
  const {token} = stable.session('staff');
  await call(relay.url, 'POST /export', {
    token,
    body: packageOf({charges: [chargeOf()]}),
  });
  await wordsOf(stable);
  expect(await wordsOf(stable)).toMatch(
    /An accounting program is.*staff exported 1 charge.*Not collected yet/,
  );
  stable.exports();
  expect(await wordsOf(stable)).not.toMatch(/Not collected|Get going/);
});
