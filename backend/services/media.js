import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {rename, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';

import {fileTypeFromFile} from 'file-type';

import {Refusal} from './refusal.js';
import {newSecret} from './secrets.js';
import {BYTE_LIMITS, inMegabytes} from '../../contract/limits.js';
import {findMedia, insertMedia} from '../database/media.js';

const PLAYABLE =
  /^(image\/(jpeg|png|gif|webp|heic|heif|avif)$|video\/|audio\/)/;

// These containers look the same with or without a picture in them.
const AS_SOUND = {
  'video/mp4': {mime: 'audio/mp4', ext: 'm4a'},
  'video/webm': {mime: 'audio/webm', ext: 'webm'},
};

export const mediaTooLarge = () =>
  new Refusal(
    413,
    'too_large',
    `A media file can be at most ${inMegabytes(BYTE_LIMITS.mediaFile)} MB.`,
  );

const detectType = async (path, claimedType) => {
  const type = await fileTypeFromFile(path);
  if (!type || !PLAYABLE.test(type.mime)) {
    const message = 'The file is not a photo, a video or a recording.';
    throw new Refusal(415, 'unsupported_media', message);
  }
  return (claimedType.startsWith('audio/') && AS_SOUND[type.mime]) || type;
};

/** The file's random name is also the secret in its link. */
export const storeMedia = async ({db, mediaDir}, stableId, upload) => {
  const secret = newSecret();
  const partial = join(mediaDir, `${secret}.partial`);
  try {
    await pipeline(upload.file, createWriteStream(partial, {flush: true}));
    if (upload.file.truncated) {
      throw mediaTooLarge();
    }
    const {mime, ext} = await detectType(partial, upload.mimetype);
    const media = {
      id: randomUUID(),
      stableId,
      fileName: `${secret}.${ext}`,
      mimeType: mime,
      bytes: (await stat(partial)).size,
    };
    await rename(partial, join(mediaDir, media.fileName));
    insertMedia(db, media);
    return {mediaId: media.id};
  } finally {
    await rm(partial, {force: true});
  }
};

/** Gives uploads to a note. */
export const takeMedia = (db, stableId, mediaIds) => {
  if (!mediaIds.every(id => findMedia(db, stableId, id))) {
    const message =
      'The relay does not have this note’s media. Upload it again.';
    throw new Refusal(422, 'unknown_media', message);
  }
};

/** The files of a stored note, ready to be mailed. */
export const findNoteMedia = async ({db}, {stableId, mediaIds}) =>
  mediaIds.map(id => findMedia(db, stableId, id));
