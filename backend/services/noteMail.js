import pLimit from 'p-limit';

import {composeMessage} from './noteMessage.js';
import {Refusal, parseRequest, refuseProblems} from './refusal.js';
import {noteRequest} from '../../contract/api.js';
import {findEntryProblems} from '../../contract/entries.js';
import {isEmailAddress} from '../../contract/entrySchemas.js';
import {DAY_MS} from '../../contract/limits.js';
import {describeProblem} from '../../contract/packages.js';
import * as mailRecords from '../database/mail.js';

const keyOf = address => address.toLowerCase();

const distinctAddresses = recipients => [
  ...new Map(
    recipients.map(typed => [keyOf(typed.trim()), typed.trim()]),
  ).values(),
];

const findMediaFiles = (db, stableId, mediaIds) =>
  [...new Set(mediaIds)].map(id => {
    const media = mailRecords.findMedia(db, stableId, id);
    if (!media) {
      const message =
        'The relay does not have this note’s media. Upload it again.';
      throw new Refusal(422, 'unknown_media', message);
    }
    return media;
  });

const checkDailyCap = ({db, mail}, stableId, count) => {
  const sent = mailRecords.countDeliveriesSince(
    db,
    stableId,
    Date.now() - DAY_MS,
  );
  if (count > 0 && sent + count > mail.dailyCap) {
    const message = `A stable can send ${mail.dailyCap} e-mails in 24 hours. Try again later.`;
    throw new Refusal(429, 'mail_cap', message);
  }
};

// A refused login or sender is the relay's own fault, and worth another try.
const isFinalRefusal = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

const mailOne = async ({db, mail}, {message, mailed}, address) => {
  if (!isEmailAddress(address)) {
    return {address, reason: 'This is not an e-mail address.'};
  }
  try {
    await mail.transport.sendMail({...message, to: {name: '', address}});
  } catch (error) {
    return isFinalRefusal(error)
      ? {address, reason: error.response}
      : {address, error};
  }
  const delivery = {...mailed, address: keyOf(address), sentAt: Date.now()};
  db.write(() => {
    mailRecords.insertMailedNote(db, delivery);
    mailRecords.insertDelivery(db, delivery);
  });
  return {address};
};

const deliver = async (relay, {stableId, serial, username}, note) => {
  const {db} = relay;
  const {noteId} = note;
  const addresses = distinctAddresses(note.recipients);
  const done = mailRecords.listDeliveredAddresses(db, stableId, noteId);
  const missing = addresses.filter(address => !done.includes(keyOf(address)));
  checkDailyCap(relay, stableId, missing.length);

  const horseName =
    note.horseName ??
    (await relay.run(serial, 'findHorse', {id: note.horseId}))?.name;
  const message = composeMessage(
    relay,
    {...note, horseName: String(horseName ?? '')},
    findMediaFiles(db, stableId, note.mediaIds),
  );
  const mailed = {
    stableId,
    noteId,
    sentBy: username,
    horseName: String(horseName ?? ''),
    subject: note.subject,
    body: note.body ?? '',
  };
  const outcomes = await Promise.all(
    missing.map(address => mailOne(relay, {message, mailed}, address)),
  );

  const failure = outcomes.find(outcome => outcome.error);
  if (failure) {
    const text = 'The mail server did not take every message. Try again.';
    const refusal = new Refusal(502, 'mail_failed', text);
    throw Object.assign(refusal, {cause: failure.error});
  }
  const refused = outcomes.filter(outcome => outcome.reason);
  const delivered = addresses.filter(
    address => !refused.some(outcome => outcome.address === address),
  );
  if (delivered.length === 0) {
    const reasons = refused.map(({address, reason}) => `${address}: ${reason}`);
    const text = `No address took the note. ${reasons.join(' ')}`;
    throw new Refusal(422, 'recipients_refused', text);
  }
  return {noteId, delivered, refused};
};

/** Mails a note to those of its recipients who do not have it yet. */
export const createNoteMailer = relay => {
  // A retry can arrive while the first try is still mailing, so a stable's
  // notes take queues. That also keeps the daily cap exact.
  const queues = new Map();

  return (user, body) => {
    const {stableId} = user;
    if (!relay.mail) {
      const message =
        'This relay has no mail server set up, so it cannot send notes.';
      throw new Refusal(409, 'mail_not_configured', message);
    }
    const note = parseRequest(noteRequest, body);
    refuseProblems(
      findEntryProblems('note', note).map(problem =>
        describeProblem('note', {...note, id: note.noteId}, problem),
      ),
    );

    if (!queues.has(stableId)) {
      queues.set(stableId, pLimit(1));
    }
    return queues.get(stableId)(() => deliver(relay, user, note));
  };
};
