import Fastify, {LogController} from 'fastify';

import {deskRoutes} from './desk/index.js';
import {answerErrors} from './errors.js';
import {acceptJsonBodies} from './jsonBodies.js';
import {loginRoutes} from './login.js';
import {throttleLogins} from './loginThrottle.js';
import {mediaLinkRoutes} from './mediaLinks.js';
import {officeRoutes} from './office.js';
import {signedInRoutes} from './signedIn.js';
import {startMediaUpkeep} from '../services/media/upkeep.js';

const IDLE_CONNECTION_MS = 120 * 1000;

// The route's pattern is logged instead of its address, which may be a media link.
const describeRequest = ({method, routeOptions, ip}) => ({
  method,
  route: routeOptions.url ?? 'unknown',
  ip,
});

class OneLineLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, req, res) {
    const line = {req, res, responseTime: res.elapsedTime};
    return err
      ? res.log.error({...line, err}, 'request failed')
      : res.log.info(line, 'request completed');
  }
}

export const buildServer = (relay, {logLevel = 'error', trustProxy} = {}) => {
  const app = Fastify({
    logger: {level: logLevel, serializers: {req: describeRequest}},
    logController: new OneLineLog(),
    trustProxy,
    connectionTimeout: IDLE_CONNECTION_MS,
  });

  acceptJsonBodies(app);
  // Roles share a phone, so nothing may stay in its HTTP cache.
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    });
  });
  answerErrors(app);

  app.get('/health', {logLevel: 'warn'}, async () => {
    relay.db.get('SELECT 1 FROM stables LIMIT 1');
    return {status: 'ok'};
  });
  app.register(async withLogins => {
    await throttleLogins(withLogins);
    withLogins.register(loginRoutes, {relay});
    withLogins.register(deskRoutes, {relay, prefix: '/desk'});
  });
  app.register(signedInRoutes, {relay});
  app.register(officeRoutes, {relay});
  app.register(mediaLinkRoutes, {relay});

  let stopUpkeep;
  app.addHook('onReady', async () => {
    stopUpkeep = startMediaUpkeep(relay, app.log);
  });
  app.addHook('preClose', async () => stopUpkeep?.());
  return app;
};
