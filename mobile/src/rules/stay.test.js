import {today} from './dates.js';
import {stayAfter} from './stay.js';

const HERE = {status: 'active', arrivedOn: '2026-03-01', leftOn: null};
const GONE = {...HERE, status: 'retired', leftOn: '2026-09-30'};

test.each([
  ['going', HERE, 'active', 'retired', {leftOn: today()}],
  ['staying after all', HERE, 'retired', 'active', {leftOn: null}],
  ['going another way', HERE, 'retired', 'departed', {}],
  [
    'coming back',
    GONE,
    'retired',
    'active',
    {arrivedOn: today(), leftOn: null},
  ],
  [
    'not coming after all',
    GONE,
    'active',
    'departed',
    {arrivedOn: '2026-03-01', leftOn: '2026-09-30'},
  ],
])('%s changes only its own dates', (name, saved, from, to, dates) => {
  expect(stayAfter(saved, from, to)).toEqual(dates);
});
