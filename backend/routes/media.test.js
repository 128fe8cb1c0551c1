import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import * as fs from 'node:fs';
import {connect} from 'node:net';
import {join} from 'node:path';
import {crc32} from 'node:zlib';

import {FilePathSource, Input, MP4} from 'mediabunny';
import sharp from 'sharp';

import {BYTE_LIMITS, DAY_MS, MEGABYTE} from '../../contract/limits.js';
import {findMedia, listMediaFileNames} from '../database/media.js';
import {backUpRelay} from '../services/backup.js';
import {sweepMedia} from '../services/media/upkeep.js';
import {withoutUserData} from '../services/media/userData.js';
import {openRelay} from '../services/relay.js';
import {runCli} from '../testing/cli.js';
import {call, jpegBytes, mp4Bytes, uploadOf} from '../testing/http.js';
import {mediaFixture} from '../testing/mediaBytes.js';
import {startStandIn} from '../testing/standIn.js';
import {makeTempFolder} from '../testing/tempFolder.js';

const LOCATION = /Exif|xmpmeta|loci|\xa9xyz|location|[+-]\d\d\.\d{4}[+-]/i;
const XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">+52.2450+000.4070</x:xmpmeta>';

let dataDir;
let standIn;
let stable;
let token;
beforeEach(async () => {
  dataDir = makeTempFolder();
  standIn = await startStandIn({dataDir});
  stable = standIn.addStable();
  ({token} = stable.session('staff'));
});
afterEach(async () => {
  jest.restoreAllMocks();
  await standIn.close();
  fs.rmSync(dataDir, {recursive: true});
});

const pathOf = name => join(dataDir, 'media', name);
const files = () => fs.readdirSync(pathOf('')).sort();
const upload = (bytes, as = token) =>
  call(standIn.url, 'POST /media', {token: as, body: uploadOf(bytes)});
const store = async bytes =>
  findMedia(
    standIn.relay.db,
    stable.stableId,
    (await upload(bytes)).json.mediaId,
  );
const follow = async ({fileName}) => {
  const response = await fetch(`${standIn.url}/media/${fileName}`);
  return {
    status: response.status,
    type: response.headers.get('content-type'),
    text: Buffer.from(await response.arrayBuffer()).toString('latin1'),
  };
};
const mail = ({id}) =>
  call(standIn.url, 'POST /notes/send', {
    token,
    body: {
      noteId: randomUUID(),
      horseId: 'amber',
      subject: 'Look',
      recipients: ['ann@example.com'],
      mediaIds: [id],
    },
  });
const storeAsFirstRelease = (fileName, mimeType, bytes) => {
  const id = randomUUID();
  fs.writeFileSync(pathOf(fileName), bytes);
  standIn.relay.db.run(
    'INSERT INTO media (id, stableId, fileName, mimeType, bytes) VALUES (?, ?, ?, ?, ?)',
    ...[id, stable.stableId, fileName, mimeType, bytes.length],
  );
  return {id, fileName};
};
const photoAs = format => () =>
  sharp(mediaFixture('located-upright.jpg'))
    .keepExif()
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();
const daysLater = days =>
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + days * DAY_MS);

test.each([
  ['a PNG', photoAs('png'), 'image/jpeg'],
  ['a WebP', photoAs('webp'), 'image/jpeg'],
  [
    'a motion photo',
    () => Buffer.concat([jpegBytes(), mediaFixture('located.mp4')]),
    'image/jpeg',
  ],
  ['an MP4', () => mediaFixture('located.mp4'), 'video/mp4'],
  ['a MOV', () => mediaFixture('located-upright.mov'), 'video/mp4'],
  ['a WebM recording', () => mediaFixture('located.webm'), 'audio/webm'],
])('%s loses its location', async (_, read, type) => {
  const bytes = await read();
  expect(bytes.toString('latin1')).toMatch(LOCATION);
  const media = await store(bytes);
  expect(await follow(media)).toEqual({
    status: 200,
    type,
    text: expect.not.stringMatching(LOCATION),
  });
  expect(files()).toEqual([media.fileName]);
});

test('a photo and a video stay upright, and the video keeps its frames', async () => {
  const photo = mediaFixture('located-upright.jpg');
  const cleanPhoto = pathOf((await store(photo)).fileName);
  const {autoOrient, width} = await sharp(photo).metadata();
  expect(autoOrient.width).not.toBe(width);
  expect(await sharp(cleanPhoto).metadata()).toMatchObject(autoOrient);

  const {fileName} = await store(mediaFixture('located-upright.mov'));
  const input = new Input({
    source: new FilePathSource(pathOf(fileName)),
    formats: [MP4],
  });
  const track = await input.getPrimaryVideoTrack();
  expect((await track.getRotation()) % 180).toBe(90);
  expect((await track.computePacketStats()).packetCount).toBeGreaterThan(1);
  input.dispose();
});

test('user data leaves a frame, also behind another message, and the rest stays', () => {
  const [timing, located, slice] = [
    '000000050601010080',
    '0000000c060102000003050347505380',
    '000000026588',
  ];
  const clean = hex =>
    withoutUserData(Buffer.from(hex, 'hex'), 'avc', [1, 0, 0, 0, 255]).toString(
      'hex',
    );
  expect(clean(timing + located + slice)).toBe(timing + slice);
});

const pixelBomb = async () => {
  const png = await sharp(jpegBytes()).png().toBuffer();
  png.writeUInt32BE(15000, 16);
  png.writeUInt32BE(15000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
};

test.each([
  ['an empty file', () => Buffer.alloc(0), /not a photo/],
  [
    'half a photo',
    () => mediaFixture('located-upright.jpg').subarray(0, 3000),
    /damaged/,
  ],
  [
    'half a video',
    () => mediaFixture('located.mp4').subarray(0, 3000),
    /damaged/,
  ],
  ['a pixel bomb', pixelBomb, /50 megapixels/],
])('%s is refused and not kept', async (_, read, reason) => {
  expect(await upload(await read())).toMatchObject({
    status: 415,
    json: {message: expect.stringMatching(reason)},
  });
  expect(files()).toEqual([]);
});

test('the first release’s files are cleaned behind their links and in mail', async () => {
  const video = storeAsFirstRelease(
    'a.mov',
    'video/quicktime',
    mediaFixture('located-upright.mov'),
  );
  const photo = storeAsFirstRelease(
    'b.jpg',
    'image/jpeg',
    mediaFixture('located-upright.jpg'),
  );
  expect(await Promise.all([follow(video), follow(video)])).toEqual(
    Array(2).fill({
      status: 200,
      type: 'video/mp4',
      text: expect.not.stringMatching(LOCATION),
    }),
  );
  await mail(photo);
  await mail(video);
  const attached = standIn.mails.flatMap(({attachments}) => attachments);
  expect(attached).toMatchObject([
    {filename: 'Photo.jpg'},
    {filename: 'Video.mp4'},
  ]);
  expect(attached[0].content.toString('latin1')).not.toMatch(LOCATION);
});

test('a stored file that cannot be cleaned is kept, and never passed on', async () => {
  const bytes = mediaFixture('located-upright.jpg').subarray(0, 3000);
  const media = storeAsFirstRelease('a.jpg', 'image/jpeg', bytes);
  expect((await follow(media)).status).toBe(410);
  expect((await mail(media)).json.error).toBe('unknown_media');
  expect(fs.readFileSync(pathOf('a.jpg'))).toEqual(bytes);
});

test('parallel uploads cannot pass the quota, which is each stable’s own', async () => {
  standIn.relay.media.quotaBytes = MEGABYTE;
  const video = mp4Bytes(400000);
  const answers = await Promise.all(
    Array.from({length: 5}, () => upload(video)),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([
    200, 200, 409, 409, 409,
  ]);
  expect(files()).toHaveLength(2);
  expect((await upload(mp4Bytes(9 * MEGABYTE))).json).toEqual({
    error: 'media_quota',
    message: expect.stringContaining('1 MB'),
  });
  expect((await upload(jpegBytes())).status).toBe(200);
  const other = standIn.addStable().session('staff');
  expect((await upload(video, other.token)).status).toBe(200);
});

test('a quota that is not a number stops the relay from starting', async () => {
  const {stderr} = await runCli(['serve', '--data', dataDir], {
    env: {MEDIA_QUOTA_MB: '5 GB'},
  });
  expect(stderr).toContain('MEDIA_QUOTA_MB');
});

test('after a week, only media that no note took is removed', async () => {
  const taken = await store(jpegBytes());
  const untaken = await store(jpegBytes());
  await mail(taken);
  storeAsFirstRelease('old.jpg', 'image/jpeg', jpegBytes());
  fs.writeFileSync(pathOf('orphan.jpg'), '');
  daysLater(6.9);
  await sweepMedia(standIn.relay);
  expect(files()).toHaveLength(4);
  daysLater(7.1);
  await sweepMedia(standIn.relay);
  expect(files()).toEqual([taken.fileName, 'old.jpg']);
  expect((await mail(untaken)).json.error).toBe('unknown_media');
});

test('a backup leaves out a file that is swept while it runs', async () => {
  fs.rmSync(pathOf((await store(jpegBytes())).fileName));
  const kept = await store(jpegBytes());
  backUpRelay(standIn.relay, join(dataDir, 'backup'));
  const copy = openRelay({dataDir: join(dataDir, 'backup')});
  expect(listMediaFileNames(copy.db)).toEqual([kept.fileName]);
  await copy.close();
});

test('a restart removes half-written files and cleans old ones, and a command does neither', async () => {
  const {id} = storeAsFirstRelease(
    'a.mp4',
    'video/mp4',
    mediaFixture('located.mp4'),
  );
  fs.writeFileSync(pathOf('b.partial'), 'half');
  await openRelay({dataDir}).close();
  expect(files()).toContain('b.partial');
  await standIn.close();
  standIn = await startStandIn({dataDir});
  await standIn.relay.media.lateCleanings.get(id);
  expect(files()).toEqual(['a.mp4']);
  expect(fs.readFileSync(pathOf('a.mp4'), 'latin1')).not.toMatch(LOCATION);
});

const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

test.each([
  ['file', FILE_PART],
  ['field', FILE_PART.replace('; filename="a"', '')],
])('an endless %s that gives no length is cut off', async (_, start) => {
  const socket = connect(new URL(standIn.url).port, '127.0.0.1');
  let answer = '';
  socket.on('data', data => (answer += data)).on('error', () => {});
  const write = text =>
    new Promise(done =>
      socket.write(`${text.length.toString(16)}\r\n${text}\r\n`, done),
    );
  await once(socket, 'connect');
  socket.write(
    `POST /media HTTP/1.1\r\nHost: relay\r\nAuthorization: Bearer ${token}\r\nTransfer-Encoding: chunked\r\nContent-Type: multipart/form-data; boundary=b\r\n\r\n`,
  );
  await write(start);
  let sent = 0;
  for (
    ;
    !socket.destroyed && sent < 2 * BYTE_LIMITS.mediaFile;
    sent += MEGABYTE
  ) {
    await write('x'.repeat(MEGABYTE));
  }
  expect(sent).toBeLessThan(2 * BYTE_LIMITS.mediaFile);
  expect(answer).toMatch(/^HTTP\/1.1 413[^]*at most 50 MB/);
  expect(files()).toEqual([]);
});

test('a copy that the disk cuts short is not taken for a whole one', () => {
  const [source, target] = ['video', 'copy'].map(name => join(dataDir, name));
  fs.writeFileSync(source, mp4Bytes(4 * MEGABYTE));
  const printed = execFileSync('sh', [
    '-c',
    'ulimit -f 1000; exec "$0" backend/services/media/cleanerProcess.js "$@"',
    ...[process.execPath, source, target],
  ]);
  expect(JSON.parse(printed)).toMatchObject({storageError: {code: 'EFBIG'}});
});
