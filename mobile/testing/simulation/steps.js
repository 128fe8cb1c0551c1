import fc from 'fast-check';

const device = fc.nat(2);
const pick = fc.nat(11);
const step = (action, details = {}) =>
  fc.record({action: fc.constant(action), ...details});
const weighted = entries =>
  fc.oneof(...entries.map(([weight, arbitrary]) => ({weight, arbitrary})));

const onRecord = {device, pick, field: fc.nat(2)};
const entry = weighted([
  [6, step('editHorse', onRecord)],
  [1, step('typeBack', onRecord)],
  [1, step('revertHorse', onRecord)],
  [1, step('addHorse', onRecord)],
  [2, step('editOwner', onRecord)],
  [4, step('addCharge', onRecord)],
  [1, step('addBatch', onRecord)],
  [2, step('reverseCharges', onRecord)],
  [3, step('editCharge', onRecord)],
  [1, step('deleteCharge', onRecord)],
]);

const transfer = {
  device,
  trouble: weighted([
    [4, fc.constant({})],
    [2, fc.constant({fault: 'loseAnswer'})],
    [2, fc.record({fault: fc.constantFrom('loseRequest', 500, 'portal')})],
    [2, fc.record({meanwhile: entry})],
    [2, fc.record({killAtStatement: fc.nat(130)})],
  ]),
};

const PHONE_STEPS = [
  [40, entry],
  [16, step('export', transfer)],
  [
    12,
    step('import', {
      ...transfer,
      mode: fc.constantFrom('plain', 'exportFirst', 'discard'),
    }),
  ],
  [3, step('restart', {device})],
  [3, step('switchUser', {device})],
  [2, step('toggleSignal', {device})],
  [1, step('sendNote', {device, pick})],
  [3, step('replayPackage', {pick})],
  [2, step('fetchPrices', {device})],
];

const PROGRAM_STEPS = [
  [6, step('officeCollects', {pick})],
  [5, step('officePublishes')],
  [3, step('officeEdits', onRecord)],
  [1, step('officeRemovesHorse', {pick})],
  [2, step('officeReprices', {pick})],
  [2, step('officeInvoicesCharge', {pick})],
  [3, step('backUp')],
  [3, step('restore', {pick})],
];

const DESK_STEPS = [
  [8, step('sellShares', onRecord)],
  [8, step('addBatch', onRecord)],
  [10, step('export', transfer)],
  [10, step('deskBills', {pick})],
  [3, step('deskWithdraws')],
  [3, step('deskReverses', {pick})],
  [3, step('deskBillsAfresh')],
];

const histories = (hasDesk, officeSteps) =>
  fc.record({
    hasDesk: fc.constant(hasDesk),
    steps: fc.array(weighted([...PHONE_STEPS, ...officeSteps]), {
      minLength: 5,
      maxLength: 45,
      size: 'max',
    }),
  });

/** Random histories of three phones and their `office`, "program" or "desk"; by default, both kinds. */
export const historiesWith = office => {
  const kinds = {
    program: histories(false, PROGRAM_STEPS),
    desk: histories(true, DESK_STEPS),
  };
  return (
    kinds[office] ??
    weighted([
      [3, kinds.program],
      [1, kinds.desk],
    ])
  );
};
