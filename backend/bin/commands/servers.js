import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

import {takeRestoreNotice} from '../../services/backup.js';
import {prepareLatestDesks} from '../../services/desk/preparing.js';
import {checkSnapshot} from '../../services/publish.js';
import {DEMO_FOLDER, dataCommand} from '../dataFolder.js';
import {closeOnSignal, findFreePort, parsePort} from '../listening.js';
import {MAIL_HELP, readMailSettings} from '../mailSettings.js';
import {MEDIA_HELP, readMediaQuota} from '../mediaSettings.js';
import {readSnapshotFile} from '../snapshotFile.js';

const LOOPBACK = '127.0.0.1';
const DEFAULT_PORT = 4180;
const BROWSER_APP = fileURLToPath(
  new URL('../../../mobile/dist', import.meta.url),
);

// The servers load late, which keeps the other subcommands quick to start.
const serve = async ({data, port, host, trustProxy, app: withApp}) => {
  const mail = readMailSettings();
  const mediaQuota = readMediaQuota();
  const freePort = await findFreePort(port, host);
  const {browserAppRoutes, requireBrowserApp} = await import(
    '../../routes/browserApp.js'
  );
  if (withApp) {
    requireBrowserApp(BROWSER_APP);
  }
  const {openRelay} = await import('../../services/relay.js');
  const {startThreads} = await import('../../threads/pools.js');

  const relay = openRelay({dataDir: data, mail, mediaQuota, startThreads});
  prepareLatestDesks(relay);
  // The threads start while the routes load.
  const {buildServer} = await import('../../routes/server.js');
  const app = buildServer(relay, {logLevel: 'info', trustProxy});
  if (withApp) {
    app.register(browserAppRoutes, {folder: BROWSER_APP});
  }
  app.addHook('onClose', async () => relay.close());
  closeOnSignal(app);
  await app.listen({port: freePort, host});
  const restoreNotice = takeRestoreNotice(relay);
  if (restoreNotice) {
    app.log.warn(restoreNotice);
  }
  if (!mail) {
    app.log.warn('SMTP_URL is not set, so notes will be refused.');
  }
};

const demo = async ({data, port, snapshot: file}) => {
  let snapshot;
  if (file) {
    snapshot = readSnapshotFile(file);
    // Publishing checks it too, but only after the data folder has been made.
    checkSnapshot(snapshot);
  }
  const freePort = await findFreePort(port, LOOPBACK);
  const {DEMO_LOGIN, startDemo} = await import('../../demo/demo.js');

  const {app, address, wasSeeded} = await startDemo({
    dataDir: data,
    host: LOOPBACK,
    port: freePort,
    browserApp: BROWSER_APP,
    snapshot,
  });
  closeOnSignal(app);
  if (file && !wasSeeded) {
    console.log(
      `The stable already has data, which was kept. To start from ${file}, give --data a new folder.`,
    );
  }
  console.log(`Horse Trainer demo
  App       ${address}
  Desk      ${address}/desk
  Inbox     ${address}/demo
  Serial    ${DEMO_LOGIN.serial}
  Users     admin, staff
  Password  ${DEMO_LOGIN.password}
  Data      ${resolve(data)}`);
};

export const defineCommands = program => {
  const portOption = ['--port <number>', 'the port', parsePort, DEFAULT_PORT];

  dataCommand(
    program,
    'demo',
    'try it all on this computer: relay, app, desk and inbox',
    DEMO_FOLDER,
  )
    .option(...portOption)
    .option('--snapshot <file>', 'start a new demo from this snapshot')
    .action(demo);

  dataCommand(program, 'serve', 'run the relay')
    .option(...portOption)
    .option('--host <address>', 'the address to listen on', LOOPBACK)
    .option(
      '--trust-proxy <addresses>',
      'the TLS proxy’s addresses or ranges, whose X-Forwarded-For is believed',
    )
    .option('--app', 'serve the browser app too')
    .addHelpText('after', MAIL_HELP + MEDIA_HELP)
    .action(serve);
};
