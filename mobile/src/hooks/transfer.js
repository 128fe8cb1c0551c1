import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useRuntime} from './runtime';
import {cancelTransfer} from '../services/transfer';

const OUTCOME_KEPT_MS = 10 * 60 * 1000;

/**
 * An import or export that carries on when its screen is left. On return the
 * screen shows it still running, or the failure that it met meanwhile.
 */
export const useTransfer = (kind, run) => {
  const runtime = useRuntime();
  const mutationKey = [kind];
  const cache = useQueryClient().getMutationCache();
  const [finishedEarlier] = useState(() =>
    cache
      .findAll({mutationKey, status: 'success'})
      .map(({mutationId}) => mutationId),
  );
  // A failure that was on show when the screen closed is old news next time.
  useEffect(
    () => () =>
      cache
        .findAll({mutationKey: [kind], status: 'error'})
        .forEach(seen => cache.remove(seen)),
    [cache, kind],
  );
  const {mutate} = useMutation({
    mutationKey,
    mutationFn: options => run(runtime, options),
    gcTime: OUTCOME_KEPT_MS,
  });
  const last = useMutationState({
    filters: {mutationKey},
    select: ({mutationId, state}) => ({mutationId, ...state}),
  }).slice(-1)[0];
  const shown = finishedEarlier.includes(last?.mutationId) ? undefined : last;

  return {
    start: mutate,
    cancel: () => cancelTransfer(runtime),
    isRunning: shown?.status === 'pending',
    progress: useStore(runtime.transfer, transfer => transfer.progress),
    result: shown?.data,
    failure: shown?.error?.code === 'cancelled' ? null : shown?.error,
  };
};
