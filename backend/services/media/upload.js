import {randomUUID} from 'node:crypto';
import {createWriteStream, renameSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';

import {EXTENSIONS} from './cleaner.js';
import {withPartialFile} from './store.js';
import {inMegabytes} from '../../../contract/limits.js';
import {insertMedia, sumMediaBytes} from '../../database/media.js';
import {Refusal} from '../refusal.js';
import {newSecret} from '../secrets.js';

const quotaReached = ({quotaBytes}) =>
  new Refusal(
    409,
    'media_quota',
    `This file does not fit in the stable’s ${inMegabytes(
      quotaBytes,
    )} MB for media. Send the note without it, or ask whoever runs the relay for more room.`,
  );

/** Counts an upload against the quota as it arrives, together with the stable's others. */
const openClaim = ({db, media}, stableId) => {
  const {arriving} = media;
  const stored = sumMediaBytes(db, stableId);
  let claimed = 0;
  const claim = bytes => {
    claimed += bytes;
    arriving.set(stableId, (arriving.get(stableId) ?? 0) + bytes);
  };
  const release = () => claim(-claimed);

  async function* admit(chunks) {
    for await (const chunk of chunks) {
      claim(chunk.length);
      if (stored + arriving.get(stableId) > media.quotaBytes) {
        release();
        throw quotaReached(media);
      }
      yield chunk;
    }
  }
  return {admit, release};
};

const keepCleanCopy = (relay, stableId, original) =>
  withPartialFile(relay, async copy => {
    const {db, media, mediaDir} = relay;
    const cleaned = await media.cleaner.clean(stableId, original, copy);
    const id = randomUUID();
    // The file's random name is also the secret in its link.
    const fileName = `${newSecret()}.${EXTENSIONS[cleaned.mimeType]}`;
    const path = join(mediaDir, fileName);
    try {
      db.write(() => {
        const uploadedAt = Date.now();
        insertMedia(db, {...cleaned, id, stableId, fileName, uploadedAt});
        if (sumMediaBytes(db, stableId) > media.quotaBytes) {
          throw quotaReached(media);
        }
        renameSync(copy, path);
      });
    } catch (error) {
      // On a full disk the commit fails after the file has its name.
      rmSync(path, {force: true});
      throw error;
    }
    return {mediaId: id};
  });

/** Keeps a copy without a location, and never the upload itself. */
export const storeMedia = (relay, stableId, chunks) =>
  withPartialFile(relay, async original => {
    const {admit, release} = openClaim(relay, stableId);
    try {
      await pipeline(admit(chunks), createWriteStream(original));
      return await keepCleanCopy(relay, stableId, original);
    } finally {
      release();
    }
  });
