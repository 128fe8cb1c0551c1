// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // The text goes into native views, never into HTML.
  interpolation: {escapeValue: false},
});
