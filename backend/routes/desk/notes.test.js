import {signInAtDesk} from '../../testing/deskVisitor.js';
import {call} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();
const notesOf = async stable =>
  (await signInAtDesk(relay.url, stable.login('admin'))).get('/desk/notes');

test('a mailed note is listed with its sender and those who have it, for its stable only', async () => {
  const stable = relay.addStable(smallStable());
  relay.smtpRefusals.set('slow@example.com', 451);
  await call(relay.url, 'POST /notes/send', {
    ...stable.session('staff'),
    body: {
      noteId: 'n',
      horseId: 'amber',
      subject: '<b>Galloped',
      body: 'Went well.',
      recipients: ['lark@example.com', 'slow@example.com', 'nobody'],
    },
  });

  const {html, words} = await notesOf(stable);
  expect(html).not.toContain('<b>');
  expect(words).toMatch(
    /1 note mailed <b>Galloped Amber Meridian · from staff · .* Went well. To lark@example.com Still to go to slow@example.com nobody: This is not an e-mail address. $/,
  );
  expect((await notesOf(relay.addStable())).words).toContain(
    'No note has been mailed yet',
  );
});
