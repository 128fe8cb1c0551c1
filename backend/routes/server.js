import Fastify from 'fastify';

import {answerErrors} from './errors.js';
import {loginRoutes} from './login.js';
import {mediaLinkRoutes} from './mediaLinks.js';
import {officeRoutes} from './office.js';
import {signedInRoutes} from './signedIn.js';
import {parseJson} from '../services/refusal.js';

const IDLE_CONNECTION_MS = 120 * 1000;

// The route's pattern is logged instead of its address, which may be a media link.
const describeRequest = ({method, routeOptions, ip}) => ({
  method,
  route: routeOptions.url ?? 'unknown',
  ip,
});

export const buildServer = (relay, {logLevel = 'error', trustProxy} = {}) => {
  const app = Fastify({
    logger: {level: logLevel, serializers: {req: describeRequest}},
    trustProxy,
    connectionTimeout: IDLE_CONNECTION_MS,
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    async (request, bytes) => parseJson(bytes, 'The body'),
  );
  // Roles share a phone, so nothing may stay in its HTTP cache.
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    });
  });
  answerErrors(app);

  app.get('/health', {logLevel: 'warn'}, async () => {
    relay.db.ping();
    return {status: 'ok'};
  });
  app.register(loginRoutes, {relay});
  app.register(signedInRoutes, {relay});
  app.register(officeRoutes, {relay});
  app.register(mediaLinkRoutes, {relay});
  return app;
};
