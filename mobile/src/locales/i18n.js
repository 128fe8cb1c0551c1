// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './en';
import {showCount} from '../../../contract/figures.js';

const COUNT_NAMES = ['count', 'number', 'shown'];

const groupedCounts = {
  type: 'formatter',
  format: (value, format, language, {interpolationkey: name}) =>
    COUNT_NAMES.includes(name) && typeof value === 'number'
      ? showCount(value)
      : value,
};

export const i18n = createInstance();

i18n
  .use(groupedCounts)
  .use(initReactI18next)
  .init({
    lng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // The text goes into native views, never into HTML.
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
