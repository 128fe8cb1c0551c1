import {smallStable} from '../../../backend/testing/smallStable';
import {today} from '../../src/rules/dates';
import {
  choose,
  control,
  field,
  fill,
  isShown,
  runExport,
  sees,
  shareApp,
  signOut,
  tap,
  visit,
} from '../../testing/appUser';
import {importedPhone} from '../../testing/testPhone';

const app = shareApp();
const BATCH = /Wormer · 2 horses/;
const [officeCharge] = smallStable().charges;
const thisMonth = () =>
  smallStable({
    charges: [{...officeCharge, date: today(), description: 'Extra canter'}],
  });

const wormAll = async () => {
  await visit('Charges', 'Add charge', 'Several horses', 'Select all', 'Done');
  await choose('Charge item', 'Wormer');
  await tap(/^Save 2 charges/);
  await sees(BATCH);
};

test('a batch is one row, and is changed or deleted whole', async () => {
  await app.start('admin');
  await wormAll();
  await visit('Import', 'Import now', 'Discard changes');
  await sees(/A batch of 2 charges: Wormer/);
  await tap('Cancel');
  await visit('Export', BATCH, 'Change 2 charges');
  await fill({Quantity: '3'});
  await tap('Save');
  await sees('120.00');
  await sees("Bold O'Mara (IRE)");
  await tap('Delete 2 charges');
  await sees('Delete these 2 charges?');
  await tap('Delete 2 charges');
  await sees('Nothing to export');
});

test('one warning for a whole batch is one row', async () => {
  await app.start('admin');
  const other = await importedPhone(app.relay, app.stable, 'staff');
  await other.addCharges(
    ['amber', 'bold'].map(horseId => ({horseId, date: today()})),
  );
  await other.export();
  await wormAll();
  await runExport();
  expect(await sees(/already exported this item/)).toHaveLength(1);
  await tap(/Wormer · 2 charges/);
  await control('Reverse 2 charges');
});

test('Admin reverses part of a batch and then the rest, and can take that back', async () => {
  await app.start('admin');
  await wormAll();
  await runExport();
  await visit(
    'Charges',
    BATCH,
    /Amber Meridian/,
    'Reverse charge',
    'Reverse only',
  );
  await sees(/has been reversed/);
  await tap('Back');
  await sees(/ · 1 reversed$/);
  await tap('Reverse charge');
  await tap('Reverse only');
  await control('Enter again');
  await visit('Charges');
  await sees('Total 0.00');
  await tap(/Reversal of Wormer/);
  await tap('Delete reversal');
  await sees('The original charge will stand again.');
  await tap('Delete reversal');
  await sees('Total 20.00');

  await signOut();
  await app.signIn('staff');
  await visit('Charges', /Reversal of Wormer/);
  await sees(/an Admin can delete it/);
  expect(isShown('Delete reversal')).toBe(false);
  await visit('Charges', BATCH, /Amber Meridian/);
  await sees(/An Admin can reverse it/);
  expect(isShown('Reverse charge')).toBe(false);
});

test('an office’s charge shows its item, and is reversed and entered again from its horse', async () => {
  await app.start('admin', thisMonth());
  await visit('Horses', /Amber Meridian/, /Training day · Extra canter/);
  await tap('Reverse charge');
  await tap('Reverse and enter again');
  expect((await field('Description')).props.value).toBe('Extra canter');
  await fill({Quantity: '8'});
  await tap('Save');
  await sees('Reversed');
  await visit('Owners', /Larkfield Racing/);
  expect(await sees('386.25')).toHaveLength(2);
});

test('the month names the horses that lack an item, and charges them', async () => {
  await app.start('admin', thisMonth());
  await visit('Charges');
  await sees('No charges entered on this phone yet');
  await tap('Whole stable', 'radio');
  await sees('Total 772.50');
  await tap('Previous month');
  await sees(/^No charges in/);
  await tap('Next month');
  await fill({'Search charges': 'z'.repeat(50)});
  await sees('No charge matches');
  expect((await field('Search charges')).props.value).toHaveLength(40);
  await tap('Clear search');
  await choose('Filter by item', 'Training day');
  await sees(/^1 active horse has no Training day in .*: Bold O'Mara/);
  await tap('Charge this horse');
  await tap('Save');
  await sees(/^No active horse lacks Training day/);
  await sees('Total 849.75');
  await sees(/by admin$/);
});

test('an open charge follows its export', async () => {
  await app.start('admin');
  await visit('Horses', /Amber Meridian/, 'Add charge');
  await choose('Charge item', 'Wormer');
  await tap('Save');
  await control('New note');
  let release;
  const released = new Promise(resolve => (release = resolve));
  app.relay.failNext('POST /export', {hold: () => released});
  await visit('Export', 'Send', /Awaiting answer/);
  await sees(/so it is locked/);
  release();
  await sees(/has been exported/);
  expect(isShown('Awaiting answer')).toBe(false);
});

describe('typing in “Find a horse” over a chosen horse', () => {
  const start = async form => {
    const {horses} = smallStable();
    const more = Array.from({length: 15}, (_, index) => ({
      ...horses[0],
      id: `h${index}`,
      remoteId: `H${index}`,
      name: `Extra ${index}`,
    }));
    await app.start('admin', smallStable({horses: [...horses, ...more]}));
    await visit('Horses', /Amber Meridian/, form);
    expect((await field('Find a horse')).props.value).toBe('Amber Meridian');
  };

  test('takes the only match for a charge, and otherwise clears the choice', async () => {
    await start('Add charge');
    await choose('Charge item', 'Wormer');
    await fill({'Find a horse': 'extra'});
    await sees('Choose from 15 matches');
    await tap('Save');
    await sees('This is required.');
    await fill({'Find a horse': 'bold'});
    await sees("Chosen: Bold O'Mara (IRE)");
    await tap('Save');
    await control('New note');
    await visit('Charges');
    await sees("Bold O'Mara (IRE)");
    expect(isShown('Amber Meridian')).toBe(false);
  });

  test('gives way to a horse that is ticked instead', async () => {
    await start('Add charge');
    await fill({'Find a horse': 'extra'});
    await tap('Several horses');
    await tap(/Bold O'Mara/, 'checkbox');
    await tap('Done');
    expect((await field('Find a horse')).props.value).toBe("Bold O'Mara (IRE)");
  });

  test('takes a note’s recipients with it', async () => {
    await start('New note');
    await sees('notes@example.org');
    await fill({'Find a horse': 'bold'});
    await sees(/^The Very Long Name/);
    expect(isShown('notes@example.org')).toBe(false);
    await tap('Clear search');
    await sees(/^Choose/);
    expect(isShown(/Bold O'Mara/)).toBe(false);
  });

  test('leaves the whole list behind the arrow', async () => {
    await start('Add charge');
    await choose('Horse', 'Extra 7');
    expect((await field('Find a horse')).props.value).toBe('Extra 7');
  });
});

test('a batch’s doubles share one sentence', async () => {
  await app.start('admin');
  await wormAll();
  await visit('Charges', 'Add charge', 'Several horses', 'Select all', 'Done');
  await choose('Charge item', 'Wormer');
  await tap(/^Save 2 charges/);
  await sees(
    /^2 horses already have Wormer for .*, entered by admin: Amber Meridian, Bold O'Mara \(IRE\)\.$/,
  );
  await tap('Keep editing');
});
