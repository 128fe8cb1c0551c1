import fc from 'fast-check';

import {characterBoundaries, clipText} from './graphemes.js';
import {fitEdit} from './textEdit.js';
import {
  asMultiline,
  asSerial,
  countCharacters,
} from '../../../contract/characters.js';
import {plainAddress} from '../../../contract/plainAddress.js';

const FAMILY = '👩‍👩‍👧';
const letters = count => 'a'.repeat(count);

const edit = (before, [start, end], inserted, options) =>
  fitEdit({
    before,
    after: before.slice(0, start) + inserted + before.slice(end),
    selection: {start, end},
    limit: 40,
    ...options,
  });
const paste = (text, options) => edit('', [0, 0], text, options);

test.each([
  ['🐎', '🐎'],
  [FAMILY, ''],
  ['e\u0301', ''],
])('39 letters and %s keep “%s”', (last, kept) => {
  expect(paste(letters(39) + last).text).toBe(letters(39) + kept);
});

test('a cut in the middle takes from the insertion and leaves the cursor at its end', () => {
  expect(edit('Bold Mara', [5, 5], 'x'.repeat(50))).toEqual({
    text: `Bold ${'x'.repeat(31)}Mara`,
    cursor: 36,
    cut: 'shortened',
  });
  expect(edit(letters(40), [3, 3], 'b')).toEqual({
    text: letters(40),
    cursor: 3,
    cut: 'refused',
  });
});

test.each([null, {start: 3, end: 3}])(
  'beside the same letter, the cursor tells where a key went (selection %j)',
  selection => {
    expect(
      fitEdit({
        before: 'abbbc',
        after: 'abbbbc',
        cursor: 2,
        selection,
        limit: 5,
      }),
    ).toEqual({text: 'abbbc', cursor: 1, cut: 'refused'});
  },
);

test('a paste of which nothing fits is refused, not shortened', () => {
  expect(edit(letters(40), [3, 3], 'more words').cut).toBe('refused');
  expect(edit(letters(39), [3, 3], `${FAMILY}b`).cut).toBe('refused');
  expect(edit('12', [1, 1], letters(50), {isAllOrNothing: true})).toEqual({
    text: '12',
    cursor: 1,
    cut: 'refused',
  });
});

test('an address is taken out of a paste before the cut', () => {
  const options = {extract: plainAddress};
  expect(paste(`${letters(50)} <pat@example.com>`, options)).toEqual({
    text: 'pat@example.com',
    cursor: 15,
  });
  expect(edit(`${letters(38)}z`, [1, 1], 'b\u200bc', options)).toEqual({
    text: `ab${letters(37)}z`,
    cursor: 2,
    cut: 'shortened',
  });
});

test('a paste over a selection replaces it, even if both end alike', () => {
  expect(edit('old end', [0, 7], `${'n'.repeat(45)} end`).text).toBe(
    'n'.repeat(40),
  );
});

test('breaks and tabs become spaces and controls go, except in long text', () => {
  const messy = 'a\r\nb\tc\u0000\u0007d\u2028e';
  expect(paste(messy).text).toBe('a b cd e');
  expect(paste(messy, {clean: asMultiline}).text).toBe('a\nb\tcd\ne');
  expect(paste(' ab12-cd34 ', {clean: asSerial})).toEqual({
    text: 'ab12cd34',
    cursor: 8,
  });
});

test('text over the limit can shrink but not grow', () => {
  const long = `${letters(44)}teh`;
  expect(edit(long, [46, 47], '').text).toBe(`${letters(44)}te`);
  expect(edit(long, [0, 0], 'b').text).toBe(long);
  expect(
    fitEdit({before: long, after: `${letters(44)}the`, limit: 40}).text,
  ).toBe(long);
});

test('composing and correcting below the limit are left alone', () => {
  expect(fitEdit({before: 'うま', after: '馬', limit: 40})).toEqual({
    text: '馬',
  });
  expect(fitEdit({before: 'teh bay', after: 'the bay', limit: 7})).toEqual({
    text: 'the bay',
  });
});

test.each(['x', '\u0301', FAMILY])(
  'a megabyte of %s is cut like any paste',
  unit => {
    expect(
      countCharacters(paste(`e${unit.repeat(2 ** 20)}`).text),
    ).toBeLessThanOrEqual(40);
  },
);

describe('for any edit', () => {
  const characters = fc.array(
    fc.constantFrom(
      'a',
      'b',
      ' ',
      'é',
      'e\u0301',
      '🐎',
      '🐴',
      FAMILY,
      '🇮🇪',
      '馬',
    ),
    {
      maxLength: 12,
    },
  );
  const check = predicate =>
    fc.assert(
      fc.property(
        characters,
        characters,
        characters,
        characters,
        fc.integer({min: 1, max: 30}),
        (...args) =>
          predicate(...args.slice(0, 4).map(parts => parts.join('')), args[4]),
      ),
      {seed: 40, numRuns: 3000},
    );

  test('the text around it stays, and what is kept of it is whole and fits', () =>
    check((head, selected, tail, inserted, limit) => {
      const before = head + selected + tail;
      const {text} = edit(
        before,
        [head.length, head.length + selected.length],
        inserted,
        {limit},
      );
      if (text !== before) {
        const kept = text.slice(head.length, text.length - tail.length);
        expect(text).toBe(head + kept + tail);
        expect(inserted.startsWith(kept)).toBe(true);
        expect(characterBoundaries(inserted)).toContain(kept.length);
        expect(kept === '' || countCharacters(text) <= limit).toBe(true);
      }
    }));

  test('without a known selection, an insertion still removes and splits nothing', () =>
    check((head, _, tail, inserted, limit) => {
      const before = head + tail;
      const {text} = fitEdit({before, after: head + inserted + tail, limit});
      const split = value =>
        [...new Intl.Segmenter().segment(value)].map(({segment}) => segment);
      const remaining = split(before);
      for (const character of split(text)) {
        expect(split(before + inserted)).toContain(character);
        if (character === remaining[0]) {
          remaining.shift();
        }
      }
      expect(remaining).toEqual([]);
      expect(countCharacters(text)).toBeLessThanOrEqual(
        Math.max(limit, countCharacters(before)),
      );
    }));

  test('a clip keeps as much as fits', () =>
    check((text, _, __, ___, limit) => {
      const fitting = characterBoundaries(text).filter(
        end => [...text.slice(0, end)].length <= limit,
      );
      expect(clipText(text, limit)).toBe(text.slice(0, fitting.at(-1)));
    }));
});
