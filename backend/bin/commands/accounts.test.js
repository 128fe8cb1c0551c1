import {rmSync} from 'node:fs';

import {storeSettings} from '../../database/settings.js';
import {addStable} from '../../services/accounts.js';
import {openRelay} from '../../services/relay.js';
import {runCli} from '../../testing/cli.js';
import {smallStable} from '../../testing/smallStable.js';
import {createStableMaker} from '../../testing/standIn.js';
import {makeTempFolder} from '../../testing/tempFolder.js';

test('stables and users are listed, and a sign-out shows there', async () => {
  const dataDir = makeTempFolder();
  const relay = openRelay({dataDir});
  const {serial, session, db} = (await createStableMaker(relay))(smallStable());
  storeSettings(db(), {name: 'Oak Stables'});
  addStable(relay.db, 'A1');
  ['staff', 'staff', 'admin'].forEach(session);
  await relay.close();
  const print = async (...args) =>
    (await runCli([...args, '--data', dataDir])).stdout.trimEnd().split('\n');

  expect(await print('stable', 'list')).toEqual([
    'SERIAL         OFFICE   USERS  MEDIA_MB  NAME',
    'A1             none     0      0',
    `${serial}  program  2      0         Oak Stables`,
  ]);
  await print('user', 'sign-out', serial, 'Admin');
  expect(await print('user', 'list', serial.toLowerCase())).toEqual([
    'USERNAME  ROLE   PHONES',
    'admin     admin  0',
    'staff     staff  2',
  ]);
  rmSync(dataDir, {recursive: true});
});
