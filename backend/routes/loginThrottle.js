import rateLimit from '@fastify/rate-limit';

import {canonicalSerial, canonicalUsername} from '../../contract/accounts.js';
import {Refusal} from '../services/refusal.js';
import {hashSecret} from '../services/secrets.js';
import {WrongGuess} from '../services/sessions.js';
import {createTurns} from '../services/turns.js';

const WINDOW_MS = 15 * 60 * 1000;
const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 100;

// The address is part of the key, so that a stranger cannot lock a trainer out.
const accountKey = ({ip, credentials: {serial, username}}) =>
  hashSecret([ip, canonicalSerial(serial), canonicalUsername(username)].join());

const PEEK = {increment: false};

/**
 * `reply.tryLogin({serial, username}, check)` counts wrong passwords, in the app and
 * at the desk together.
 */
export const throttleLogins = async app => {
  await app.register(rateLimit, {global: false, timeWindow: WINDOW_MS});
  const byAddress = app.createRateLimit({max: FAILURES_PER_ADDRESS});
  const throttles = [
    app.createRateLimit({max: FAILURES_PER_ACCOUNT, keyGenerator: accountKey}),
    byAddress,
  ];
  const inTurn = createTurns();

  const tryOnce = async (reply, check) => {
    const {request} = reply;
    for (const throttle of throttles) {
      const {isExceeded, ttlInSeconds} = await throttle(request, PEEK);
      if (isExceeded) {
        reply.header('Retry-After', ttlInSeconds);
        const minutes = Math.ceil(ttlInSeconds / 60);
        const message = `Too many wrong tries. Try again in ${minutes} min.`;
        throw new Refusal(429, 'throttled', message);
      }
    }
    try {
      return await check();
    } catch (error) {
      if (error instanceof WrongGuess) {
        await Promise.all(throttles.map(throttle => throttle(request)));
      }
      throw error;
    }
  };

  app.decorateRequest('credentials', null);
  app.decorateReply('tryLogin', async function (credentials, check) {
    const request = Object.assign(this.request, {credentials});
    const {key: address} = await byAddress(request, PEEK);
    // An address's tries run one at a time, so that each is counted before the next.
    // The stables that share an address take turns for it.
    return inTurn(`${address} ${canonicalSerial(credentials.serial)}`, () =>
      inTurn(address, () => tryOnce(this, check)),
    );
  });
};
