// Stores a relay and a phone in the middle of a day's work, as this release writes them.
// releases.test.js opens each stored release with today's code.
import {readFileSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join, relative} from 'node:path';

import {zipSync} from 'fflate';

import {addStable, addUser} from '../backend/services/accounts.js';
import {writeRunFiles} from '../backend/services/desk/files/runFiles.js';
import {createRun} from '../backend/services/desk/runs.js';
import {changeSettings} from '../backend/services/desk/settings.js';
import {publishSnapshot} from '../backend/services/publish.js';
import {addDeskStable} from '../backend/testing/deskStable.js';
import {jpegBytes} from '../backend/testing/http.js';
import {smallStable} from '../backend/testing/smallStable.js';
import {PASSWORD, startStandIn} from '../backend/testing/standIn.js';
import {makeTempFolder} from '../backend/testing/tempFolder.js';
import {keepMedia} from '../mobile/src/services/noteMedia.js';
import {sendQueuedNotes} from '../mobile/src/services/noteQueue.js';
import {signIn} from '../mobile/src/services/signIn.js';
import {createTestPhone, failureOf} from '../mobile/testing/testPhone.js';

const LOGIN = {serial: 'OAK1', username: 'admin', password: PASSWORD};

const workOnPhone = async (standIn, device) => {
  const queuePhotoNote = async subject =>
    device.queueNote(subject, {
      subject,
      mediaType: 'photo',
      mediaFile: await keepMedia(device.runtime, {
        source: new Blob([jpegBytes()]),
        type: 'photo',
        extension: 'jpg',
      }),
    });
  await signIn(device.runtime, LOGIN);
  await device.runtime.logins.whenHashed();
  await device.import();
  await queuePhotoNote('Mailed');
  await sendQueuedNotes(device.runtime);
  await device.addCharge({description: 'Exported', quantity: 1});
  await device.export();
  await device.addCharge({description: 'Sealed', quantity: 2});
  standIn.failNext('POST /export', 'loseAnswer');
  await failureOf(device.export());
  await device.addCharge({description: 'Pending', quantity: 3, rate: 45.5});
  await device.editHorse('amber', {location: 'Paddock'});
  await queuePhotoNote('Queued');
};

const workAtDesk = async standIn => {
  const stable = addDeskStable(standIn);
  const db = stable.db();
  changeSettings(db, {dates: 'dmy', taxType: 'OUTPUT2'});
  stable.charge({
    itemCode: 'DAY',
    fromDate: '2026-12-01',
    date: '2026-12-31',
    quantity: 31,
  });
  const number = createRun(db, {through: '2026-12-31'});
  stable.charge({horseId: 'bold'});
  const [{bytes}] = await writeRunFiles(db, {number, format: 'xero'});
  return {serial: stable.serial, xero: String(bytes)};
};

const readFolder = folder =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(({parentPath, name}) => join(parentPath, name))
    .map(path => [relative(folder, path), readFileSync(path)]);

const folder = makeTempFolder();
const standIn = await startStandIn({dataDir: join(folder, 'relay')});
const {db, stableDb} = standIn.relay;
const {officeKey} = addStable(db, LOGIN.serial);
await addUser(db, {...LOGIN, role: 'admin'});
publishSnapshot(stableDb(LOGIN.serial), smallStable());
const device = createTestPhone(standIn.url, {
  file: join(folder, 'phone.sqlite'),
});
await workOnPhone(standIn, device);

const {files} = device.runtime;
const held = {
  storedAt: Date.now(),
  officeKey,
  keychain: await device.keychain.read(),
  files: {},
  desk: await workAtDesk(standIn),
};
for (const name of await files.listFiles()) {
  const blob = await files.uploadPart(name);
  held.files[name] = Buffer.from(await blob.arrayBuffer()).toString('base64');
}
writeFileSync(join(folder, 'held.json'), JSON.stringify(held));
device.sqlite.close();
await standIn.close();

const {version} = JSON.parse(readFileSync('package.json'));
const target = `mobile/testing/fixtures/stable-${version}.zip`;
writeFileSync(target, zipSync(Object.fromEntries(readFolder(folder))), {
  flag: 'wx',
});
rmSync(folder, {recursive: true});
console.log(`Stored ${target}.`);
