import {isNoteEditable} from '../../src/hooks/notes';
import {capitalise, showTime} from '../../src/locales/format';
import {showFailure} from '../../src/locales/phrases';

export const describeRefusals = (t, note) =>
  note.refused.map(refusal => t('note.refused', refusal)).join('\n');

export const describeSending = (t, note) =>
  ({
    queued: () => t('note.queuedHint'),
    failed: () => showFailure(note.failure),
    sent: () => capitalise(showTime(note.sentAt)),
  }[note.state]?.());

/** A Row's content for a note. */
export const noteRow = (t, note, navigation) => ({
  title: note.subject || t('note.noSubject'),
  state: note.state,
  details: [describeSending(t, note), describeRefusals(t, note)],
  onPress: () =>
    navigation.navigate(isNoteEditable(note) ? 'NoteCompose' : 'NoteDetail', {
      id: note.id,
    }),
});
