// Camcorders and dashcams put their position inside the frames, as SEI "user data".
const USER_DATA_UNREGISTERED = 5;

const CODECS = {
  avc: {lengthSizeAt: 4, headerBytes: 1, isSei: byte => byte % 32 === 6},
  hevc: {
    lengthSizeAt: 21,
    headerBytes: 2,
    isSei: byte => [39, 40].includes(Math.floor(byte / 2)),
  },
};

const holdsUserData = escaped => {
  const bytes = escaped.filter(
    (byte, at) => byte !== 3 || escaped[at - 1] !== 0 || escaped[at - 2] !== 0,
  );
  let at = 0;
  const readNumber = () => {
    let number = 0;
    for (; bytes[at] === 255; at++) {
      number += 255;
    }
    return number + bytes[at++];
  };
  while (at < bytes.length - 1) {
    if (readNumber() === USER_DATA_UNREGISTERED) {
      return true;
    }
    const size = readNumber();
    at += size;
  }
  return false;
};

/** A frame of H.264 or HEVC without its user data. `description` is the track's decoder record. */
export const withoutUserData = (frame, codec, description) => {
  if (!CODECS[codec]) {
    return frame;
  }
  const {lengthSizeAt, headerBytes, isSei} = CODECS[codec];
  const lengthBytes = (description[lengthSizeAt] % 4) + 1;
  const bytes = Buffer.from(frame.buffer, frame.byteOffset, frame.length);
  const kept = [];
  for (let at = 0, end; at + lengthBytes < bytes.length; at = end) {
    const start = at + lengthBytes;
    end = start + bytes.readUIntBE(at, lengthBytes);
    const messages = bytes.subarray(start + headerBytes, end);
    if (!(isSei(bytes[start]) && holdsUserData(messages))) {
      kept.push(bytes.subarray(at, end));
    }
  }
  return Buffer.concat(kept);
};
