import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

import {
  discardSource,
  fileUri,
  keepFile,
  listFiles,
  removeFile,
  uploadPart,
} from './mediaFiles';
import {
  CachesDirectoryPath,
  removePhoneStorage,
} from '../../testing/hardware/fs';

const temporaryFile = (name, content) => {
  const path = `${CachesDirectoryPath}/${name}`;
  fs.writeFileSync(path, content);
  return {path, uri: `file://${encodeURI(path)}`};
};

const contentAt = uri => fs.readFileSync(fileURLToPath(uri), 'utf8');

afterEach(async () => Promise.all((await listFiles()).map(removeFile)));
afterAll(removePhoneStorage);

test('a fresh install has no files', async () => {
  expect(await listFiles()).toEqual([]);
});

test('keeping a file moves it out of the cache', async () => {
  const {path, uri} = temporaryFile('Désert Vif 100%.mov', 'gallop');
  expect(await keepFile(uri, 'a.mov')).toEqual({name: 'a.mov', bytes: 6});
  expect(fs.existsSync(path)).toBe(false);
  expect(await listFiles()).toEqual(['a.mov']);
  expect(contentAt(await fileUri('a.mov'))).toBe('gallop');
});

test('keeping a name again replaces the file', async () => {
  await keepFile(temporaryFile('first.m4a', 'first').path, 'a.m4a');
  await keepFile(temporaryFile('second.m4a', 'second').path, 'a.m4a');
  expect(contentAt(await fileUri('a.m4a'))).toBe('second');
});

test('removing a file twice is harmless and spares the others', async () => {
  await keepFile(temporaryFile('a.jpg', 'a').uri, 'a.jpg');
  await keepFile(temporaryFile('b.jpg', 'b').uri, 'b.jpg');
  await removeFile('a.jpg');
  await removeFile('a.jpg');
  expect(await listFiles()).toEqual(['b.jpg']);
});

test('discarding a source twice is harmless', async () => {
  const {path, uri} = temporaryFile('too long.mov', 'gallop');
  await discardSource(uri);
  await discardSource(uri);
  expect(fs.existsSync(path)).toBe(false);
});

test("an upload part has all that React Native's FormData needs", async () => {
  await keepFile(temporaryFile('a.jpg', 'photo').uri, 'a.jpg');
  const {uri, ...part} = await uploadPart('a.jpg');
  expect(contentAt(uri)).toBe('photo');
  expect(part).toEqual({name: 'a.jpg', type: 'application/octet-stream'});
});

test('a recording is uploaded as sound', async () => {
  await keepFile(temporaryFile('a.m4a', 'voice').path, 'a.m4a');
  expect((await uploadPart('a.m4a')).type).toBe('audio/mp4');
});

test('a missing file cannot be uploaded', async () => {
  await expect(uploadPart('gone.jpg')).rejects.toThrow('gone.jpg is missing');
});
