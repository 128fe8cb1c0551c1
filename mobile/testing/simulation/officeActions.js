import assert from 'node:assert';

import {HORSE_FIELDS, choose, freshValue} from './phoneActions.js';
import {applyExport} from '../../../backend/demo/officeBook.js';
import {call} from '../../../backend/testing/http.js';
import {normaliseField} from '../../../contract/fieldTypes.js';

const officeCall = async ({relay, stable}, route, body) => {
  const answer = await call(relay.url, route, {token: stable.officeKey, body});
  assert.equal(answer.status, 200, answer.text);
  return answer.json;
};

/** What the office, which keeps books of its own, and the network do. */
export const officeActions = {
  officeCollects: async (world, {pick = Infinity}) => {
    const {book, overwritten} = world.office;
    const {exports} = await officeCall(
      world,
      `GET /office/exports?after=${book.appliedThrough}`,
    );
    for (const exported of exports.slice(0, pick + 1)) {
      overwritten.push(...applyExport(book, exported));
    }
  },
  officePublishes: async world => {
    world.office.published = JSON.stringify(world.office.book);
    await officeCall(world, 'PUT /office/snapshot', world.office.published);
  },
  officeEdits: ({office, ledger}, step) => {
    const horse = choose(office.book.horses, step.pick);
    const field = choose(HORSE_FIELDS.slice(0, 2), step.field);
    const value = freshValue(ledger, field);
    ledger.noteEdit(horse.id, field, {
      seen: normaliseField('horse', field, horse[field]),
      value,
    });
    horse[field] = value;
  },
  officeRemovesHorse: ({office: {book, removed}}, {pick}) => {
    if (book.horses.length > 1) {
      removed.add(book.horses.splice(pick % book.horses.length, 1)[0].id);
    }
  },
  /** A late duplicate of a package that some phone once sent. */
  replayPackage: async ({relay, packages}, {pick}) => {
    const sent = choose(packages, pick);
    if (sent) {
      const headers = {Authorization: sent.headers.authorization};
      await call(relay.url, 'POST /export', {headers, body: sent.body});
    }
  },
};
