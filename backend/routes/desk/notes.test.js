import {insertDelivery, insertMailedNote} from '../../database/mail.js';
import {signInAtDesk} from '../../testing/deskVisitor.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();
const notesOf = async stable =>
  (await signInAtDesk(relay.url, stable.login('admin'))).get('/desk/notes');

test('a mailed note is listed with its sender and those who have it, for its stable only', async () => {
  const stable = relay.addStable(smallStable());
  const key = {stableId: stable.stableId, noteId: 'n', sentAt: Date.now()};
  insertMailedNote(relay.relay.db, {
    ...key,
    sentBy: 'staff',
    horseName: 'Amber Meridian',
    subject: '<b>Galloped',
    body: 'Went well.',
  });
  insertDelivery(relay.relay.db, {...key, address: 'lark@example.com'});

  const {html, words} = await notesOf(stable);
  expect(html).not.toContain('<b>');
  expect(words).toMatch(
    /1 note mailed <b>Galloped Amber Meridian · from staff · .* Went well. To lark@example.com $/,
  );
  expect((await notesOf(relay.addStable())).words).toContain(
    'No note has been mailed yet',
  );
});
