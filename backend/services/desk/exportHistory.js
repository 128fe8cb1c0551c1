import {EXPORTED_KINDS, LISTS} from '../../../contract/fields.js';
import {groupBy} from '../../../contract/groups.js';
import {exportedFields, isSame} from '../../../contract/merge.js';
import {totalAmount} from '../../../contract/money.js';
import {lastSaleDay, ownerIdsIn} from '../../../contract/shareHistory.js';
import {
  countExports,
  findExport,
  listSequences,
} from '../../database/exports.js';
import {collectedThrough} from '../../database/officeCursor.js';
import {findOfficeKind} from '../../database/settings.js';
import {Refusal} from '../refusal.js';
import {storedRecords} from '../stableRecords.js';

// An export is told as entries: first its remarks, then its records. Each has a
// `type`, and gets its names only if it is shown, since an export may hold thousands.

const REMARKS_IN_SUMMARY = 4;
const RECORDS_IN_SUMMARY = 8;

const together = (items, keyOf) => [...groupBy(items, keyOf).values()];
const oneByOne = items => items.map(item => [item]);

const batchOf = ({id, batchId, itemCode, reverses}) =>
  reverses ? `reversed ${itemCode}` : `${batchId ?? id} ${itemCode}`;

// A sale adds the old shares to the history, which is told as the new ones' first day.
const isSale = ({previous, earlierShares}) =>
  earlierShares?.length === (previous.earlierShares?.length ?? 0) + 1 &&
  isSame(
    'horse',
    'ownerships',
    earlierShares.at(-1).ownerships,
    previous.ownerships,
  );

const listChanges = (kind, record) =>
  exportedFields(kind, record)
    .filter(
      field => !isSame(kind, field, record.previous[field], record[field]),
    )
    .filter(field => field !== 'earlierShares' || !isSale(record))
    .map(field => ({type: 'change', kind, record, field}));

const listEdits = (kind, records) =>
  records.flatMap(record =>
    record.previous
      ? listChanges(kind, record)
      : [{type: 'record', kind, record}],
  );

const listEntries = (exported, {isGrouped}) => {
  const group = isGrouped ? together : oneByOne;
  return {
    remarks: [
      ...exported.overwritten.map(loss => ({type: 'overwritten', loss})),
      ...group(exported.warnings, ({kind, code}) => `${kind} ${code}`).map(
        warnings => ({type: 'warnings', warnings}),
      ),
    ],
    records: [
      ...listEdits('horse', exported.horses),
      ...listEdits('owner', exported.owners),
      ...group(exported.charges, batchOf).map(charges => ({
        type: 'charges',
        charges,
      })),
      ...exported.notes.map(note => ({type: 'note', note})),
    ],
  };
};

const createDescribers = (db, exported) => {
  const {find} = storedRecords(db);
  const horseName = id => find('horses', id)?.name;
  // An export need not carry a name, and a remark then has the id for one.
  const nameOf = (kind, {id, name}) =>
    name && name !== id ? name : find(LISTS[kind], id)?.name ?? `A ${kind}`;
  const change = (field, before, after) => ({
    field,
    before,
    after,
    ownerNames: new Map(
      ownerIdsIn(field, [before ?? [], after ?? []].flat())?.map(id => [
        id,
        find('owners', id)?.name,
      ]),
    ),
  });
  const describeCharges = charges => {
    const [first] = charges;
    const days = charges
      .flatMap(({fromDate, date}) => [fromDate ?? date, date])
      .sort();
    return {
      ...(charges.length === 1 && first),
      item: find('chargeItems', first.itemCode)?.description || first.itemCode,
      horseCount: new Set(charges.map(({horseId}) => horseId)).size,
      horse: horseName(first.horseId),
      isReversal: Boolean(first.reverses),
      firstDay: days[0],
      lastDay: days.at(-1),
      amount: totalAmount(charges.map(({amount}) => amount ?? null)),
    };
  };

  return {
    overwritten: ({loss}) => ({
      name: nameOf(loss.kind, loss),
      ...change(loss.field, loss.lost, loss.kept),
    }),
    warnings: ({warnings}) => {
      const [{kind, id, name, message, field, lost, kept}] = warnings;
      const charge = exported.charges.find(sent => sent.id === id);
      return {
        kind,
        message,
        count: warnings.length,
        name: nameOf(kind, {id, name}),
        charge: charge && describeCharges([charge]),
        ...(field && warnings.length === 1 && change(field, lost, kept)),
      };
    },
    record: ({kind, record}) => ({
      kind,
      name: nameOf(kind, record),
      isNew: record.changeState === 'new',
      values: exportedFields(kind, record)
        .filter(
          field =>
            field !== 'name' && !isSame(kind, field, record[field], null),
        )
        .map(field => change(field, null, record[field])),
    }),
    change: ({kind, record, field}) => ({
      name: nameOf(kind, record),
      saleDay: field === 'ownerships' && isSale(record) && lastSaleDay(record),
      ...change(field, record.previous[field], record[field]),
    }),
    charges: ({charges}) => describeCharges(charges),
    note: ({note}) => ({
      horse: note.horseName ?? horseName(note.horseId),
      subject: note.subject,
      recipientCount: note.recipients?.length ?? 0,
    }),
  };
};

const describeExport = (db, exported, shown) => {
  const describers = createDescribers(db, exported);
  const {sequence, receivedAt, exportedBy, isResent, standing} = exported;
  return {
    sequence,
    receivedAt,
    exportedBy,
    isResent,
    isUncollected:
      findOfficeKind(db) === 'program' &&
      standing === 'offered' &&
      sequence > collectedThrough(db),
    counts: EXPORTED_KINDS.map(kind => ({
      kind,
      count: exported[LISTS[kind]].length,
    })),
    entries: shown.map(entry => ({
      ...describers[entry.type](entry),
      type: entry.type,
    })),
  };
};

const summarise = (db, exported) => {
  const {remarks, records} = listEntries(exported, {isGrouped: true});
  const shown = [
    ...remarks.slice(0, REMARKS_IN_SUMMARY),
    ...records.slice(0, RECORDS_IN_SUMMARY),
  ];
  return {
    ...describeExport(db, exported, shown),
    leftOut: remarks.length + records.length - shown.length,
    hasGroups: shown.some(
      entry => (entry.charges ?? entry.warnings)?.length > 1,
    ),
  };
};

/** A page of exports, newest first, each cut short and with its batches summed up. */
export const readExportSummaries = (db, range) =>
  db.read(() => ({
    total: countExports(db),
    exports: listSequences(db, range).map(sequence =>
      summarise(db, findExport(db, sequence)),
    ),
  }));

/** A page of one export's entries, one by one. */
export const readExport = (db, {sequence, offset, limit}) =>
  db.read(() => {
    const exported = findExport(db, sequence);
    if (!exported) {
      throw new Refusal(404, 'not_found', 'This stable has no such export.');
    }
    const {remarks, records} = listEntries(exported, {isGrouped: false});
    const entries = [...remarks, ...records];
    return {
      ...describeExport(db, exported, entries.slice(offset, offset + limit)),
      total: entries.length,
    };
  });
