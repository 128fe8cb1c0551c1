import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {logFailure} from './failureLog';
import {useRuntime} from './runtime';
import * as audio from '../device/audio';
import {fileUri} from '../device/mediaFiles';
import {pickMedia} from '../device/mediaPicker';
import {requestPermission} from '../device/permissions';
import {Failure} from '../failure';
import {keepMedia} from '../services/noteMedia';

export {openPermissionSettings} from '../device/permissions';

/** `attempt` runs a step; `trouble` is then `{denied}`, `{failure}` or null. */
const useTrouble = () => {
  const [trouble, setTrouble] = useState(null);
  const attempt = async (code, step) => {
    setTrouble(null);
    try {
      setTrouble((await step()) ?? null);
    } catch (cause) {
      const failure =
        cause instanceof Failure ? cause : new Failure(code, {cause});
      logFailure('media', failure);
      setTrouble({failure});
    }
  };
  return [trouble, attempt];
};

export const useFileUri = name =>
  useQuery({
    queryKey: ['file', name],
    queryFn: () => fileUri(name),
    staleTime: Infinity,
  }).data;

export const useMediaPicker = attach => {
  const runtime = useRuntime();
  const [trouble, attempt] = useTrouble();
  const pick = source =>
    attempt('mediaUnreadable', async () => {
      const picked = await pickMedia(source);
      if (!picked || picked.denied) {
        return picked;
      }
      await attach({
        mediaFile: await keepMedia(runtime, picked),
        mediaType: picked.type,
      });
    });
  return {trouble, pick};
};

/** `seconds` is null unless a recording is running. */
export const useRecorder = attach => {
  const runtime = useRuntime();
  const [trouble, attempt] = useTrouble();
  const [seconds, setSeconds] = useState(null);
  const [isPlaying, setIsPlaying] = useState(false);

  const screen = useRef({isStarting: false, isClosed: false}).current;

  const stop = useRef(() =>
    attempt('recordingFailed', async () => {
      try {
        await audio.stopPlaying();
        const recording = await audio.stopRecording();
        if (recording) {
          await attach({
            audioFile: await keepMedia(runtime, {...recording, type: 'audio'}),
          });
        }
      } finally {
        setSeconds(null);
        setIsPlaying(false);
      }
    }),
  ).current;

  // The app cannot record in the background, so leaving keeps what there is.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        stop();
      }
    });
    return () => {
      subscription.remove();
      screen.isClosed = true;
      stop();
    };
  }, [screen, stop]);

  const startRecording = async () => {
    if (!(await requestPermission('microphone'))) {
      return {denied: 'microphone'};
    }
    // The user may have left while the phone was asking.
    if (!screen.isClosed) {
      await audio.startRecording({onProgress: setSeconds, onLimit: stop});
      setIsPlaying(false);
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

  const play = name =>
    attempt('playingFailed', async () => {
      await audio.startPlaying(await fileUri(name), {
        onEnd: () => setIsPlaying(false),
      });
      setIsPlaying(true);
    });

  return {trouble, seconds, isPlaying, record, play, stop};
};
