import {filterByName} from './nameSearch';
import {searchKeyOf} from '../../../contract/nameKeys';

const NAMES = [
  "You're Cool (GB)",
  'Désert Vif',
  '福穎',
  '100% Proof',
  'Sea-Bird',
  'Smørrebrød',
  'ALLOY STAR',
];
const horses = NAMES.map(name => ({name, searchKey: searchKeyOf(name)}));

test.each([
  ['youre cool', ["You're Cool (GB)"]],
  ['you’re', ["You're Cool (GB)"]],
  ['  cool   YOU ', ["You're Cool (GB)"]],
  ['desert', ['Désert Vif']],
  ['de\u0301sertvif', ['Désert Vif']],
  ['福', ['福穎']],
  ['sea bird', ['Sea-Bird']],
  ['smorre', ['Smørrebrød']],
  ['loy', ['ALLOY STAR']],
  ['%', ['100% Proof']],
  ['_', []],
  ['d_sert', []],
  ['y%cool', []],
  [' ', NAMES],
])('“%s” finds %j', (typed, found) => {
  expect(filterByName(horses, typed).map(({name}) => name)).toEqual(found);
});
