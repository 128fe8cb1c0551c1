import {rmSync} from 'node:fs';
import {join} from 'node:path';

import {reverseCharges} from './charges';
import {peekSnapshot} from './importSnapshot';
import {sessionOf} from './runtime';
import {endSession, resumeSession, signIn, signOut} from './signIn';
import {shareStandIn} from '../../../backend/testing/standIn';
import {makeTempFolder} from '../../../backend/testing/tempFolder';
import {DAY_MS} from '../../../contract/limits';
import {besideFirstImport} from '../../testing/copies';
import {MARKED, markedStable} from '../../testing/markedPrices';
import {findStored} from '../../testing/storedBytes';
import {createTestPhone, failureOf} from '../../testing/testPhone';
import {listRefusedResends} from '../database/keptPackages';

const relay = shareStandIn();
let stable;
let folder;
let device;
let putBack;

const enter = username => signIn(device.runtime, stable.login(username));
const leave = () => signOut(device.runtime);
const reopen = () => {
  device.restart({keepsSession: false});
  return resumeSession(device.runtime);
};
const storedPrices = () => findStored(folder, MARKED);
const savedLogins = async () => JSON.parse(await device.keychain.read()).logins;
const billedRates = () => stable.received('charges').map(({rate}) => rate);
const restore = async () => {
  putBack();
  await new Promise(resolve => setTimeout(resolve, 10));
};
const failAt = isFatal => {
  device.onStatement = statement => {
    if (isFatal(statement)) {
      throw new Error('database or disk is full');
    }
  };
};

beforeEach(async () => {
  stable = relay.addStable(markedStable());
  putBack = stable.backUp();
  folder = makeTempFolder();
  device = createTestPhone(relay.url, {file: join(folder, 'copy.sqlite')});
  device.forgetsUsers = true;
  await enter('admin');
  await device.import();
  await device.addCharge({rate: MARKED.exportedRate});
  await device.export();
  await device.fillPrices();
  await device.addCharge({rate: MARKED.unexportedRate});
});
afterEach(() => {
  jest.restoreAllMocks();
  device.sqlite.close();
  rmSync(folder, {recursive: true});
});

test('signing out leaves no login, and no price but an unexported one', async () => {
  await reopen();
  expect(storedPrices()).toEqual(Object.keys(MARKED));
  await leave();
  expect(storedPrices()).toEqual(['unexportedRate']);
  expect(await savedLogins()).toEqual([]);

  await enter('staff');
  await device.export();
  expect(billedRates()).toEqual([MARKED.exportedRate, MARKED.unexportedRate]);
  await leave();
  expect(storedPrices()).toEqual([]);
  device.isOnline = false;
  expect(await failureOf(enter('staff'))).toBe('offline');
});

test('no hash of the password is stored', async () => {
  await device.runtime.logins.whenHashed();
  expect(await savedLogins()).toEqual([{session: sessionOf(device.runtime)}]);
});

test('a sealed package keeps its rates until it is settled', async () => {
  relay.failNext('POST /export', 'loseRequest');
  await failureOf(device.export());
  await leave();
  expect(storedPrices()).toEqual(['unexportedRate']);
  await enter('staff');
  await device.export();
  expect(billedRates()).toEqual([MARKED.exportedRate, MARKED.unexportedRate]);
});

test.each([
  ['another user signs in', () => enter('staff')],
  [
    'the relay ends the session',
    () => endSession(device.runtime, sessionOf(device.runtime)),
  ],
  [
    'the session expires while the app is closed',
    () => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);
      return reopen();
    },
  ],
  [
    'a demo has used the same storage',
    async () => {
      device.forgetsUsers = false;
      await enter('staff');
      await device.runtime.logins.whenHashed();
      device.forgetsUsers = true;
      await reopen();
    },
  ],
])('they also go when %s', async (name, happen) => {
  const {token, rateKey} = sessionOf(device.runtime);
  await happen();
  expect(storedPrices()).toEqual(['unexportedRate']);
  expect(await device.keychain.read()).not.toContain(token);
  expect(await device.keychain.read()).not.toContain(rateKey);
});

test('another stable finds nothing of the last one', async () => {
  const login = relay.addStable().login('staff');
  await signIn(device.runtime, login, async () => true);
  expect(storedPrices()).toEqual([]);
});

test.each(['import', 'fillPrices'])(
  'the next Admin’s %s gives the copy of a first import',
  async fetch => {
    await device.export();
    await device.import();
    await leave();
    await enter('admin');
    expect(await peekSnapshot(device.runtime)).toMatchObject({
      hasOfficeChanges: false,
    });
    await device[fetch]();
    const [copy, fresh] = await besideFirstImport(relay, stable, device);
    expect(copy).toEqual(fresh);
  },
);

test('after a restore, removed rates are billed as they were, whoever resends', async () => {
  await leave();
  await enter('staff');
  await device.export();
  const billed = billedRates();
  await leave();
  await restore();

  await enter('staff');
  await device.import();
  expect(billedRates()).toEqual(billed);
  expect(storedPrices()).toEqual([]);
});

test('a reversal’s rate is removed too, and comes back', async () => {
  await device.export();
  await device.fillPrices();
  await reverseCharges(device.runtime, [stable.received('charges')[0].id]);
  await device.export();
  const billed = billedRates();
  await leave();
  expect(findStored(folder, {...MARKED, credit: -MARKED.exportedRate})).toEqual(
    [],
  );
  await restore();
  await enter('admin');
  await device.export();
  expect(billedRates()).toEqual(billed);
});

test('a removed rate without a good receipt is refused, not billed at the default', async () => {
  device.sqlite.exec("UPDATE keptPackages SET receipt = 'AAAA' || receipt");
  await leave();
  await restore();
  await enter('admin');
  await device.export();
  expect(billedRates()).toEqual([MARKED.unexportedRate]);
  expect(await device.read(listRefusedResends)).toHaveLength(1);
});

test('a removal that is cut off at any statement is finished at the next start', async () => {
  let cuts = 0;
  for (let isCut = true; isCut; cuts += 1) {
    let left = cuts;
    failAt(() => left-- <= 0);
    await leave();
    isCut = left < 0;
    device.onStatement = null;
    await reopen();
    expect(sessionOf(device.runtime)).toBeNull();
    expect(storedPrices()).toEqual(['unexportedRate']);
    await enter('admin');
    await device.fillPrices();
    expect(storedPrices()).toEqual(Object.keys(MARKED));
  }
  expect(cuts).toBeGreaterThan(15);
});

test('while a removal fails, Login says so and only an Admin gets in', async () => {
  failAt(statement => statement === 'VACUUM');
  await leave();
  expect(device.runtime.account.getState().removal).toBe('failed');
  expect(await savedLogins()).toEqual([]);
  expect(await failureOf(enter('staff'))).toBe('diskFull');
  await enter('admin');
  await device.export();
  expect(billedRates()).toEqual([MARKED.exportedRate, MARKED.unexportedRate]);
});
