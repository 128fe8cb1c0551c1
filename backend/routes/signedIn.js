import {bearerOf} from './bearer.js';
import {UNPARSED} from './jsonBodies.js';
import {noteRoutes} from './notes.js';
import {snapshotRoutes} from './snapshot.js';
import {heldQuery, missingRequest} from '../../contract/api.js';
import {BYTE_LIMITS} from '../../contract/limits.js';
import {parseRequest} from '../services/refusal.js';
import {authenticateUser} from '../services/sessions.js';

/** The calls that need a user's token, which is checked before a body is read. */
export const signedInRoutes = async (app, {relay}) => {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async request => {
    request.user = authenticateUser(relay.db, bearerOf(request));
  });

  app.get('/status', async ({user: {serial, role}, query}) =>
    relay.run(serial, 'readStatus', {
      role,
      ...parseRequest(heldQuery, query),
    }),
  );
  app.post(
    '/export',
    {bodyLimit: BYTE_LIMITS.export, config: UNPARSED},
    ({user, body}) =>
      relay.run(user.serial, 'receiveExport', {user, bytes: body}),
  );
  app.post('/export/missing', async ({user, body}) =>
    relay.run(user.serial, 'findMissing', parseRequest(missingRequest, body)),
  );
  app.register(snapshotRoutes, {relay});
  app.register(noteRoutes, {relay});
};
