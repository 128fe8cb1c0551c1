import multipart from '@fastify/multipart';

import {BYTE_LIMITS, inMegabytes} from '../../contract/limits.js';
import {storeMedia} from '../services/media/upload.js';
import {Refusal} from '../services/refusal.js';

const MULTIPART_FRAME_BYTES = 16 * 1024;
const LINGER_MS = 2000;
const LARGEST_BODY = BYTE_LIMITS.mediaFile + MULTIPART_FRAME_BYTES;

const tooLarge = () =>
  new Refusal(
    413,
    'too_large',
    `A media file can be at most ${inMegabytes(BYTE_LIMITS.mediaFile)} MB.`,
  );

const refuseBroken = error => {
  const message = `The multipart form data is broken: ${error.message}`;
  throw error instanceof Refusal
    ? error
    : new Refusal(400, 'malformed', message);
};

/** Node would close at once, and with bytes unread that resets the connection and loses the answer. */
const hangUpAfter = reply => {
  const {socket} = reply.request.raw;
  reply.header('Connection', 'close');
  socket.destroySoon = () => {
    socket.end();
    setTimeout(() => socket.destroy(), LINGER_MS).unref();
  };
};

/** The parser would read to the end of a body that gives no length, however far that is. */
const cutOffWhenTooLarge = ({raw}, reply) => {
  let bytes = 0;
  const count = chunk => {
    bytes += chunk.length;
    if (bytes <= LARGEST_BODY) {
      return;
    }
    raw.off('data', count).pause();
    if (reply.sent) {
      raw.destroy();
    } else {
      hangUpAfter(reply);
      raw.emit('error', tooLarge());
    }
  };
  raw.on('data', count);
};

async function* chunksOf(file) {
  try {
    yield* file;
  } catch (error) {
    refuseBroken(error);
  }
  if (file.truncated) {
    throw tooLarge();
  }
}

export const mediaUploadRoutes = async (app, {relay}) => {
  await app.register(multipart, {
    limits: {fileSize: BYTE_LIMITS.mediaFile, files: 1, fields: 10},
  });

  app.post('/media', async (request, reply) => {
    if (Number(request.headers['content-length']) > LARGEST_BODY) {
      hangUpAfter(reply);
      throw tooLarge();
    }
    let upload;
    if (request.isMultipart()) {
      const reading = request.file();
      cutOffWhenTooLarge(request, reply);
      upload = await reading.catch(refuseBroken);
    }
    if (upload?.fieldname !== 'file') {
      upload?.file.resume();
      const message =
        'Send one file as multipart form data, in the field “file”.';
      throw new Refusal(400, 'malformed', message);
    }
    return storeMedia(relay, request.user.stableId, chunksOf(upload.file));
  });
};
