import {plainAddress} from './plainAddress.js';

test.each([
  ' pat@example.com\r\n',
  'Pat Doe <pat@example.com>',
  '"Doe, Pat" < pat@example.com >;',
  '<pat@example.com>',
  "'Pat@example.com' <pat@example.com>",
  'pat@example.com<mailto:pat@example.com>',
  'mailto:pat@example.com',
  'MAILTO:pat%40example.com?subject=Hello%20there',
  'pat\u200b@exam\u00adple.com\ufeff',
  '\u202aPat Doe\u202c\u00a0<\u200epat@example.com>',
])('%j holds pat@example.com', copied => {
  expect(plainAddress(copied)).toBe('pat@example.com');
});

test.each([
  "o'neil+100%40@example.com",
  'Pat <pat@example.com>, Sam <sam@example.com>',
  'pat@example.com, Sam <sam@example.com>',
  'Pat <no address>',
  'pat doe@example.com',
  '',
])('%j is left as it is', copied => {
  expect(plainAddress(copied)).toBe(copied);
});

test('a link with a bare percent sign keeps it', () => {
  expect(plainAddress('mailto:100%@example.com')).toBe('100%@example.com');
});
