import {useIsFocused} from '@react-navigation/native';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  keepPreviousData,
  useQuery,
} from '@tanstack/react-query';
import {useCallback, useEffect, useId, useState} from 'react';

import {logFailure} from './failureLog';
import {useRuntime, useSeesPrices} from './runtime';
import {withoutPrices} from '../database/withoutPrices';

/** The one way from the local copy to a view model. For Staff it leads past every price. */
export const useRead = () => {
  const {db} = useRuntime();
  const seesPrices = useSeesPrices();
  return useCallback(
    read => db.read(sql => read(seesPrices ? sql : withoutPrices(sql))),
    [db, seesPrices],
  );
};

/** Stays current with every save. A covered screen catches up when it shows again. */
export const useLocalQuery = (key, read, options) => {
  const readCopy = useRead();
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => readCopy(read),
    subscribed: useIsFocused(),
    // A covered list must keep its rows, or it would lose its scroll position.
    gcTime: Infinity,
    staleTime: Infinity,
    structuralSharing: false,
    // Ages and "today" go stale while the app is in a pocket.
    refetchOnWindowFocus: 'always',
    ...options,
  });
};

/** For a key that changes on screen: the last answer stays until the next has come, and no longer. */
export const useChangingQuery = (key, read) =>
  useLocalQuery(key, read, {placeholderData: keepPreviousData, gcTime: 0});

export const PAGE_ROWS = 50;

/** `read` also gets a limit, which `showMore` raises until the key changes. */
export const usePagedQuery = (key, read) => {
  const list = JSON.stringify(key);
  const [raised, setRaised] = useState({});
  const limit = raised.list === list ? raised.limit : PAGE_ROWS;
  const query = useChangingQuery([...key, limit], sql => read(sql, limit));
  const canGrow = !query.isPlaceholderData && query.data?.hasMore;
  return {
    query,
    showMore: () => canGrow && setRaised({list, limit: limit + PAGE_ROWS}),
  };
};

/** Read once, for a form to start from. */
export const useFormSeed = read => {
  const readCopy = useRead();
  return useQuery({
    queryKey: ['seed', useId()],
    queryFn: () => readCopy(read),
    staleTime: Infinity,
  });
};

const QUERY_STAGES = {
  noteQueue: 'note',
  oldMedia: 'media',
  officeSnapshot: 'peek',
  prices: 'prices',
};

const loggingCaches = () => ({
  queryCache: new QueryCache({
    onError: (error, {queryKey: [name]}) => {
      logFailure(QUERY_STAGES[name] ?? 'read', error);
    },
  }),
  mutationCache: new MutationCache({
    onError: (error, variables, context, {options}) => {
      logFailure(options.mutationKey[0], error);
    },
  }),
});

/** A query cache that lives and dies with one user's session. */
export const useSessionQueryClient = () => {
  const {db} = useRuntime();
  const [client] = useState(() => {
    // The default mode would silently pause work while offline.
    const defaults = {networkMode: 'always', retry: false, gcTime: 0};
    return new QueryClient({
      ...loggingCaches(),
      defaultOptions: {queries: defaults, mutations: defaults},
    });
  });
  useEffect(() => {
    const stopListening = db.onCommit(() =>
      client.invalidateQueries({queryKey: ['local']}),
    );
    return () => {
      stopListening();
      client.clear();
    };
  }, [db, client]);
  return client;
};
