import fs from 'node:fs';

import {
  startPlaying,
  startRecording,
  stopPlaying,
  stopRecording,
} from './audio';
import {fileUri, keepFile} from './mediaFiles';
import {
  CachesDirectoryPath,
  removePhoneStorage,
} from '../../testing/hardware/fs';
import {
  Sound,
  advanceRecording,
  finishPlayback,
  isRecording,
  nowPlaying,
  recordingFormat,
} from '../../testing/hardware/nitroSound';

const listen = () => ({onProgress: jest.fn(), onLimit: jest.fn()});

const keptRecordingUri = async () => {
  await startRecording(listen());
  await keepFile((await stopRecording()).source, 'kept.m4a');
  return fileUri('kept.m4a');
};

afterEach(async () => {
  jest.restoreAllMocks();
  await stopRecording();
  await stopPlaying();
});
afterAll(removePhoneStorage);

test('a recording reports each second and ends as an M4A file', async () => {
  const listeners = listen();
  await startRecording(listeners);
  advanceRecording(3.5);
  const {source, ...details} = await stopRecording();

  expect(listeners.onProgress.mock.calls).toEqual([[1], [2], [3]]);
  expect(listeners.onLimit).not.toHaveBeenCalled();
  expect(details).toEqual({extension: 'm4a', seconds: 3});
  expect(fs.readFileSync(source).toString('latin1', 4, 11)).toBe('ftypM4A');
});

test('an iOS release build is left no setting to misread', async () => {
  await startRecording(listen());
  expect(recordingFormat()).toEqual({
    sampleRate: 22050,
    channels: 1,
    bitRate: 64000,
  });
});

test('the limit is announced once, at five minutes', async () => {
  const listeners = listen();
  await startRecording(listeners);
  advanceRecording(299.75);
  expect(listeners.onLimit).not.toHaveBeenCalled();
  advanceRecording(0.25);
  expect(listeners.onLimit).toHaveBeenCalledTimes(1);
  advanceRecording(2);
  expect(listeners.onLimit).toHaveBeenCalledTimes(1);
  expect((await stopRecording()).seconds).toBe(300);
});

test('a stop during the start still ends the recording', async () => {
  const [, recorded] = await Promise.all([
    startRecording(listen()),
    stopRecording(),
  ]);
  expect(recorded.seconds).toBe(0);
  expect(isRecording()).toBe(false);
  expect(await stopRecording()).toBeNull();
});

test('a second start is refused and the first goes on', async () => {
  await startRecording(listen());
  await expect(startRecording(listen())).rejects.toThrow('already running');
  advanceRecording(2);
  expect((await stopRecording()).seconds).toBe(2);
});

test('a recording that fails leaves no file and allows another', async () => {
  const before = fs.readdirSync(CachesDirectoryPath);
  jest.spyOn(Sound, 'stopRecorder').mockRejectedValueOnce(Error('stop failed'));
  await startRecording(listen());
  await expect(stopRecording()).rejects.toThrow('stop failed');
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual(before);

  await startRecording(listen());
  expect(await stopRecording()).toMatchObject({extension: 'm4a'});
});

test('a kept recording plays to its end', async () => {
  const uri = await keptRecordingUri();
  const onEnd = jest.fn();
  await startPlaying(uri, {onEnd});
  expect(nowPlaying()).toBe(uri);
  finishPlayback();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['stopping', stopPlaying],
  ['recording', () => startRecording(listen())],
])('%s silences the player without calling onEnd', async (_, interrupt) => {
  const onEnd = jest.fn();
  await startPlaying(await keptRecordingUri(), {onEnd});
  await interrupt();
  expect(nowPlaying()).toBeNull();
  finishPlayback();
  expect(onEnd).not.toHaveBeenCalled();
});
