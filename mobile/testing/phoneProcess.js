// A phone in a process of its own, for tests that kill it or set its time zone.
import {createTestPhone} from './testPhone.js';

const {url, file, session, killAt} = JSON.parse(process.argv[2]);
const device = createTestPhone(url, {file});
device.become(session);
device.onStatement = statement => {
  if (killAt && statement.includes(killAt)) {
    process.kill(process.pid, 'SIGKILL');
  }
};
await device.discardAndImport();
await device.addCharge();
await device.import({exportFirst: true});
