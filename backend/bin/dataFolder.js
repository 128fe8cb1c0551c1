import {canonicalSerial} from '../../contract/accounts.js';
import {requireStableId} from '../services/accounts.js';
import {hasRelayData, openData} from '../services/dataFolder.js';

const RELAY_FOLDER = 'horse-trainer-data';
export const DEMO_FOLDER = 'horse-trainer-demo';

/** Adds a subcommand with the `--data` option that they all share. */
export const dataCommand = (
  parent,
  usage,
  description,
  folder = RELAY_FOLDER,
) =>
  parent
    .command(usage)
    .description(description)
    .option('--data <dir>', 'the folder that holds the relay’s data', folder);

export const withRelay = async (dataDir, work) => {
  const relay = openData(dataDir);
  try {
    return await work(relay);
  } finally {
    relay.close();
  }
};

/** A mistyped `--data` must not leave a new, empty relay behind. */
export const withExistingRelay = (dataDir, work) => {
  if (!hasRelayData(dataDir)) {
    throw new Error(
      `There is no stable in ${dataDir}. Check --data, or run “horse-trainer stable add”.`,
    );
  }
  return withRelay(dataDir, work);
};

export const withStableDb = (dataDir, serial, work) =>
  withExistingRelay(dataDir, relay => {
    requireStableId(relay.db, serial);
    return work(relay.stableDb(canonicalSerial(serial)));
  });
