import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {AppRegistry} from 'react-native';

import App from '../App';
import black from '../assets/fonts/Roboto-Black.ttf';
import bold from '../assets/fonts/Roboto-Bold.ttf';
import regular from '../assets/fonts/Roboto-Regular.ttf';
import {i18n} from '../src/locales/i18n';

const FONTS = {
  MaterialDesignIcons: iconFont,
  'Roboto-Regular': regular,
  'Roboto-Bold': bold,
  'Roboto-Black': black,
};
const DATABASE_LOCK = 'horse-trainer database';

const root = document.getElementById('root');

const loadFonts = () =>
  Promise.all(
    Object.entries(FONTS).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );

// A second tab cannot open the database and would try to delete it, so it
// waits until the first has closed.
const waiting = setTimeout(() => {
  root.replaceChildren(
    Object.assign(document.createElement('p'), {
      textContent: i18n.t('common.otherTab'),
      style: 'margin: auto; padding: 24px; text-align: center',
    }),
  );
}, 500);

navigator.locks.request(DATABASE_LOCK, async () => {
  clearTimeout(waiting);
  await loadFonts();
  root.replaceChildren();
  AppRegistry.registerComponent('HorseTrainer', () => App);
  AppRegistry.runApplication('HorseTrainer', {rootTag: root});
  // The lock is held for as long as this is pending.
  await new Promise(() => {});
});
