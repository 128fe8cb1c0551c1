import {rmSync} from 'node:fs';

import {openRelay} from './relay.js';
import {makeTempFolder} from '../testing/tempFolder.js';

// Nothing is sent: a transport connects only for its first message.
test.each([
  ['smtp://user:secret@mail.example:587', true],
  ['smtp://user:secret@127.0.0.1:25', false],
  ['smtp://mail.example:25', false],
])('%s insists on TLS: %s', async (smtpUrl, requireTLS) => {
  const dataDir = makeTempFolder();
  const relay = openRelay({dataDir, inMemory: true, mail: {smtpUrl}});
  expect(relay.outbox.transport.transporter.options).toMatchObject({
    requireTLS,
    pool: true,
    maxRequeues: 0,
  });
  await relay.close();
  rmSync(dataDir, {recursive: true});
});
