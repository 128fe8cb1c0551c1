import {BYTE_LIMITS, MEGABYTE, inMegabytes} from '../../contract/limits.js';

export const MEDIA_HELP = `
  MEDIA_QUOTA_MB  megabytes of media a stable may keep (default: ${inMegabytes(
    BYTE_LIMITS.stableMedia,
  )})`;

export const readMediaQuota = () => {
  const megabytes = process.env.MEDIA_QUOTA_MB;
  if (megabytes && !/^\d+$/.test(megabytes)) {
    throw new Error('Set MEDIA_QUOTA_MB to a whole number of megabytes.');
  }
  return megabytes ? Number(megabytes) * MEGABYTE : undefined;
};
