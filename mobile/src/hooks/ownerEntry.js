import {useTranslation} from 'react-i18next';

import {useCutAddresses} from './addresses';
import {useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useFormSeed} from './localQuery';
import {useNameQuestion} from './nameQuestion';
import {useRuntime} from './runtime';
import {pickFields} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {findEditable} from '../database/editables';
import {findEditableProblems, saveOwner} from '../services/editables';

const FORM_ORDER = [
  'name',
  'phone',
  'email',
  'address1',
  'address2',
  'noteEmails',
];

export const useOwnerSeed = id =>
  useFormSeed(sql =>
    id ? findEditable(sql, 'owner', id) : normaliseFields('owner', {}),
  );

// A removed row stays as null, so that those below keep their places and their problems.
const withoutRow = (rows, removed) => {
  const left = rows.map((address, row) => (row === removed ? null : address));
  while (left.at(-1) === null) {
    left.pop();
  }
  return left;
};

const isRepeated = (rows, row) => {
  const addresses = rows.map(address => address?.trim().toLowerCase());
  return addresses.indexOf(addresses[row]) < row;
};

const findRepeats = ({noteEmails = []}) =>
  [...noteEmails.keys()]
    .filter(index => isRepeated(noteEmails, index))
    .map(index => ({field: 'noteEmails', index, code: 'repeatedAddress'}));

export const useOwnerEntry = (owner, onSaved) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {id} = owner;
  const cutAddresses = useCutAddresses();
  const mayUseName = useNameQuestion('owner', owner);

  const save = async entered => {
    const rows = entered.noteEmails ?? [];
    const filledRows = [...rows.keys()].filter(row => rows[row]?.trim());
    const changes = {
      ...entered,
      ...(entered.noteEmails && {noteEmails: filledRows.map(row => rows[row])}),
    };
    const problems = [
      ...cutAddresses.findProblems(changes),
      ...findEditableProblems('owner', changes, {isNew: !id}),
      ...findRepeats(changes),
    ].map(problem => ({...problem, index: filledRows[problem.index]}));
    if (problems.length > 0) {
      return {problems};
    }
    if (changes.name && !(await mayUseName(changes.name.trim()))) {
      return undefined;
    }
    const saved = await saveOwner(runtime, {id, changes, seen: owner});
    postToast(t('owner.saved'));
    return {saved};
  };

  const entry = useEntry({
    initial: pickFields(owner, FORM_ORDER),
    isNew: !id,
    save,
    onSaved,
  });
  useLeaveGuard(entry);

  const rows = entry.values.noteEmails;
  const changeRows = change =>
    entry.set({noteEmails: change(entry.latest.current.noteEmails)});
  const describeRow = (value, row) => {
    const {problem, ...place} = entry.place(`noteEmails.${row}`);
    // A repeat is also mended by changing the row above.
    const isMended =
      problem?.code === 'repeatedAddress' && !isRepeated(rows, row);
    return {
      ...place,
      row,
      value,
      problem: isMended ? undefined : problem,
      onChange: cutAddresses.watch(address =>
        changeRows(held => held.map((old, at) => (at === row ? address : old))),
      ),
      onRemove: () => changeRows(held => withoutRow(held, row)),
    };
  };

  return {
    ...entry,
    setEmail: cutAddresses.watch(email => entry.set({email})),
    noteEmails: rows.map(describeRow).filter(({value}) => value !== null),
    addNoteEmail: () => changeRows(held => [...held, '']),
  };
};
