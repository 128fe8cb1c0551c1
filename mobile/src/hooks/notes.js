import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useWakeChore} from './background';
import {useEntry} from './entry';
import {confirmAndRun, postFailure, postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useFormSeed, useLocalQuery, useRead} from './localQuery';
import {useRuntime} from './runtime';
import {pickFields} from '../../../contract/fields.js';
import {findNote, listNotes} from '../database/notes';
import {listOwnersOfHorse} from '../database/owners';
import {newId} from '../database/rows';
import {queueNote, removeNote, retryNote, saveDraft} from '../services/notes';

export {isNoteEditable} from '../services/notes';

const DRAFT_DELAY_MS = 800;
const FORM_ORDER = [
  'horseId',
  'subject',
  'body',
  'mediaType',
  'mediaFile',
  'audioFile',
  'recipients',
];

/** Each owner with the addresses that take notes: their note addresses, else their main one. */
const listAddressees = async (sql, horseId) =>
  (await listOwnersOfHorse(sql, horseId)).map(({name, email, noteEmails}) => ({
    name,
    addresses: noteEmails.length > 0 ? noteEmails : [email].filter(Boolean),
  }));

const listAllAddresses = async (sql, horseId) => [
  ...new Set(
    (await listAddressees(sql, horseId)).flatMap(owner => owner.addresses),
  ),
];

export const useNoteList = () => useLocalQuery(['notes'], listNotes);

export const useNote = id =>
  useLocalQuery(['note', id], sql => findNote(sql, id));

export const useAddressees = horseId =>
  useLocalQuery(['addressees', horseId], sql => listAddressees(sql, horseId));

export const useRetryNote = () => {
  const runtime = useRuntime();
  const wakeQueue = useWakeChore('noteQueue');
  return id =>
    retryNote(runtime, id).then(wakeQueue, failure =>
      postFailure('note', failure),
    );
};

export const useNoteSeed = ({id, horseId = ''}) =>
  useFormSeed(async sql =>
    id
      ? findNote(sql, id)
      : {
          id: await newId(sql),
          horseId,
          subject: '',
          body: '',
          mediaType: null,
          mediaFile: null,
          audioFile: null,
          recipients: await listAllAddresses(sql, horseId),
        },
  );

export const useNoteEntry = (note, onDone) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const read = useRead();
  const wakeQueue = useWakeChore('noteQueue');
  const {id} = note;
  const draft = useRef({
    isStored: Boolean(note.state),
    isClosed: false,
  }).current;

  // While `work` runs, and for good if it succeeds, no draft may be written over it.
  const closingDraft = async work => {
    draft.isClosed = true;
    await work().catch(failure => {
      draft.isClosed = false;
      throw failure;
    });
  };

  const entry = useEntry({
    initial: pickFields(note, FORM_ORDER),
    isNew: true,
    onSaved: onDone,
    save: async values => {
      await closingDraft(() => queueNote(runtime, id, values));
      wakeQueue();
      postToast(t('note.queued'));
      return {saved: id};
    },
  });
  useLeaveGuard(entry, {keepsDraft: true});

  const keepDraft = useRef(async () => {
    const values = entry.latest.current;
    const hasContent =
      values.subject || values.body || values.mediaFile || values.audioFile;
    if (!draft.isClosed && (hasContent || draft.isStored)) {
      draft.isStored = true;
      await saveDraft(runtime, id, values).catch(failure =>
        postFailure('save', failure),
      );
    }
  }).current;
  useEffect(() => {
    const timer = setTimeout(keepDraft, DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entry.values, keepDraft]);
  useEffect(() => () => keepDraft(), [keepDraft]);

  return {
    ...entry,
    chooseHorse: async horseId =>
      entry.set({
        horseId,
        recipients: await read(sql => listAllAddresses(sql, horseId)),
      }),
    /** Saved at once, so that the note accounts for its files from the start. */
    attach: changes => {
      entry.set(changes);
      return keepDraft();
    },
    remove: async () => {
      const question = {
        title: t('note.deleteTitle'),
        message: t('note.deleteMessage'),
        action: t('note.delete'),
        done: t('note.deleted'),
      };
      if (
        await confirmAndRun(question, () =>
          closingDraft(() => removeNote(runtime, id)),
        )
      ) {
        entry.close();
      }
    },
  };
};
