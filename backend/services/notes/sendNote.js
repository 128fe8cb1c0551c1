import {once} from 'node:events';

import {noteRequest} from '../../../contract/api.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {isEmailAddress} from '../../../contract/entrySchemas.js';
import {DAY_MS} from '../../../contract/limits.js';
import {describeProblem} from '../../../contract/packages.js';
import {distinctAddresses} from '../../../contract/plainAddress.js';
import {REFUSAL_MESSAGES} from '../../../contract/problems.js';
import {findNote, storeNote} from '../../database/notes.js';
import {
  countMailsSince,
  insertMail,
  listMailsOfNote,
} from '../../database/outbox.js';
import {findNoteMedia, takeMedia} from '../media/stored.js';
import {Refusal, parseRequest, refuseProblems} from '../refusal.js';
import {hashSecret} from '../secrets.js';

const ANSWER_WITHIN_MS = 10 * 1000;

const readNote = body => {
  const sent = parseRequest(noteRequest, body);
  const check = note =>
    refuseProblems(
      findEntryProblems('note', note).map(problem =>
        describeProblem('note', {...note, id: note.noteId}, problem),
      ),
    );
  check(sent);
  const note = {
    ...sent,
    body: sent.body ?? '',
    recipients: distinctAddresses(sent.recipients),
    mediaIds: [...new Set(sent.mediaIds)],
  };
  check(note);
  return note;
};

const fingerprintOf = ({horseId, subject, body, mediaIds, recipients}) =>
  hashSecret(
    JSON.stringify([
      horseId,
      subject,
      body,
      mediaIds,
      recipients.map(address => address.toLowerCase()).sort(),
    ]),
  );

const checkDailyCap = ({db, mail}, stableId) => {
  if (countMailsSince(db, stableId, Date.now() - DAY_MS) > mail.dailyCap) {
    const message = `A stable can send ${mail.dailyCap} e-mails in 24 hours. Try again later.`;
    throw new Refusal(429, 'mail_cap', message);
  }
};

/** Whether the relay has this very note. One that the first release began to mail is taken anew. */
const isStored = (db, {stableId}, note) => {
  const {fingerprint} = findNote(db, stableId, note.noteId) ?? {};
  if (fingerprint && fingerprint !== fingerprintOf(note)) {
    const message =
      'The relay already has this note with other content. A correction is a new note.';
    throw new Refusal(409, 'note_fixed', message);
  }
  return Boolean(fingerprint);
};

const acceptNote = async (relay, user, note) => {
  const {db} = relay;
  const {stableId} = user;
  if (!relay.mail) {
    const message =
      'This relay has no mail server set up, so it cannot send notes.';
    throw new Refusal(409, 'mail_not_configured', message);
  }
  const {letterhead, horseName} = await relay.run(
    user.serial,
    'readNoteContext',
    {horseId: note.horseId},
  );
  // This cleans any that the first release stored.
  await findNoteMedia(relay, {...note, stableId});
  db.write(() => {
    // A retry may have got here first.
    if (isStored(db, user, note)) {
      return;
    }
    const now = Date.now();
    takeMedia(db, stableId, note.mediaIds);
    storeNote(db, {
      ...note,
      stableId,
      sentAt: now,
      sentBy: user.username,
      horseName: note.horseName ?? horseName,
      fingerprint: fingerprintOf(note),
      letterhead,
    });
    for (const address of note.recipients) {
      const refusal = isEmailAddress(address) ? null : 'notAddress';
      insertMail(db, {
        stableId,
        noteId: note.noteId,
        address,
        state: refusal ? 'refused' : 'waiting',
        refusal,
        queuedAt: now,
      });
    }
    checkDailyCap(relay, stableId);
  });
  relay.outbox.wake();
};

export const sortMails = mails => {
  const addressesIn = (...states) =>
    mails
      .filter(({state}) => states.includes(state))
      .map(({address}) => address);
  return {
    delivered: addressesIn('delivered'),
    refused: mails
      .filter(({state}) => state === 'refused')
      .map(({address, refusal}) => ({
        address,
        code: refusal,
        reason: REFUSAL_MESSAGES[refusal],
      })),
    waiting: addressesIn('waiting', 'sending'),
  };
};

const awaitMails = async ({db, outbox}, note) => {
  const deadline = Date.now() + ANSWER_WITHIN_MS;
  const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
  const maySettleInTime = ({state, dueAt}) =>
    state === 'sending' || (state === 'waiting' && dueAt < deadline);
  while (
    outbox &&
    !signal.aborted &&
    listMailsOfNote(db, note).some(maySettleInTime)
  ) {
    await once(outbox, 'change', {signal}).catch(() => {});
  }
  return listMailsOfNote(db, note);
};

/** Takes a note into the outbox, once, and says within a few seconds who has it so far. */
export const sendNote = async (relay, user, body) => {
  const note = readNote(body);
  const {noteId} = note;
  if (!isStored(relay.db, user, note)) {
    await acceptNote(relay, user, note);
  }
  const {delivered, refused, waiting} = sortMails(
    await awaitMails(relay, {stableId: user.stableId, noteId}),
  );
  if (delivered.length + waiting.length === 0) {
    const reasons = refused.map(({address, reason}) => `${address}: ${reason}`);
    throw new Refusal(
      422,
      'recipients_refused',
      `No address took the note. ${reasons.join(' ')}`,
      {refused},
    );
  }
  return {noteId, delivered, refused, waiting};
};
