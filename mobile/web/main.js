import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {createRoot} from 'react-dom/client';

import {Obstacle} from './Obstacle';
import {findBrowserObstacle, findDatabaseObstacle} from './storageCheck';
import App, {AppShell} from '../App';
import black from '../assets/fonts/Roboto-Black.ttf';
import bold from '../assets/fonts/Roboto-Bold.ttf';
import regular from '../assets/fonts/Roboto-Regular.ttf';
import {keepAppStored} from '../src/device/appUpdates.web';
import {
  askToKeepStorage,
  forgetsUsers,
  learnPolicy,
} from '../src/device/storagePolicy.web';
import {logFailure} from '../src/hooks/failureLog';

const FONTS = {
  MaterialDesignIcons: iconFont,
  'Roboto-Regular': regular,
  'Roboto-Bold': bold,
  'Roboto-Black': black,
};
const DATABASE_LOCK = 'horse-trainer database';
// Long enough for the page before a reload to let go.
const OTHER_TAB_MS = 500;

const root = createRoot(document.getElementById('root'));

const loadingFonts = Promise.allSettled(
  Object.entries(FONTS).map(async ([family, url]) =>
    document.fonts.add(await new FontFace(family, `url(${url})`).load()),
  ),
);

const show = async page => {
  await loadingFonts;
  root.render(page);
};

const showObstacle = cause =>
  show(
    <AppShell>
      <Obstacle cause={cause} />
    </AppShell>,
  );

/** Only one tab can open the database. This one then has it until it closes. */
const waitForOtherTabs = async () => {
  const waiting = setTimeout(() => showObstacle('otherTab'), OTHER_TAB_MS);
  // An update by the other tab takes away the files that this one has yet to load.
  const worker = navigator.serviceWorker?.controller;
  await new Promise(granted =>
    navigator.locks.request(DATABASE_LOCK, () => new Promise(() => granted())),
  );
  clearTimeout(waiting);
  if (worker && worker !== navigator.serviceWorker.controller) {
    window.location.reload();
    await new Promise(() => {});
  }
};

const start = async () => {
  const browserObstacle = await findBrowserObstacle();
  if (browserObstacle) {
    return showObstacle(browserObstacle);
  }
  await waitForOtherTabs();
  const [obstacle] = await Promise.all([findDatabaseObstacle(), learnPolicy()]);
  await (obstacle ? showObstacle(obstacle) : show(<App />));
  if (forgetsUsers()) {
    askToKeepStorage();
  }
  keepAppStored().catch(error => logFailure('uncaught', error));
};

start();
