import {changeRecords} from '../../services/desk/changeRecords.js';
import {signInAtDesk} from '../../testing/deskVisitor.js';
import {
  hiddenFields,
  sampleSheet,
  sheetsOf,
  uploadForm,
} from '../../testing/sheets.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn({withMail: false});

const openDesk = async snapshot => {
  const stable = relay.addStable(snapshot);
  const visitor = await signInAtDesk(relay.url, stable.login('admin'));
  return {
    ...visitor,
    stored: sheetsOf(stable.db()),
    upload: content =>
      visitor.post('/desk/lists/horses/upload', uploadForm(content)),
    confirm: ({html}, fields) =>
      visitor.post('/desk/lists/horses/load', {
        ...hiddenFields(html),
        action: 'load',
        ...fields,
      }),
  };
};

test('an upload is stored only when confirmed, once, and by its own stable', async () => {
  const [desk, other] = [await openDesk(), await openDesk()];
  const check = await desk.upload(sampleSheet('horses-windows.csv'));
  expect(check.words).toContain('Not used: SILKS.');
  expect(desk.stored.horses()).toEqual([]);
  expect((await other.confirm(check)).status).toBe(410);
  expect((await desk.confirm(check)).words).toContain('Loaded: 3 new horses');
  expect((await desk.confirm(check)).words).toContain('no longer waiting');
  expect([desk, other].map(({stored}) => stored.horses().length)).toEqual([
    3, 0,
  ]);
});

test('the check is shown again if the lists or the matches have changed', async () => {
  const desk = await openDesk();
  const check = await desk.upload('Name,Box\n<b>Star,4');
  expect(check.html).not.toContain('<b>');
  expect((await desk.confirm(check, {column1: 'dam'})).status).toBe(409);
  await desk.stored.load('horses', 'Name,Box\n<b>Star,1');
  const again = await desk.confirm(check);
  expect(again.words).toMatch(/changed since the last check.* 1 → 4/);
  expect((await desk.confirm(again)).html).not.toContain('<b>');
  expect(desk.stored.horses()).toMatchObject([{location: '4'}]);
});

test('a cancelled, missing or oversized file loads nothing', async () => {
  const desk = await openDesk();
  const check = await desk.upload('Name\nStar');
  await desk.confirm(check, {action: 'cancel'});
  expect((await desk.confirm(check)).status).toBe(410);
  expect((await desk.post('/desk/lists/horses/upload', {})).words).toContain(
    'Choose a file',
  );
  expect((await desk.upload(Buffer.alloc(11 * 2 ** 20, 'a'))).words).toContain(
    'over 10 MB',
  );
  expect(desk.stored.horses()).toEqual([]);
});

test('a list is paged, searched and downloaded, and its template can be filled in', async () => {
  const {get, stored} = await openDesk();
  const names = Array.from({length: 60}, (_, index) => `Côte ${index + 10}`);
  const template = await get('/desk/lists/owners/template');
  await stored.load('owners', template.html + names.join('\n'));
  expect((await get('/desk/lists/owners?page=2')).words).toMatch(
    /As of Côte 60.*Page 2 of 2/,
  );
  expect((await get('/desk/lists/owners?search=cote+1')).words).toContain(
    '10 of 60 owners',
  );
  const {bytes} = await get('/desk/lists/owners/download');
  expect(await stored.load('owners', bytes)).toMatchObject({unchanged: 60});
});

test('items are added, edited and retired', async () => {
  const {post, get, stored} = await openDesk();
  const item = {code: 'VET', description: 'Vet visit', defaultRate: '£68'};
  await post('/desk/lists/items/add', item);
  const twin = await post('/desk/lists/items/add', {
    code: 'vet',
    defaultRate: '-1',
  });
  expect(twin.words).toMatch(/item VET already.*required.*cannot be a rate/);
  const long = {code: 'A&B', description: 'x'.repeat(99), defaultRate: 1.005};
  changeRecords(stored.db, {chargeItems: [long]});
  await post('/desk/lists/items/edit?code=A%26B', {
    ...long,
    defaultRate: '1.0050',
    status: 'retired',
  });
  expect(stored.items()).toMatchObject([
    {...long, status: 'retired'},
    {...item, defaultRate: 68, status: 'active'},
  ]);
  expect((await get('/desk/lists/items/edit?code=NONE')).status).toBe(404);
});

test('a program’s lists can be read but not changed', async () => {
  const desk = await openDesk(smallStable());
  const {words} = await desk.get('/desk/lists/items');
  expect(words).toContain('Wormer');
  expect(words).not.toMatch(/Add item|Upload/);
  expect((await desk.upload('Name\nStar')).status).toBe(409);
  expect(
    (await desk.post('/desk/lists/items/add', {code: 'A', description: 'B'}))
      .status,
  ).toBe(409);
});
