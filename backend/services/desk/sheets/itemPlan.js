import {
  addRow,
  byCellKey,
  changedFields,
  newValues,
  startEntry,
  withoutLeadingZeros,
} from './entries.js';
import {recordFields} from './lists.js';
import {groupBy} from '../../../../contract/groups.js';
import {comparableName} from '../../../../contract/nameKeys.js';
import {textOf} from '../books.js';

const looseKey = code => withoutLeadingZeros(code.toLowerCase());

/** Each item of a sheet as an entry with its `record` and `changed` fields. */
export const planItems = (rows, {items}, {report, fields}) => {
  const exact = byCellKey(items);
  const alike = groupBy(exact.keys(), looseKey);
  // A price list without codes knows an item by its description, which is a new one's code.
  const keyField = fields.includes('code') ? 'code' : 'description';
  const described = groupBy(keyField === 'code' ? [] : exact.keys(), code =>
    comparableName(textOf(exact.get(code).description)),
  );
  const written = new Set(rows.map(({read}) => read[keyField]?.text));
  // Excel makes 7 of 007, and people type codes in either case.
  const findCodes = code =>
    exact.has(code)
      ? [code]
      : (alike.get(looseKey(code)) ?? []).filter(
          held => !written.has(held) || held.length === code.length,
        );

  const entries = new Map();
  for (const row of rows) {
    const {text, fault} = row.read[keyField] ?? {
      fault: `The item needs a ${keyField}.`,
    };
    const codes = fault
      ? []
      : described.get(comparableName(text)) ?? findCodes(text);
    if (fault || codes.length > 1) {
      report(
        row.number,
        keyField,
        fault ?? `“${text}” could be ${codes.slice(0, 2).join(' or ')}.`,
      );
      continue;
    }
    const key = codes[0] ?? text.toLowerCase();
    if (!entries.has(key)) {
      entries.set(key, {
        ...startEntry(),
        code: text,
        held: exact.get(codes[0]),
      });
    }
    addRow(entries.get(key), row, recordFields('items'), report);
  }

  return {
    entries: Array.from(entries.values(), entry => {
      const {code, held} = entry;
      const record = {
        ...(held ?? {
          code,
          description: code,
          defaultRate: null,
          status: 'active',
        }),
        ...newValues('items', entry, report),
      };
      return {
        ...entry,
        record,
        changed: held && changedFields('items', held, record),
      };
    }),
  };
};
