import {ENTERED_FIELDS} from './fields.js';
import {FIELDS, normaliseField} from './fieldTypes.js';

export const isSame = (kind, field, first, second) =>
  JSON.stringify(normaliseField(kind, field, first)) ===
  JSON.stringify(normaliseField(kind, field, second));

export const changedFields = (kind, before, after) =>
  ENTERED_FIELDS[kind].filter(
    field => !isSame(kind, field, before[field], after[field]),
  );

/** `fields`, and those that merge as one with any of them. */
export const withPartners = (kind, fields) => {
  const leadOf = field => FIELDS[kind][field].mergesWith ?? field;
  const leads = fields.map(leadOf);
  return ENTERED_FIELDS[kind].filter(field => leads.includes(leadOf(field)));
};

/** The fields of an exported horse or owner that count: without `previous`, all it has. */
export const exportedFields = (kind, exported) =>
  ENTERED_FIELDS[kind].filter(
    field => field in (exported.previous ?? exported),
  );

/**
 * Lays an exported horse or owner over the one held. `overwritten` lists each
 * field that someone else had meanwhile changed to another value.
 */
export const mergeExported = (kind, held, exported) => {
  const merged = {...held};
  const overwritten = [];
  for (const field of exportedFields(kind, exported)) {
    const kept = normaliseField(kind, field, exported[field]);
    if (
      exported.previous &&
      !isSame(kind, field, held[field], exported.previous[field]) &&
      !isSame(kind, field, held[field], kept)
    ) {
      const lost = normaliseField(kind, field, held[field]);
      overwritten.push({field, lost, kept});
    }
    merged[field] = kept;
  }
  return {merged, overwritten};
};
