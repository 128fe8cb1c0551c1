import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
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
    // What was exported on the way, even before a failure, has been billed.
    mutationFn: options => run(runtime, options).finally(fetchPrices),
    gcTime: Infinity,
  });
  const last = useLastTransfer(kind);
  const shown = finishedEarlier.includes(last?.mutationId) ? undefined : last;

  return {
    start: mutate,
    cancel: () => cancelTransfer(runtime),
    isRunning: shown?.status === 'pending',
    progress: useStore(runtime.transfer, transfer => transfer.progress),
    result: shown?.data,
    failure: failureOf(shown),
  };
};
