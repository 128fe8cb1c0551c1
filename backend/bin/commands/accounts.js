import {text} from 'node:stream/consumers';

import {Option} from 'commander';

import {defineSettingsCommand} from './settings.js';
import {ROLES} from '../../../contract/accounts.js';
import * as accounts from '../../services/accounts.js';
import {dataCommand, withExistingRelay, withRelay} from '../dataFolder.js';

// Only the line's end is dropped: spaces are part of a password.
const readPassword = async () =>
  process.stdin.isTTY
    ? (await import('@inquirer/password')).default(
        {message: 'Password:'},
        {output: process.stderr},
      )
    : (await text(process.stdin)).replace(/\r?\n$/, '');

const printOfficeKey = (heading, officeKey) =>
  console.log(`${heading} Its office key, shown only now:\n${officeKey}`);

const defineStableCommands = stable => {
  defineSettingsCommand(stable);

  dataCommand(
    stable,
    'add <serial>',
    'create a stable and print its office key',
  ).action((typedSerial, {data}) => {
    accounts.checkLoginFields({serial: typedSerial.trim()});
    return withRelay(data, ({db}) => {
      const {serial, officeKey} = accounts.addStable(db, typedSerial);
      printOfficeKey(`Created stable ${serial}.`, officeKey);
    });
  });

  dataCommand(
    stable,
    'key <serial>',
    'replace a lost or leaked office key',
  ).action((serial, {data}) =>
    withExistingRelay(data, ({db}) =>
      printOfficeKey(
        `Revoked the old key of stable ${serial}.`,
        accounts.replaceOfficeKey(db, serial),
      ),
    ),
  );
};

const defineUserCommands = user => {
  dataCommand(
    user,
    'add <serial> <name>',
    'create a user; the password comes from standard input or a hidden prompt',
  )
    .addOption(
      new Option('--role <role>', 'Staff never see a price')
        .choices(ROLES)
        .makeOptionMandatory(),
    )
    .action((serial, username, {data, role}) =>
      withExistingRelay(data, async ({db}) => {
        accounts.requireStableId(db, serial);
        const password = await readPassword();
        await accounts.addUser(db, {serial, username, role, password});
        console.log(`Added ${username} to ${serial} as ${role}.`);
      }),
    );

  dataCommand(
    user,
    'password <serial> <name>',
    'set a new password and end the user’s sessions',
  ).action((serial, username, {data}) =>
    withExistingRelay(data, async ({db}) => {
      accounts.requireUser(db, serial, username);
      const password = await readPassword();
      await accounts.changePassword(db, {serial, username, password});
      console.log(`Changed the password of ${username}.`);
    }),
  );

  dataCommand(
    user,
    'sign-out <serial> <name>',
    'end the user’s sessions on every phone and at the desk',
  ).action((serial, username, {data}) =>
    withExistingRelay(data, ({db}) => {
      accounts.signOutEverywhere(db, serial, username);
      console.log(`Signed ${username} out everywhere.`);
    }),
  );

  dataCommand(
    user,
    'remove <serial> <name>',
    'remove a user, unless the last Admin, and end their sessions',
  ).action((serial, username, {data}) =>
    withExistingRelay(data, ({db}) => {
      accounts.removeStableUser(db, serial, username);
      console.log(`Removed ${username} from ${serial}.`);
    }),
  );
};

export const defineAccountCommands = program => {
  defineStableCommands(program.command('stable').description('manage stables'));
  defineUserCommands(program.command('user').description('manage users'));
};
