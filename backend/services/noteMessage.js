import {extname, join} from 'node:path';

import {asOneLine} from '../../contract/characters.js';
import {BYTE_LIMITS} from '../../contract/limits.js';

const MEDIA_NAMES = {image: 'Photo', video: 'Video', audio: 'Recording'};

const nameOf = ({mimeType}) => MEDIA_NAMES[mimeType.split('/')[0]];

/** The mail that each recipient gets. It is plain text and names nobody else. */
export const composeMessage = ({mediaDir, mail}, note, mediaFiles) => {
  const attachments = [];
  const links = [];
  let room = BYTE_LIMITS.attachments;
  for (const media of mediaFiles.toSorted((a, b) => a.bytes - b.bytes)) {
    room -= media.bytes;
    if (room >= 0) {
      attachments.push({
        filename: nameOf(media) + extname(media.fileName),
        contentType: media.mimeType,
        path: join(mediaDir, media.fileName),
      });
    } else {
      links.push(`${nameOf(media)}: ${mail.publicUrl}/media/${media.fileName}`);
    }
  }

  const heading = note.horseName && `Horse: ${asOneLine(note.horseName)}`;
  return {
    from: mail.from,
    subject: asOneLine(note.subject),
    text: [heading, note.body, ...links].filter(Boolean).join('\n\n'),
    attachments,
  };
};
