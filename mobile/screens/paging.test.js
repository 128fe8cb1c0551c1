import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen} from '@testing-library/react-native';

import {smallStable} from '../../backend/testing/smallStable';
import {PAGE_ROWS} from '../src/hooks/localQuery';
import {today} from '../src/rules/dates';
import {isShown, sees, shareApp, tap, until, visit} from '../testing/appUser';

const app = shareApp();
const OVER_A_PAGE = PAGE_ROWS + 2;
const LAST = `Runner ${100 + OVER_A_PAGE}`;

const longStable = () => {
  const {
    horses: [horse],
    charges: [charge],
  } = smallStable();
  const horses = Array.from({length: OVER_A_PAGE}, (_, index) => ({
    ...horse,
    id: `h${index}`,
    remoteId: `H${index}`,
    name: `Runner ${101 + index}`,
  }));
  return smallStable({
    horses,
    ownerships: horses.map(({id}) => ({
      horseId: id,
      ownerId: 'oak',
      sharePercent: 100,
    })),
    charges: horses.map(({id}, index) => ({
      ...charge,
      id: `c${index}`,
      horseId: id,
      date: today(),
    })),
  });
};

const listedIds = () =>
  screen.UNSAFE_getByType(FlashList).props.data.map(({id}) => id);

test('the end of a month’s first page loads the second', async () => {
  await app.start('staff', longStable());
  await visit('Charges');
  await tap('Whole stable', 'radio');
  await sees(`${OVER_A_PAGE} charges`);
  const firstPage = listedIds();
  expect(firstPage).toHaveLength(PAGE_ROWS);

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await until('a second page', () => listedIds().slice(PAGE_ROWS));
  expect(listedIds().slice(0, PAGE_ROWS)).toEqual(firstPage);
  expect(new Set(listedIds()).size).toBe(OVER_A_PAGE);
});

test('an owner’s horses beyond the first page come with “Show more”', async () => {
  await app.start('staff', longStable());
  await visit('Owners', /Hollow Oak Stud/);
  await sees('Runner 101');
  expect(isShown(LAST)).toBe(false);
  await tap('Show more');
  await sees(LAST);
  expect(isShown('Show more')).toBe(false);
});
