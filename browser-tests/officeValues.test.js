import assert from 'node:assert/strict';
import {test} from 'node:test';

import {shareBrowser} from './testing/suite.js';
import {smallStable} from '../backend/testing/smallStable.js';

const HORSE_ID = '     101';
const ITEM_CODE = 'WORM      ';

const snapshot = smallStable();
snapshot.horses[0].id = HORSE_ID;
snapshot.chargeItems[1].code = ITEM_CODE;
snapshot.ownerships = ['lark', 'long', 'oak'].map(ownerId => ({
  horseId: HORSE_ID,
  ownerId,
  sharePercent: 100 / 3,
}));
const suite = shareBrowser(snapshot);

test('padded codes and shares of a third go back exactly as they came', async () => {
  const user = await suite.start('staff');
  await user.visit('Charges', 'Add charge');
  await user.choose('Horse', 'Amber Meridian');
  await user.choose('Charge item', 'Wormer');
  await user.tap('Save');
  await user.sees('Your charges');
  await user.open('Horses', 'Amber Meridian');
  await user.tap('Edit');
  await user.tap('Split evenly');
  await user.tap('Save');
  await user.tap('It is a correction');
  await user.sees('Unexported edits');
  await user.runExport();

  assert.equal(await user.text('Please check').count(), 0);
  const [{horseId, itemCode, rate}] = await suite.demo.collect('charges');
  assert.deepEqual([horseId, itemCode, rate], [HORSE_ID, ITEM_CODE, 20]);
  const [{previous}] = await suite.demo.collect('horses');
  assert.deepEqual(
    previous.ownerships.map(share => share.sharePercent),
    Array(3).fill(100 / 3),
  );
});
