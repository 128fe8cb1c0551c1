import {isBlank} from '../../../contract/characters.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {mapValues} from '../../../contract/fields.js';
import {FIELDS} from '../../../contract/fieldTypes.js';
import {Failure} from '../failure.js';

export const refuseProblems = problems => {
  if (problems.length > 0) {
    throw new Failure('invalid', {problems});
  }
};

export const requireValid = (kind, values, fields) =>
  refuseProblems(findEntryProblems(kind, values, fields));

const trimValue = value => {
  if (Array.isArray(value)) {
    return value.map(trimValue);
  }
  if (typeof value !== 'string') {
    return value;
  }
  return isBlank(value) ? '' : value.trim();
};

export const trimValues = (kind, values) =>
  mapValues(values, (value, name) =>
    FIELDS[kind][name]?.isTrimmed ? trimValue(value) : value,
  );
