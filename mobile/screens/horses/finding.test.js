import {screen} from '@testing-library/react-native';

import {smallStable} from '../../../backend/testing/smallStable';
import {
  fill,
  goHome,
  isShown,
  runExport,
  sees,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';

const app = shareApp();
const FIND_OWNER = 'Find or name an owner';
const OWNER_EMAIL = 'New owner’s e-mail (optional)';

const chips = () =>
  screen
    .getAllByRole('radio')
    .map(chip => chip.findByType('Text').props.children);

test('the list finds by barn, owner and pedigree, says what matched, and has barn chips', async () => {
  const snapshot = smallStable();
  const stabled = (name, location) => ({
    id: name,
    name,
    location,
    status: 'active',
  });
  snapshot.horses.push(
    stabled('Cedar', 'Barn B, box 1'),
    stabled('Damson', 'Barn B stall 2'),
    stabled('Elm', 'Paddock'),
  );
  await app.start('staff', snapshot);
  await visit('Horses');
  await sees('5 of 6 horses');
  expect(chips()).toEqual(['Active', 'All', 'Barn A', 'Barn B']);

  await fill({'Search by name': 'Barn B'});
  await sees('2 of 6 horses');
  await sees('Location: Barn B stall 2');
  expect(isShown(/^Add “/)).toBe(false);
  await fill({'Search by name': 'oak'});
  expect(await sees('Owner: Hollow Oak Stud')).toHaveLength(2);
  await fill({'Search by name': 'tally'});
  await sees('Sire: Northern Tally');

  await tap('Barn B', 'radio');
  await sees('3 horses match, but none is active in this barn.');
  await tap('Clear search');
  await tap(/Cedar/);
  await tap('Edit');
  await fill({'Stable location': 'Paddock'});
  await tap('Save');
  await sees('Unexported edits');
  await tap('Back');
  await sees('5 of 6 horses');
  expect(chips()).toEqual(['Active', 'All', 'Barn A', 'Paddock']);
});

test('the list agrees with the page when the office has removed the largest owner', async () => {
  await app.start('staff');
  const snapshot = smallStable();
  snapshot.owners.shift();
  app.stable.publish(snapshot);
  await visit('Import', 'Import now', 'View horses');
  await sees('Owner no longer listed +1');
});

test('the picker offers an owner of the same name, saved or not, instead of a second one', async () => {
  const snapshot = smallStable();
  snapshot.owners.push({id: 'od', name: 'O’Dalaigh Stud'});
  await app.start('staff', snapshot);
  await visit('Horses', 'Add horse', 'Add owner');
  await fill({[FIND_OWNER]: "O'Dalaigh Stud"});
  await tap('Choose “O’Dalaigh Stud”');
  await sees('Total 100%');

  await tap('Add owner');
  await fill({[FIND_OWNER]: 'Tom Smith'});
  await tap('Create owner “Tom Smith”');
  await sees('Tom Smith');
  await tap('Add owner');
  await fill({[FIND_OWNER]: 'tom smith'});
  await sees('Tom Smith is already among this horse’s owners.');
  expect(isShown(/^Create owner/)).toBe(false);
});

test('an owner created in the form can have an address, which is checked', async () => {
  await app.start('staff');
  await visit('Horses', 'Add horse');
  await fill({Name: 'Evening Ledger'});
  await tap('Add owner');
  await fill({[FIND_OWNER]: 'Lark'});
  await tap('Give the new owner an e-mail address');
  for (const [typed, problem] of [
    ['@example.com.au'.padStart(83, 'a'), /did not fit in 80 characters/],
    ['lark at example', /^Enter an address/],
  ]) {
    await fill({[OWNER_EMAIL]: typed});
    await tap('Create owner “Lark”');
    await sees(problem);
  }
  await fill({[OWNER_EMAIL]: 'lark@example.org'});
  await tap('Create owner “Lark”');
  await sees('Total 100%');
  await tap('Save');
  await sees('Remove horse');
  await runExport();
  expect(app.stable.received('owners')).toMatchObject([
    {name: 'Lark', email: 'lark@example.org'},
  ]);
});

test.each([
  ['Remove horse', ['Add horse']],
  ['Undo edits', [['All', 'radio'], /Désert Vif/, 'Edit']],
])('%s says that a created owner goes too', async (action, path) => {
  await app.start('staff');
  await visit('Horses');
  for (const step of path) {
    await tap(...[step].flat());
  }
  await fill({Name: 'Evening Ledger'});
  await tap('Add owner');
  await fill({[FIND_OWNER]: 'Tom Smith'});
  await tap('Create owner “Tom Smith”');
  await sees('Total 100%');
  await tap('Save');
  await tap(action);
  await sees(/The new owner Tom Smith .* will be removed too/);
  await tap(action);
  await sees(/^(Horse removed|Edits undone)$/);
  await goHome();
  await sees('No unexported changes');
});
