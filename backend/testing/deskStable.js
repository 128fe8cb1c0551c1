import {call, chargeOf, packageOf} from './http.js';
import {changeRecords} from '../services/desk/changeRecords.js';
import {readRun} from '../services/desk/runs.js';
import {receiveExport} from '../services/receiveExport.js';

export const sharesOf = percents =>
  Object.entries(percents).map(([ownerId, sharePercent]) => ({
    ownerId,
    sharePercent,
  }));

/** The amounts of a run's lines, by owner. */
export const amountsOfRun = (db, number) =>
  Object.fromEntries(
    readRun(db, number).invoices.map(({owner, lines}) => [
      owner.id,
      lines.map(({amount}) => amount),
    ]),
  );

export const snapshotFor = async (relay, stable, role) =>
  (await call(relay.url, 'GET /snapshot', stable.session(role))).json;

/** A new stable that is run from the desk. Amber was Larkfield's until a quarter was sold on 13 December 2026. */
export const addDeskStable = relay => {
  const stable = relay.addStable();
  const db = stable.db();
  changeRecords(db, {
    owners: [
      {
        id: 'lark',
        name: 'Larkfield Racing',
        email: 'lark@example.com',
        address1: '1 Gallops Road',
      },
      {id: 'oak', name: 'Hollow Oak Stud'},
    ],
    horses: [
      {
        id: 'amber',
        name: 'Amber Meridian',
        status: 'active',
        ownerships: sharesOf({lark: 75, oak: 25}),
        earlierShares: [
          {until: '2026-12-12', ownerships: sharesOf({lark: 100})},
        ],
      },
      {
        id: 'bold',
        name: "Bold O'Mara (IRE)",
        status: 'active',
        ownerships: sharesOf({lark: 50, oak: 50}),
      },
    ],
    chargeItems: [
      {code: 'DAY', description: 'Training day', defaultRate: 62},
      {code: 'WORM', description: 'Wormer', defaultRate: 20},
    ],
  });
  const user = {
    id: stable.session('admin').userId,
    username: 'admin',
    role: 'admin',
    rateKey: '',
  };
  const send = lists => receiveExport(db, user, packageOf(lists));
  return {
    ...stable,
    user,
    send,
    /** Exports one charge, and gives its id. */
    charge: details => {
      const charge = chargeOf({
        date: '2026-12-20',
        quantity: 1,
        description: '',
        ...details,
      });
      send({charges: [charge]});
      return charge.id;
    },
  };
};
