// Cleans one file, and prints `{mimeType}`, `{fault}` or, if the machine is to blame, `{storageError}`.
import {writeFile} from 'node:fs/promises';

import {fileTypeFromFile} from 'file-type';

const MEDIA =
  /^(image\/(jpeg|png|apng|gif|webp|heic|heif|avif)|video\/|audio\/)/;

const clean = async (source, target) => {
  const {mime = ''} = (await fileTypeFromFile(source)) ?? {};
  if (!MEDIA.test(mime)) {
    return {fault: 'notMedia'};
  }
  const makeCopy = mime.startsWith('image/')
    ? (await import('./cleanPhoto.js')).cleanPhoto
    : (await import('./cleanTracks.js')).cleanTracks;
  try {
    const {mimeType, data} = await makeCopy(source, mime);
    await writeFile(target, data, {flush: true});
    return {mimeType};
  } catch (error) {
    if (error.syscall) {
      return {storageError: {code: error.code, message: error.message}};
    }
    return {fault: /pixel limit/.test(error.message) ? 'pixels' : 'unreadable'};
  }
};

const outcome = await clean(...process.argv.slice(2));
// The libraries may have printed lines of their own.
process.stdout.write(`\n${JSON.stringify(outcome)}`, () => process.exit(0));
