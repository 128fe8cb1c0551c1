import {capitalise, showTime} from '../../src/locales/format';
import {showFailure} from '../../src/locales/phrases';

export const describeChange = (t, change) =>
  ['added', 'removed']
    .filter(kind => change[kind].length > 0)
    .map(kind => t(`note.${kind}`, {addresses: change[kind].join(', ')}))
    .join(' ');

export const describeSending = (t, note) =>
  ({
    queued: () => t('note.queuedHint'),
    sending: () =>
      note.waiting.length > 0 &&
      t('note.waitingHint', {count: note.waiting.length}),
    failed: () => showFailure(note.failure),
    sent: () => capitalise(showTime(note.sentAt)),
  }[note.state]?.());

/** A Row's content for a note. */
export const noteRow = (t, note, navigation) => ({
  title: note.subject || t('note.noSubject'),
  state: note.state,
  details: [
    describeSending(t, note),
    note.refused.length > 0 &&
      t('note.refused', {
        count: note.refused.length,
        address: note.refused[0].address,
      }),
    note.recipientChange && t('note.changed'),
  ],
  onPress: () =>
    navigation.navigate(note.state === 'draft' ? 'NoteCompose' : 'NoteDetail', {
      id: note.id,
    }),
});
