import {PHONE_SET_FIELDS, pickFields} from '../../../contract/fields.js';
import {findEntry, recordEntry} from '../../database/exports.js';

export const takeNote = ({db, records, remarks}, sent) => {
  if (findEntry(db, 'notes', sent.id)) {
    return undefined;
  }
  recordEntry(db, 'notes', sent.id);
  remarks.warnIf(
    !records.has('horses', sent.horseId),
    'horseRemoved',
    'note',
    sent,
  );
  return {id: sent.id, ...pickFields(sent, PHONE_SET_FIELDS.note)};
};
