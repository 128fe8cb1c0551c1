import fc from 'fast-check';

import {PieceWriter} from './pieceWriter.js';

const text = fc
  .tuple(fc.fullUnicodeString(), fc.constantFrom(1, 1, 1, 5000))
  .map(([some, times]) => some.repeat(times));

const step = fc.oneof(
  fc.record({kept: text}),
  fc.record({again: fc.nat()}),
  fc.record({text}),
  fc.record({digits: fc.double().map(String)}),
  fc.constant({}),
);

test('a file is its pieces’ UTF-8, however it grows and whenever it is taken', () => {
  fc.assert(
    fc.property(fc.array(step, {maxLength: 60, size: 'max'}), steps => {
      const file = new PieceWriter();
      const pieces = [{piece: file.keep(''), kept: ''}];
      const taken = [];
      let expected = '';
      for (const {kept, again, text: once, digits} of steps) {
        if (kept !== undefined) {
          pieces.push({piece: file.keep(kept), kept});
        } else if (again !== undefined) {
          const chosen = pieces[again % pieces.length];
          file.add(chosen.piece);
          expected += chosen.kept;
        } else if (once !== undefined) {
          file.addText(once);
          expected += once;
        } else if (digits) {
          file.addDigits(digits);
          expected += digits;
        } else {
          taken.push(file.take());
        }
      }
      const bytes = Buffer.concat([...taken, file.take()]);
      expect(bytes.equals(Buffer.from(expected))).toBe(true);
    }),
    {seed: 1, numRuns: 100},
  );
});
