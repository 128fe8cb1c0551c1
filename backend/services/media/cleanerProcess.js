// Cleans one file, and prints `{mimeType}`, `{fault}` or, if the machine is to blame, `{storageError}`.
import {open} from 'node:fs/promises';

import {fileTypeFromFile} from 'file-type';

const MEDIA =
  /^(image\/(jpeg|png|apng|gif|webp|heic|heif|avif)|video\/|audio\/)/;

const isStorageError = ({syscall, message}) =>
  syscall ||
  /no space left|quota exceeded|write error|for write/i.test(message);

const clean = async (source, target) => {
  const {mime = ''} = (await fileTypeFromFile(source)) ?? {};
  if (!MEDIA.test(mime)) {
    return {fault: 'notMedia'};
  }
  const write = mime.startsWith('image/')
    ? (await import('./cleanPhoto.js')).cleanPhoto
    : (await import('./cleanTracks.js')).cleanTracks;
  try {
    const mimeType = await write(source, target, mime);
    const written = await open(target, 'r+');
    await written.sync();
    await written.close();
    return {mimeType};
  } catch (error) {
    if (isStorageError(error)) {
      // The photo library gives no code.
      const {code = 'EIO', message} = error;
      return {storageError: {code, message}};
    }
    return {fault: /pixel limit/.test(error.message) ? 'pixels' : 'unreadable'};
  }
};

const outcome = await clean(...process.argv.slice(2));
// The libraries may have printed lines of their own.
process.stdout.write(`\n${JSON.stringify(outcome)}`, () => process.exit(0));
