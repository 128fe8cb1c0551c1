import {listFiles, keepFile} from './src/device/mediaFiles';
import {logFailure} from './src/hooks/failureLog';
import {sees, shareApp, visit} from './testing/appUser';
import {
  CachesDirectoryPath,
  backedUpFiles,
  writeFile,
} from './testing/hardware/fs';

const app = shareApp();

test('starting takes what an iPhone already holds out of backups, and loses none of it', async () => {
  await app.start('admin');
  await writeFile(`${CachesDirectoryPath}/picked.jpg`, 'photo');
  await keepFile(`${CachesDirectoryPath}/picked.jpg`, 'photo.jpg');
  await logFailure('note', new Error('Any'));
  expect(backedUpFiles().sort()).toEqual([
    'failures.json',
    'horse-trainer.sqlite',
    'horse-trainer.sqlite-journal',
    'keychain-in-use',
    'photo.jpg',
  ]);

  require('./index');
  expect(backedUpFiles()).toEqual([]);
  expect(await listFiles()).toEqual(['photo.jpg']);
  app.restart();
  await visit('Horses');
  await sees('Amber Meridian');
});
