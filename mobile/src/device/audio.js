import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import Sound from 'react-native-nitro-sound';

import {queued} from './audioQueue';
import {discardSource} from './mediaFiles';
import {TICK_SECONDS, createRecordingClock} from './recordingClock';

// In an iOS release build a number that is left out can be read from stray
// memory. So each is given, and equals the preset that replaces a misread one.
const SAMPLE_RATE = 22050;
const SPEECH = {
  AudioQuality: 'low',
  AudioSamplingRate: SAMPLE_RATE,
  AVSampleRateKeyIOS: SAMPLE_RATE,
  AudioChannels: 1,
  AVNumberOfChannelsKeyIOS: 1,
  AudioEncodingBitRate: 64000,
};

let recording = null;
let recordingsMade = 0;

const haltPlayer = async () => {
  Sound.removePlaybackEndListener();
  await Sound.stopPlayer();
};

const discardingOnFailure = async (path, step) => {
  try {
    await step;
  } catch (error) {
    await discardSource(path);
    throw error;
  }
};

export const startRecording = queued(async listeners => {
  if (recording) {
    throw new Error('A recording is already running');
  }
  await haltPlayer();
  recordingsMade += 1;
  // Both recorders want a bare path, not a file:// address.
  const path = `${CachesDirectoryPath}/recording-${Date.now()}-${recordingsMade}.m4a`;
  Sound.setSubscriptionDuration(TICK_SECONDS);
  await discardingOnFailure(path, Sound.startRecorder(path, SPEECH));
  const clock = createRecordingClock(listeners);
  Sound.addRecordBackListener(tick => clock.tick(tick.currentPosition));
  recording = {path, clock};
});

/** Resolves to null when nothing is being recorded. */
export const stopRecording = queued(async () => {
  if (!recording) {
    return null;
  }
  const {path, clock} = recording;
  recording = null;
  Sound.removeRecordBackListener();
  // Android fails a recording that is stopped before it holds any sound.
  await discardingOnFailure(path, Sound.stopRecorder());
  return {source: path, extension: 'm4a', seconds: clock.seconds()};
});

export const startPlaying = queued(async (uri, {onEnd}) => {
  await haltPlayer();
  Sound.addPlaybackEndListener(() => onEnd());
  await Sound.startPlayer(uri);
});

export const stopPlaying = queued(haltPlayer);
