import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

import {call} from './http.js';

// An accounting program that knows only the manual of 1.0.0, and so nothing of contract/.
const FIELDS = {
  owners: ['name', 'phone', 'email', 'noteEmails', 'address1', 'address2'],
  horses: [
    'name',
    'foalYear',
    'sex',
    'colour',
    'sire',
    'dam',
    'location',
    'status',
  ],
  charges: [
    'horseId',
    'itemCode',
    'date',
    'quantity',
    'rate',
    'description',
    'amount',
  ],
};

const pick = (record, fields) =>
  Object.fromEntries(['id', ...fields].map(field => [field, record[field]]));

const applyEdit = (book, list, sent) => {
  const changed = Object.keys(sent.previous ?? sent);
  const values = pick(
    sent,
    FIELDS[list].filter(field => changed.includes(field)),
  );
  if (sent.changeState === 'new') {
    book[list].push(values);
  } else {
    Object.assign(
      book[list].find(({id}) => id === sent.id),
      values,
    );
  }
  if (changed.includes('ownerships')) {
    book.ownerships = [
      ...book.ownerships.filter(({horseId}) => horseId !== sent.id),
      ...sent.ownerships.map(share => ({...share, horseId: sent.id})),
    ];
  }
};

/** `takeTurn` collects, applies and publishes, over HTTP. */
export const firstOffice = (url, token, book) => {
  const notes = [];
  let appliedThrough = 0;
  const ask = async (route, body) => {
    const {status, text, json} = await call(url, route, {token, body});
    assert.equal(status, 200, text);
    return json;
  };
  const takeTurn = async () => {
    const {exports} = await ask(`GET /office/exports?after=${appliedThrough}`);
    for (const sent of exports) {
      for (const list of ['owners', 'horses']) {
        sent[list].forEach(record => applyEdit(book, list, record));
      }
      book.charges.push(
        ...sent.charges.map(charge => pick(charge, FIELDS.charges)),
      );
      notes.push(...sent.notes);
      appliedThrough = sent.sequence;
    }
    await ask('PUT /office/snapshot', {
      ...book,
      snapshotId: randomUUID(),
      appliedThrough,
    });
  };
  return {book, notes, takeTurn};
};
