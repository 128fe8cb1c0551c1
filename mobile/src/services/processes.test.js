import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, rmSync} from 'node:fs';
import {join} from 'node:path';

import {collectAll} from '../../../backend/services/collect';
import {openRelay} from '../../../backend/services/relay';
import {startCli} from '../../../backend/testing/cli';
import {smallStable} from '../../../backend/testing/smallStable';
import {
  createStableMaker,
  shareStandIn,
} from '../../../backend/testing/standIn';
import {makeTempFolder} from '../../../backend/testing/tempFolder';
import {listEnteredCharges} from '../../testing/copies';
import {
  createTestPhone,
  failureOf,
  importedPhone,
} from '../../testing/testPhone';

const relay = shareStandIn();
const folder = makeTempFolder();
afterAll(() => rmSync(folder, {recursive: true}));

const runPhoneProcess = async (options, env) => {
  const args = [
    'mobile/testing/phoneProcess.js',
    JSON.stringify({url: relay.url, ...options}),
  ];
  const child = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  const [code, signal] = await once(child, 'exit');
  return signal ?? code;
};

test('killing the app during an import leaves the old copy whole', async () => {
  const stable = relay.addStable(smallStable());
  const file = join(folder, 'killed.sqlite');
  const device = await importedPhone(relay, stable, 'admin', {file});
  await device.addCharge();
  const before = device.dump();

  // Larger than SQLite's cache, so that the half-done import reaches the file.
  const [charge] = smallStable().charges;
  const description = 'x'.repeat(1000);
  const charges = Array.from({length: 20000}, (_, id) => ({
    ...charge,
    description,
    id: `${id}`,
  }));
  stable.publish(smallStable({charges, horses: []}));

  for (const killAt of ['INTO charges', 'UPDATE syncMeta']) {
    expect(
      await runPhoneProcess({file, session: stable.session('admin'), killAt}),
    ).toBe('SIGKILL');
    expect(existsSync(`${file}-journal`)).toBe(true);
    expect(device.dump()).toEqual(before);
    expect(device.sqlite.pragma('integrity_check', {simple: true})).toBe('ok');
  }
  expect((await device.import({exportFirst: true})).lists.charges.total).toBe(
    20001,
  );
});

test('killing the relay during exports loses and doubles nothing', async () => {
  const dataDir = join(folder, 'relay');
  const stored = openRelay({dataDir});
  const stable = (await createStableMaker(stored))(smallStable());
  const sessions = ['admin', 'staff', 'staff'].map(stable.session);
  stored.close();

  let server = await startCli(['serve', '--data', dataDir]);
  const restart = () =>
    startCli(['serve', '--data', dataDir, '--port', new URL(server.url).port]);
  const devices = sessions.map(session => {
    const device = createTestPhone(server.url);
    device.become(session);
    return device;
  });

  const saved = [];
  for (const killAfter of [5, 12, 20]) {
    let exported = 0;
    const victim = server;
    await Promise.all(
      devices.map(async device => {
        do {
          saved.push(await device.addCharge());
          if (++exported === killAfter) {
            setTimeout(() => victim.stop('SIGKILL'), 1);
          }
        } while ((await failureOf(device.export())) === 'no failure');
      }),
    );
    await server.stop('SIGKILL');
    server = await restart();
  }
  await Promise.all(devices.map(device => device.export()));
  await server.stop();

  const final = openRelay({dataDir});
  const received = collectAll(final.stableDb(stable.serial)).flatMap(
    sent => sent.charges,
  );
  final.close();
  expect(received.map(({id}) => id).sort()).toEqual(saved.sort());
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a charge keeps its date in %s',
  async zone => {
    const stable = relay.addStable(smallStable());
    const file = join(folder, `${stable.serial}.sqlite`);
    expect(
      await runPhoneProcess(
        {file, session: stable.session('staff')},
        {TZ: zone},
      ),
    ).toBe(0);
    expect(stable.received('charges')).toMatchObject([{date: '2027-01-01'}]);
    expect(
      await createTestPhone(relay.url, {file}).read(listEnteredCharges),
    ).toMatchObject([{date: '2027-01-01'}]);
  },
);
