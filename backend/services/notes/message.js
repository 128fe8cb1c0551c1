import {join} from 'node:path';

import Mustache from 'mustache';
import parseAddresses from 'nodemailer/lib/addressparser/index.js';

import {NOTE_HTML} from './messageTemplate.js';
import {BYTE_LIMITS} from '../../../contract/limits.js';
import {noteLetter} from '../../../contract/noteLetter.js';
import {EXTENSIONS} from '../media/cleaner.js';
import {hashSecret} from '../secrets.js';

const MEDIA_WORDS = {
  image: {name: 'Photo', action: 'See the photo'},
  video: {name: 'Video', action: 'Watch the video'},
  audio: {name: 'Recording', action: 'Listen to the recording'},
};
const PHOTO_ID = 'photo@note';

const wordsFor = ({mimeType}) => MEDIA_WORDS[mimeType.split('/')[0]];

/** The smallest files are attached while there is room, and the rest are linked. */
const placeMedia = (mediaFiles, room) => {
  let left = room;
  const isAttached = new Map(
    mediaFiles
      .toSorted((a, b) => a.bytes - b.bytes)
      .map(media => [media, (left -= media.bytes) >= 0]),
  );
  return {
    attached: mediaFiles.filter(media => isAttached.get(media)),
    linked: mediaFiles.filter(media => !isAttached.get(media)),
  };
};

const inLines = text => ({
  lines: text
    .split('\n')
    .map((line, index) => ({text: line, isFurther: index > 0})),
});

/** One recipient's mail, which names nobody else. Every try of it has the same Message-ID. */
export const composeMessage = ({mediaDir, mail}, note, mediaFiles, address) => {
  const letter = noteLetter(note, note.letterhead);
  const {attached, linked} = placeMedia(
    mediaFiles,
    note.usesLinks ? 0 : BYTE_LIMITS.attachments,
  );
  const photo = attached.find(({mimeType}) => mimeType.startsWith('image/'));
  const links = linked.map(media => ({
    label: wordsFor(media).action,
    url: `${mail.publicUrl}/media/${media.fileName}`,
  }));
  const sayAttached = media =>
    `The ${wordsFor(media).name.toLowerCase()} is attached.`;
  const [sender] = parseAddresses(mail.from, {flatten: true});
  const id = hashSecret(
    JSON.stringify([note.stableId, note.noteId, address.toLowerCase()]),
  ).slice(0, 32);

  return {
    from: {name: letter.stable || sender.name, address: sender.address},
    to: {name: '', address},
    ...(note.letterhead.replyTo && {
      replyTo: {name: letter.stable, address: note.letterhead.replyTo},
    }),
    messageId: `<${id}@${sender.address.split('@').at(-1)}>`,
    date: new Date(note.sentAt),
    subject: letter.subject,
    text: [
      letter.stable,
      [letter.horse, letter.title].filter(Boolean).join('\n'),
      ...letter.paragraphs,
      ...links.map(({label, url}) => `${label}: ${url}`),
      ...attached.map(sayAttached),
      letter.signature,
    ]
      .filter(Boolean)
      .join('\n\n'),
    html: Mustache.render(NOTE_HTML, {
      ...letter,
      paragraphs: letter.paragraphs.map(inLines),
      signature: letter.signature && inLines(letter.signature),
      photo: photo && {cid: PHOTO_ID},
      links,
      attached: attached.filter(media => media !== photo).map(sayAttached),
    }),
    attachments: attached.map(media => ({
      filename: `${wordsFor(media).name}.${EXTENSIONS[media.mimeType]}`,
      contentType: media.mimeType,
      path: join(mediaDir, media.fileName),
      ...(media === photo && {cid: PHOTO_ID}),
    })),
  };
};
