import {asMultiline, asOneLine} from './characters.js';
import {searchKeyOf} from './nameKeys.js';

/**
 * The words of a note's mail, for the relay that sends it and the phone that shows
 * it first. A `letterhead` is the stable's `{name, replyTo, signature}`.
 */
export const noteLetter = (note, letterhead) => {
  const horse = asOneLine(note.horseName ?? '').trim();
  const title = asOneLine(note.subject).trim();
  const namesHorse = searchKeyOf(title).includes(searchKeyOf(horse));
  return {
    stable: letterhead.name ?? '',
    horse,
    title,
    subject: namesHorse ? title : `${horse}: ${title}`,
    paragraphs: asMultiline(note.body ?? '')
      .split(/\n\s*\n/)
      .map(text => text.trim())
      .filter(Boolean),
    signature: letterhead.signature ?? '',
  };
};
