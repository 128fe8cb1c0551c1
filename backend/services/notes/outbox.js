import {EventEmitter} from 'node:events';
import {setTimeout as pause} from 'node:timers/promises';

import {composeMessage} from './message.js';
import {CONNECTIONS, openTransport, trySending} from './smtp.js';
import {DAY_MS} from '../../../contract/limits.js';
import {findNote, switchToLinks} from '../../database/notes.js';
import * as mails from '../../database/outbox.js';
import {findNoteMedia} from '../media/stored.js';

const FIRST_PAUSE_MS = 60 * 1000;
const LONGEST_PAUSE_MS = 30 * 60 * 1000;
const STORAGE_PAUSE_MS = 5 * 1000;
const CLOSE_GRACE_MS = 5 * 1000;

const refused = (mail, refusal) => ({
  ...mail,
  state: 'refused',
  refusal: mail.isInDoubt ? 'unconfirmed' : refusal,
});

/** What becomes of a mail after a try that did not deliver it. */
const afterFailure = (mail, {refusal, isInDoubt}, pauseMs) => {
  // Each further try in doubt could be another copy in someone's inbox.
  if (refusal || (isInDoubt && mail.isInDoubt)) {
    return refused(mail, refusal);
  }
  const tried = {
    ...mail,
    tries: mail.tries + 1,
    isInDoubt: Number(Boolean(isInDoubt || mail.isInDoubt)),
  };
  return Date.now() - mail.queuedAt >= DAY_MS
    ? refused(tried, 'gaveUp')
    : {...tried, state: 'waiting', dueAt: Date.now() + pauseMs};
};

/**
 * Mails what waits in the outbox, a few at a time and a stable in turn. A mail is
 * recorded before it is sent, so no crash or full disk can send it unnoticed.
 * Emits "change" when a mail's outcome is stored, and "trouble" with an error.
 */
export const startOutbox = (
  relay,
  {smtpUrl, firstPauseMs = FIRST_PAUSE_MS},
) => {
  const {db} = relay;
  const transport = openTransport(smtpUrl);
  const events = new EventEmitter().setMaxListeners(0);
  const underWay = new Set();
  // Outcomes wait here while the disk is full. Nothing more is sent until they are stored.
  const unrecorded = mails
    .listMailsUnderWay(db)
    .map(mail => afterFailure(mail, {isInDoubt: true}, 0));
  let lastStableId = 0;
  let timer;
  let isClosing = false;
  let isClosed = false;

  const send = async mail => {
    const note = findNote(db, mail.stableId, mail.noteId);
    const message = composeMessage(
      relay,
      note,
      await findNoteMedia(relay, note),
      mail.address,
    );
    const failure = await trySending(transport, message);
    if (failure?.isTooLarge && message.attachments.length > 0) {
      switchToLinks(db, note);
      return {...mail, state: 'waiting'};
    }
    return failure ? failed(mail, failure) : {...mail, state: 'delivered'};
  };

  const failed = (mail, failure) => {
    if (!failure.refusal) {
      events.emit('trouble', failure.error);
    }
    return afterFailure(
      mail,
      failure,
      Math.min(LONGEST_PAUSE_MS, firstPauseMs * 2 ** mail.tries),
    );
  };

  const start = mail => {
    mails.updateMail(db, {...mail, state: 'sending'});
    lastStableId = mail.stableId;
    const sending = send(mail)
      .catch(error => failed(mail, {error}))
      .then(outcome => {
        underWay.delete(sending);
        unrecorded.push(outcome);
        wake();
      });
    underWay.add(sending);
  };

  /** Gives the milliseconds until there is more to do, if that is a matter of time. */
  const work = () => {
    for (; unrecorded.length > 0; unrecorded.shift()) {
      mails.updateMail(db, unrecorded[0]);
    }
    while (!isClosing && underWay.size < CONNECTIONS) {
      const now = Date.now();
      const mail =
        mails.findDueMail(db, lastStableId, now) ??
        mails.findDueMail(db, 0, now);
      if (!mail) {
        const dueAt = mails.findNextDueTime(db);
        return dueAt && Math.min(LONGEST_PAUSE_MS, Math.max(1, dueAt - now));
      }
      start(mail);
    }
    return null;
  };

  const wake = () => {
    clearTimeout(timer);
    if (isClosed) {
      return;
    }
    let waitMs = STORAGE_PAUSE_MS;
    try {
      waitMs = work();
      events.emit('change');
    } catch (error) {
      events.emit('trouble', error);
    }
    timer = waitMs ? setTimeout(wake, waitMs).unref() : undefined;
  };

  timer = setTimeout(wake).unref();
  return Object.assign(events, {
    transport,
    wake,
    /** A mail that is still under way after a few seconds is left in doubt for the next start. */
    close: async () => {
      isClosing = true;
      if (underWay.size > 0) {
        await Promise.race([
          Promise.all(underWay),
          pause(CLOSE_GRACE_MS, null, {ref: false}),
        ]);
      }
      isClosed = true;
      clearTimeout(timer);
      transport.close();
    },
  });
};
