import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {logFailure} from './failureLog';
import {useRuntime} from './runtime';
import * as audio from '../device/audio';
import {stayAwake, watchLeaving} from '../device/foreground';
import {fileUri, listFiles} from '../device/mediaFiles';
import {pickMedia} from '../device/mediaPicker';
import {requestPermission} from '../device/permissions';
import {playVideo} from '../device/video';
import {Failure} from '../failure';
import {keepMedia} from '../services/noteMedia';

export {openPermissionSettings} from '../device/permissions';

/** `attempt` runs a step, and resolves to what `trouble` then is: `{denied}`, `{failure}` or null. */
const useTrouble = () => {
  const [trouble, setTrouble] = useState(null);
  const attempt = async (code, step) => {
    setTrouble(null);
    const outcome = await step().catch(cause => {
      const failure =
        cause instanceof Failure ? cause : new Failure(code, {cause});
      logFailure('media', failure);
      return {failure};
    });
    setTrouble(outcome ?? null);
    return outcome ?? null;
  };
  return [trouble, attempt];
};

/** Null if the phone no longer has the file, and undefined until that is known. */
export const useFileUri = name =>
  useQuery({
    queryKey: ['file', name],
    queryFn: async () =>
      (await listFiles()).includes(name) ? fileUri(name) : null,
    enabled: Boolean(name),
    staleTime: Infinity,
  }).data;

export const useMediaPicker = attach => {
  const runtime = useRuntime();
  const [trouble, attempt] = useTrouble();
  const [isReading, setIsReading] = useState(false);
  const picking = useRef(null);

  const pickAndKeep = async source => {
    const picked = await pickMedia(source);
    if (!picked || picked.denied) {
      return picked;
    }
    await attach({
      mediaFile: await keepMedia(runtime, picked),
      mediaType: picked.type,
    });
  };
  const pick = source => {
    setIsReading(true);
    picking.current ??= attempt('mediaUnreadable', () =>
      pickAndKeep(source),
    ).finally(() => {
      picking.current = null;
      setIsReading(false);
    });
  };
  return {
    trouble,
    isReading,
    pick,
    /** Waits for a file that is still being read. */
    endsInTrouble: async () => Boolean(await picking.current),
  };
};

// The app can neither play nor record in the background.
const useStopOnLeaving = stop =>
  useEffect(() => {
    const stopWatching = watchLeaving(stop);
    return () => {
      stopWatching();
      stop();
    };
  }, [stop]);

/** Plays a note's recording in place, and its video in the phone's own player. */
export const usePlayer = () => {
  const [trouble, attempt] = useTrouble();
  const [isPlaying, setIsPlaying] = useState(false);
  const stop = useRef(() =>
    attempt('playingFailed', async () => {
      setIsPlaying(false);
      await audio.stopPlaying();
    }),
  ).current;
  useStopOnLeaving(stop);

  return {
    trouble,
    isPlaying,
    stop,
    play: name =>
      attempt('playingFailed', async () => {
        await audio.startPlaying(await fileUri(name), {
          onEnd: () => setIsPlaying(false),
        });
        setIsPlaying(true);
      }),
    watch: async (uri, title) => {
      await stop();
      await attempt('videoUnplayable', () => playVideo(uri, title));
    },
  };
};

/** `seconds` is null unless a recording is running. */
export const useRecorder = (attach, player) => {
  const runtime = useRuntime();
  const [trouble, attempt] = useTrouble();
  const [seconds, setSeconds] = useState(null);

  const screen = useRef({isStarting: false, isClosed: false}).current;

  const stop = useRef(() =>
    attempt('recordingFailed', async () => {
      try {
        const recording = await audio.stopRecording();
        if (recording) {
          await attach({
            audioFile: await keepMedia(runtime, {...recording, type: 'audio'}),
          });
        }
      } finally {
        setSeconds(null);
      }
    }),
  ).current;

  useEffect(
    () => () => {
      screen.isClosed = true;
    },
    [screen],
  );
  useStopOnLeaving(stop);
  // A screen that locks sends the app to the background.
  const isRecording = seconds !== null;
  useEffect(() => (isRecording ? stayAwake() : undefined), [isRecording]);

  const startRecording = async () => {
    await player.stop();
    if (!(await requestPermission('microphone'))) {
      return {denied: 'microphone'};
    }
    // The user may have left while the phone was asking.
    if (!screen.isClosed) {
      await audio.startRecording({onProgress: setSeconds, onLimit: stop});
      setSeconds(0);
    }
  };
  const record = async () => {
    if (!screen.isStarting) {
      screen.isStarting = true;
      await attempt('recordingFailed', startRecording);
      screen.isStarting = false;
    }
  };

  return {trouble, seconds, record, stop};
};
