import {bearerOf} from './bearer.js';
import {noteRoutes} from './notes.js';
import {snapshotRoutes} from './snapshot.js';
import {PROTOCOL} from '../../contract/api.js';
import {BYTE_LIMITS} from '../../contract/limits.js';
import {receiveExport} from '../services/receiveExport.js';
import {authenticateUser} from '../services/sessions.js';

/** The calls that need a user's token, which is checked before a body is read. */
export const signedInRoutes = async (app, {relay}) => {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async request => {
    request.user = authenticateUser(relay.db, bearerOf(request));
  });

  app.get('/status', async () => ({protocol: PROTOCOL}));
  app.register(snapshotRoutes, {relay});
  app.register(noteRoutes, {relay});
  app.post('/export', {bodyLimit: BYTE_LIMITS.export}, async ({user, body}) =>
    receiveExport(relay.db, user, body),
  );
};
