import fs from 'node:fs';

import {keepFile} from './mediaFiles';
import {pickMedia} from './mediaPicker';
import {
  DocumentDirectoryPath,
  removePhoneStorage,
} from '../../testing/hardware/fs';
import {
  launchCamera,
  launchImageLibrary,
  setNextPick,
} from '../../testing/hardware/imagePicker';
import {
  request,
  resetPermissions,
  setPermission,
} from '../../testing/hardware/permissions';

const userPicks = (name, details) => {
  const original = `${DocumentDirectoryPath}/${name}`;
  fs.writeFileSync(original, 'gallop');
  setNextPick({assets: [{uri: `file://${original}`, ...details}]});
};

afterEach(() => {
  resetPermissions();
  jest.clearAllMocks();
});
afterAll(removePhoneStorage);

test('a library photo needs no permission and is re-encoded', async () => {
  userPicks('paddock.JPG', {type: 'image/jpg'});
  const photo = await pickMedia({from: 'library'});
  expect(photo).toMatchObject({type: 'photo', extension: 'jpg', seconds: null});
  expect(await keepFile(photo.source, 'a.jpg')).toMatchObject({bytes: 6});
  expect(request).not.toHaveBeenCalled();
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'mixed', quality: 0.8, maxWidth: 2048}),
  );
});

test('a video is known by its duration, whatever type is reported', async () => {
  userPicks('trial.mov', {type: 'image/jpg', duration: 95.4});
  expect(await pickMedia({from: 'library'})).toMatchObject({
    type: 'video',
    extension: 'mov',
    bytes: 6,
    seconds: 95,
  });
});

test('a video that the camera stopped at the limit is within it', async () => {
  userPicks('trial.mov', {duration: 60.03});
  const video = await pickMedia({from: 'camera', type: 'video'});
  expect(video.seconds).toBe(60);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'video', durationLimit: 60}),
  );
});

test('cancelling gives null', async () => {
  expect(await pickMedia({from: 'camera', type: 'photo'})).toBeNull();
});

test.each([
  ['photo', 'camera'],
  ['video', 'camera'],
  ['video', 'microphone'],
])('no %s is taken when the %s is refused', async (type, permission) => {
  setPermission(permission, 'blocked');
  expect(await pickMedia({from: 'camera', type})).toEqual({denied: permission});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a photo can be taken when the microphone is refused', async () => {
  setPermission('microphone', 'blocked');
  userPicks('paddock.jpg');
  const photo = await pickMedia({from: 'camera', type: 'photo'});
  expect(photo.type).toBe('photo');
});

test("the picker's own refusal is reported as denied", async () => {
  setNextPick({errorCode: 'permission'});
  expect(await pickMedia({from: 'library'})).toEqual({denied: 'library'});
});

test.each([
  [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
  [{errorCode: 'others', errorMessage: 'Unsupported type'}, 'Unsupported type'],
  [{assets: [{}]}, 'gave no file'],
])('the response %j is an error', async (response, message) => {
  setNextPick(response);
  await expect(pickMedia({from: 'library'})).rejects.toThrow(message);
});

test('a video of unknown length is an error', async () => {
  userPicks('broken.mov', {duration: NaN});
  await expect(pickMedia({from: 'library'})).rejects.toThrow('length');
});
