import {readFileSync} from 'node:fs';

const SMALL_BYTES = 4096;
const FILLER_NAL = 12;

export const mediaFixture = name =>
  readFileSync(`backend/testing/fixtures/${name}`);

/** A real photo. What makes up the size trails it, so the relay drops that. */
export const jpegBytes = (size = SMALL_BYTES) =>
  Buffer.concat([mediaFixture('photo.jpg')], size);

/** A real second of H.264. Its last frame is filled out, so it stays about this size when cleaned. */
export const mp4Bytes = (size = SMALL_BYTES) => {
  const video = mediaFixture('video.mp4');
  const filler = Buffer.alloc(size - video.length, 0xff);
  filler.writeUInt32BE(filler.length - 4);
  filler[4] = FILLER_NAL;
  filler[filler.length - 1] = 0x80;
  const [sizes, data] = ['stsz', 'mdat'].map(box => video.indexOf(box) - 4);
  const lastFrameSize = sizes + video.readUInt32BE(sizes) - 4;
  for (const at of [lastFrameSize, data]) {
    video.writeUInt32BE(video.readUInt32BE(at) + filler.length, at);
  }
  return Buffer.concat([video, filler]);
};

/** A real second of AAC. */
export const m4aBytes = () => mediaFixture('recording.m4a');
