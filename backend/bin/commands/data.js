import {backUpRelay} from '../../services/backup.js';
import {collectAll, parseSequence} from '../../services/collect.js';
import {publishSnapshot} from '../../services/publish.js';
import {dataCommand, withExistingRelay, withStableDb} from '../dataFolder.js';
import {readSnapshotFile} from '../snapshotFile.js';

const printJson = value => console.log(JSON.stringify(value, null, 2));

export const defineCommands = program => {
  dataCommand(
    program,
    'publish <serial> <file>',
    'publish the office’s snapshot from a JSON file',
  ).action((serial, file, {data}) =>
    withStableDb(data, serial, db =>
      printJson(publishSnapshot(db, readSnapshotFile(file))),
    ),
  );

  dataCommand(program, 'collect <serial>', 'print the phones’ exports as JSON')
    .option('--after <sequence>', 'only those after this sequence', '0')
    .action((serial, {data, after}) =>
      withStableDb(data, serial, db =>
        printJson({exports: collectAll(db, parseSequence(after)), more: false}),
      ),
    );

  dataCommand(
    program,
    'backup <dir>',
    'copy the data and media into a new folder, while the relay runs',
  ).action((targetDir, {data}) =>
    withExistingRelay(data, relay => {
      const {missing} = backUpRelay(relay, targetDir);
      missing.forEach(path => console.warn(`warning: ${path} is missing.`));
      const gap = missing.length > 0 ? ', without the missing media' : '';
      console.log(
        `Backed up to ${targetDir}${gap}. To restore, use it as --data.`,
      );
    }),
  );
};
