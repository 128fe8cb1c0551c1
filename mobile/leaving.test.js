import {fireEvent} from '@testing-library/react-native';

import {
  choose,
  control,
  field,
  fill,
  isShown,
  sees,
  shareApp,
  tap,
  visit,
} from './testing/appUser';
import {openedDatabase} from './testing/hardware/sqlite';

const app = shareApp();

const HORSE = ['Horses', /Amber Meridian/];

/** No await between the presses, so the save is still under way. */
const saveAndGoBack = async (submit = 'Save') => {
  const back = await control('Back');
  const presses = [await control(submit), back, back];
  presses.forEach(pressed => fireEvent.press(pressed));
};

test.each([
  {
    form: 'a new horse',
    path: ['Horses', 'Add horse'],
    typed: {Name: 'Quick One'},
    done: 'Horse saved',
  },
  {
    form: 'a horse',
    path: [...HORSE, 'Edit'],
    typed: {Sire: 'Quick One'},
    done: 'Horse saved',
  },
  {form: 'an unchanged horse', path: [...HORSE, 'Edit'], done: 'Horse saved'},
  {
    form: 'a new owner',
    path: ['Owners', 'Add owner'],
    typed: {Name: 'Quick One'},
    done: 'Owner saved',
  },
  {
    form: 'a charge',
    path: [...HORSE, 'Add charge'],
    chosen: ['Charge item', 'Wormer'],
    done: 'Charge saved',
  },
  {
    form: 'a note',
    path: [...HORSE, 'New note'],
    typed: {Subject: 'Quick One'},
    submit: 'Send',
    done: 'Note queued',
  },
])(
  'Back during the save of $form asks nothing, and goes back one screen',
  async ({path, typed = {}, chosen, submit = 'Save', done}) => {
    await app.start('admin');
    await visit(...path);
    await fill(typed);
    if (chosen) {
      await choose(...chosen);
    }
    await saveAndGoBack(submit);
    await sees(done);
    await control(path.at(-1));
    expect(isShown('Leave without saving?')).toBe(false);
    expect(isShown(submit)).toBe(false);
  },
);

test('Back during a save that fails stays on the form, and asks the next time', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse');
  await fill({Name: 'Quick One'});
  openedDatabase().exec('PRAGMA query_only = ON');
  await saveAndGoBack();
  await sees(/storage failed/);
  expect(await field('Name')).toHaveDisplayValue('Quick One');
  expect(isShown('Leave without saving?')).toBe(false);

  await tap('Back');
  await tap('Keep editing');
  openedDatabase().exec('PRAGMA query_only = OFF');
  await tap('Save');
  await control('Edit');
});
