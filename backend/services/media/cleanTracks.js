import {stat} from 'node:fs/promises';

import * as bunny from 'mediabunny';

import {withoutUserData} from './userData.js';

const addTrack = async (output, track) => {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  let source;
  if (track.isVideoTrack()) {
    source = new bunny.EncodedVideoPacketSource(codec);
    output.addVideoTrack(source, {
      rotation: await track.getRotation(),
      flip: await track.getFlip(),
    });
  } else {
    source = new bunny.EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
  }
  const packets = new bunny.EncodedPacketSink(track).packets();
  const copy = {
    next: (await packets.next()).value,
    advance: async () => {
      const {description} = decoderConfig;
      const data = description
        ? withoutUserData(copy.next.data, codec, description)
        : copy.next.data;
      await source.add(copy.next.clone({data}), {decoderConfig});
      copy.next = (await packets.next()).value;
    },
  };
  if (!copy.next) {
    throw new Error('A track is empty.');
  }
  return copy;
};

/** In order of time, so that a player can start before it has the whole file. */
const copyPackets = async (copies, mostBytes) => {
  let bytes = 0;
  for (;;) {
    const [earliest] = copies
      .filter(({next}) => next)
      .sort((a, b) => a.next.timestamp - b.next.timestamp);
    if (!earliest) {
      return;
    }
    bytes += earliest.next.byteLength;
    if (bytes > mostBytes) {
      throw new Error('The tracks claim more than the file holds.');
    }
    await earliest.advance();
  }
};

// Browsers download a QuickTime file instead of playing it, so it becomes an MP4.
const chooseFormat = async (input, tracks) => {
  const webm = new bunny.WebMOutputFormat();
  const codecs = await Promise.all(tracks.map(track => track.getCodec()));
  return (await input.getFormat()) instanceof bunny.MatroskaInputFormat &&
    codecs.every(codec => webm.getSupportedCodecs().includes(codec))
    ? webm
    : new bunny.Mp4OutputFormat({fastStart: 'in-memory'});
};

/**
 * Copies the main picture and sound into a new container, without encoding them again.
 * Tags, track names, other tracks and trailing data stay behind. Gives `{mimeType, data}`.
 */
export const cleanTracks = async source => {
  const input = new bunny.Input({
    source: new bunny.FilePathSource(source),
    formats: [bunny.MP4, bunny.QTFF, bunny.WEBM, bunny.MATROSKA],
  });
  const video = await input.getPrimaryVideoTrack();
  const tracks = [video, await input.getPrimaryAudioTrack()].filter(Boolean);
  const format = await chooseFormat(input, tracks);
  // The library's file target takes a write that a full disk cut short for a whole one.
  const target = new bunny.BufferTarget();
  const output = new bunny.Output({format, target});
  const copies = [];
  for (const track of tracks) {
    copies.push(await addTrack(output, track));
  }
  await output.start();
  await copyPackets(copies, (await stat(source)).size);
  await output.finalize();
  input.dispose();
  return {
    mimeType: `${video ? 'video' : 'audio'}/${format.fileExtension.slice(1)}`,
    data: new Uint8Array(target.buffer),
  };
};
