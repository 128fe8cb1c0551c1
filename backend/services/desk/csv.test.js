import {toCsv, withoutFormulaGuard} from './csv.js';

test('text stays text and numbers stay numbers', () => {
  expect(
    toCsv([
      ['=1+1', '@a', ' +b', '-1+2', 'Côte, "V"'],
      [-10.5, '-10.00', 0, null, undefined],
    ]),
  ).toBe(
    `\ufeff"'=1+1","'@a","' +b","'-1+2","Côte, ""V"""\r\n-10.5,-10.00,0,,\r\n`,
  );
});

test.each([
  ["'=1+1", '=1+1'],
  ["''=1+1", "'=1+1"],
  ["'Tis Pity", "'Tis Pity"],
])('%s is read back as %s', (written, text) => {
  expect(withoutFormulaGuard(written)).toBe(text);
});
