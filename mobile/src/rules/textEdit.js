import {characterBoundaries, clipText} from './graphemes.js';
import {asOneLine, countCharacters} from '../../../contract/characters.js';

const explainsEdit = (before, after, {start, end}) =>
  end <= before.length &&
  after.length >= before.length - (end - start) &&
  after.startsWith(before.slice(0, start)) &&
  after.endsWith(before.slice(end));

const differingRange = (before, after) => {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) {
    start += 1;
  }
  let tail = 0;
  while (
    tail < shortest - start &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  return {start, end: before.length - tail};
};

const widenToWholeCharacters = (text, {start, end}) => {
  const boundaries = characterBoundaries(text);
  return {
    start: boundaries.filter(at => at <= start).pop(),
    end: boundaries.find(at => at >= end),
  };
};

/**
 * Holds one edit of a field (`before` became `after`) to its limit by cutting
 * only what the edit inserted. `selection` is the one just before the edit.
 *
 * `cursor` is set when the text differs from `after`. `cut` is 'typed' or
 * 'pasted' when something did not fit.
 */
export const fitEdit = ({
  before,
  after,
  selection,
  limit,
  clean = asOneLine,
}) => {
  const fits = after.length <= 2 * limit && countCharacters(after) <= limit;
  if (fits && clean(after) === after) {
    return {text: after};
  }

  const range =
    selection && explainsEdit(before, after, selection)
      ? selection
      : differingRange(before, after);
  const onlyDeletes =
    after.length === before.length - (range.end - range.start);
  if (onlyDeletes) {
    return {text: after};
  }

  const {start, end} = widenToWholeCharacters(before, range);
  const head = before.slice(0, start);
  const tail = before.slice(end);
  const inserted = clean(after.slice(start, after.length - tail.length));
  const room = Math.max(0, limit - countCharacters(head + tail));
  const kept = clipText(inserted, room);

  // A widened range holds old text, which a cut must not take with it.
  const oldTextSurvives =
    kept === inserted || (start === range.start && end === range.end);
  const fitted =
    kept && oldTextSurvives
      ? {text: head + kept + tail, cursor: start + kept.length}
      : {text: before, cursor: end};
  if (kept === inserted) {
    return fitted;
  }
  const isOneKey = characterBoundaries(inserted.slice(0, 64)).length <= 2;
  return {...fitted, cut: isOneKey ? 'typed' : 'pasted'};
};
