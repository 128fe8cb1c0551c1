import {callLinkOf, mailLinkOf} from './contactLinks';

test.each([
  ['01632 960001', 'tel:01632960001'],
  ['+44 (0)7700 900-100', 'tel:+447700900100'],
  ['(555) 010.0199', 'tel:5550100199'],
  ['\u202a+44\u00a07700\u2011900100\u202c', 'tel:+447700900100'],
  ['０３ １２３４ ５６７８', 'tel:0312345678'],
  ['030/123456', 'tel:030123456'],
  ['01632 960001 ext. 12', 'tel:01632960001'],
  ['01632 960001 / 07700 900100', 'tel:01632960001'],
  ['after 6: 07700 900100', 'tel:07700900100'],
  ['07700900100;*21*1#', 'tel:07700900100'],
  ['01632 960001 07700 900100', null],
  ['*#06#', null],
  ['ask Pat', null],
])('“%s” rings %s', (text, link) => expect(callLinkOf(text)).toBe(link));

test.each([
  [' pat@example.com\u200b', 'mailto:pat@example.com'],
  ['pat+oaks@example.com', 'mailto:pat%2Boaks@example.com'],
  ['a?bcc=b&body=c@example.com', 'mailto:a%3Fbcc%3Db%26body%3Dc@example.com'],
  ['pat@example.com?bcc=sam@example.com', null],
  ['pat@example.com\nsam@example.com', null],
  ['none', null],
])('“%s” writes to %s', (text, link) => expect(mailLinkOf(text)).toBe(link));
