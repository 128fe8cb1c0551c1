import {showCounted, showTime} from './format.js';
import {pageRange, pagerView} from './pager.js';
import {countMailedNotes, listMailedNotes} from '../../database/notes.js';
import {sortMails} from '../../services/notes/sendNote.js';

const NOTES_PER_PAGE = 20;
const ADDRESSES_IN_VIEW = 3;

const describeNote = ({sentAt, sentBy, horseName, subject, body, mails}) => {
  const {delivered, refused, waiting} = sortMails(mails);
  return {
    subject: subject ?? 'A note whose words were not kept',
    body: body ?? '',
    details: [horseName, sentBy && `from ${sentBy}`, showTime(sentAt)]
      .filter(Boolean)
      .join(' · '),
    addresses: delivered.join(', '),
    manyAddresses:
      delivered.length > ADDRESSES_IN_VIEW &&
      showCounted(delivered.length, 'address', 'addresses'),
    waiting: waiting.join(', '),
    refused,
  };
};

export const noteRoutes = async (app, {relay}) => {
  app.get('/notes', async (request, reply) => {
    const {stableId} = request.user;
    const range = pageRange(request, NOTES_PER_PAGE);
    const total = countMailedNotes(relay.db, stableId);
    return reply.page('notes', {
      title: 'Notes',
      canMail: Boolean(relay.mail),
      total: total > 0 && showCounted(total, 'note'),
      notes: listMailedNotes(relay.db, stableId, range).map(describeNote),
      pager: pagerView(request, range, total),
    });
  });
};
