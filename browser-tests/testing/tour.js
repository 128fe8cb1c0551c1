const BATCH = /^Wormer.* · \d+ horses$/;

const chargeEveryHorse = async user => {
  await user.tap('Select all');
  await user.tap('Done');
  await user.choose('Charge item', 'Wormer');
};

const tourCharges = async (user, role, stop) => {
  const saveAll = () => user.tap(/^Save \d+ charges/);
  await user.visit('Charges', 'Add charge', 'Several horses');
  await stop('choose-horses', 'Select all');
  await chargeEveryHorse(user);
  if (role === 'admin') {
    await user.tap('Split a total', 'radio');
    await user.fill('Total', '400');
    await stop('split', 'Amber Meridian');
  }
  await user.tap('By the day', 'radio');
  await stop('by-the-day', /^\d+ days$/);
  await user.tap('Each horse', 'radio');
  await saveAll();
  await user.tapRow(BATCH);
  await stop('batch', /^Change \d+ charges$/);
  await user.tap(/^Change \d+ charges$/);
  await stop('batch-edit', 'applies to all');

  await user.visit('Charges', 'Add charge', 'Several horses');
  await chargeEveryHorse(user);
  await saveAll();
  await stop('double', 'Charged already?');
  await user.tap('Save anyway');
  await user.tap('Whole stable', 'radio');
  await user.choose('Filter by item', 'Farrier, race plates');
  await stop('month', 'Charge these horses');

  await user.runExport();
  await user.visit('Charges');
  await user.tapRow(BATCH);
  await user.tapRow('Amber Meridian');
  await stop('exported-charge', 'has been exported');
  if (role === 'admin') {
    await user.tap('Reverse charge');
    await stop('reverse', 'Reverse this charge?');
    await user.tap('Reverse only');
    await stop('reversed', 'Cancelled by');
    await user.tapRow(/^Reversal of/);
    await stop('reversal', 'Delete reversal');
  }
};

/** Visits every screen and dialog of the sample stable, and calls `look` at each. */
export const tourApp = async (user, role, look) => {
  const stop = async (name, loaded) => {
    await user.sees(loaded);
    await look(name);
  };

  await stop('login', 'Serial number');
  await user.signIn(role);
  await user.tap('Horses');
  await stop('no-horses', 'No horses yet');
  await user.runImport();
  await stop('imported', 'Import complete');
  await user.visit('Menu', 'Failure log');
  await stop('no-failures', 'Nothing has failed');
  await user.visit('Menu', 'Change password');
  await user.fill('New password', 'stirrup');
  await user.tap('Save');
  await stop('password', 'The two passwords differ.');
  await user.fill('New password', '');

  await user.open('Horses', 'Amber Meridian');
  await stop('horse', 'Recent charges');
  await user.tap('See all charges');
  await stop('horse-charges', 'Training day');
  await user.tap('Back');
  await user.tap('Edit');
  await user.fill('Stable location', 'Barn B, box 11');
  await user.tap('Add owner');
  await stop('owner-picker', 'Blackthorn Stud');
  await user.tapRow('Blackthorn Stud');
  await user.fill('Share of Blackthorn Stud', '10');
  await user.tap('Save');
  await stop('horse-edit', 'Shares must total 100');
  await user.tap('Split evenly');
  await user.tap('Save');
  await stop('sale', 'When did the shares change?');
  await user.tap('Save from this day');
  await stop('horse-edited', 'Unexported edits');

  await user.tap('Add charge');
  await user.choose('Charge item', 'Farrier, race plates');
  await user.fill('Quantity', '3');
  await stop('charge', 'Description');
  await user.tap('Save');
  await user.tap('New note');
  await user.fill('Subject', 'Worked well this morning');
  await stop('note', 'Recipients');
  await user.tap('Preview e-mail');
  await stop('note-preview', 'Subject: Amber Meridian');
  await user.tap('Done');
  await user.context.setOffline(true);
  await user.tap('Send');
  await user.sees(/^Queued$/);
  await user.tapRow('Worked well this morning');
  await stop('note-queued', 'Edit note');
  await user.context.setOffline(false);
  await stop('note-sent', 'Send again');
  await user.tap('Back');
  await stop('notes', /^Sent$/);

  await user.visit('Charges');
  await stop('charges', 'Unexported');
  await user.visit('Horses');
  await stop('horses', 'Edited');
  await user.visit('Owners');
  await stop('owners', 'Blackthorn Stud');
  await user.tapRow('Blackthorn Racing');
  await stop('owner', 'Address');
  await user.tap('Edit');
  await stop('owner-edit', 'Address line 1');
  await user.goHome();
  await stop('home', '3 unexported changes');
  await user.tap('Menu');
  await stop('menu', /^Version \d/);
  await user.tap('Failure log');
  await stop('note-failures', 'Sending a note');

  await user.visit('Import', 'Import now');
  await stop('import-warning', 'Export first');
  await user.tap('Cancel');
  await user.visit('Export');
  await stop('export', 'Stable location');
  await user.context.setOffline(true);
  await user.tap('Send');
  await stop('export-failed', 'No connection');
  await user.context.setOffline(false);
  await user.tap('Retry');
  await stop('exported', 'Export complete');
  await tourCharges(user, role, stop);
  await user.visit('Menu', 'Failure log');
  await stop('failures', 'Share log');
};
