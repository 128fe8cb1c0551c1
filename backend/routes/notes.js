import {mediaUploadRoutes} from './mediaUploads.js';
import {sendNote} from '../services/notes/sendNote.js';

export const noteRoutes = async (app, {relay}) => {
  app.register(mediaUploadRoutes, {relay});
  relay.outbox?.on('trouble', err =>
    app.log.warn({err}, 'A mail will be tried again.'),
  );

  app.post('/notes/send', async ({user, body}) => sendNote(relay, user, body));
};
