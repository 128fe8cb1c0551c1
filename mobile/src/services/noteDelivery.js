import {pickFields} from '../../../contract/fields.js';
import {postMedia, postNote} from '../api/notes.js';
import {getStatus} from '../api/status.js';
import {readPresentRecipients} from '../database/addressees.js';
import {findNote, updateNote} from '../database/notes.js';
import {Failure} from '../failure.js';

const POSTED_FIELDS = ['horseId', 'horseName', 'subject', 'body', 'recipients'];

/**
 * Changes a note and gives it, unless it has left `state` meanwhile: a user
 * can take a note back, or delete it, between any two steps before it is fixed.
 */
export const advanceNote = (task, id, state, changesOf) =>
  task.write(async sql => {
    const note = await findNote(sql, id);
    if (note?.state !== state) {
      return null;
    }
    const changes = await changesOf(note, sql);
    await updateNote(sql, id, changes);
    return {...note, ...changes};
  });

// Awake only once bytes move: each hold restarts the phone's idle timer, so
// trying every half minute with no signal would never let it lock.
const uploadAwake = async ({foreground}, task, file) => {
  let allowSleep;
  try {
    return await postMedia(task.request, file, () => {
      allowSleep ??= foreground.stayAwake();
    });
  } finally {
    allowSleep?.();
  }
};

const uploadOnce = async (runtime, task, note, fileColumn, idColumn) => {
  if (!note?.[fileColumn] || note[idColumn]) {
    return note;
  }
  const file = await runtime.files.uploadPart(note[fileColumn]).catch(cause => {
    throw new Failure('mediaMissing', {cause});
  });
  const mediaId = await uploadAwake(runtime, task, file);
  return advanceNote(task, note.id, 'sending', () => ({[idColumn]: mediaId}));
};

const fixNote = async (task, id) => {
  // A request that fails looks the same whether or not it arrived, so a harmless one goes first.
  await getStatus(task.request);
  return advanceNote(task, id, 'sending', async (note, sql) => {
    const present = await readPresentRecipients(sql, note);
    if (present.recipients.length === 0) {
      throw new Failure('noRecipients');
    }
    return {
      ...present,
      recipientChange: present.recipientChange ?? note.recipientChange,
      isFixed: 1,
    };
  });
};

const afterAnswer = (note, {delivered, refused, waiting}) => {
  const now = new Date().toISOString();
  return {
    delivered,
    refused,
    waiting,
    sentAt: note.sentAt ?? now,
    failure: null,
    ...(waiting.length === 0 && {state: 'sent', settledAt: now}),
  };
};

const failedForGood = (code, refused = []) => ({
  state: 'failed',
  failure: {code},
  settledAt: new Date().toISOString(),
  waiting: [],
  refused,
});

// With these the relay says that it has the note. With any other 4xx it stored nothing.
const FINAL_REFUSALS = new Map([
  ['recipients_refused', ({refused}) => failedForGood('nobodyHasIt', refused)],
  ['note_fixed', () => failedForGood('noteDiffers')],
]);

const post = (task, note) =>
  postNote(task.request, {
    noteId: note.id,
    ...pickFields(note, POSTED_FIELDS),
    mediaIds: [note.mediaId, note.audioId].filter(Boolean),
  });

/**
 * Hands a note that is "sending" to the relay, or asks again about one that it
 * has, and records the answer. Throws if there was none.
 */
export const deliverNote = async (runtime, task, held) => {
  const record = changes =>
    advanceNote(task, held.id, 'sending', () => changes);

  let note = await uploadOnce(runtime, task, held, 'mediaFile', 'mediaId');
  note = await uploadOnce(runtime, task, note, 'audioFile', 'audioId');
  if (note && !note.isFixed) {
    note = await fixNote(task, note.id);
  }
  if (!note) {
    return;
  }
  try {
    await record(afterAnswer(note, await post(task, note)));
  } catch (failure) {
    const {refusal, status} = failure;
    if (FINAL_REFUSALS.has(refusal?.error)) {
      runtime.logFailure('note', failure);
      await record(FINAL_REFUSALS.get(refusal.error)(refusal));
      return;
    }
    if (refusal && status < 500) {
      await record({
        isFixed: held.isFixed,
        // The relay has lost the uploads, so the next try has to make them again.
        ...(refusal.error === 'unknown_media' && {
          mediaId: null,
          audioId: null,
        }),
      });
    }
    throw failure;
  }
};
