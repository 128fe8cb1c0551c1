import nodemailer from 'nodemailer';

// Microsoft 365 allows three, and one may still be closing.
export const CONNECTIONS = 2;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

// Without this, anyone on the way could hide STARTTLS and read the password.
const needsTls = smtpUrl => {
  const {password, hostname} = new URL(smtpUrl);
  return password !== '' && !LOOPBACK_HOSTS.includes(hostname);
};

export const openTransport = smtpUrl =>
  nodemailer
    .createTransport({
      url: smtpUrl,
      pool: true,
      maxConnections: CONNECTIONS,
      requireTLS: needsTls(smtpUrl),
      // The pool would otherwise resend a message whose answer it never got.
      maxRequeues: 0,
      connectionTimeout: 20000,
      socketTimeout: 120000,
    })
    .use('stream', ({message, data}, done) => {
      message.processFunc(data.watchStream);
      done();
    });

// Enhanced status codes that are about the recipient. 5.1.7 and 5.1.8 are about the sender.
const NO_MAILBOX = /^5\.(1\.([0-6]|10)|2\.1|4\.[14])$/;
const ABOUT_THE_SENDER = /quota|limit|relay|auth|sender|spam|blocked|policy/i;

const findRefusal = ({command, responseCode, response}) => {
  if (command !== 'RCPT TO' || !(responseCode >= 500)) {
    return undefined;
  }
  const status = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];
  if (status === '5.2.2') {
    return 'mailboxFull';
  }
  const isUnknown = status
    ? NO_MAILBOX.test(status) && !/sender address/i.test(response)
    : [501, 550, 551, 553].includes(responseCode) &&
      !ABOUT_THE_SENDER.test(response);
  return isUnknown ? 'noMailbox' : undefined;
};

/**
 * Tries one message. Gives nothing if the server took it, and otherwise the `error`
 * and what it means: a final `refusal` of the recipient, `isTooLarge`, or `isInDoubt`
 * when the message went out and no answer came.
 */
export const trySending = async (transport, message) => {
  let stream;
  try {
    await transport.sendMail({
      ...message,
      watchStream: input => (stream = input),
    });
    return undefined;
  } catch (error) {
    const refusal = findRefusal(error);
    return {
      error,
      refusal,
      isTooLarge: !refusal && error.responseCode === 552,
      isInDoubt: !error.responseCode && Boolean(stream?.readableEnded),
    };
  }
};
