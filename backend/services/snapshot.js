import {gzipSync} from 'node:zlib';

import {readLetterhead} from './desk/settings.js';
import {Refusal} from './refusal.js';
import {hashSecret} from './secrets.js';
import {readVersion, versionsAfter} from './versions.js';
import {pickFields} from '../../contract/fields.js';
import {SNAPSHOT_LISTS} from '../../contract/snapshot.js';
import {findPublish} from '../database/records.js';
import {findRevisionNumber} from '../database/revisions.js';
import * as served from '../database/servedLists.js';
import {findOfficeKind} from '../database/settings.js';

// Speed counts for more than the last bytes, since most of them are random ids.
const GZIP_LEVEL = 1;
const MOST_RECORDS_IN_SMALL_LIST = 2500;

const LISTS = Object.entries(SNAPSHOT_LISTS);
const OWN_LISTS = LISTS.filter(([, {isUnique}]) => isUnique);

const readHead = (db, {users}) => {
  const publish = findPublish(db);
  if (!publish) {
    const message = 'The office has not published any data yet.';
    throw new Refusal(404, 'not_published', message);
  }
  return {
    ...pickFields(publish, ['snapshotId', 'createdAt', 'horseBirthday']),
    office: findOfficeKind(db),
    letterhead: readLetterhead(db),
    users,
  };
};

const describe = (db, reader) => {
  const hasPrices = reader.role === 'admin';
  const head = readHead(db, reader);
  const state = JSON.stringify([head, versionsAfter(db, null, hasPrices)]);
  return {
    createdAt: head.createdAt,
    etag: `W/"${hashSecret(state).slice(0, 32)}"`,
  };
};

const members = (lists, itemsOf) =>
  lists.flatMap(([list, declared], index) => [
    `${index > 0 ? ',' : ''}"${list}":[`,
    itemsOf(list, declared),
    ']',
  ]);

const changesSince = (db, held, hasPrices) => [
  ...members(LISTS, (list, {isUnique}) =>
    isUnique
      ? served.changedRecords(db, list, held, hasPrices)
      : served.partsOfChangedHorses(db, list, held),
  ),
  ',"removed":{',
  ...members(OWN_LISTS, list => served.removedKeys(db, list, held)),
  '}',
  ...(hasPrices
    ? [
        ',"prices":{',
        ...members(OWN_LISTS, (list, {key}) =>
          served.changedPrices(db, list, held, key),
        ),
        '}',
      ]
    : []),
];

/** The changes since a version, or the whole snapshot, as JSON in UTF-8. */
export const buildSnapshot = (db, reader) =>
  db.read(() => {
    const hasPrices = reader.role === 'admin';
    const held = readVersion(db, reader.since);
    const head = {
      ...readHead(db, reader),
      ...versionsAfter(db, held, hasPrices),
    };
    const pieces = [
      `${JSON.stringify(head).slice(0, -1)},`,
      ...(held
        ? changesSince(db, held, hasPrices)
        : members(LISTS, list => served.wholeList(db, list, hasPrices))),
      '}',
    ];
    return Buffer.concat(
      pieces.map(piece =>
        typeof piece === 'string' ? Buffer.from(piece) : piece,
      ),
    );
  });

export const buildGzippedSnapshot = (db, reader) => {
  const {plain, ...described} = db.read(() => ({
    ...describe(db, reader),
    plain: buildSnapshot(db, reader),
  }));
  return {...described, gzipped: gzipSync(plain, {level: GZIP_LEVEL})};
};

/**
 * Describes what a reader of `{role, since, mark}` would get. A few changes, the usual
 * case, come built already; the rest is left for a cache or a heavier thread.
 */
export const prepareSnapshot = (db, reader) =>
  db.read(() => {
    if (reader.mark && !findRevisionNumber(db, reader.mark)) {
      const message = 'The relay may lack exports that this phone has sent.';
      throw new Refusal(409, 'unknown_mark', message);
    }
    const hasPrices = reader.role === 'admin';
    const held = readVersion(db, reader.since);
    const oldest = (hasPrices ? held?.pricedCopy : held?.copy) ?? 0;
    const isLarge = LISTS.some(([list]) =>
      served.hasMoreTouchedThan(db, list, oldest, MOST_RECORDS_IN_SMALL_LIST),
    );
    return held && !isLarge
      ? buildGzippedSnapshot(db, reader)
      : {...describe(db, reader), isWhole: !held, isLarge};
  });
