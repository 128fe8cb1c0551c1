import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useFormSeed, useLocalQuery} from './localQuery';
import {useRuntime} from './runtime';
import {pickFields} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {findEditable} from '../database/editables';
import {listHorsesOfOwner, listOwners} from '../database/owners';
import {readSyncMeta} from '../database/syncMeta';
import {findEditableProblems, saveOwner} from '../services/editables';

const FORM_ORDER = [
  'name',
  'phone',
  'email',
  'address1',
  'address2',
  'noteEmails',
];

export const useOwnerList = () => useLocalQuery(['owners'], listOwners);

export const useOwnerDetail = id =>
  useLocalQuery(['owner', id], async sql => {
    const owner = await findEditable(sql, 'owner', id);
    return (
      owner && {
        ...owner,
        horses: await listHorsesOfOwner(sql, id),
        pricesAt: (await readSyncMeta(sql)).pricesAt,
      }
    );
  });

export const useOwnerSeed = id =>
  useFormSeed(sql =>
    id ? findEditable(sql, 'owner', id) : normaliseFields('owner', {}),
  );

// A cut address can look valid, and would then send an owner's mail to a stranger.
const findCutAddresses = ({email, noteEmails = []}, cutAddresses) =>
  [
    {field: 'email', address: email},
    ...noteEmails.map((address, index) => ({
      field: 'noteEmails',
      index,
      address,
    })),
  ]
    .filter(({address}) => address && cutAddresses.has(address))
    .map(place => ({
      ...place,
      code: 'shortened',
      limit: TEXT_LIMITS.owner[place.field],
    }));

export const useOwnerEntry = (owner, onSaved) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {id} = owner;
  const cutAddresses = useRef(new Set()).current;

  const save = async entered => {
    const rows = entered.noteEmails ?? [];
    const filledRows = [...rows.keys()].filter(row => rows[row].trim());
    const changes = {
      ...entered,
      ...(entered.noteEmails && {noteEmails: filledRows.map(row => rows[row])}),
    };
    const problems = [
      ...findCutAddresses(changes, cutAddresses),
      ...findEditableProblems('owner', changes, {isNew: !id}),
    ].map(problem => ({...problem, index: filledRows[problem.index]}));
    if (problems.length > 0) {
      return {problems};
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
  return {
    ...entry,
    /** An address that was cut stays refused until the user has edited it. */
    noteAddressEdit: (address, wasCut) =>
      wasCut ? cutAddresses.add(address) : cutAddresses.delete(address),
  };
};
