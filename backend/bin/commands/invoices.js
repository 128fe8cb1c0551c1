import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {Option} from 'commander';

import {daysText} from '../../../contract/dayText.js';
import {amountDigits} from '../../../contract/money.js';
import {listRuns} from '../../database/runs.js';
import {FORMATS} from '../../services/desk/files/formats.js';
import {writeRunFiles} from '../../services/desk/files/runFiles.js';
import {previewRun} from '../../services/desk/preview.js';
import {resumeInvoicing} from '../../services/desk/resume.js';
import {createRun, withdrawRun} from '../../services/desk/runs.js';
import {showCharges, showNumbers} from '../../services/desk/wording.js';
import {refuseOtherOffice} from '../../services/office.js';
import {dataCommand, withStableDb} from '../dataFolder.js';

const print = lines => lines.filter(Boolean).forEach(line => console.log(line));

const nameCharge = charge =>
  [charge.horse, charge.item, daysText(charge)].filter(Boolean).join(', ');

const nameRun = run => `${showNumbers(run)}, for ${amountDigits(run.total)}`;

const describeChecks = ({held, doubles, changedParts, untaxedCount}) => [
  ...held.map(
    ({charge, problem, remedy}) =>
      `Held back: ${nameCharge(charge)}. ${problem} ${remedy}`,
  ),
  ...doubles.map(
    ({charge}) =>
      `Likely double: ${nameCharge(
        charge,
      )}. Both are billed unless one is reversed.`,
  ),
  changedParts.length > 0 &&
    `${showCharges(
      changedParts.length,
      'was',
      'were',
    )} billed by shares that have since changed. See the desk’s Invoices page.`,
  untaxedCount > 0 &&
    `${showCharges(
      untaxedCount,
      'has',
      'have',
    )} no tax type, which Xero needs. Use “stable set --tax-type” before creating a run.`,
];

const preview = (db, through) => {
  refuseOtherOffice(db, 'desk');
  const run = previewRun(db, {through});
  print([
    ...run.invoices.map(
      ({number, owner, total}) =>
        `${number}  ${owner.name}: ${amountDigits(total)}`,
    ),
    ...describeChecks(run),
    run.invoiceCount > 0
      ? `Would create ${nameRun(run)}.`
      : `There is nothing to invoice up to ${through}.`,
  ]);
};

const create = (db, through) => {
  const [run, number] = db.write(() => {
    const checked = previewRun(db, {through, range: {limit: 0}});
    print(describeChecks(checked));
    return [checked, createRun(db, {through})];
  });
  console.log(`Created ${nameRun(run)}. The run’s number:\n${number}`);
};

const list = db => {
  const lines = listRuns(db).map(
    run =>
      `Run ${run.number}, up to ${run.through}: ${nameRun(run)}${
        run.isWithdrawn ? ', withdrawn' : ''
      }`,
  );
  print(lines.length > 0 ? lines : ['There is no run yet.']);
};

const write = async (db, {number, format, out}) => {
  const files = await writeRunFiles(db, {number, format});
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

export const defineCommands = program => {
  const invoices = program
    .command('invoices')
    .description('bill the owners, as the desk does');

  dataCommand(
    invoices,
    'create <serial>',
    'seal a run; the last line printed is its number',
  )
    .requiredOption('--through <date>', 'the last day to bill, as YYYY-MM-DD')
    .option(
      '--dry-run',
      'show each owner’s total and what to check, and seal nothing',
    )
    .action((serial, {data, through, dryRun}) =>
      withStableDb(data, serial, db =>
        (dryRun ? preview : create)(db, through),
      ),
    );

  dataCommand(invoices, 'list <serial>', 'list the runs, newest first').action(
    (serial, {data}) => withStableDb(data, serial, list),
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
