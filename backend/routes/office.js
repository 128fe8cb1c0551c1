import compress from '@fastify/compress';

import {bearerOf} from './bearer.js';
import {BYTE_LIMITS} from '../../contract/limits.js';
import {collectPage, parseSequence} from '../services/collect.js';
import {publishSnapshot} from '../services/publish.js';
import {authenticateOffice} from '../services/sessions.js';

export const officeRoutes = async (app, {relay: {db}}) => {
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.decorateRequest('stableId', null);
  app.addHook('onRequest', async request => {
    request.stableId = authenticateOffice(db, bearerOf(request));
  });

  app.put(
    '/office/snapshot',
    {bodyLimit: BYTE_LIMITS.snapshot},
    async ({stableId, body}) => publishSnapshot(db, stableId, body),
  );

  app.get('/office/exports', async ({stableId, query}) =>
    collectPage(db, stableId, parseSequence(query.after)),
  );
};
