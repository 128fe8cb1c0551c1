import {existsSync} from 'node:fs';
import {rename} from 'node:fs/promises';
import {join} from 'node:path';

import {withPartialFile} from './store.js';
import {findMedia, markClean, markTaken} from '../../database/media.js';
import {Refusal} from '../refusal.js';

// The name stays, since it is in links that owners have.
const cleanInPlace = (relay, {id, stableId, fileName}) =>
  withPartialFile(relay, async copy => {
    const path = join(relay.mediaDir, fileName);
    if (existsSync(path)) {
      const cleaned = await relay.media.cleaner.clean(stableId, path, copy);
      await rename(copy, path);
      markClean(relay.db, {...cleaned, id});
    }
  });

/**
 * The stored file as it may be passed on, which for one of the first release means cleaning
 * it now. Gives nothing for a file that cannot be cleaned, which is left as it is.
 */
export const findCleanMedia = async (relay, stableId, id) => {
  const {lateCleanings} = relay.media;
  const stored = findMedia(relay.db, stableId, id);
  if (!stored || stored.isClean) {
    return stored;
  }
  if (!lateCleanings.has(id)) {
    const cleaning = cleanInPlace(relay, stored).then(
      () => lateCleanings.delete(id),
      error => {
        if (!(error instanceof Refusal)) {
          lateCleanings.delete(id);
          throw error;
        }
      },
    );
    lateCleanings.set(id, cleaning);
  }
  await lateCleanings.get(id);
  const after = findMedia(relay.db, stableId, id);
  return after.isClean ? after : undefined;
};

/** Gives uploads to a note, which keeps them from the sweep. Only clean ones can be taken. */
export const takeMedia = (db, stableId, mediaIds) => {
  if (!mediaIds.every(id => markTaken(db, stableId, id))) {
    const message =
      'The relay does not have this note’s media. Upload it again.';
    throw new Refusal(422, 'unknown_media', message);
  }
};

export const findNoteMedia = (relay, {stableId, mediaIds}) =>
  Promise.all(mediaIds.map(id => findCleanMedia(relay, stableId, id)));
