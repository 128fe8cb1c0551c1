import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {Option} from 'commander';

import {amountDigits} from '../../../contract/money.js';
import {findRun} from '../../database/runs.js';
import {FORMATS, writeRunFiles} from '../../services/desk/files/runFiles.js';
import {listHeld} from '../../services/desk/preview.js';
import {
  createRun,
  resumeInvoicing,
  withdrawRun,
} from '../../services/desk/runs.js';
import {dataCommand, withStableDb} from '../dataFolder.js';

const create = (db, through) => {
  const [held, number] = db.write(() => [
    listHeld(db, through),
    createRun(db, {through}),
  ]);
  const {firstInvoice, lastInvoice, total} = findRun(db, number);
  for (const {charge, problem, remedy} of held) {
    console.log(
      `Held back: ${charge.horse}, ${charge.item}, ${charge.date}. ${problem} ${remedy}`,
    );
  }
  console.log(
    `Created invoices ${firstInvoice} to ${lastInvoice}, for ${amountDigits(
      total,
    )}. The run’s number:\n${number}`,
  );
};

const write = (db, {number, format, out}) => {
  const files = writeRunFiles(db, {number, format});
  mkdirSync(out, {recursive: true});
  for (const {name, bytes} of files) {
    writeFileSync(join(out, name), bytes);
    console.log(join(out, name));
  }
};

const addLostRun = (text, runs = []) => {
  const [through, createdAt] = text.split('@');
  return [...runs, {through, createdAt}];
};

export const defineInvoiceCommands = program => {
  const invoices = program
    .command('invoices')
    .description('bill the owners, as the desk does');

  dataCommand(
    invoices,
    'create <serial>',
    'seal a run; the last line printed is its number',
  )
    .requiredOption('--through <date>', 'the last day to bill, as YYYY-MM-DD')
    .action((serial, {data, through}) =>
      withStableDb(data, serial, db => create(db, through)),
    );

  dataCommand(
    invoices,
    'write <serial> <run>',
    'write a run’s files, and print their paths',
  )
    .addOption(
      new Option('--format <format>', 'the program that will read them')
        .choices(Object.keys(FORMATS))
        .makeOptionMandatory(),
    )
    .requiredOption('--out <dir>', 'the folder for them')
    .action((serial, run, {data, format, out}) =>
      withStableDb(data, serial, db =>
        write(db, {number: Number(run), format, out}),
      ),
    );

  dataCommand(
    invoices,
    'withdraw <serial> <run>',
    'free the charges of the latest run',
  ).action((serial, run, {data}) =>
    withStableDb(data, serial, db => {
      withdrawRun(db, Number(run));
      console.log(`Withdrew run ${run}. Its numbers will not be used again.`);
    }),
  );

  dataCommand(invoices, 'resume <serial>', 'go on invoicing after a restore')
    .requiredOption('--next-number <number>', 'the next invoice number')
    .option(
      '--lost-run <day@time>',
      'a run made since the backup: its last day and UTC time; repeat for several',
      addLostRun,
    )
    .action((serial, {data, nextNumber, lostRun}) =>
      withStableDb(data, serial, db => {
        resumeInvoicing(db, {nextNumber, lostRuns: lostRun});
        console.log(`Invoicing goes on from number ${nextNumber}.`);
      }),
    );
};
