import {pickFields} from '../../../contract/fields.js';
import {postMedia, postNote} from '../api/notes.js';
import {listNotesIn, updateNote} from '../database/notes.js';
import {Failure} from '../failure.js';
import {filesOf, removeFiles} from './noteMedia.js';
import {runSessionTask} from './sessionTask.js';

// The pause after each used attempt. With no pause left, the note has failed.
const PAUSES_MS = [10 * 1000, 60 * 1000];
// The connection flag can be wrong either way, so the queue keeps trying whatever it says.
const UNREACHABLE_PAUSE_MS = 30 * 1000;

const COSTS_NO_ATTEMPT = ['offline', 'notRelay', 'unauthorised', 'cancelled'];
const COSTS_AN_ATTEMPT = ['stalled', 'cutShort', 'relayDown', 'throttled'];

const uploadOnce = async (runtime, task, note, fileColumn, idColumn) => {
  if (!note[fileColumn] || note[idColumn]) {
    return note[idColumn];
  }
  const file = await runtime.files.uploadPart(note[fileColumn]).catch(cause => {
    throw new Failure('mediaMissing', {cause});
  });
  const mediaId = await postMedia(task.request, file);
  await task.write(sql => updateNote(sql, note.id, {[idColumn]: mediaId}));
  return mediaId;
};

const send = async (runtime, task, note) => {
  await task.write(sql => updateNote(sql, note.id, {state: 'sending'}));
  const mediaIds = [
    await uploadOnce(runtime, task, note, 'mediaFile', 'mediaId'),
    await uploadOnce(runtime, task, note, 'audioFile', 'audioId'),
  ].filter(Boolean);
  const {refused} = await postNote(task.request, {
    noteId: note.id,
    ...pickFields(note, [
      'horseId',
      'horseName',
      'subject',
      'body',
      'recipients',
    ]),
    mediaIds,
  });
  const sentAt = new Date().toISOString();
  await task.write(sql =>
    updateNote(sql, note.id, {state: 'sent', sentAt, refused, failure: null}),
  );
};

const isUnreachable = ({code, status}, wasOnline) =>
  code === 'stalled'
    ? !wasOnline
    : // A proxy's size limit will not pass, and each try uploads the file again.
      COSTS_NO_ATTEMPT.includes(code) && status !== 413;

const afterFailure = (note, failure, wasOnline) => {
  const {code, reason, refusal} = failure;
  if (isUnreachable(failure, wasOnline)) {
    return {state: 'queued'};
  }
  const attempts = note.attempts + 1;
  const willRetry =
    COSTS_AN_ATTEMPT.includes(code) && attempts <= PAUSES_MS.length;
  return {
    state: willRetry ? 'queued' : 'failed',
    attempts,
    failure: {code, reason},
    // The relay has lost the uploads, so Retry has to make them again.
    ...(refusal?.error === 'unknown_media' && {mediaId: null, audioId: null}),
  };
};

const drain = async (runtime, task) => {
  const {pausedUntil} = runtime.noteQueue;
  const pauseLeft = ({id}) => (pausedUntil.get(id) ?? 0) - Date.now();

  // Runs take turns, so a note that is still "sending" was left by a crash.
  for (const {id} of await task.read(sql => listNotesIn(sql, 'sending'))) {
    await task.write(sql => updateNote(sql, id, {state: 'queued'}));
  }

  for (;;) {
    const waiting = await task.read(sql => listNotesIn(sql, 'queued'));
    const note = waiting.find(candidate => pauseLeft(candidate) <= 0);
    if (!note) {
      return waiting.length > 0
        ? Math.max(1, Math.min(...waiting.map(pauseLeft)))
        : null;
    }

    const wasOnline = runtime.isOnline();
    try {
      await send(runtime, task, note);
    } catch (failure) {
      const outcome = afterFailure(note, failure, wasOnline);
      await task.write(sql => updateNote(sql, note.id, outcome));
      if (failure.code === 'unauthorised') {
        throw failure;
      }
      runtime.logFailure('note', failure);
      if (!outcome.attempts) {
        // A reconnection during this run starts no other.
        return !wasOnline && runtime.isOnline() ? 1 : UNREACHABLE_PAUSE_MS;
      }
      if (outcome.state === 'queued') {
        pausedUntil.set(note.id, Date.now() + PAUSES_MS[note.attempts]);
      }
      continue;
    }
    await removeFiles(runtime, filesOf(note));
  }
};

/** Sends what is due. Resolves to the milliseconds until it should run again, if it should. */
export const sendQueuedNotes = runtime =>
  runtime.noteQueue.enqueue(() =>
    runSessionTask(runtime, task => drain(runtime, task)),
  );
