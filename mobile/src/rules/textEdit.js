import {characterBoundaries, clipText} from './graphemes.js';
import {asOneLine, countCharacters} from '../../../contract/characters.js';

// The most that a keyboard rewrites when it corrects or converts a word.
const WORD_LENGTH = 16;

const explainsEdit = (before, after, {start, end}) =>
  start <= end &&
  end <= before.length &&
  after.length >= before.length - (end - start) &&
  after.startsWith(before.slice(0, start)) &&
  after.endsWith(before.slice(end));

const countAlike = (most, isAlike) => {
  let count = 0;
  while (count < most && isAlike(count)) {
    count += 1;
  }
  return count;
};

/**
 * The range of `before` that an edit replaced. The texts alone cannot tell
 * beside a repeated letter, so the cursor and the selection are asked first.
 */
const replacedRange = ({before, after, selection, cursor}) => {
  const shortest = Math.min(before.length, after.length);
  const head = countAlike(shortest, at => before[at] === after[at]);
  const tail = countAlike(
    shortest - head,
    at => before[before.length - 1 - at] === after[after.length - 1 - at],
  );
  const end = before.length - (after.length - cursor);
  const byCursor = end >= 0 && {start: Math.min(head, cursor, end), end};
  return [
    selection?.end === end && selection,
    byCursor,
    selection,
    {start: head, end: before.length - tail},
  ].find(range => range && explainsEdit(before, after, range));
};

/** Whether the keyboard rewrote a word that the user had not selected. */
const isCorrection = (selection, {start, end}, inserted) =>
  Boolean(selection) &&
  selection.start === selection.end &&
  start < end &&
  Math.max(end - start, inserted.length) <= WORD_LENGTH;

const widenToWholeCharacters = (text, {start, end}) => {
  const boundaries = characterBoundaries(text);
  return {
    start: boundaries.filter(at => at <= start).pop(),
    end: boundaries.find(at => at >= end),
  };
};

/**
 * Holds one edit of a field (`before` became `after`) to its limit by cutting
 * only what the edit inserted. `selection` is the one just before the edit, and
 * `cursor` the one just after. `clean` tidies what was inserted, and `extract`
 * takes the wanted part out of the whole text. Both come before the cut.
 *
 * Gives the `text`, and a `cursor` when that differs from `after`. If something
 * did not fit, `cut` is 'shortened', or 'refused' when none of it went in.
 */
export const fitEdit = ({extract, ...edit}) => {
  const {before, after, selection, limit, clean = asOneLine} = edit;
  const extracted = extract ? extract(after) : after;
  const fits = after.length <= 2 * limit && countCharacters(after) <= limit;
  if (fits && extracted === after && clean(after) === after) {
    return {text: after};
  }

  const range = replacedRange(edit);
  const tailLength = before.length - range.end;
  if (after.length === range.start + tailLength) {
    return {text: after};
  }
  if (extracted !== after) {
    const cursor = Math.max(0, extracted.length - tailLength);
    return {cursor, ...fitEdit({...edit, after: extracted, cursor})};
  }

  const {start, end} = widenToWholeCharacters(before, range);
  const head = before.slice(0, start);
  const tail = before.slice(end);
  const inserted = clean(after.slice(start, after.length - tail.length));
  const room = Math.max(0, limit - countCharacters(head + tail));
  const kept = clipText(inserted, room);
  const unchanged = {text: before, cursor: end};
  const fitted = {text: head + kept + tail, cursor: start + kept.length};
  if (kept === inserted) {
    return kept ? fitted : unchanged;
  }

  // A widened range or a corrected word holds old text, which a cut would take with it.
  const mayShorten =
    !edit.isAllOrNothing &&
    start === range.start &&
    end === range.end &&
    !isCorrection(selection, range, inserted);
  return kept && mayShorten
    ? {...fitted, cut: 'shortened'}
    : {...unchanged, cut: 'refused'};
};
