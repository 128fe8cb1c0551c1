#!/usr/bin/env node
import {readFileSync} from 'node:fs';

import {program} from 'commander';

// The commands of each file in commands/.
const GROUPS = {
  servers: ['demo', 'serve'],
  accounts: ['stable', 'user'],
  data: ['publish', 'collect', 'backup'],
  sheets: ['load', 'sheet'],
  invoices: ['invoices'],
};

/** A command starts sooner with its own group alone. Help and mistakes need them all. */
const loadGroups = command => {
  const names = Object.keys(GROUPS);
  const own = names.find(name => GROUPS[name].includes(command));
  return Promise.all(
    (own ? [own] : names).map(name => import(`./commands/${name}.js`)),
  );
};

const {version} = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url)),
);

program
  .name('horse-trainer')
  .description(
    'The relay between a trainer’s accounting program and its phones.',
  )
  .version(version);
for (const {defineCommands} of await loadGroups(process.argv[2])) {
  defineCommands(program);
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error.message}`);
}
