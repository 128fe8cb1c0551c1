import {acceptUploads} from './bodies/multipart.js';
import {BYTE_LIMITS, inMegabytes} from '../../contract/limits.js';
import {storeMedia} from '../services/media/upload.js';
import {Refusal} from '../services/refusal.js';

const MULTIPART_FRAME_BYTES = 16 * 1024;

const tooLarge = () =>
  new Refusal(
    413,
    'too_large',
    `A media file can be at most ${inMegabytes(BYTE_LIMITS.mediaFile)} MB.`,
  );

export const mediaUploadRoutes = async (app, {relay}) => {
  await acceptUploads(app, {fileSize: BYTE_LIMITS.mediaFile, tooLarge});
  const bodyLimit = BYTE_LIMITS.mediaFile + MULTIPART_FRAME_BYTES;

  app.post('/media', {bodyLimit, config: {tooLarge}}, async request => {
    const upload = await request.upload();
    if (upload?.fieldname !== 'file') {
      const message =
        'Send one file as multipart form data, in the field “file”.';
      throw new Refusal(400, 'malformed', message);
    }
    return storeMedia(relay, request.user.stableId, upload.chunks);
  });
};
