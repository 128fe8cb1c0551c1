import {rmSync} from 'node:fs';

import {openStableFiles, stableFile} from './stableFiles.js';
import {previewRun} from '../services/desk/preview.js';
import {reverseCharge} from '../services/desk/reverse.js';
import {createRun, readRun, withdrawRun} from '../services/desk/runs.js';
import {amountsOfRun} from '../testing/deskStable.js';
import {unpackFixture} from '../testing/storedFixture.js';
import {makeTempFolder} from '../testing/tempFolder.js';

// Its second run credits one charge of the first, and bills another afresh at 80 to 20.
describe('the runs of a version 2 database', () => {
  const through = '2026-12-31';
  const SECOND_RUN = {lark: [-15, -22.78, 36.44], oak: [-5, -22.77, 9.11]};
  let folder;
  let stables;
  let db;
  beforeEach(() => {
    folder = makeTempFolder();
    unpackFixture(
      'backend/testing/fixtures/two-runs-version-2.sqlite.gz',
      stableFile(folder, 'OAK1'),
    );
    stables = openStableFiles({folder});
    db = stables.get('OAK1');
  });
  afterEach(() => {
    stables.close();
    rmSync(folder, {recursive: true});
  });

  test('keep their lines', () => {
    expect(amountsOfRun(db, 1)).toEqual({
      lark: [15, 1627.5, 22.78],
      oak: [5, 294.5, 22.77],
    });
    expect(amountsOfRun(db, 2)).toEqual(SECOND_RUN);
    expect(readRun(db, 2).invoices[0].lines).toMatchObject([
      {charge: {reverses: 'credited'}, sharePercent: 25, isCredit: true},
      {charge: {id: 'rebilled'}, sharePercent: 50, isCredit: true},
      {charge: {id: 'rebilled'}, sharePercent: 20, isCredit: false},
    ]);
    expect(previewRun(db, {through})).toMatchObject({
      invoices: [],
      changedParts: [],
    });
  });

  test('still know who has paid what', () => {
    const user = {id: 'a', username: 'admin', role: 'admin', rateKey: ''};
    for (const chargeId of ['days', 'rebilled']) {
      reverseCharge(db, {user, chargeId});
    }
    expect(amountsOfRun(db, createRun(db, {through}))).toEqual({
      lark: [-1627.5, -36.44],
      oak: [-294.5, -9.11],
    });
  });

  test('can be withdrawn and created again', () => {
    withdrawRun(db, 2);
    expect(amountsOfRun(db, createRun(db, {through}))).toEqual(SECOND_RUN);
  });
});
