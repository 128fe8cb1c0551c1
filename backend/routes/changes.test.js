import {DAY_MS} from '../../contract/limits.js';
import {call, chargeOf, packageOf} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn} from '../testing/standIn.js';

const relay = shareStandIn();
let stable;
let book;
beforeEach(() => {
  book = smallStable({appliedThrough: 0});
  stable = relay.addStable(book);
});
afterEach(() => jest.restoreAllMocks());

const ask = (role, path, since = '') =>
  call(relay.url, `GET ${path}?since=${since}`, stable.session(role));
const fetchSince = async (role, since) =>
  (await ask(role, '/snapshot', since)).json;
const versionOf = async role => (await fetchSince(role)).version;

const filled = lists =>
  Object.fromEntries(
    Object.entries(lists ?? {}).filter(
      ([, list]) => Array.isArray(list) && list.length > 0,
    ),
  );
const changesIn = answer => ({
  records: filled(answer),
  removed: filled(answer.removed),
  prices: filled(answer.prices),
});
const NOTHING = {records: {}, removed: {}, prices: {}};

test('identical data changes no record, also with an export laid over it', async () => {
  const horses = [
    {
      id: 'amber',
      dam: 'New',
      ownerships: [],
      previous: {dam: '', ownerships: []},
    },
  ];
  await call(relay.url, 'POST /export', {
    ...stable.session('staff'),
    body: packageOf({horses, charges: [chargeOf()]}),
  });
  const version = await versionOf('admin');
  stable.publish({
    ...book,
    snapshotId: 'again',
    charges: book.charges.toReversed(),
  });
  const answer = await fetchSince('admin', version);
  expect(answer).toMatchObject({snapshotId: 'again', version});
  expect(changesIn(answer)).toEqual(NOTHING);
});

test('it gives what differs, the keys of what went, and a horse with all its shares', async () => {
  const version = await versionOf('admin');
  book.ownerships[0].sharePercent = 60;
  book.owners[1].phone = '1';
  book.owners[0].balance = 5;
  book.charges = [];
  stable.publish(book);
  expect(changesIn(await fetchSince('admin', version))).toEqual({
    records: {
      owners: [book.owners[1]],
      horses: [{...book.horses[0], earlierShares: [expect.any(Object)]}],
      ownerships: book.ownerships.slice(0, 2),
    },
    removed: {charges: ['december']},
    prices: {owners: [{id: 'lark', balance: 5}]},
  });
});

test('a change of price alone is invisible to Staff', async () => {
  const version = await versionOf('staff');
  const see = async () => {
    const answers = [
      await ask('staff', '/snapshot'),
      await ask('staff', '/snapshot', version),
      await ask('staff', '/status', version),
    ];
    return answers.map(({text, headers}) => [text, headers.get('etag')]);
  };
  const before = await see();
  book.horses[0].balance = 1;
  book.chargeItems[0].defaultRate = 2;
  book.charges[0].amount = 3;
  stable.publish(book);
  expect(await see()).toEqual(before);
});

test('after a Staff import, an Admin gets only the prices that differ', async () => {
  const priced = await versionOf('admin');
  book.horses[0].balance = 1;
  book.charges[0].quantity = 11;
  stable.publish(book);
  const {version} = await fetchSince('staff', priced);
  expect(changesIn(await fetchSince('admin', version))).toEqual({
    ...NOTHING,
    prices: {
      horses: [{id: 'amber', balance: 1}],
      charges: [{id: 'december', rate: 77.25, amount: 772.5}],
    },
  });
});

test('a version that the relay cannot place gets the whole snapshot', async () => {
  const isWhole = async since =>
    !('removed' in (await fetchSince('staff', since)));
  const publishOn = day => {
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(new Date().getTime() + day * DAY_MS);
    book.horses[0].location = `Day ${day}`;
    stable.publish(book);
    return versionOf('staff');
  };
  const restore = stable.backUp();
  const lost = await publishOn(0);
  restore();
  const old = await publishOn(1);
  expect([await isWhole('nonsense'), await isWhole(lost)]).toEqual([
    true,
    true,
  ]);

  const recent = await publishOn(2);
  await publishOn(91);
  expect(await isWhole(old)).toBe(false);
  await publishOn(93);
  expect([await isWhole(old), await isWhole(recent)]).toEqual([true, false]);
});

test('the status tells the office’s news from the phones’', async () => {
  const version = await versionOf('staff');
  const news = async () =>
    (await ask('staff', '/status', version)).json.snapshot;
  stable.publish({...book, snapshotId: 'same data'});
  expect(await news()).toMatchObject({
    hasChanges: false,
    hasOfficeChanges: false,
  });
  await call(relay.url, 'POST /export', {
    ...stable.session('staff'),
    body: packageOf({charges: [chargeOf()]}),
  });
  expect(await news()).toMatchObject({
    hasChanges: true,
    hasOfficeChanges: false,
  });
  stable.publish({...book, owners: []});
  expect(await news()).toMatchObject({hasOfficeChanges: true});
});
