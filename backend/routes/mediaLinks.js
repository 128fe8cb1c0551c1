import serveStatic from '@fastify/static';

import {findMediaByFileName} from '../database/media.js';

/** The links in owners' mail. Knowing the file's random name is the permission. */
export const mediaLinkRoutes = async (app, {relay}) => {
  await app.register(serveStatic, {
    root: relay.mediaDir,
    serve: false,
    contentType: false,
    cacheControl: false,
  });

  app.get('/media/:fileName', async ({params}, reply) => {
    const media = findMediaByFileName(relay.db, params.fileName);
    return media
      ? reply.type(media.mimeType).sendFile(media.fileName)
      : reply.callNotFound();
  });
};
