import {
  BYTE_LIMITS,
  SECONDS_LIMITS,
  inMegabytes,
} from '../../../contract/limits.js';
import {listNoteFiles} from '../database/notes.js';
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
export const keepMedia = async (runtime, media) => {
  const excess = findExcess(media);
  if (excess) {
    await runtime.files.discardSource(media.source);
    throw excess;
  }
  const name = `${await runtime.db.read(newId)}.${media.extension}`;
  await runtime.files.keepFile(media.source, name);
  return name;
};

export const filesOf = note =>
  [note?.mediaFile, note?.audioFile].filter(Boolean);

/** Removes those of these files that no note needs. A note shares its files with its copies. */
export const releaseFiles = async (runtime, names) => {
  if (names.length > 0) {
    const notes = await runtime.db.read(listNoteFiles);
    const needed = notes.filter(note => note.isNeeded).flatMap(filesOf);
    await Promise.all(
      names
        .filter(name => !needed.includes(name))
        .map(name => runtime.files.removeFile(name)),
    );
  }
};

/** Removes the media of notes that were sent long enough ago. */
export const removeOldFiles = async runtime => {
  const known = new Set(
    (await runtime.db.read(listNoteFiles)).flatMap(filesOf),
  );
  const held = await runtime.files.listFiles();
  await releaseFiles(
    runtime,
    held.filter(name => known.has(name)),
  );
};

/** Clears up after a crash or a wipe. Not safe while a note is being composed. */
export const removeUnusedFiles = async runtime =>
  releaseFiles(runtime, await runtime.files.listFiles());
