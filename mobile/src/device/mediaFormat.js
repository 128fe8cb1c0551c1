/** Photos are re-encoded to this, which also drops their GPS tags. */
export const PHOTO_FORMAT = {longestSide: 2048, quality: 0.8};

export const extensionOf = (fileName, fallback) =>
  /\.([a-z0-9]+)$/i.exec(fileName)?.[1].toLowerCase() ?? fallback;

/** Rounds down: a camera stopped at its limit runs a few frames over. */
export const wholeSeconds = duration => {
  if (!Number.isFinite(duration)) {
    throw new Error('The length of the video cannot be read');
  }
  return Math.floor(duration);
};

const SOUND_TYPES = {m4a: 'audio/mp4', weba: 'audio/webm'};

/** The relay reads the type from the bytes, which cannot tell sound from video. */
export const uploadType = name =>
  SOUND_TYPES[extensionOf(name)] ?? 'application/octet-stream';
