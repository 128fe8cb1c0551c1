#!/usr/bin/env node
import {readFileSync} from 'node:fs';

import {program} from 'commander';

import {defineAccountCommands} from './commands/accounts.js';
import {defineDataCommands} from './commands/data.js';
import {defineInvoiceCommands} from './commands/invoices.js';
import {defineServerCommands} from './commands/servers.js';
import {defineSheetCommands} from './commands/sheets.js';

const {version} = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url)),
);

program
  .name('horse-trainer')
  .description(
    'The relay between a trainer’s accounting program and its phones.',
  )
  .version(version);
defineServerCommands(program);
defineAccountCommands(program);
defineDataCommands(program);
defineSheetCommands(program);
defineInvoiceCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error.message}`);
}
