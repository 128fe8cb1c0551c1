// Stands in for react-native-nitro-sound. Time passes only when a test says so.
import fs from 'node:fs';
import path from 'node:path';

import {m4aBytes} from '../../../backend/testing/mediaBytes';

let tickMilliseconds = 60;
let recorder = null;
let lastRecordingUri = null;
let playingUri = null;
let onRecordTick = null;
let onPlaybackEnd = null;

// In an iOS release build, a number that was left out may be read from stray
// memory. The library drops it only if it is out of range, and these are not.
const STRAY = {
  AVSampleRateKeyIOS: 8000,
  AVNumberOfChannelsKeyIOS: 2,
  AudioEncodingBitRate: 1500000,
};

const readFormat = settings => {
  const read = {...STRAY, ...settings};
  return {
    sampleRate: read.AVSampleRateKeyIOS,
    channels: read.AVNumberOfChannelsKeyIOS,
    bitRate: read.AudioEncodingBitRate,
  };
};

export const Sound = {
  setSubscriptionDuration: seconds => {
    tickMilliseconds = seconds * 1000;
  },
  addRecordBackListener: listener => {
    onRecordTick = listener;
  },
  removeRecordBackListener: () => {
    onRecordTick = null;
  },
  addPlaybackEndListener: listener => {
    onPlaybackEnd = listener;
  },
  removePlaybackEndListener: () => {
    onPlaybackEnd = null;
  },
  startRecorder: async (file, settings) => {
    if (!path.isAbsolute(file)) {
      throw new Error("Recording setup failed: Directory doesn't exist");
    }
    // Like a real recording, the file is unusable until it is stopped.
    fs.writeFileSync(file, '');
    recorder = {file, format: readFormat(settings), elapsed: 0, ticked: 0};
    return `file://${encodeURI(file)}`;
  },
  stopRecorder: async () => {
    if (!recorder) {
      return lastRecordingUri ?? 'recorder already stopped';
    }
    const {file} = recorder;
    recorder = null;
    fs.writeFileSync(file, m4aBytes());
    lastRecordingUri = `file://${encodeURI(file)}`;
    return lastRecordingUri;
  },
  startPlayer: async uri => {
    if (!fs.existsSync(decodeURIComponent(uri.replace(/^file:\/\//, '')))) {
      throw new Error(`Audio file does not exist at path: ${uri}`);
    }
    playingUri = uri;
    return uri;
  },
  stopPlayer: async () => {
    playingUri = null;
    return 'Player stopped';
  },
};

export default Sound;

/** Test control: lets the running recording go on, tick by tick. */
export const advanceRecording = seconds => {
  recorder.elapsed += seconds * 1000;
  while (recorder && recorder.ticked + tickMilliseconds <= recorder.elapsed) {
    recorder.ticked += tickMilliseconds;
    onRecordTick?.({isRecording: true, currentPosition: recorder.ticked});
  }
};

/** Test control: lets the player reach the end of its file. */
export const finishPlayback = () => {
  playingUri = null;
  onPlaybackEnd?.({duration: 1000, currentPosition: 1000});
};

export const nowPlaying = () => playingUri;
export const recordingFormat = () => recorder.format;
export const isRecording = () => recorder !== null;
