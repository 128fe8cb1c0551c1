import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useWakeChore} from './background';
import {useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useChangingQuery, useFormSeed, useRead} from './localQuery';
import {useNoteDraft} from './noteDraft';
import {useMediaPicker} from './noteMedia';
import {useRemoveNote} from './notes';
import {useRuntime} from './runtime';
import {pickFields} from '../../../contract/fields.js';
import {noteLetter} from '../../../contract/noteLetter.js';
import {listAddressees} from '../database/addressees';
import {findEditable} from '../database/editables';
import {findNote} from '../database/notes';
import {readSyncMeta} from '../database/syncMeta';
import {
  NOBODY,
  addressesOf,
  followOwners,
  hasAddress,
  tickOnly,
  withoutAddresses,
} from '../rules/recipients';
import {
  COMPOSED_FIELDS,
  queueNote,
  startCopy,
  startNote,
} from '../services/notes';

export const useNoteSeed = ({id, copyOf, horseId = '', subject = ''}) => {
  const {files} = useRuntime();
  return useFormSeed(async sql => {
    if (id) {
      return findNote(sql, id);
    }
    return copyOf
      ? startCopy(sql, copyOf, await files.listFiles())
      : startNote(sql, {horseId, subject});
  });
};

/** The mail's words, from what the last import brought. */
export const useNoteLetter = note =>
  useFormSeed(async sql => {
    const letterhead = JSON.parse((await readSyncMeta(sql)).letterhead);
    const horse = await findEditable(sql, 'horse', note.horseId);
    return {
      ...noteLetter(
        {...note, horseName: horse?.name ?? note.horseName},
        letterhead,
      ),
      replyTo: letterhead.replyTo,
    };
  });

/** Whom the form's note goes to. `addressees` is missing until the horse's are known. */
const useAudience = entry => {
  const read = useRead();
  const {values} = entry;
  const {data, isPlaceholderData} = useChangingQuery(
    ['addressees', values.horseId],
    sql => listAddressees(sql, values),
  );
  const addressees = isPlaceholderData ? undefined : data;
  const present = () => followOwners(addressees, entry.latest.current);

  return {
    addressees,
    ...(addressees && followOwners(addressees, values)),
    toggle: address => {
      const {recipients} = present();
      entry.set(
        tickOnly(
          addressees,
          hasAddress(recipients, address)
            ? withoutAddresses(recipients, [address])
            : [...recipients, address],
        ),
      );
    },
    chooseHorse: async horseId => {
      const owners = await read(sql =>
        listAddressees(sql, {horseId, recipients: []}),
      );
      if (horseId !== entry.latest.current.horseId) {
        entry.set({horseId, unticked: NOBODY, recipients: addressesOf(owners)});
      }
    },
  };
};

/** `onSent` gets `{subject, wantsAnother}`. */
export const useNoteEntry = (note, {onSent, onDeleted}) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const wakeQueue = useWakeChore('noteQueue');
  const removeNote = useRemoveNote();
  const wantsAnother = useRef(false);

  const entry = useEntry({
    initial: pickFields(note, COMPOSED_FIELDS),
    isNew: true,
    onSaved: sent => (sent ? onSent(sent) : onDeleted()),
    save: async () => {
      // If the photo cannot be had, the user decides whether to send without it.
      if (await picker.endsInTrouble()) {
        return null;
      }
      const values = entry.latest.current;
      await draft.closing(() => queueNote(runtime, note.id, values));
      wakeQueue();
      postToast(t('note.queued'));
      return {
        saved: {subject: values.subject, wantsAnother: wantsAnother.current},
      };
    },
  });
  useLeaveGuard(entry, {keepsDraft: true});
  const draft = useNoteDraft(note, entry);

  // Saved at once, so that the note accounts for its files from the start.
  const attach = changes => {
    entry.set(changes);
    return draft.keep();
  };
  const picker = useMediaPicker(attach);
  const sending = another => () => {
    wantsAnother.current = another;
    return entry.submit();
  };

  return {
    ...entry,
    audience: useAudience(entry),
    picker,
    attach,
    submit: sending(false),
    submitAndRepeat: sending(true),
    remove: async () => {
      if (await removeNote(note.id, draft.closing)) {
        entry.close();
      }
    },
  };
};
