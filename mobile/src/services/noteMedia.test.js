import {removeUnusedFiles} from './noteMedia';
import {removeNote, saveDraft} from './notes';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {NOTE, failureOf, importedPhone} from '../../testing/testPhone';

const relay = shareStandIn();
let device;
beforeEach(async () => {
  device = await importedPhone(relay, relay.addStable(smallStable()), 'staff');
});

const files = () => device.runtime.files.listFiles();

test.each([
  [{type: 'video', seconds: 60, bytes: 50 * 1024 * 1024}, 'no failure'],
  [{type: 'video', seconds: 61}, 'videoTooLong'],
  [{type: 'video', seconds: 5, bytes: 50 * 1024 * 1024 + 1}, 'mediaTooLarge'],
  [{type: 'audio', seconds: 300}, 'no failure'],
  [{type: 'audio', seconds: 301}, 'audioTooLong'],
])('keeping %j ends in %s', async (media, outcome) => {
  expect(await failureOf(device.keepPhoto(media))).toBe(outcome);
});

test('a file is removed when nothing needs it', async () => {
  const [first, second, orphan] = [
    await device.keepPhoto(),
    await device.keepPhoto(),
    await device.keepPhoto(),
  ];
  await saveDraft(device.runtime, 'n', {...NOTE, mediaFile: first});
  await saveDraft(device.runtime, 'n', {...NOTE, mediaFile: second});
  expect(await files()).toEqual([second, orphan]);
  await removeUnusedFiles(device.runtime);
  expect(await files()).toEqual([second]);
  await removeNote(device.runtime, 'n');
  expect(await files()).toEqual([]);
});
