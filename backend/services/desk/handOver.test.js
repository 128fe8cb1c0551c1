import {previewTakeOver, takeOver} from './handOver.js';
import {chargeOf} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();

test('a take-over leaves what its preview said: later charges, and any whose date cannot be read', () => {
  const charges = [
    {date: '2026-11-30', amount: 1000},
    {date: '2026-12-01', amount: 0.1},
    {date: '2026-12-31', amount: 0.2},
    {date: '2026-12-05'},
    {date: '03/11/2026', amount: 4},
    {date: '2026-11-03T10:00', amount: 8},
    {date: null, amount: 16},
  ].map(details => chargeOf(details));
  const db = relay.addStable(smallStable({charges})).db();
  const bounds = {invoicedThrough: '2026-11-30'};
  const left = {count: 6, firstDate: '', lastDate: '2026-12-31', amount: 28.3};
  expect(previewTakeOver(db, bounds)).toEqual(left);
  expect(takeOver(db, bounds)).toEqual(left);
});
