import compress from '@fastify/compress';

import {bearerOf} from './bearer.js';
import {UNPARSED} from './bodies/json.js';
import {BYTE_LIMITS} from '../../contract/limits.js';
import {parseSequence} from '../services/collect.js';
import {authenticateOffice} from '../services/sessions.js';

export const officeRoutes = async (app, {relay}) => {
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.decorateRequest('serial', null);
  app.addHook('onRequest', async request => {
    request.serial = authenticateOffice(relay.db, bearerOf(request));
  });

  // Even a small snapshot is compared with all that the stable had.
  app.put(
    '/office/snapshot',
    {bodyLimit: BYTE_LIMITS.snapshot, config: UNPARSED},
    ({serial, body}) =>
      relay.run(serial, 'publish', {bytes: body}, {isHeavy: true}),
  );

  app.get('/office/exports', async ({serial, query}, reply) => {
    const after = parseSequence(query.after);
    const page = await relay.run(serial, 'collect', {after});
    return reply.type('application/json').send(page);
  });
};
