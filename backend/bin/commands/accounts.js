import {text} from 'node:stream/consumers';

import {Option} from 'commander';

import {defineSettingsCommand} from './settings.js';
import {ROLES} from '../../../contract/accounts.js';
import {inMegabytes} from '../../../contract/limits.js';
import {listStables} from '../../database/accounts.js';
import {findOfficeKind, readStoredSettings} from '../../database/settings.js';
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

const printTable = (headings, rows) => {
  const lines = [headings, ...rows].map(cells => cells.map(String));
  const widths = headings.map((_, column) =>
    Math.max(...lines.map(cells => cells[column].length)),
  );
  for (const cells of lines) {
    const padded = cells.map((cell, column) => cell.padEnd(widths[column]));
    console.log(padded.join('  ').trimEnd());
  }
};

const defineStableCommands = stable => {
  defineSettingsCommand(stable);

  dataCommand(stable, 'list', 'list the stables').action(({data}) =>
    withExistingRelay(data, ({db, stableDb}) =>
      printTable(
        ['SERIAL', 'OFFICE', 'USERS', 'MEDIA_MB', 'NAME'],
        listStables(db).map(({serial, users, mediaBytes}) => [
          serial,
          findOfficeKind(stableDb(serial)) ?? 'none',
          users,
          Math.ceil(inMegabytes(mediaBytes)),
          readStoredSettings(stableDb(serial)).name ?? '',
        ]),
      ),
    ),
  );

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
    'list <serial>',
    'list a stable’s users, and how many phones each is signed in on',
  ).action((serial, {data}) =>
    withExistingRelay(data, ({db}) =>
      printTable(
        ['USERNAME', 'ROLE', 'PHONES'],
        accounts
          .listPeople(db, accounts.requireStableId(db, serial))
          .map(({username, role, phones}) => [username, role, phones]),
      ),
    ),
  );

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

export const defineCommands = program => {
  defineStableCommands(program.command('stable').description('manage stables'));
  defineUserCommands(program.command('user').description('manage users'));
};
