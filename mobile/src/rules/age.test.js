import {horseAge} from './age.js';

test.each([
  [2024, '01-01', '2027-01-06', 3],
  [2024, '08-01', '2027-01-06', 2],
  [2024, '08-01', '2027-07-31', 2],
  [2024, '08-01', '2027-08-01', 3],
  [2027, '07-01', '2027-01-06', 0],
  [null, '01-01', '2027-01-06', null],
])(
  'a foal of %s with birthday %s is, on %s, %s',
  (foalYear, birthday, today, age) => {
    expect(horseAge(foalYear, birthday, today)).toBe(age);
  },
);
