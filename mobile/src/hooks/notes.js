import {useTranslation} from 'react-i18next';

import {useWakeChore} from './background';
import {confirmAndRun, postFailure, postToast} from './feedback';
import {useLocalQuery} from './localQuery';
import {useRuntime} from './runtime';
import {listAddressees} from '../database/addressees';
import {findNote, listNotes} from '../database/notes';
import {followOwners} from '../rules/recipients';
import {removeNote, reopenNote, retryNote} from '../services/notes';

export {MEDIA_KEPT_DAYS} from '../database/notes';
export {canRetry} from '../services/notes';

export const useNoteList = () => useLocalQuery(['notes'], listNotes);

/** Until the note is fixed, its recipients are the present ones. */
export const useNote = id =>
  useLocalQuery(['note', id], async sql => {
    const note = await findNote(sql, id);
    if (!note) {
      return null;
    }
    const addressees = await listAddressees(sql, note);
    return {
      ...note,
      addressees,
      ...(!note.isFixed && followOwners(addressees, note)),
    };
  });

export const useRetryNote = () => {
  const runtime = useRuntime();
  const wakeQueue = useWakeChore('noteQueue');
  return id =>
    retryNote(runtime, id).then(wakeQueue, failure =>
      postFailure('note', failure),
    );
};

export const useReopenNote = () => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  return (id, onReopened) =>
    reopenNote(runtime, id).then(
      () => {
        postToast(t('note.reopened'));
        onReopened();
      },
      failure => postFailure('note', failure),
    );
};

/** Asks first, and resolves to whether the note went. `around` wraps the deletion. */
export const useRemoveNote = () => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  return (id, around = work => work()) =>
    confirmAndRun(
      {
        title: t('note.deleteTitle'),
        message: t('note.deleteMessage'),
        action: t('note.delete'),
        done: t('note.deleted'),
      },
      () => around(() => removeNote(runtime, id)),
    );
};
