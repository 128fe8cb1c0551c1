import assert from 'node:assert';

import {choose} from './phoneActions.js';
import {previewRun} from '../../../backend/services/desk/preview.js';
import {settleChangedParts} from '../../../backend/services/desk/rebills.js';
import {reverseCharge} from '../../../backend/services/desk/reverse.js';
import {
  createRun,
  readRun,
  withdrawRun,
} from '../../../backend/services/desk/runs.js';

const LAST_DAY = '2027-01-31';

const billThrough = ({stable, desk}, through) => {
  const preview = previewRun(stable.db(), {through});
  if (preview.invoices.length > 0) {
    const run = readRun(stable.db(), createRun(stable.db(), preview));
    desk.runs.push(run);
    for (const {number} of run.invoices) {
      assert.ok(!desk.numbers.has(number), 'An invoice number was used twice');
      desk.numbers.add(number);
    }
  }
};

/** What a bookkeeper does. `desk` remembers each standing run as it was when sealed. */
export const deskActions = {
  deskBills: (world, {pick}) =>
    billThrough(world, pick % 2 ? '2026-12-31' : LAST_DAY),
  deskWithdraws: ({stable, desk}) => {
    const run = desk.runs.pop();
    if (run) {
      withdrawRun(stable.db(), run.number);
    }
  },
  deskReverses: ({stable, ledger}, {pick}) => {
    const charges = stable.received('charges');
    const reversed = charges.map(({reverses}) => reverses);
    const charge = choose(
      charges.filter(({id, reverses}) => !reverses && !reversed.includes(id)),
      pick,
    );
    if (charge) {
      const user = {
        id: 'bookkeeper',
        username: 'admin',
        role: 'admin',
        rateKey: '',
      };
      reverseCharge(stable.db(), {user, chargeId: charge.id});
      ledger.reversals.set(`desk ${charge.id}`, charge.id);
    }
  },
  deskBillsAfresh: ({stable, desk}) => {
    for (const {charge} of previewRun(stable.db(), {through: LAST_DAY})
      .changedParts) {
      settleChangedParts(stable.db(), {
        horseId: charge.horseId,
        billsAfresh: true,
      });
      desk.rebilled.add(charge.id);
    }
  },
};
