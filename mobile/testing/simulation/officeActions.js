import assert from 'node:assert';

import {applyToBooks, snapshotOf, valueOf} from './office.js';
import {HORSE_FIELDS, choose, freshValue} from './phoneActions.js';
import {call} from '../../../backend/testing/http.js';

const callAsOffice = ({relay, stable}, route, body) =>
  call(relay.url, route, {token: stable.officeKey, body});

const collect = async world => {
  const after = world.office.books.appliedThrough;
  const answer = await callAsOffice(
    world,
    `GET /office/exports?after=${after}`,
  );
  assert.equal(answer.status, 200, answer.text);
  return answer.json.exports;
};

/** What the office, which keeps books of its own, the relay's operator and the network do. */
export const officeActions = {
  officeCollects: async (world, {pick = Infinity}) => {
    const {books} = world.office;
    for (const exported of (await collect(world)).slice(0, pick + 1)) {
      assert.ok(
        world.restores > 0 ||
          !books.appliedPackages.includes(exported.packageId),
        'A package was offered twice',
      );
      applyToBooks(books, exported);
    }
  },
  officePublishes: async world => {
    const {office} = world;
    const answer = await callAsOffice(
      world,
      'PUT /office/snapshot',
      snapshotOf(office.books),
    );
    // A restored relay has forgotten what the office collected, until it asks again.
    if (world.restores === 0 || !/never been collected/.test(answer.text)) {
      assert.equal(answer.status, 200, answer.text);
      office.published = JSON.stringify(office.books);
    }
  },
  officeEdits: ({office, ledger}, step) => {
    const horse = choose(office.books.horses, step.pick);
    const field = choose(HORSE_FIELDS.slice(0, 2), step.field);
    const value = freshValue(ledger, field);
    ledger.noteEdit(horse.id, field, {seen: valueOf(horse, field), value});
    horse[field] = value;
  },
  officeReprices: ({office: {books}, ledger}, {pick}) => {
    choose([...books.horses, ...books.owners], pick).balance =
      ledger.nextNumber();
    choose(books.chargeItems, pick).defaultRate = ledger.nextNumber();
    choose(books.charges, pick).amount = ledger.nextNumber();
  },
  officeInvoicesCharge: ({office: {books}}, {pick}) => {
    choose(books.charges, pick).isInvoiced = true;
  },
  officeRemovesHorse: ({office: {books, removed}}, {pick}) => {
    if (books.horses.length > 1) {
      removed.add(books.horses.splice(pick % books.horses.length, 1)[0].id);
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

  backUp: ({stable, backups}) => {
    backups.push(stable.backUp());
  },
  restore: async (world, {pick}) => {
    choose(world.backups, pick)();
    world.restores += 1;
    // A backup holds no session, so no request from before it gets in.
    world.packages.length = 0;
    // A real restore takes longer than any run of sequences can get ahead of the clock.
    await new Promise(resolve => setTimeout(resolve, 5));
  },
};
