import {rmSync} from 'node:fs';

import {openRelay} from '../services/relay.js';
import {startCli} from '../testing/cli.js';
import {call, chargeOf, packageOf} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {createStableMaker} from '../testing/standIn.js';
import {makeTempFolder} from '../testing/tempFolder.js';

const dataDir = makeTempFolder();
let stored;
let addStable;
let server;
beforeAll(async () => {
  stored = openRelay({dataDir});
  addStable = await createStableMaker(stored);
  server = await startCli(['serve', '--data', dataDir]);
});
afterAll(async () => {
  await server.stop();
  stored.close();
  rmSync(dataDir, {recursive: true});
});

const exportFrom = (stable, charges = [chargeOf()]) =>
  call(server.url, 'POST /export', {
    ...stable.session('admin'),
    body: packageOf({charges}),
  });

test('stables whose data is locked hold up no other, and lose nothing', async () => {
  const locked = Array.from({length: 6}, () => addStable(smallStable()));
  const free = addStable(smallStable());
  locked.forEach(({serial}) => stored.stableDb(serial).exec('BEGIN IMMEDIATE'));
  const waiting = locked.flatMap(stable => [
    exportFrom(stable),
    exportFrom(stable),
  ]);

  expect((await exportFrom(free)).status).toBe(200);
  const snapshot = await call(
    server.url,
    'GET /snapshot',
    free.session('staff'),
  );
  expect(snapshot.json.charges).toHaveLength(2);

  locked.forEach(({serial}) => stored.stableDb(serial).exec('COMMIT'));
  await Promise.all(waiting);
  locked.forEach(stable => expect(stable.received('charges')).toHaveLength(2));
});

test('large bodies, and their refusals, cross between threads whole', async () => {
  const stable = addStable();
  const charges = Array.from({length: 6000}, () => chargeOf());
  await call(server.url, 'PUT /office/snapshot', {
    token: stable.officeKey,
    body: smallStable({charges}),
  });
  const invalid = [...charges.slice(0, 1000), chargeOf({quantity: 0})];
  expect(await exportFrom(stable, invalid)).toMatchObject({
    status: 422,
    json: {error: 'invalid', packageId: expect.any(String)},
  });
  const {json} = await call(server.url, 'GET /snapshot', {
    ...stable.session('admin'),
    headers: {'Accept-Encoding': 'identity'},
  });
  expect(json.charges).toEqual(charges);
});
