import {readOfferedPage} from '../database/exports.js';

const EVERYTHING = {count: Infinity, characters: Infinity};

/** What the office would collect. Looking does not count as collecting. */
export const listExports = db =>
  readOfferedPage(db, 0, EVERYTHING).rows.map(({body}) => JSON.parse(body));
