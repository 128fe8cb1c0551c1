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
  startRecorder: async file => {
    if (!path.isAbsolute(file)) {
      throw new Error("Recording setup failed: Directory doesn't exist");
    }
    // Like a real recording, the file is unusable until it is stopped.
    fs.writeFileSync(file, '');
    recorder = {file, elapsed: 0, ticked: 0};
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
export const isRecording = () => recorder !== null;
