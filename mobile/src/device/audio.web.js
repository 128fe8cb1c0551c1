import {queued} from './audioQueue';
import {TICK_SECONDS, createRecordingClock} from './recordingClock';

// AAC comes first because every owner's phone can play it.
const FORMATS = [
  {mimeType: 'audio/mp4;codecs=mp4a.40.2', extension: 'm4a'},
  {mimeType: 'audio/webm', extension: 'weba'},
  {mimeType: 'audio/mp4', extension: 'm4a'},
];
const BITS_PER_SECOND = 64000;

let recording = null;
let player = null;

const haltPlayer = () => {
  player?.pause();
  player = null;
};

// Resolves once the recorder stops, also if the microphone is unplugged.
const collectSound = recorder =>
  new Promise(resolve => {
    const chunks = [];
    recorder.addEventListener('dataavailable', ({data}) => chunks.push(data));
    recorder.addEventListener('stop', () => {
      recorder.stream.getTracks().forEach(track => track.stop());
      resolve(new Blob(chunks));
    });
  });

export const startRecording = queued(async listeners => {
  if (recording) {
    throw new Error('A recording is already running');
  }
  haltPlayer();
  const {mimeType, extension} = FORMATS.find(format =>
    MediaRecorder.isTypeSupported(format.mimeType),
  );
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const recorder = new MediaRecorder(stream, {
    mimeType,
    audioBitsPerSecond: BITS_PER_SECOND,
  });
  const sound = collectSound(recorder);
  recorder.start();

  const clock = createRecordingClock(listeners);
  const startedAt = performance.now();
  const timer = setInterval(
    () => clock.tick(performance.now() - startedAt),
    TICK_SECONDS * 1000,
  );
  recording = {recorder, sound, extension, clock, timer};
});

/** Resolves to null when nothing is being recorded. */
export const stopRecording = queued(async () => {
  if (!recording) {
    return null;
  }
  const {recorder, sound, extension, clock, timer} = recording;
  recording = null;
  clearInterval(timer);
  recorder.stop();
  const source = await sound;
  if (source.size === 0) {
    throw new Error('Nothing was recorded');
  }
  return {source, extension, seconds: clock.seconds()};
});

export const startPlaying = queued(async (uri, {onEnd}) => {
  haltPlayer();
  player = new Audio(uri);
  player.addEventListener('ended', () => onEnd());
  await player.play();
});

export const stopPlaying = queued(haltPlayer);
