import fs from 'node:fs';

import {Platform} from 'react-native';

import {keepFile} from './mediaFiles';
import {pickMedia} from './mediaPicker';
import {BYTE_LIMITS} from '../../../contract/limits';
import {Video} from '../../testing/hardware/compressor';
import {
  DocumentDirectoryPath,
  removePhoneStorage,
} from '../../testing/hardware/fs';
import {
  launchCamera,
  launchImageLibrary,
  setNextPick,
} from '../../testing/hardware/imagePicker';
import {isKeptAwake} from '../../testing/hardware/keepAwake';
import {
  request,
  resetPermissions,
  setPermission,
} from '../../testing/hardware/permissions';
import {videoAt} from '../../testing/hardware/videoFiles';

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

describe('filming', () => {
  const {OS} = Platform;
  afterEach(() => {
    Platform.OS = OS;
  });
  const film = (os, filmSeconds) => {
    Platform.OS = os;
    setNextPick({filmSeconds});
    return pickMedia({from: 'camera', type: 'video'});
  };
  const originalExists = () =>
    fs.existsSync(new URL(Video.compress.mock.calls[0][0]).pathname);

  test.each([
    ['android', 60, 1280, 1],
    ['android', 10, 1920, 0],
    ['ios', 60, 480, 0],
  ])(
    'on %s, %d seconds fit the limit at %d pixels',
    async (os, seconds, longestSide, encodings) => {
      const video = await film(os, seconds);
      expect(videoAt(video.source)).toMatchObject({seconds, longestSide});
      expect(Video.compress).toHaveBeenCalledTimes(encodings);
      expect(video.bytes).toBeLessThan(BYTE_LIMITS.mediaFile);
      expect(await keepFile(video.source, 'a.mp4')).toMatchObject({
        bytes: video.bytes,
      });
    },
  );

  test('the large original goes once it has been shrunk', async () => {
    await film('android', 60);
    expect(originalExists()).toBe(false);
  });

  test('shrinking keeps the screen on, and leaves nothing if it fails', async () => {
    Video.compress.mockImplementationOnce(async () => {
      throw new Error(`No encoder; awake: ${isKeptAwake()}`);
    });
    await expect(film('android', 60)).rejects.toThrow('awake: true');
    expect([originalExists(), isKeptAwake()]).toEqual([false, false]);
  });
});

test('a video that is too long is not shrunk in vain', async () => {
  userPicks('race.mov', {duration: 61, fileSize: BYTE_LIMITS.mediaFile + 1});
  expect(await pickMedia({from: 'library'})).toMatchObject({seconds: 61});
  expect(Video.compress).not.toHaveBeenCalled();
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
