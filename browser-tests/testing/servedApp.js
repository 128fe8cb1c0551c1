import {DEMO_LOGIN} from '../../backend/demo/demo.js';
import {addStable, addUser} from '../../backend/services/accounts.js';
import {publishSnapshot} from '../../backend/services/publish.js';
import {openRelay} from '../../backend/services/relay.js';
import {startCli} from '../../backend/testing/cli.js';
import {listExports} from '../../backend/testing/offeredExports.js';
import {ROLES} from '../../contract/accounts.js';

/** The real `horse-trainer serve --app`, with the demo's logins. It can be stopped and started. */
export const serveApp = async (dataDir, snapshot) => {
  const {serial} = DEMO_LOGIN;
  const withRelay = async work => {
    const relay = openRelay({dataDir});
    try {
      return await work(relay);
    } finally {
      await relay.close();
    }
  };
  await withRelay(async ({db, stableDb}) => {
    addStable(db, serial);
    for (const role of ROLES) {
      await addUser(db, {...DEMO_LOGIN, username: role, role});
    }
    publishSnapshot(stableDb(serial), snapshot);
  });

  const args = ['serve', '--app', '--data', dataDir];
  let running = await startCli(args);
  const {url} = running;
  return {
    url,
    stop: () => running.stop('SIGKILL'),
    start: async () => {
      running = await startCli([...args, '--port', new URL(url).port]);
    },
    listCharges: () =>
      withRelay(({stableDb}) =>
        listExports(stableDb(serial)).flatMap(({charges}) => charges),
      ),
  };
};

export const whenStored = ({page}) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

export const fillCharge = async (user, rate) => {
  await user.visit('Charges', 'Add charge');
  await user.choose('Horse', 'Amber Meridian');
  await user.choose('Charge item', 'Wormer');
  if (rate) {
    await user.fill('Rate', `${rate}`);
  }
};
