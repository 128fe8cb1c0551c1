import {reverseCharges} from './charges';
import {signInAtDesk} from '../../../backend/testing/deskVisitor';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {DAY_MS} from '../../../contract/limits';
import {besideFirstImport, listEnteredCharges} from '../../testing/copies';
import {failureOf, importedPhone} from '../../testing/testPhone';
import {listRefusedResends} from '../database/keptPackages';

const relay = shareStandIn();
let stable;
let first;
let second;
let putBack;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  first = await importedPhone(relay, stable, 'admin');
  second = await importedPhone(relay, stable, 'staff');
  putBack = stable.backUp();
});
afterEach(() => jest.restoreAllMocks());

const restore = async () => {
  putBack();
  await new Promise(resolve => setTimeout(resolve, 10));
};
const exportCharge = async device => {
  const id = await device.addCharge();
  await device.export();
  return id;
};
const moveAmber = async (device, location) => {
  await device.import();
  await device.editHorse('amber', {location});
  await device.export();
};
const chargeIds = exports =>
  exports.flatMap(({charges}) => charges.map(({id}) => id));
const cursorOf = exports => exports.at(-1).sequence;

test('an import sends again what the relay lacks, in order, and says so', async () => {
  const ids = [
    await exportCharge(first),
    await exportCharge(first),
    await exportCharge(first),
  ];
  await moveAmber(first, 'Paddock');
  await restore();
  await first.import();
  await first.import();

  expect(chargeIds(stable.exports())).toEqual(ids);
  expect(stable.received('horses')).toMatchObject([{location: 'Paddock'}]);
  expect(await first.read(listEnteredCharges)).toHaveLength(3);
  expect((await first.remarks()).map(({code}) => code)).toEqual(
    Array(4).fill('resent'),
  );
});

test('a relay that has everything is not asked about each package', async () => {
  await exportCharge(first);
  await exportCharge(first);
  await first.import();
  expect(relay.requestsTo('POST /export/missing')).toEqual([]);
});

test('a resend whose answer is lost still reports the edit that gave way', async () => {
  await moveAmber(first, 'Paddock');
  await restore();
  await moveAmber(second, 'Walker');
  relay.failNext('POST /export', 'loseAnswer');
  expect(await failureOf(first.import())).toBe('offline');
  await first.import();
  await first.import();

  expect((await first.remarks()).map(({code}) => code)).toEqual([
    'resent',
    'laterEditStands',
  ]);
});

test('edits that first meet as resends, after two restores, are reported', async () => {
  await moveAmber(first, 'Paddock');
  await restore();
  await moveAmber(second, 'Walker');
  await restore();
  await first.import();
  await second.import();

  expect(await second.remarks()).toMatchObject([
    {code: 'resent'},
    {field: 'location', lost: 'Paddock', kept: 'Walker'},
  ]);
});

test('a resend that is cut off stops the import, and goes on next time', async () => {
  const ids = [await exportCharge(first), await exportCharge(first)];
  await restore();
  relay.failNext('POST /export', {hold: () => {}}, 'loseRequest');
  expect(await failureOf(first.import())).toBe('offline');
  expect(await first.read(listEnteredCharges)).toHaveLength(2);
  await first.import();
  expect(chargeIds(stable.exports())).toEqual(ids);
});

test.each(['before', 'after'])(
  'what the office had is not offered again, when it asks %s the phones return',
  async when => {
    await exportCharge(first);
    await exportCharge(second);
    const cursor = cursorOf(stable.exports());
    const uncollected = await exportCharge(first);
    await restore();

    if (when === 'before') {
      expect(stable.exports(cursor)).toEqual([]);
    }
    await second.import();
    await first.import();
    expect(chargeIds(stable.exports(cursor))).toEqual([uncollected]);
    // Also by an office that leaves invoiced charges out of its snapshot.
    stable.publish(smallStable({appliedThrough: cursor}));
    expect(chargeIds(stable.exports(cursor))).toEqual([uncollected]);
  },
);

test('a cursor from another restore does not hide what the office never had', async () => {
  const uncollected = await exportCharge(first);
  await restore();
  await exportCharge(second);
  const cursor = cursorOf(stable.exports());
  await restore();

  await first.import();
  await second.import();
  stable.exports(cursor);
  stable.publish(smallStable({appliedThrough: cursor}));
  expect(chargeIds(stable.exports(cursor))).toEqual([uncollected]);
});

test('nor does it hide the uncollected exports of a backup that is restored second', async () => {
  const uncollected = await exportCharge(first);
  const putLaterBack = stable.backUp();
  await restore();
  await exportCharge(second);
  const cursor = cursorOf(stable.exports());
  putLaterBack();

  stable.exports(cursor);
  stable.publish(smallStable({appliedThrough: cursor}));
  expect(chargeIds(stable.exports(cursor))).toEqual([uncollected]);
});

test('the desk names an edit that gave way while its package was in doubt', async () => {
  await moveAmber(first, 'Paddock');
  await restore();
  await exportCharge(second);
  const cursor = cursorOf(stable.exports());
  await restore();

  stable.exports(cursor);
  stable.publish(smallStable({appliedThrough: cursor}));
  await first.import();
  await moveAmber(second, 'Box 9');
  stable.publish(smallStable({appliedThrough: cursor}));

  await first.import();
  expect((await first.horse('amber')).location).toBe('Box 9');
  const desk = await signInAtDesk(relay.url, stable.login('admin'));
  const {words} = await desk.get('/desk');
  expect(words).toContain('a later one, which stands');
  expect(words).toMatch(/Paddock\W+Box 9/);
});

test('a package whose answer was never seen comes twice, under one id', async () => {
  await first.addCharge();
  relay.failNext('POST /export', 'loseAnswer');
  await failureOf(first.export());
  const [{packageId, sequence}] = stable.exports();
  await restore();
  await first.export();
  expect(stable.exports(sequence)).toMatchObject([{packageId}]);
});

test('a resent edit never replaces a later one', async () => {
  await moveAmber(first, 'Paddock');
  await moveAmber(second, 'Box 9');
  await restore();
  await second.import();
  await first.import();
  expect((await first.horse('amber')).location).toBe('Box 9');
  expect((await first.remarks())[1]).toMatchObject({
    code: 'laterEditStands',
    lost: 'Paddock',
    kept: 'Box 9',
  });

  stable.applyAndPublish();
  await second.import();
  expect((await second.horse('amber')).location).toBe('Box 9');
});

test('an edit and a charge take effect when their horse arrives', async () => {
  const horseId = await first.addHorse({name: 'Evening Ledger'});
  await first.export();
  await second.import();
  await second.editHorse(horseId, {colour: 'Grey'});
  await second.addCharge({horseId});
  await second.export();
  await restore();

  await second.import();
  await first.import();
  expect(stable.received('horses').at(-1)).toMatchObject({
    changeState: 'new',
    colour: 'Grey',
  });
  await second.import();
  expect((await second.horse(horseId)).colour).toBe('Grey');
  expect(await second.read(listEnteredCharges)).toMatchObject([
    {horseName: 'Evening Ledger'},
  ]);
  expect(await second.remarks()).toMatchObject([{code: 'resent'}]);
});

test('a refused resend is set aside and shown, blocks nothing, and an Admin can send it', async () => {
  first.become({...stable.session('admin'), rateKey: undefined});
  const refused = await first.addCharge({rate: 45.5});
  await first.export();
  const later = await exportCharge(first);
  await restore();
  // As when the backup has another rate key.
  first.sqlite.exec('UPDATE keptPackages SET receipt = NULL');

  first.become(stable.session('staff'));
  await first.import();
  expect(chargeIds(stable.offered())).toEqual([later]);
  expect(await first.read(listRefusedResends)).toMatchObject([
    {
      reason: expect.stringContaining('Only an Admin'),
      charges: [{horseName: 'Amber Meridian', date: '2027-01-01'}],
    },
  ]);
  const [copy, fresh] = await besideFirstImport(relay, stable, first);
  expect(copy).toEqual(fresh);

  first.become(stable.session('admin'));
  await first.export();
  expect(chargeIds(stable.offered())).toEqual([later, refused]);
  expect(await first.read(listRefusedResends)).toEqual([]);
});

test('a package is kept for 90 days', async () => {
  const ids = [];
  for (const day of [0, 2, 91]) {
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(new Date().getTime() + day * DAY_MS);
    first.become(stable.session('admin'));
    ids.push(await exportCharge(first));
  }
  await restore();
  await first.import();
  expect(chargeIds(stable.offered())).toEqual(ids.slice(1));
});

describe('a resend to a relay that knows only older prices', () => {
  const billed = () => stable.received('charges').map(({amount}) => amount);
  beforeEach(async () => {
    const book = smallStable();
    book.chargeItems[1].defaultRate = 25;
    book.charges[0].amount = 700;
    stable.publish(book);
  });

  test('is billed at the default that it first had', async () => {
    await exportCharge(second);
    await restore();
    await second.import();
    expect(billed()).toEqual([50]);
  });

  test('is credited as it first was, also ahead of its original', async () => {
    const id = await exportCharge(second);
    await first.import();
    await reverseCharges(first.runtime, [id, 'december']);
    await first.export();
    await restore();
    await first.import();
    expect(billed().sort()).toEqual([-50, -700]);
  });

  test('lends its receipt to no other charge', async () => {
    await exportCharge(second);
    await restore();
    second.sqlite.exec(
      "UPDATE keptPackages SET body = json_set(body, '$.charges[0].itemCode', 'DAY')",
    );
    await second.import();
    expect(billed()).toEqual([154.5]);
  });
});

test('a reversal that gave way to another does so again, though it is back first', async () => {
  second.become(stable.session('admin'));
  const [credit] = await reverseCharges(first.runtime, ['december']);
  await reverseCharges(second.runtime, ['december']);
  await first.export();
  await second.export();
  await restore();
  await second.import();
  await first.import();
  expect(chargeIds(stable.offered())).toEqual([credit]);
});
