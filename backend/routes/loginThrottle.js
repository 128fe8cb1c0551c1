import rateLimit from '@fastify/rate-limit';

import {canonicalSerial, canonicalUsername} from '../../contract/accounts.js';
import {Refusal} from '../services/refusal.js';
import {hashSecret} from '../services/secrets.js';

const WINDOW_MS = 15 * 60 * 1000;
const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 100;

// The address is part of the key, so that a stranger cannot lock a trainer out.
const accountKey = ({ip, credentials: {serial, username}}) =>
  hashSecret([ip, canonicalSerial(serial), canonicalUsername(username)].join());

/** `reply.tryLogin(credentials, logIn)` counts the app's and the desk's wrong tries together. */
export const throttleLogins = async app => {
  await app.register(rateLimit, {global: false, timeWindow: WINDOW_MS});
  const throttles = [
    app.createRateLimit({max: FAILURES_PER_ACCOUNT, keyGenerator: accountKey}),
    app.createRateLimit({max: FAILURES_PER_ADDRESS}),
  ];

  app.decorateRequest('credentials', null);
  app.decorateReply('tryLogin', async function (credentials, logIn) {
    const request = Object.assign(this.request, {credentials});
    // A try counts first and is refunded on success, so parallel guesses count too.
    for (const throttle of throttles) {
      const {isExceeded, ttlInSeconds} = await throttle(request);
      if (isExceeded) {
        this.header('Retry-After', ttlInSeconds);
        const minutes = Math.ceil(ttlInSeconds / 60);
        const message = `Too many wrong tries. Try again in ${minutes} min.`;
        throw new Refusal(429, 'throttled', message);
      }
    }
    const session = await logIn();
    await Promise.all(
      throttles.map(throttle => throttle(request, {refund: true})),
    );
    return session;
  });
};
