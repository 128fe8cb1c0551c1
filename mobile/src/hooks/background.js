import {useQuery, useQueryClient} from '@tanstack/react-query';

import {fillPrices} from '../services/fillPrices';
import {sendQueuedNotes} from '../services/noteQueue';
import {endSessionIfExpired} from '../services/signIn';
import {usePhone} from './phone';

const MINUTE_MS = 60 * 1000;

// A chore runs at sign-in, on reconnection and on return to the app. It may
// resolve to the milliseconds until its next run.
const useChore = (name, run) => {
  const phone = usePhone();
  useQuery({
    queryKey: [name],
    queryFn: async () => (await run(phone)) ?? null,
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
  useChore('prices', fillPrices);
};

export const useWakeNoteQueue = () => {
  const client = useQueryClient();
  return async () => {
    // Without this, a first run that is still under way would swallow the call.
    await client.cancelQueries({queryKey: ['noteQueue']});
    client.invalidateQueries({queryKey: ['noteQueue']});
  };
};
