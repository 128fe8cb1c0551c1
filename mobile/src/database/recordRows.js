import {FIELDS, normaliseField} from '../../../contract/fieldTypes.js';

const JSON_SHAPES = ['list', 'shares', 'history'];

/** The declared fields that a row has, each in its comparable form. */
export const recordOfRow = (kind, row) => {
  const record = {};
  for (const [name, {shape}] of Object.entries(FIELDS[kind])) {
    if (name in row) {
      const isJson = JSON_SHAPES.includes(shape);
      const value = isJson ? JSON.parse(row[name]) : row[name];
      record[name] = normaliseField(kind, name, value);
    }
  }
  return record;
};
