import multipart from '@fastify/multipart';

import {BYTE_LIMITS} from '../../contract/limits.js';
import {mediaTooLarge, storeMedia} from '../services/media.js';
import {sendNote} from '../services/notes/sendNote.js';
import {Refusal} from '../services/refusal.js';

const MULTIPART_FRAME_BYTES = 16 * 1024;

export const noteRoutes = async (app, {relay}) => {
  await app.register(multipart, {
    limits: {fileSize: BYTE_LIMITS.mediaFile, files: 1, fields: 10},
  });
  relay.outbox?.on('trouble', err =>
    app.log.warn({err}, 'A mail will be tried again.'),
  );

  app.post('/media', async (request, reply) => {
    const announced = Number(request.headers['content-length']);
    if (announced > BYTE_LIMITS.mediaFile + MULTIPART_FRAME_BYTES) {
      reply.header('Connection', 'close');
      throw mediaTooLarge();
    }
    const upload = request.isMultipart() ? await request.file() : undefined;
    if (upload?.fieldname !== 'file') {
      const message =
        'Send one file as multipart form data, in the field “file”.';
      throw new Refusal(400, 'malformed', message);
    }
    return storeMedia(relay, request.user.stableId, upload);
  });

  app.post('/notes/send', async ({user, body}) => sendNote(relay, user, body));
};
