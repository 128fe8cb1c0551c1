import {rmSync, utimesSync, writeFileSync} from 'node:fs';

import {usualLastDay} from './days.js';
import {KEPT_DESKS, prepareDesks, prepareLatestDesks} from './preparing.js';
import {previewRun} from './preview.js';
import {stableFile} from '../../database/stableFiles.js';
import {addDeskStable} from '../../testing/deskStable.js';
import {createStableMaker} from '../../testing/standIn.js';
import {makeTempFolder} from '../../testing/tempFolder.js';
import {openRelay} from '../relay.js';

let dataDir;
let relay;
let addStable;
beforeEach(async () => {
  dataDir = makeTempFolder();
  relay = openRelay({dataDir});
  addStable = await createStableMaker(relay);
});
afterEach(async () => {
  await relay.close();
  rmSync(dataDir, {recursive: true});
});

test('a relay starts on the stables that were written last, and makes no database', async () => {
  const serials = Array.from({length: KEPT_DESKS + 1}, (_, age) => {
    const {serial} = addDeskStable({addStable});
    const file = stableFile(relay.stablesDir, serial);
    // A running relay writes to the log, and only now and then to the file.
    utimesSync(file, age + 1, age + 1);
    utimesSync(`${file}-wal`, 1000 - age, 1000 - age);
    return serial;
  });
  addStable();
  const run = jest.spyOn(relay, 'run');
  await prepareLatestDesks(relay);
  expect(run.mock.calls.map(([serial]) => serial)).toEqual(
    serials.slice(0, KEPT_DESKS),
  );
});

test('a prepared preview is not worked out again, until something changes', async () => {
  const stable = addDeskStable({addStable});
  const db = stable.db();
  const through = usualLastDay();
  stable.charge({date: through});
  await prepareDesks(relay, [stable.serial]);
  const get = jest.spyOn(db, 'get');
  const readsOfWaiting = () =>
    get.mock.calls.filter(([sql]) => sql.includes('FROM waiting')).length;

  expect(previewRun(db, {through}).chargeCount).toBe(1);
  expect(readsOfWaiting()).toBe(0);
  stable.charge({date: through});
  expect(previewRun(db, {through}).chargeCount).toBe(2);
  expect(readsOfWaiting()).toBe(1);
});

test('a damaged stable does not keep a relay from starting', async () => {
  const {serial} = addStable();
  writeFileSync(stableFile(relay.stablesDir, serial), 'Not a database');
  await expect(prepareLatestDesks(relay)).resolves.toBeUndefined();
  await expect(relay.run(serial, 'preparePreview')).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
});
