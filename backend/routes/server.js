import Fastify, {LogController} from 'fastify';

import {boundBodies} from './bodies/bounds.js';
import {acceptJsonBodies} from './bodies/json.js';
import {deskRoutes} from './desk/index.js';
import {answerErrors} from './errors.js';
import {healthRoutes} from './health.js';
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
    const level = req.routeOptions.config.isPolled ? 'debug' : 'info';
    return err
      ? res.log.error({...line, err}, 'request failed')
      : res.log[level](line, 'request completed');
  }
}

export const buildServer = (
  relay,
  {logLevel = 'error', trustProxy, bodyBounds} = {},
) => {
  const app = Fastify({
    logger: {level: logLevel, serializers: {req: describeRequest}},
    logController: new OneLineLog(),
    trustProxy,
    connectionTimeout: IDLE_CONNECTION_MS,
  });

  boundBodies(app, relay, bodyBounds);
  acceptJsonBodies(app);
  // Roles share a phone, so nothing may stay in its HTTP cache.
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    });
  });
  answerErrors(app);

  app.register(healthRoutes, {relay});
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
