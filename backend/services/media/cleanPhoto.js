import sharp from 'sharp';

import {PHOTO_LIMITS} from '../../../contract/limits.js';

const JPEG_QUALITY = 85;

/** Gives the pixels alone, turned upright, as `{mimeType, data}`. */
export const cleanPhoto = async (source, mimeType) => {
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
  const {data, info} = await (animated
    ? photo.gif()
    : photo.flatten({background: 'white'}).jpeg({quality: JPEG_QUALITY})
  ).toBuffer({resolveWithObject: true});
  return {mimeType: `image/${info.format}`, data};
};
