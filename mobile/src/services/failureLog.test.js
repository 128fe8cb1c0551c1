import Big from 'big.js';

import {MOST_ENTRIES, createFailureLog} from './failureLog.js';
import {smallStable} from '../../../backend/testing/smallStable.js';
import {shareStandIn} from '../../../backend/testing/standIn.js';
import {importedPhone} from '../../testing/testPhone.js';
import {Failure} from '../failure.js';
import {signIn} from './signIn.js';

const relay = shareStandIn();
const RATE = 8642.97;

const memoryFile = (text = null) => {
  const file = {
    text,
    read: async () => file.text,
    write: async written => (file.text = written),
  };
  return file;
};

const thrownBy = async work => {
  try {
    await work();
  } catch (error) {
    return error;
  }
  throw new Error('Nothing was thrown');
};

/** Logs an error that `carries` each secret, and gives the entry. */
const logWithout = async (secrets, error, carries) => {
  const file = memoryFile();
  await createFailureLog(file).add('save', error);
  for (const secret of secrets.map(String)) {
    expect(carries).toContain(secret);
    expect(file.text).not.toContain(secret);
  }
  return JSON.parse(file.text)[0];
};

describe('keeps the cause and none of the values', () => {
  let stable;
  let phone;
  beforeEach(async () => {
    stable = relay.addStable(smallStable());
    phone = await importedPhone(relay, stable);
  });

  test('of a lost export, whose error holds the package and the token', async () => {
    await phone.addCharge({rate: RATE});
    relay.failNext('POST /export', 'loseRequest');
    const error = await thrownBy(phone.export);
    const {token} = phone.runtime.account.getState().session;
    const {causes} = await logWithout(
      [RATE, token, 'Wormer'],
      error,
      JSON.stringify(error.cause.config),
    );
    expect(causes).toEqual([
      'offline',
      'Error, ECONNRESET',
      'Error, ECONNRESET',
    ]);
  });

  test('of a lost sign-in, whose error holds the password', async () => {
    const login = {...stable.login('staff'), password: 'Sesame-Seed'};
    relay.failNext('POST /auth/login', 'loseRequest');
    const error = await thrownBy(() => signIn(phone.runtime, login));
    await logWithout(
      [login.password, login.serial],
      error,
      error.cause.config.data,
    );
  });

  test('of a refusal, which quotes the relay', async () => {
    relay.failNext('GET /snapshot', 503);
    const error = await thrownBy(phone.import);
    const {causes} = await logWithout(['Fault'], error, error.reason);
    expect(causes).toEqual(['relayDown, HTTP 503']);
  });

  test('of SQLite, which quotes the statement', async () => {
    const error = await thrownBy(() =>
      phone.read(sql => sql.get(`SELECT [${RATE}] FROM charges`)),
    );
    const {causes} = await logWithout([RATE], error, error.cause.message);
    expect(causes).toEqual(['storage', 'Error, no such column']);
  });
});

test('nothing is copied from a message, name, code or thrown value', async () => {
  const disguised = `Amber\n    at Amber (index.js:8642:97)`;
  for (const error of [
    new Error(disguised),
    Object.assign(new Error(), {name: 'Amber', code: 'Amber', status: 8642}),
    new Failure('recordRefused', {reason: disguised, cause: disguised}),
    {rate: RATE, name: 'Amber'},
  ]) {
    const carries = `${error.message} ${JSON.stringify(error)}`;
    await logWithout(['Amber', 8642], error, carries);
  }
});

test('an unforeseen error says where it arose, on V8 and on Hermes', async () => {
  const log = createFailureLog(memoryFile());
  await log.add('render', await thrownBy(() => new Big('12,50')));
  await log.add(
    'uncaught',
    Object.assign(new TypeError('undefined is not a function'), {
      stack: `TypeError: undefined is not a function
    at HorseRow (address at /data/app/index.android.bundle:1:70412)
    at map (native)
    at anonymous (address at /var/App.app/main.jsbundle:1:9)`,
    }),
  );
  const [hermes, v8] = await log.list();
  expect(hermes).toMatchObject({
    causes: ['TypeError, is not a function'],
    frames: ['HorseRow :1:70412', 'anonymous :1:9'],
  });
  expect(v8.causes).toEqual(['Error, [big.js]']);
  expect(v8.frames[0]).toMatch(/^parse :\d+:\d+$/);
});

test('it is bounded, counts repeats, skips what the user did, and outlives a restart', async () => {
  const file = memoryFile();
  const log = createFailureLog(file);
  for (let status = 400; status < 460; status++) {
    log.add('export', new Failure('refused', {status}));
    log.add('note', new Failure('offline'));
  }
  const endless = new Error();
  endless.cause = endless;
  log.add('save', endless);
  await log.add('import', new Failure('cancelled'));

  const entries = await createFailureLog(file).list();
  expect(entries).toHaveLength(MOST_ENTRIES);
  expect(entries.slice(0, 3)).toMatchObject([
    {stage: 'save', causes: Array(5).fill('Error')},
    {stage: 'note', count: 60},
    {stage: 'export', causes: ['refused, HTTP 459'], count: 1},
  ]);
});

test.each(['[{"time": "2027', '{}', '[null]'])(
  'a damaged file, %s, starts a new log',
  async text => {
    const log = createFailureLog(memoryFile(text));
    await log.add('uncaught', undefined);
    expect(await log.list()).toMatchObject([{causes: ['Error']}]);
  },
);

test('what a full disk refuses is still listed, and written when there is room', async () => {
  const file = memoryFile();
  jest.spyOn(file, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  const log = createFailureLog(file);
  await log.add('save', new Failure('diskFull'));
  expect(await log.list()).toMatchObject([{causes: ['diskFull']}]);
  await log.add('import', new Failure('offline'));
  expect(JSON.parse(file.text)).toHaveLength(2);
});
