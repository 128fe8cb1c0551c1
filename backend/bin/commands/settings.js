import {Option} from 'commander';

import {amountDigits} from '../../../contract/money.js';
import {handBack, takeOver} from '../../services/desk/handOver.js';
import {
  SETTINGS,
  changeSettings,
  describeSetting,
  readSettings,
} from '../../services/desk/settings.js';
import {dataCommand, withStableDb} from '../dataFolder.js';

const flagOf = name =>
  `--${name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;

const checkTakeOver = (db, {office, invoicedThrough}) => {
  const takesOver = office === 'desk' && readSettings(db).office === 'program';
  if (takesOver && !invoicedThrough) {
    throw new Error(
      'To take over, give the last day that the program has invoiced, with --invoiced-through YYYY-MM-DD.',
    );
  }
  if (invoicedThrough && office !== 'desk') {
    throw new Error('--invoiced-through goes with --office desk.');
  }
};

const setStable = (db, options) => {
  checkTakeOver(db, options);
  const left = db.write(() => {
    const waiting =
      options.office === 'desk' &&
      takeOver(db, {invoicedThrough: options.invoicedThrough});
    if (options.office === 'program') {
      handBack(db);
    }
    changeSettings(db, options);
    return waiting;
  });
  const settings = readSettings(db);
  for (const [name, {label}] of Object.entries(SETTINGS)) {
    console.log(
      `${label}: ${settings[name] === '' ? 'not set' : settings[name]}`,
    );
  }
  console.log(`Office: ${settings.office ?? 'not chosen yet'}`);
  if (left) {
    console.log(
      `Charges left to bill: ${left.count}, for ${amountDigits(left.amount)}.`,
    );
  }
};

export const defineSettingsCommand = stable => {
  const command = dataCommand(
    stable,
    'set <serial>',
    'change a stable’s settings, and print them',
  );
  for (const [name, setting] of Object.entries(SETTINGS)) {
    const {label, choices, range} = setting;
    command.option(
      `${flagOf(name)} <${choices?.join('|') ?? (range ? 'number' : 'text')}>`,
      `${label}. ${describeSetting(setting)}`,
    );
  }
  command
    .addOption(
      new Option('--office <kind>', 'who bills the charges').choices([
        'desk',
        'program',
      ]),
    )
    .option(
      '--invoiced-through <date>',
      'when the desk takes over: the last day that the program has invoiced',
    )
    .action((serial, options) =>
      withStableDb(options.data, serial, db => setStable(db, options)),
    );
};
