import {randomUUID} from 'node:crypto';

import {findPublish} from '../database/records.js';
import {applyExport} from '../example/accountingProgram.js';
import {collectAll} from '../services/collect.js';
import {publishSnapshot} from '../services/publish.js';
import {buildSnapshot} from '../services/snapshot.js';

// The example program as a stable's office. It starts from the relay's snapshot.
const readBook = db => ({
  ...JSON.parse(buildSnapshot(db, {role: 'admin'})),
  appliedThrough: findPublish(db).appliedThrough,
});

export const applyAndPublish = db =>
  db.write(() => {
    const book = readBook(db);
    for (const exported of collectAll(db, book.appliedThrough)) {
      applyExport(book, exported);
    }
    publishSnapshot(db, {
      ...book,
      snapshotId: randomUUID(),
      createdAt: new Date().toISOString(),
    });
  });
