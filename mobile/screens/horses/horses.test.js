import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';

import {smallStable} from '../../../backend/testing/smallStable';
import {
  choose,
  control,
  everyWord,
  field,
  fill,
  goHome,
  isShown,
  runExport,
  sees,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';
import {openedDatabase} from '../../testing/hardware/sqlite';

const app = shareApp();
const THIS_YEAR = new Date().getFullYear();

const listedNames = () =>
  screen
    .queryAllByText(/^(Amber Meridian|Bold O'Mara \(IRE\)|Désert Vif)$/)
    .map(({props}) => props.children);
const addOwner = async name => {
  await tap('Add owner');
  await tap(new RegExp(name));
};
const storedHorses = () =>
  openedDatabase().prepare('SELECT * FROM horses').all();

describe.each(['admin', 'staff'])('as %s', role => {
  test('the list shows, searches and filters, and keeps both over a visit', async () => {
    app.install();
    await app.signIn(role);
    await visit('Horses');
    await sees('No horses yet – import or add one');
    await tap('Import');
    await tap('Import now');
    await tap('View horses');

    await sees('2 of 3 horses');
    expect(listedNames()).toEqual(['Amber Meridian', "Bold O'Mara (IRE)"]);
    await sees(`Filly · ${THIS_YEAR - 2022} yrs · Barn A`);
    await sees('Larkfield Racing +1');
    expect([isShown('2,477.50'), isShown('−177.00')]).toEqual([
      role === 'admin',
      role === 'admin',
    ]);

    await fill({'Search by name': 'vif desert'});
    await sees('1 horse that is not active matches.');
    await tap('Show all');
    await tap(/Désert Vif/);
    await sees('No owner yet');
    await tap('Back');
    await sees('1 of 3 horses');
    expect(await field('Search by name')).toHaveDisplayValue('vif desert');

    await fill({'Search by name': 'Evening Ledger'});
    await tap('Add “Evening Ledger”');
    await tap('Save');
    await sees('Remove horse');
    await tap('Back');
    await sees('1 of 4 horses');
    await sees('New');
  });

  test('only what changed is checked and exported', async () => {
    await app.start(role);
    await visit('Horses', /Bold O'Mara/, 'Edit');
    await sees('Rig');
    await sees('Total 99.99%');
    await fill({
      'Stable location': '  Paddock ',
      'Share of Hollow Oak Stud': '66.660',
    });
    await tap('Save');
    await sees('Stable location: Barn A → Paddock');
    await runExport();
    expect(app.stable.received('horses')).toMatchObject([
      {sex: 'Rig', location: 'Paddock'},
    ]);
    expect(app.stable.received('horses')[0].previous).toEqual({
      location: 'Barn A',
    });
  });

  test('shares split evenly, add up exactly, and can name a new owner', async () => {
    await app.start(role);
    await visit('Horses', 'Add horse');
    await fill({Name: 'Evening Ledger'});
    await addOwner('Larkfield Racing');
    await tap('Add owner');
    await sees('Hollow Oak Stud');
    expect(screen.queryAllByRole('button', {name: /lark@example/})).toEqual([]);
    await fill({'Find or name an owner': 'Kestrel'});
    await tap('Create owner “Kestrel”');
    await addOwner('Hollow Oak Stud');
    await field('Share of Hollow Oak Stud');

    await tap('Split evenly');
    expect(
      screen.getAllByLabelText(/^Share of/).map(({props}) => props.value),
    ).toEqual(['33.34', '33.33', '33.33']);
    await fill({
      'Share of Larkfield Racing': '30.1',
      'Share of Kestrel': '34,2',
      'Share of Hollow Oak Stud': '35.7%',
    });
    await tap('Save');
    await sees('35.7%');
    await runExport();
    const [{horses, owners}] = app.stable.exports();
    expect(owners).toMatchObject([{name: 'Kestrel'}]);
    expect(horses[0].ownerships).toContainEqual({
      ownerId: owners[0].id,
      sharePercent: 34.2,
    });
  });
});

test('namesakes show their dam, ties go by name, and age follows the stable’s birthday', async () => {
  const unnamed = (id, dam) => ({id, name: 'Unnamed', status: 'active', dam});
  const snapshot = smallStable({horseBirthday: '08-01'});
  snapshot.horses.push(
    unnamed('one', 'Fair Copy'),
    unnamed('two', 'Tidal Lace'),
  );
  snapshot.ownerships.slice(0, 2).forEach(share => (share.sharePercent = 50));
  await app.start('staff', snapshot);
  await visit('Horses');
  expect((await sees(/^Dam: /)).map(({props}) => props.children)).toEqual([
    'Dam: Fair Copy',
    'Dam: Tidal Lace',
  ]);
  expect(await sees('Hollow Oak Stud +1')).toHaveLength(2);
  await sees(
    `Filly · ${
      THIS_YEAR - 2022 - (new Date().getMonth() < 7 ? 1 : 0)
    } yrs · Barn A`,
  );
});

test('the detail shows recent charges newest first, and leads to the rest', async () => {
  const [charge] = smallStable().charges;
  const charges = [3, 7, 1, 5, 2, 6, 4].map(day => ({
    ...charge,
    id: `${day}`,
    date: `2026-12-0${day}`,
  }));
  const days = async () =>
    (await sees(/Dec 2026 · 10 × 77.25/))
      .map(({props}) => props.children[0])
      .join('');
  await app.start('admin', smallStable({charges}));
  await visit('Horses', /Amber Meridian/);
  await sees(/^As of /);
  expect(await days()).toBe('76543');
  await tap('See all charges');
  await sees(/^1 Dec 2026/);
  expect(await days()).toBe('7654321');
});

test('errors show at their fields, Save scrolls to the first, and Next moves on', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse');
  await fill({Name: '   ', 'Foal year': `${THIS_YEAR - 41}`});
  const anchors = screen.UNSAFE_root.findAll(
    ({instance}) => instance?.measureLayout,
  );
  anchors[0].instance.measureLayout.mockImplementation((parent, done) =>
    done(0, 116),
  );
  await tap('Save');
  await sees('This is required.');
  await sees(`Enter a year from ${THIS_YEAR - 40} to ${THIS_YEAR}.`);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 100});

  fireEvent(await field('Name'), 'submitEditing');
  expect(
    TextInput.prototype.focus.mock.contexts.at(-1).props.accessibilityLabel,
  ).toBe('Foal year');
});

test('a name in use asks once, a suggestion fills its field, and a double tap makes one horse', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse');
  await fill({Name: 'amber meridian'});
  await choose('Sex', 'Colt');
  fireEvent(await field('Sire'), 'focus');
  await tap('Northern Tally');
  const save = await control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await tap('Save anyway');
  await sees('Remove horse');
  expect(storedHorses().slice(3)).toMatchObject([
    {sex: 'colt', sire: 'Northern Tally'},
  ]);

  await tap('Edit');
  await fill({Dam: 'Fair Copy'});
  await tap('Save');
  await sees('Fair Copy');
  expect(isShown('This name is in use')).toBe(false);
});

test('no change makes nothing pending, leaving asks first, and edits can be undone', async () => {
  await app.start('staff');
  await visit('Horses', /Amber Meridian/, 'Edit', 'Save', 'Edit');
  await fill({Colour: 'Grey'});
  await tap('Back');
  await tap('Keep editing');
  expect(await field('Colour')).toHaveDisplayValue('Grey');
  await tap('Back');
  await tap('Leave without saving');
  await goHome();
  await sees('No unexported changes');

  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({Colour: 'Grey'});
  await tap('Save');
  await tap('Undo edits');
  await sees('Undo your edits?');
  await tap('Undo edits');
  await sees(/^Bay · Filly/);
  await goHome();
  await sees('No unexported changes');
});

test('a new horse can be removed until something refers to it', async () => {
  await app.start('staff');
  await visit('Horses', 'Add horse');
  await fill({Name: 'Evening Ledger'});
  await tap('Save');
  await tap('Add charge');
  await choose('Charge item', 'Wormer');
  await tap('Save');
  await sees('This horse has charges or notes, so it cannot be removed.');
  await tap(/Wormer/);
  await tap('Delete charge');
  await sees('Delete this charge?');
  await tap('Delete charge');
  await tap('Remove horse');
  await sees('Remove Evening Ledger?');
  await tap('Remove horse');
  await sees('2 of 3 horses');
  expect(storedHorses()).toHaveLength(3);
});

test('an import that lands while the form is open keeps the office’s other changes', async () => {
  await app.start('admin');
  const renamed = smallStable();
  renamed.horses[0].name = 'Amber Renamed';
  app.stable.publish(renamed);
  let release;
  app.relay.failNext('GET /snapshot', {
    hold: () => new Promise(resolve => (release = resolve)),
  });
  await visit('Import', 'Import now');
  await sees('Downloading…');
  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({'Stable location': 'Paddock'});
  release();
  while (storedHorses()[0].name !== 'Amber Renamed') {
    await field('Name');
  }
  await tap('Save');
  await sees('Stable location: Barn A → Paddock');
  expect(everyWord()).toContain('Amber Renamed');
});

test('a failed save says why and keeps what was typed', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse');
  await fill({Name: 'Evening Ledger'});
  openedDatabase().pragma('query_only = ON');
  await tap('Save');
  await sees(/storage failed/);
  expect(await field('Name')).toHaveDisplayValue('Evening Ledger');
  openedDatabase().pragma('query_only = OFF');
  await tap('Save');
  await sees('Remove horse');
});
