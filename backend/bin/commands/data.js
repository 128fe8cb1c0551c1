import {requireStableId} from '../../services/accounts.js';
import {collectAll, parseSequence} from '../../services/collect.js';
import {publishSnapshot} from '../../services/publish.js';
import {backUpRelay} from '../../services/relay.js';
import {dataCommand, withExistingRelay} from '../dataFolder.js';
import {readSnapshotFile} from '../snapshotFile.js';

const printJson = value => console.log(JSON.stringify(value, null, 2));

export const defineDataCommands = program => {
  dataCommand(
    program,
    'publish <serial> <file>',
    'publish the office’s snapshot from a JSON file',
  ).action((serial, file, {data}) =>
    withExistingRelay(data, ({db}) => {
      const stableId = requireStableId(db, serial);
      printJson(publishSnapshot(db, stableId, readSnapshotFile(file)));
    }),
  );

  dataCommand(program, 'collect <serial>', 'print the phones’ exports as JSON')
    .option('--after <sequence>', 'only those after this sequence', '0')
    .action((serial, {data, after}) =>
      withExistingRelay(data, ({db}) => {
        const stableId = requireStableId(db, serial);
        const exports = collectAll(db, stableId, parseSequence(after));
        printJson({exports, more: false});
      }),
    );

  dataCommand(
    program,
    'backup <dir>',
    'copy the data and media into a new folder, while the relay runs',
  ).action((targetDir, {data}) =>
    withExistingRelay(data, relay => {
      backUpRelay(relay, targetDir);
      console.log(`Backed up to ${targetDir}. To restore, use it as --data.`);
    }),
  );
};
