import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';

import {createSnapshotCache, describeSnapshot} from '../services/snapshot.js';

const describeIn = (reply, {etag, createdAt}) =>
  reply.type('application/json').headers({
    ETag: etag,
    'Last-Modified': new Date(createdAt).toUTCString(),
    Vary: 'Accept-Encoding, Authorization',
  });

export const snapshotRoutes = async (app, {relay}) => {
  const getSnapshot = createSnapshotCache(relay.db);

  app.route({
    method: ['GET', 'HEAD'],
    url: '/snapshot',
    handler: async ({user, method, headers}, reply) => {
      const described = describeSnapshot(relay.db, user);
      const isHeld = headers['if-none-match'] === described.etag;
      if (isHeld || method === 'HEAD') {
        return describeIn(reply, described)
          .code(isHeld ? 304 : 200)
          .send();
      }

      const snapshot = getSnapshot(user);
      const gzipped = await snapshot.gzipped;
      describeIn(reply, snapshot);
      return /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(
        headers['accept-encoding'],
      )
        ? reply.header('Content-Encoding', 'gzip').send(gzipped)
        : promisify(gunzip)(gzipped);
    },
  });
};
