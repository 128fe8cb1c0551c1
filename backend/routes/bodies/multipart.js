import multipart from '@fastify/multipart';

import {Refusal} from '../../services/refusal.js';

const FIELD_LIMITS = {fields: 10, fieldSize: 1024, parts: 11};

const refuseBroken = error => {
  const message = `The multipart form data is broken: ${error.message}`;
  throw error instanceof Refusal
    ? error
    : new Refusal(400, 'malformed', message);
};

/**
 * `request.upload()` gives the form's one file, if any, as `{fieldname, filename, chunks}`.
 * Reading `chunks` throws if the form is broken, or `tooLarge()` beyond `fileSize`.
 */
export const acceptUploads = async (app, {fileSize, tooLarge}) => {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: {...FIELD_LIMITS, files: 1, fileSize},
  });

  async function* chunksOf(file, laterFiles) {
    try {
      yield* file;
      if (file.truncated) {
        throw tooLarge();
      }
      await laterFiles.next();
    } catch (error) {
      refuseBroken(error);
    }
  }

  app.decorateRequest('upload', async function () {
    const files = this.isMultipart() ? this.files() : undefined;
    const part = (await files?.next().catch(refuseBroken))?.value;
    return part && {...part, chunks: chunksOf(part.file, files)};
  });
};
