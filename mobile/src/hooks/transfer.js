import {useIsFocused} from '@react-navigation/native';
import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';

import {useWakeChore} from './background';
import {useRuntime} from './runtime';
import {cancelTransfer} from '../services/transfer';

const useLastTransfer = kind =>
  useMutationState({
    filters: {mutationKey: [kind]},
    select: ({mutationId, state}) => ({mutationId, ...state}),
  }).slice(-1)[0];

const failureOf = transfer =>
  transfer?.error?.code === 'cancelled' ? null : transfer?.error;

/** How the last import or export failed, until its screen has shown that. */
export const useUnseenFailure = kind => failureOf(useLastTransfer(kind));

// A failure that was on show is old news once its screen has closed. One that
// comes while the screen is sliding away has not been seen.
const useForgetSeenFailure = (kind, last) => {
  const cache = useQueryClient().getMutationCache();
  const seenId = useRef(0);
  const shownId = useIsFocused() && last?.error ? last.mutationId : 0;
  useEffect(() => {
    seenId.current = Math.max(seenId.current, shownId);
  }, [shownId]);
  useEffect(
    () => () =>
      cache
        .findAll({mutationKey: [kind], status: 'error'})
        .filter(({mutationId}) => mutationId <= seenId.current)
        .forEach(seen => cache.remove(seen)),
    [cache, kind],
  );
};

/**
 * An import or export that carries on when its screen is left. On return the
 * screen shows it still running, or the failure that it met meanwhile.
 */
export const useTransfer = (kind, run) => {
  const runtime = useRuntime();
  const fetchPrices = useWakeChore('prices');
  const mutationKey = [kind];
  const cache = useQueryClient().getMutationCache();
  const [finishedEarlier] = useState(() =>
    cache
      .findAll({mutationKey, status: 'success'})
      .map(({mutationId}) => mutationId),
  );
  const {mutate} = useMutation({
    mutationKey,
    // What was exported on the way, even before a failure, has been billed.
    mutationFn: options => run(runtime, options).finally(fetchPrices),
    gcTime: Infinity,
  });
  const last = useLastTransfer(kind);
  const shown = finishedEarlier.includes(last?.mutationId) ? undefined : last;
  useForgetSeenFailure(kind, last);

  return {
    start: mutate,
    cancel: () => cancelTransfer(runtime),
    isRunning: shown?.status === 'pending',
    progress: useStore(runtime.transfer, transfer => transfer.progress),
    result: shown?.data,
    failure: failureOf(shown),
  };
};
