import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useLostLoginWarning} from './account';
import {useRuntime} from './runtime';
import {fillPrices} from '../services/fillPrices';
import {removeOldFiles} from '../services/noteMedia';
import {sendQueuedNotes} from '../services/noteQueue';
import {endSessionIfExpired} from '../services/signIn';

const MINUTE_MS = 60 * 1000;

// A chore runs at sign-in, on reconnection and on return to the app. It may
// resolve to the milliseconds until its next run.
const useChore = (name, run) => {
  const runtime = useRuntime();
  useQuery({
    queryKey: [name],
    queryFn: async () => (await run(runtime)) ?? null,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({state}) =>
      state.error ? MINUTE_MS : state.data ?? false,
    notifyOnChangeProps: [],
  });
};

export const useBackgroundChores = () => {
  useChore('expiry', endSessionIfExpired);
  useChore('noteQueue', sendQueuedNotes);
  useChore('oldMedia', removeOldFiles);
  useChore('prices', fillPrices);
  useLostLoginWarning();
};

/** Gives a function that runs a chore now. */
export const useWakeChore = name => {
  const client = useQueryClient();
  return async () => {
    // Without this, a first run that is still under way would swallow the call.
    await client.cancelQueries({queryKey: [name]});
    client.invalidateQueries({queryKey: [name]});
  };
};
