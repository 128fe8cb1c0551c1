import {
  BYTE_LIMITS,
  SECONDS_LIMITS,
  inMegabytes,
} from '../../../contract/limits.js';
import {listUnsentNotes} from '../database/notes.js';
import {newId} from '../database/rows.js';
import {Failure} from '../failure.js';

const findExcess = ({type, bytes, seconds}) => {
  if (bytes > BYTE_LIMITS.mediaFile) {
    return new Failure('mediaTooLarge', {
      limit: inMegabytes(BYTE_LIMITS.mediaFile),
      size: Math.ceil(inMegabytes(bytes)),
    });
  }
  if (seconds > SECONDS_LIMITS[type]) {
    return new Failure(`${type}TooLong`, {
      limit: SECONDS_LIMITS[type],
      seconds,
    });
  }
  return null;
};

/** Moves a photo, video or recording into the app's storage, and gives its file name. */
export const keepMedia = async (phone, media) => {
  const excess = findExcess(media);
  if (excess) {
    await phone.files.discardSource(media.source);
    throw excess;
  }
  const name = `${await phone.db.read(newId)}.${media.extension}`;
  await phone.files.keepFile(media.source, name);
  return name;
};

export const filesOf = note =>
  [note?.mediaFile, note?.audioFile].filter(Boolean);

export const removeFiles = (phone, names) =>
  Promise.all(names.map(name => phone.files.removeFile(name)));

/** Clears up after a crash or a wipe. Not safe while a note is being composed. */
export const removeUnusedFiles = async phone => {
  const needed = (await phone.db.read(listUnsentNotes)).flatMap(filesOf);
  const held = await phone.files.listFiles();
  await removeFiles(
    phone,
    held.filter(name => !needed.includes(name)),
  );
};
