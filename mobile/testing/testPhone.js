import {createTestForeground} from './foreground.js';
import {openNodeSqlite} from './nodeSqlite.js';
import {overSignal} from './signal.js';
import {jpegBytes} from '../../backend/testing/http.js';
import {findEditable} from '../src/database/editables.js';
import {listExportRemarks} from '../src/database/exportRemarks.js';
import {countPending} from '../src/database/pending.js';
import {readSyncMeta} from '../src/database/syncMeta.js';
import {addCharges, changeCharges} from '../src/services/charges.js';
import {exportChanges} from '../src/services/exportChanges.js';
import {fillPrices} from '../src/services/fillPrices.js';
import {saveHorse} from '../src/services/horses.js';
import {importSnapshot} from '../src/services/importSnapshot.js';
import {keepMedia} from '../src/services/noteMedia.js';
import {queueNote} from '../src/services/notes.js';
import {createRuntime, sessionOf} from '../src/services/runtime.js';

const memoryKeychain = () => {
  let item = null;
  return {
    read: async () => item,
    write: async value => (item = value),
    clear: async () => (item = null),
  };
};

/** Media storage in memory, where a source is a Blob. */
const memoryFiles = () => {
  const blobs = new Map();
  return {
    keepFile: async (source, name) => blobs.set(name, source),
    discardSource: async () => {},
    removeFile: async name => blobs.delete(name),
    listFiles: async () => [...blobs.keys()],
    uploadPart: async name =>
      blobs.get(name) ?? Promise.reject(new Error('No such file')),
  };
};

const CHARGE = {
  horseId: 'amber',
  itemCode: 'WORM',
  date: '2027-01-01',
  quantity: 2,
  description: 'Wormer',
  isMeantTwice: true,
};

export const NOTE = {
  horseId: 'amber',
  subject: 'Worked well',
  body: 'Five furlongs.',
  mediaType: null,
  mediaFile: null,
  audioFile: null,
  recipients: ['oak@example.com'],
  unticked: {addresses: [], ownerIds: ['lark']},
};

/**
 * The app's real services on real SQLite, with switches for the signal and for
 * a restart. `runtime` is the running app; the rest are shorthands on it.
 */
export const createTestPhone = (relayUrl, {file, stallMs} = {}) => {
  const {sqlite, execute} = openNodeSqlite(file);
  const parts = {
    relayUrl,
    stallMs,
    files: memoryFiles(),
    foreground: createTestForeground(),
  };

  const launch = () => {
    const requireRunning = () => {
      if (device.runtime !== runtime) {
        throw new Error('This run of the app has ended');
      }
    };
    const keychainCall = name => async value => {
      requireRunning();
      return device.keychain[name](value);
    };
    const connect = async () => async (statement, params) => {
      device.onStatement?.(statement);
      requireRunning();
      return execute(statement, params);
    };
    const runtime = createRuntime({
      ...parts,
      connect,
      keychain: {
        read: keychainCall('read'),
        write: keychainCall('write'),
        clear: keychainCall('clear'),
      },
      forgetsUsers: () => Boolean(device.forgetsUsers),
      isOnline: () => device.connectionFlag ?? device.isOnline,
    });
    const {request} = runtime;
    const adapter = overSignal(() => device.isOnline);
    runtime.request = call => request({...call, adapter});
    return runtime;
  };

  const device = {
    sqlite,
    keychain: memoryKeychain(),
    /** The real signal. The app's flag follows it, unless `connectionFlag` is set. */
    isOnline: true,
    connectionFlag: undefined,
    become: session => device.runtime.account.setState({session}),
    /** As if killed: an open transaction is lost, and the old run can do no more. */
    restart: ({keepsSession = true} = {}) => {
      const session = sessionOf(device.runtime);
      if (sqlite.inTransaction) {
        sqlite.exec('ROLLBACK');
      }
      device.runtime = launch();
      device.become(keepsSession ? session : null);
    },
    read: (query, ...args) =>
      device.runtime.db.read(sql => query(sql, ...args)),
    horse: id => device.read(findEditable, 'horse', id),
    pending: async () => (await device.read(countPending)).total,
    remarks: () => device.read(listExportRemarks),
    editHorse: (id, changes) => saveHorse(device.runtime, {id, changes}),
    addHorse: changes =>
      saveHorse(device.runtime, {changes: {status: 'active', ...changes}}),
    addCharges: charges =>
      addCharges(
        device.runtime,
        charges.map(charge => ({...CHARGE, ...charge})),
      ),
    addCharge: async charge => (await device.addCharges([charge]))[0],
    editCharge: (id, changes, options) =>
      changeCharges(device.runtime, [{id, ...changes}], options),
    keepPhoto: details =>
      keepMedia(device.runtime, {
        source: new Blob([jpegBytes()]),
        type: 'photo',
        extension: 'jpg',
        ...details,
      }),
    queueNote: (id, values) =>
      queueNote(device.runtime, id, {...NOTE, ...values}),
    export: () => exportChanges(device.runtime),
    import: options => importSnapshot(device.runtime, options),
    fillPrices: () => fillPrices(device.runtime),
    discardAndImport: async () =>
      device.import({
        discardThrough: (await device.read(readSyncMeta)).revision,
      }),
    /** Every stored row, to show that something left the copy as it was. */
    dump: () =>
      ['horses', 'owners', 'chargeItems', 'charges', 'notes', 'syncMeta'].map(
        table => sqlite.prepare(`SELECT * FROM ${table}`).all(),
      ),
  };
  device.runtime = launch();
  return device;
};

const migratedImage = async () => {
  const device = createTestPhone();
  await device.pending();
  return device.sqlite.serialize();
};

// Migrating each new phone would be a quarter of a simulation's time.
let emptyCopy;

/** A phone of `stable`, signed in and with its first import done. */
export const importedPhone = async (relay, stable, role = 'admin', options) => {
  emptyCopy ??= migratedImage();
  const device = createTestPhone(relay.url, {
    ...options,
    file: options?.file ?? (await emptyCopy),
  });
  device.become(stable.session(role));
  await device.import();
  return device;
};

/** Resolves to the code of the Failure that `work` ends in. */
export const failureOf = work =>
  work.then(
    () => 'no failure',
    failure => failure.code ?? failure,
  );
