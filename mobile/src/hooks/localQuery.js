import {useIsFocused} from '@react-navigation/native';
import {QueryClient, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useId, useState} from 'react';

import {useRuntime, useSeesPrices} from './runtime';

const PRICE_FIELDS = ['rate', 'defaultRate', 'amount', 'balance'];

const withoutPrices = value => {
  if (Array.isArray(value)) {
    return value.map(withoutPrices);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  const kept = {};
  for (const field in value) {
    if (!PRICE_FIELDS.includes(field)) {
      kept[field] = withoutPrices(value[field]);
    }
  }
  return kept;
};

/**
 * The one way from the local copy to a view model. For Staff the prices are
 * left out here, before anything is cached or shown.
 */
export const useRead = () => {
  const {db} = useRuntime();
  const seesPrices = useSeesPrices();
  return useCallback(
    async read => {
      const data = await db.read(read);
      return seesPrices ? data : withoutPrices(data);
    },
    [db, seesPrices],
  );
};

/** Stays current with every save. A covered screen catches up when it shows again. */
export const useLocalQuery = (key, read) => {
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
  });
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

/** A query cache that lives and dies with one user's session. */
export const useSessionQueryClient = () => {
  const {db} = useRuntime();
  const [client] = useState(() => {
    // The default mode would silently pause work while offline.
    const defaults = {networkMode: 'always', retry: false, gcTime: 0};
    return new QueryClient({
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
