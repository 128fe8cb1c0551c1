import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {getSystemErrorMap} from 'node:util';

import {Argument, InvalidArgumentError} from 'commander';

import {BYTE_LIMITS} from '../../../contract/limits.js';
import {LIST_NAMES, SHEETS} from '../../services/desk/sheets/lists.js';
import {
  describeCounts,
  describeDoubts,
  describeProblem,
} from '../../services/desk/sheets/wording.js';
import {showCounted} from '../../services/desk/wording.js';
import {dataCommand, withStableDb} from '../dataFolder.js';

const addColumn = (text, columns = []) => {
  const [, heading, field] = /^(.+)=([^=]*)$/.exec(text) ?? [];
  if (!heading) {
    throw new InvalidArgumentError('Write it as HEADING=FIELD.');
  }
  return [...columns, {heading: heading.trim(), field}];
};

// One byte past the limit is enough to refuse a file of any size.
const readSheetFile = file =>
  buffer(createReadStream(file, {end: BYTE_LIMITS.sheet})).catch(error => {
    const [, cause = error.message] =
      getSystemErrorMap().get(error.errno) ?? [];
    throw new Error(`Cannot read ${file}: ${cause}.`);
  });

const printColumns = (list, {sheet, headingRow, totalRow, columns}) => {
  const nameOf = ({heading, letter}) => heading || `column ${letter}`;
  const matches = columns
    .filter(({field}) => field)
    .map(
      column =>
        `${nameOf(column)} → ${SHEETS[list].columns[column.field].label}`,
    );
  const unused = columns.filter(({field}) => !field).map(nameOf);
  console.log(
    [
      `Headings are in row ${headingRow}${
        sheet ? ` of sheet “${sheet}”` : ''
      }.`,
      matches.length > 0 && `Columns: ${matches.join(', ')}.`,
      unused.length > 0 && `Not used: ${unused.join(', ')}.`,
      totalRow && `Row ${totalRow} is a total, and is left out.`,
    ]
      .filter(Boolean)
      .join('\n'),
  );
};

const listFaults = ({problems, counts, sharesFromFault}) => {
  const unlisted = counts.problems - problems.length;
  return [
    ...problems.map(describeProblem),
    unlisted > 0 && `And ${showCounted(unlisted, 'more problem')}.`,
    problems.some(({row}) => !row) &&
      'Match a column with --column HEADING=FIELD.',
    sharesFromFault &&
      `${sharesFromFault} Use --shares-from DATE or --shares-from correction.`,
  ].filter(Boolean);
};

const load = async (db, list, file, {dryRun, column, sheet, sharesFrom}) => {
  const {loadSheet} = await import('../../services/desk/sheets/load.js');
  const outcome = await loadSheet(db, {
    list,
    bytes: await readSheetFile(file),
    columns: column,
    sheet,
    sharesFrom,
    isDryRun: dryRun,
  });
  printColumns(list, outcome);
  describeDoubts(list, outcome).forEach(doubt => console.log(doubt));
  if (outcome.counts.problems === 0) {
    const counts = describeCounts(list, outcome.counts);
    console.log(`${outcome.isLoaded ? 'Loaded' : 'Would load'}: ${counts}.`);
  }
  const faults = listFaults(outcome);
  if (faults.length > 0) {
    throw new Error(['Nothing was loaded.', ...faults].join('\n'));
  }
};

const listArgument = () =>
  new Argument('<list>', 'which list').choices(LIST_NAMES);

export const defineCommands = program => {
  dataCommand(program, 'load <serial>', 'load a spreadsheet, all or nothing')
    .addArgument(listArgument())
    .argument('<file>', 'an XLSX or CSV file')
    .option('--dry-run', 'check the file, and store nothing')
    .option(
      '--column <heading=field>',
      'match a column to a field, or to “none”; repeat for several',
      addColumn,
    )
    .option('--sheet <name>', 'which sheet of a workbook')
    .option(
      '--shares-from <date|correction>',
      'the first day of changed shares, or that the old ones were wrong',
    )
    .action((serial, list, file, options) =>
      withStableDb(options.data, serial, db => load(db, list, file, options)),
    );

  dataCommand(
    program,
    'sheet <serial>',
    'print a list as CSV that “load” takes back',
  )
    .addArgument(listArgument())
    .action((serial, list, {data}) =>
      withStableDb(data, serial, async db => {
        const {writeSheet} = await import(
          '../../services/desk/sheets/download.js'
        );
        process.stdout.write(writeSheet(db, list));
      }),
    );
};
