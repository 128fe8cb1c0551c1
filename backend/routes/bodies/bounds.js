import {createWriteStream} from 'node:fs';
import {readFile, stat} from 'node:fs/promises';
import {PassThrough, Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import {createAllowances, createStrangers} from './allowances.js';
import {hangUpAfter, watchArrival} from './arrival.js';
import {MEGABYTE} from '../../../contract/limits.js';
import {withPartialFile} from '../../services/media/store.js';
import {Refusal} from '../../services/refusal.js';
import {sharePlaces} from '../../services/turns.js';

const KILOBYTE = 1024;
const SMALL_BYTES = 64 * KILOBYTE;
const STRANGERS_BYTES = 16 * KILOBYTE;

const BOUNDS = {
  stallMs: 30 * 1000,
  bodiesEach: 200,
  bytesEach: 1000 * MEGABYTE,
  mostStrangers: 1000,
  largeInMemory: 4,
};

const overLimit = limit => {
  const size =
    limit < MEGABYTE ? `${limit / KILOBYTE} KB` : `${limit / MEGABYTE} MB`;
  const message = `The body is over this call’s limit of ${size}.`;
  return new Refusal(413, 'too_large', message);
};

const findCoding = headers =>
  `${headers['content-encoding'] ?? ''},${headers['transfer-encoding'] ?? ''}`
    .split(',')
    .map(coding => coding.trim().slice(0, 40))
    .find(coding => !/^(identity|chunked|)$/i.test(coding));

const hasBody = ({method, headers}) =>
  !['GET', 'HEAD'].includes(method) &&
  (headers['transfer-encoding'] || Number(headers['content-length']) > 0);

const isMultipart = ({headers}) =>
  /^multipart\//i.test(headers['content-type']);

// If the request itself were read, a failure would close its connection unanswered.
const detach = raw => {
  const copy = raw.pipe(new PassThrough());
  raw.on('error', error => copy.destroy(error));
  return copy.on('error', () => {});
};

/**
 * Bounds what bodies take. A large one arrives on disk, so that a stalled one costs no
 * memory and holds up nobody, and is read only when whole and in its stable's turn.
 * A route's `config.tooLarge` can give its own refusal for a body over its `bodyLimit`.
 * Multipart routes read for themselves, or call `request.loadBody(chunks)`.
 */
export const boundBodies = (app, relay, settings) => {
  const bounds = {...BOUNDS, ...settings};
  const allowances = createAllowances(bounds);
  const strangers = createStrangers(bounds.mostStrangers);
  const inTurn = sharePlaces(bounds.largeInMemory);

  const admit = (request, reply) => {
    const {headers, routeOptions, raw} = request;
    const serial = request.user?.serial ?? request.serial;
    const limit = serial ? routeOptions.bodyLimit : STRANGERS_BYTES;
    const tooLarge = routeOptions.config.tooLarge ?? (() => overLimit(limit));
    const bytes = Number(headers['content-length'] ?? limit);
    const coding = findCoding(headers);
    if (coding) {
      const message = `The body is encoded as ${coding}. Send it as it is, without compression.`;
      throw new Refusal(415, 'unsupported_encoding', message);
    }
    if (bytes > limit) {
      hangUpAfter(reply);
      throw tooLarge();
    }

    const sender = serial ?? `at ${request.ip}`;
    const letGo = allowances.claim(sender, bytes);
    // Not when the client leaves, since the work on its body goes on.
    let release;
    const answered = new Promise(resolve => (release = resolve));
    answered.then(letGo);
    reply.raw.on('close', () => reply.sent && release());

    const {drop, skipRest} = watchArrival(reply, {...bounds, limit, tooLarge});
    request.heldBody = {
      sender,
      answered,
      finish: () => skipRest().then(release),
    };
    if (!serial) {
      strangers.admit(raw, drop);
    }
  };

  app.decorateRequest('heldBody', null);
  app.decorateRequest('loadBody', function (chunks) {
    const {sender, answered} = this.heldBody;
    return withPartialFile(relay, async path => {
      await pipeline(chunks, createWriteStream(path));
      if ((await stat(path)).size > SMALL_BYTES) {
        await new Promise(start =>
          inTurn(sender, () => {
            start();
            return answered;
          }),
        );
      }
      return readFile(path);
    });
  });

  // By now a token or a cookie has said whose request it is.
  app.addHook('preParsing', async (request, reply, payload) => {
    if (!hasBody(request)) {
      return payload;
    }
    admit(request, reply);
    const isSmall = Number(request.headers['content-length']) <= SMALL_BYTES;
    return isSmall || isMultipart(request)
      ? payload
      : Readable.from([await request.loadBody(detach(payload))]);
  });
  app.addHook('onSend', async ({heldBody}) => {
    await heldBody?.finish();
  });
};
