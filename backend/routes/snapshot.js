import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';

import {LRUCache} from 'lru-cache';

import {heldQuery} from '../../contract/api.js';
import {listUsers} from '../database/accounts.js';
import {parseRequest} from '../services/refusal.js';

const CACHE_BYTES = 16 * 1024 * 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/;

const describeIn = (reply, {etag, createdAt}) =>
  reply.type('application/json').headers({
    ETag: etag,
    'Last-Modified': new Date(createdAt).toUTCString(),
    Vary: 'Accept-Encoding, Authorization',
  });

export const snapshotRoutes = async (app, {relay}) => {
  // A stable's phones all want the same whole snapshot after an upgrade or a restore.
  const wholes = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({gzipped}) => gzipped.length,
  });

  const build = async (serial, reader, {etag, isWhole, isLarge}) => {
    const key = `${serial} ${reader.role}`;
    if (isWhole && wholes.get(key)?.etag === etag) {
      return wholes.get(key);
    }
    const built = await relay.run(serial, 'buildSnapshot', reader, {
      isHeavy: isLarge,
    });
    if (isWhole) {
      wholes.set(key, built);
    }
    return built;
  };

  app.route({
    method: ['GET', 'HEAD'],
    url: '/snapshot',
    handler: async ({user, method, headers, query}, reply) => {
      const {serial, role, stableId} = user;
      const users = Object.fromEntries(
        listUsers(relay.db, stableId).map(({id, username}) => [id, username]),
      );
      const reader = {role, users, ...parseRequest(heldQuery, query)};
      const prepared = await relay.run(serial, 'prepareSnapshot', reader);
      const isHeld = headers['if-none-match'] === prepared.etag;
      if (isHeld || method === 'HEAD') {
        return describeIn(reply, prepared)
          .code(isHeld ? 304 : 200)
          .send();
      }

      const snapshot = prepared.gzipped
        ? prepared
        : await build(serial, reader, prepared);
      describeIn(reply, snapshot);
      return ACCEPTS_GZIP.test(headers['accept-encoding'])
        ? reply.header('Content-Encoding', 'gzip').send(snapshot.gzipped)
        : promisify(gunzip)(snapshot.gzipped);
    },
  });
};
