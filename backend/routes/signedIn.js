import {requireToken} from './bearer.js';
import {UNPARSED} from './bodies/json.js';
import {noteRoutes} from './notes.js';
import {snapshotRoutes} from './snapshot.js';
import {heldQuery, missingRequest} from '../../contract/api.js';
import {BYTE_LIMITS} from '../../contract/limits.js';
import {parseRequest} from '../services/refusal.js';

/** The calls that need a user's token. */
export const signedInRoutes = async (app, {relay}) => {
  requireToken(app, relay.db);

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
