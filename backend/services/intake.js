import {stableRecords} from './stableRecords.js';
import {
  ENTERED_FIELDS,
  LISTS,
  PHONE_SET_FIELDS,
  pickFields,
} from '../../contract/fields.js';
import {FIELDS, normaliseFields} from '../../contract/fieldTypes.js';
import {exportedFields, isSame} from '../../contract/merge.js';
import {chargeAmount} from '../../contract/money.js';
import {nameOfRecord} from '../../contract/packages.js';
import {WARNING_MESSAGES} from '../../contract/problems.js';
import {findEntrySequence, readExportPage} from '../database/exports.js';
import {findLastRate} from '../database/records.js';

const ONE_EXPORT = {count: 1, characters: Infinity};

/**
 * Takes in the records of one package. Each `take…` gives the record as the
 * office will collect it, or nothing for one that it already has.
 */
export const createIntake = (db, user) => {
  const {stableId} = user;
  const records = stableRecords(db, stableId);
  const overwritten = [];
  const warnings = [];
  const noteIds = new Set();

  const naming = (kind, record) => ({
    kind,
    id: record.id,
    name: nameOfRecord(record),
  });
  const warnIf = (condition, code, kind, record) => {
    if (condition) {
      const message = WARNING_MESSAGES[code];
      warnings.push({...naming(kind, record), code, message});
    }
  };

  const takeEdit = (kind, sent) => {
    const held = records.find(LISTS[kind], sent.id);
    const wasKnown =
      held || sent.previous || sent.remoteId || sent.changeState === 'modified';
    const changed = exportedFields(kind, sent);
    const carried = ENTERED_FIELDS[kind].filter(
      field => field in sent || changed.includes(field),
    );
    const record = {
      id: sent.id,
      remoteId: held?.remoteId ?? sent.remoteId ?? null,
      changeState: wasKnown ? 'modified' : 'new',
      ...normaliseFields(kind, sent, carried),
      ...(sent.previous && {
        previous: normaliseFields(kind, sent.previous, changed),
      }),
    };
    for (const loss of records.applyEdit(kind, record)) {
      overwritten.push({...naming(kind, record), ...loss});
    }
    warnIf(wasKnown && !held, 'recordRemoved', kind, record);
    const lacksOwner =
      changed.includes('ownerships') &&
      record.ownerships.some(({ownerId}) => !records.find('owners', ownerId));
    warnIf(lacksOwner, 'ownerRemoved', kind, record);
    return record;
  };

  const findRecordedCharge = id => {
    const sequence = findEntrySequence(db, stableId, 'charges', id);
    if (!sequence) {
      return records.find('charges', id);
    }
    const {exports} = readExportPage(db, stableId, sequence - 1, ONE_EXPORT);
    return exports[0].charges.find(charge => charge.id === id);
  };

  // A blank price asks for the default. For Staff, comparing one would be a way to guess it.
  const isCompared = (sent, field) =>
    !FIELDS.charge[field].isPrice ||
    (user.role === 'admin' && (sent[field] ?? null) !== null);
  const differs = (sent, recorded) =>
    ENTERED_FIELDS.charge.some(
      field =>
        isCompared(sent, field) &&
        !isSame('charge', field, sent[field], recorded[field]),
    );

  const takeCharge = sent => {
    const recorded = findRecordedCharge(sent.id);
    if (recorded) {
      warnIf(differs(sent, recorded), 'chargeDiffers', 'charge', sent);
      return undefined;
    }
    const item = records.find('chargeItems', sent.itemCode);
    const defaultRate = item
      ? item.defaultRate
      : findLastRate(db, stableId, sent.itemCode);
    const rate =
      sent.rate ?? (typeof defaultRate === 'number' ? defaultRate : null);
    const charge = {
      id: sent.id,
      ...normaliseFields('charge', sent, PHONE_SET_FIELDS.charge),
      rate,
      amount: chargeAmount(sent.quantity, rate),
      createdBy: sent.createdBy ?? user.id,
    };
    records.addCharge(charge);
    const hasHorse = records.find('horses', charge.horseId);
    warnIf(!hasHorse, 'horseRemoved', 'charge', charge);
    warnIf(!item, 'itemRemoved', 'charge', charge);
    warnIf(item && rate === null, 'itemUnpriced', 'charge', charge);
    return charge;
  };

  const takeNote = sent => {
    const {id} = sent;
    if (noteIds.has(id) || findEntrySequence(db, stableId, 'notes', id)) {
      return undefined;
    }
    noteIds.add(id);
    warnIf(!records.find('horses', sent.horseId), 'horseRemoved', 'note', sent);
    return {id, ...pickFields(sent, PHONE_SET_FIELDS.note)};
  };

  return {takeEdit, takeCharge, takeNote, overwritten, warnings};
};
