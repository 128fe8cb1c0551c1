import {LRUCache} from 'lru-cache';

import {cannotStore} from './errors.js';
import {tryWriting} from '../services/dataFolder.js';

const FRESH_MS = 2000;

export const healthRoutes = async (app, {relay}) => {
  // Anyone may ask, so callers share one trial.
  const trials = new LRUCache({
    max: 1,
    ttl: FRESH_MS,
    fetchMethod: () =>
      tryWriting(relay).then(
        () => ({}),
        error => ({error}),
      ),
  });

  app.get('/health', {config: {isPolled: true}}, async () => {
    const {error} = await trials.fetch('latest');
    if (error) {
      throw cannotStore(error);
    }
    return {status: 'ok'};
  });
};
