import serveStatic from '@fastify/static';

import {findMediaByFileName} from '../database/media.js';
import {findCleanMedia} from '../services/media/stored.js';
import {Refusal} from '../services/refusal.js';

/** The links in owners' mail. Knowing the file's random name is the permission. */
export const mediaLinkRoutes = async (app, {relay}) => {
  await app.register(serveStatic, {
    root: relay.mediaDir,
    serve: false,
    contentType: false,
    cacheControl: false,
  });

  app.get('/media/:fileName', async ({params}, reply) => {
    const stored = findMediaByFileName(relay.db, params.fileName);
    if (!stored) {
      return reply.callNotFound();
    }
    const media = await findCleanMedia(relay, stored.stableId, stored.id);
    if (!media) {
      const message =
        'This file can no longer be shown. Ask the stable for another.';
      throw new Refusal(410, 'media_withheld', message);
    }
    return reply.type(media.mimeType).sendFile(media.fileName);
  });
};
