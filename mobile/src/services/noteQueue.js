import {advanceNote, deliverNote} from './noteDelivery.js';
import {runSessionTask} from './sessionTask.js';
import {listNotesIn} from '../database/notes.js';

// The pause after each used attempt. With no pause left, the note has failed.
const PAUSES_MS = [10 * 1000, 60 * 1000];
// The connection flag can be wrong either way, so the queue keeps trying whatever it says.
const UNREACHABLE_PAUSE_MS = 30 * 1000;
const ASKING_PAUSE_MS = {least: 5 * 1000, most: 10 * 60 * 1000};

const COSTS_NO_ATTEMPT = ['offline', 'notRelay', 'unauthorised', 'cancelled'];
const COSTS_AN_ATTEMPT = ['stalled', 'cutShort', 'relayDown', 'throttled'];

/** Watches, for the length of one try, what could spoil it on the phone's side. */
const watchPhone = ({foreground, isOnline}) => {
  const phone = {
    wasOnline: isOnline(),
    wasAway: foreground.isInBackground(),
    stopWatching: foreground.watchLeaving(() => (phone.wasAway = true)),
    hasRecovered: () =>
      (!phone.wasOnline && isOnline()) ||
      (phone.wasAway && !foreground.isInBackground()),
  };
  return phone;
};

const isExcused = ({code, status}, {wasOnline, wasAway}) =>
  (code === 'stalled' && !wasOnline) ||
  // The system suspends an app in the background, and its calls break or time out.
  (wasAway && COSTS_AN_ATTEMPT.includes(code)) ||
  // A proxy's size limit will not pass, and each try uploads the file again.
  (COSTS_NO_ATTEMPT.includes(code) && status !== 413);

const afterFailure = (note, failure, phone) => {
  const {code, reason} = failure;
  if (isExcused(failure, phone)) {
    return {state: 'queued'};
  }
  const attempts = note.attempts + 1;
  const willRetry =
    COSTS_AN_ATTEMPT.includes(code) && attempts <= PAUSES_MS.length;
  return {
    state: willRetry ? 'queued' : 'failed',
    attempts,
    failure: {code, reason},
  };
};

const isAtRelay = note => note.waiting.length > 0;

const pauseLeft = ({noteQueue}, {id}) =>
  (noteQueue.pausedUntil.get(id) ?? 0) - Date.now();

const pause = ({noteQueue}, {id}, ms) =>
  noteQueue.pausedUntil.set(id, Date.now() + ms);

const soonest = pauses =>
  pauses.length > 0 ? Math.max(1, Math.min(...pauses)) : null;

const drain = async (runtime, task) => {
  // Runs take turns, so a note that is still on its way to the relay was left by a crash.
  for (const note of await task.read(sql => listNotesIn(sql, 'sending'))) {
    if (!isAtRelay(note)) {
      await advanceNote(task, note.id, 'sending', () => ({state: 'queued'}));
    }
  }

  for (;;) {
    const queued = await task.read(sql => listNotesIn(sql, 'queued'));
    // A note that was edited or retried has used no attempt, and owes no pause.
    const pauses = queued.map(note =>
      note.attempts > 0 ? pauseLeft(runtime, note) : 0,
    );
    const due = queued[pauses.findIndex(ms => ms <= 0)];
    if (!due) {
      return soonest(pauses);
    }
    const note = await advanceNote(task, due.id, 'queued', () => ({
      state: 'sending',
    }));
    if (!note) {
      continue;
    }

    const phone = watchPhone(runtime);
    try {
      await deliverNote(runtime, task, note);
      pause(runtime, note, ASKING_PAUSE_MS.least);
    } catch (failure) {
      const outcome = afterFailure(note, failure, phone);
      await advanceNote(task, note.id, 'sending', () => outcome);
      if (failure.code === 'unauthorised') {
        throw failure;
      }
      runtime.logFailure('note', failure);
      if (!outcome.attempts) {
        // A reconnection or a return during this run starts no other.
        return phone.hasRecovered() ? 1 : UNREACHABLE_PAUSE_MS;
      }
      if (outcome.state === 'queued') {
        pause(runtime, note, PAUSES_MS[note.attempts]);
      }
    } finally {
      phone.stopWatching();
    }
  }
};

/** The longer a note has waited, the less often it is asked about. */
const askingPause = ({sentAt}) =>
  Math.min(
    Math.max((Date.now() - Date.parse(sentAt)) / 2, ASKING_PAUSE_MS.least),
    ASKING_PAUSE_MS.most,
  );

// The relay goes on mailing whatever happens here, so no failure to ask counts against a note.
const askAboutWaiting = async (runtime, task) => {
  const listWaiting = async () =>
    (await task.read(sql => listNotesIn(sql, 'sending'))).filter(isAtRelay);
  const ask = async note => {
    pause(runtime, note, askingPause(note));
    await deliverNote(runtime, task, note).catch(failure => {
      if (failure.code === 'unauthorised') {
        throw failure;
      }
      runtime.logFailure('note', failure);
    });
  };
  await Promise.all(
    (await listWaiting())
      .filter(note => pauseLeft(runtime, note) <= 0)
      .map(ask),
  );
  return soonest((await listWaiting()).map(note => pauseLeft(runtime, note)));
};

/** Sends what is due. Resolves to the milliseconds until it should run again, if it should. */
export const sendQueuedNotes = async runtime => {
  const pauses = [
    await runtime.noteQueue.enqueue(() =>
      runSessionTask(runtime, task => drain(runtime, task)),
    ),
    // Outside the queue's turn, since an answer can take ten seconds.
    await runSessionTask(runtime, task => askAboutWaiting(runtime, task)),
  ];
  return soonest(pauses.filter(Boolean));
};
