import {showCounted, showTime} from './format.js';
import {pageRange, pagerView} from './pager.js';
import {countMailedNotes, listMailedNotes} from '../../database/mail.js';

const NOTES_PER_PAGE = 20;
const ADDRESSES_IN_VIEW = 3;

const describeNote = ({
  sentAt,
  sentBy,
  horseName,
  subject,
  body,
  addresses,
}) => ({
  subject: subject ?? 'A note whose words were not kept',
  body: body ?? '',
  details: [horseName, sentBy && `from ${sentBy}`, showTime(sentAt)]
    .filter(Boolean)
    .join(' · '),
  addresses: addresses.join(', '),
  manyAddresses:
    addresses.length > ADDRESSES_IN_VIEW &&
    showCounted(addresses.length, 'address', 'addresses'),
});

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
