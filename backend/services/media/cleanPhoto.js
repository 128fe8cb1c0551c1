import sharp from 'sharp';

import {PHOTO_LIMITS} from '../../../contract/limits.js';

const JPEG_QUALITY = 85;

/** Writes the pixels alone, turned upright. Gives the new file's type. */
export const cleanPhoto = async (source, target, mimeType) => {
  const animated = mimeType === 'image/gif';
  const photo = sharp(source, {
    animated,
    autoOrient: true,
    // Some phones' cameras write JPEGs that are sound but draw a warning.
    failOn: 'error',
    limitInputPixels: PHOTO_LIMITS.megapixels * 1e6,
  }).resize(PHOTO_LIMITS.longestSide, PHOTO_LIMITS.longestSide, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const {format} = await (animated
    ? photo.gif()
    : photo.flatten({background: 'white'}).jpeg({quality: JPEG_QUALITY})
  ).toFile(target);
  return `image/${format}`;
};
