import assert from 'node:assert/strict';

/** Import, edit and add, reload, export, and import elsewhere. */
export const makeRoundTrip = async (
  demo,
  openApp,
  {horseCount, editedName},
) => {
  const user = await openApp();
  await user.signIn('admin');
  await user.runImport();
  await user.tap('View horses');
  await user.tap('All', 'radio');
  await user.sees(`${horseCount} of ${horseCount} horses`);

  await user.tap('Add horse');
  await user.fill('Name', 'Evening Ledger');
  await user.tap('Save');
  await user.sees('Remove horse');
  await user.open('Horses', editedName);
  await user.tap('Edit');
  await user.fill('Stable location', 'Top paddock');
  await user.tap('Save');
  await user.sees('Unexported edits');

  await user.page.reload();
  await user.sees('2 unexported changes');
  await user.runExport();
  const horses = await demo.collect('horses');
  assert.deepEqual(
    horses.map(({name, location}) => [name, location]),
    [
      ['Evening Ledger', ''],
      [editedName, 'Top paddock'],
    ],
  );

  const other = await openApp();
  await other.signIn('admin');
  await other.runImport();
  await other.open('Horses', 'Evening Ledger');
  await other.sees('None has been loaded at the desk');
  await other.open('Horses', editedName);
  await other.sees(/Top paddock/);
  assert.deepEqual([...user.errors, ...other.errors], []);
};

export const SAMPLE_STABLE = {horseCount: 60, editedName: "Bold O'Mara (IRE)"};
