import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';

import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export const smtpError = (responseCode, text) =>
  Object.assign(new Error(text), {responseCode});

/**
 * A mail server on loopback as providers run them: STARTTLS, a login, three connections
 * and a size limit. A test may set `onRecipient`, which gives an error to refuse with,
 * and `onMail`, which is awaited before the answer and may give "drop" to hang up.
 */
export const startStrictMailServer = async ({size = 10240000} = {}) => {
  const server = {mails: [], mostConnections: 0};
  const smtp = new SMTPServer({
    size,
    maxClients: 3,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, done) => {
      server.mostConnections = Math.max(
        server.mostConnections,
        smtp.connections.size,
      );
      done();
    },
    onAuth: ({username, password}, session, done) =>
      session.secure && password === 'secret'
        ? done(null, {user: username})
        : done(smtpError(535, 'No')),
    onRcptTo: ({address}, session, done) => done(server.onRecipient?.(address)),
    onData: async (stream, session, done) => {
      const raw = await buffer(stream);
      if (stream.sizeExceeded) {
        return done(smtpError(552, '5.3.4 Message too big'));
      }
      const mail = {
        ...(await simpleParser(raw)),
        address: session.envelope.rcptTo[0].address,
      };
      server.mails.push(mail);
      return (await server.onMail?.(mail)) === 'drop'
        ? [...smtp.connections].find(({id}) => id === session.id)?.close()
        : done();
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(server, {
    // Its certificate is the library's own, which nobody trusts.
    smtpUrl: `smtp://relay:secret@127.0.0.1:${
      smtp.server.address().port
    }?tls.rejectUnauthorized=false`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
};
