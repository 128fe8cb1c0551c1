import {findEntryProblems} from './entries.js';
import {splitEvenly, totalShares} from './shares.js';

const sharesProblems = shares =>
  findEntryProblems(
    'horse',
    {
      ownerships: shares.map(([ownerId, sharePercent]) => ({
        ownerId,
        sharePercent,
      })),
    },
    ['ownerships'],
  );

test('shares total exactly 100, with no owner twice', () => {
  expect(sharesProblems([])).toEqual([]);
  expect(
    sharesProblems([
      ['a', 30.1],
      ['b', 34.2],
      ['c', 35.7],
    ]),
  ).toEqual([]);
  expect(
    sharesProblems([
      ['a', 60],
      ['b', 30],
    ]),
  ).toMatchObject([{code: 'sharesTotal', total: 90}]);
  expect(
    sharesProblems([
      ['a', 50],
      ['a', 50],
    ]),
  ).toMatchObject([{code: 'repeatedOwner'}]);
  expect(
    sharesProblems([
      ['a', 100],
      ['b', 0],
    ]),
  ).toEqual([]);
});

test('an even split always totals 100', () => {
  expect(splitEvenly(3)).toEqual([33.34, 33.33, 33.33]);
  for (let owners = 1; owners <= 200; owners += 1) {
    expect(totalShares(splitEvenly(owners))).toBe(100);
  }
});

test.each([
  ["o'brien+yard@example.co.uk", true],
  ['ann@example', false],
  ['ann@example.com, bob@example.com', false],
  ['Ann <ann@example.com>', false],
])('%s as an address: %s', (email, isValid) => {
  expect(findEntryProblems('owner', {email}, ['email'])).toHaveLength(
    isValid ? 0 : 1,
  );
});

test('an owner has at most five note addresses', () => {
  const check = count =>
    findEntryProblems(
      'owner',
      {noteEmails: Array(count).fill('a@example.com')},
      ['noteEmails'],
    );
  expect([check(5), check(6)]).toMatchObject([[], [{code: 'tooMany'}]]);
});
