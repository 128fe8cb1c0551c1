import {barnOf} from './barns';
import {indexHorses, searchHorses} from './horseSearch';
import {searchKeyOf, sortKeyOf} from '../../../contract/nameKeys';

const owner = name => ({name, sortKey: sortKeyOf(name)});
const horse = (name, details) => ({
  name,
  searchKey: searchKeyOf(name),
  status: 'active',
  owners: [],
  ...details,
});

const index = indexHorses([
  horse('Alder', {location: 'Barn 10, box 1', sire: 'Primrose Path'}),
  horse('Birch', {location: 'Barn 2, box 1', dam: 'Désert Rose'}),
  horse('Cedar', {location: 'Barn 1 box 4', owners: [owner('O’Dalaigh Stud')]}),
  horse('Damson', {location: 'Barn A, box 2', owners: [owner('Syndicate 10')]}),
  horse('Elm', {
    location: 'Barn B, box 12',
    owners: [undefined, owner('Syndicate 1'), owner('Tom Rose')],
  }),
  horse('Wild Rose', {location: 'barn1', dam: 'Rose Hip'}),
]);

const search = typed => {
  const {found, reasonFor} = searchHorses(index, typed);
  return found.map(listed => {
    const reason = reasonFor(listed);
    return reason ? `${listed.name}: ${reason.field}` : listed.name;
  });
};

test.each([
  ['rose', ['Wild Rose', 'Elm: owner', 'Birch: dam', 'Alder: sire']],
  ['Barn B', ['Elm: location']],
  ['barn a', ['Damson: location']],
  ['Barn 1', ['Cedar: location', 'Wild Rose: location', 'Alder: location']],
  ['box 1', ['Alder: location', 'Birch: location', 'Elm: location']],
  ['barn 1, box 4', ['Cedar: location']],
  ['syndicate 1', ['Elm: owner', 'Damson: owner']],
  ["stud o'dalaigh", ['Cedar: owner']],
  ['dalaigh', ['Cedar: owner']],
  ['rose t', ['Elm: owner']],
  ['desert', ['Birch: dam']],
  ['%', []],
  ['Barn Z', []],
  [' ', index.horses.map(({name}) => name)],
])('“%s” finds %j', (typed, found) => expect(search(typed)).toEqual(found));

test.each([
  ['Barn B, box 4', 'Barn B'],
  ['Top yard, end, by the gate', 'Top yard'],
  ['Barn B box 4', 'Barn B'],
  [' Barn 2 - Stall #12a ', 'Barn 2'],
  ['Barn B (Box4)', 'Barn B'],
  ['Barn 10', 'Barn 10'],
  ['Horsebox 2', 'Horsebox 2'],
  ['Box Hill', 'Box Hill'],
  ['Box 4', ''],
])('the barn of “%s” is “%s”', (location, barn) =>
  expect(barnOf(location)).toBe(barn),
);

test('a barn needs two active horses, however they spell it, and barns go by number', () => {
  const {barns} = indexHorses([
    ...[
      'Barn 10, box 1',
      'Barn 10 stall 2',
      'Barn 2',
      'BARN2, box 1',
      'barn 2',
      'Paddock',
      'Box 4',
      'Box 4',
      '',
      '',
    ].map(location => horse('Alder', {location})),
    horse('Birch', {location: 'Paddock', status: 'retired'}),
  ]);
  expect(barns.map(({name, horses}) => [name, horses.size])).toEqual([
    ['Barn 2', 3],
    ['Barn 10', 2],
  ]);
});
