import {listSerials} from '../../database/accounts.js';
import {byLastWritten} from '../../database/stableFiles.js';

// A large stable's preview takes ten times as long to work out as to show, so it is begun
// early. A failure here comes again, and is reported, when the preview is asked for.

/** How many desks a thread keeps worked out. */
export const KEPT_DESKS = 8;

const prepareInTurn = async (relay, serials) => {
  for (const serial of serials) {
    await relay.run(serial, 'preparePreview', {}, {isHeavy: true});
  }
};

export const prepareDesks = (relay, serials) =>
  prepareInTurn(relay, serials).catch(() => {});

/** For a relay that has just started. */
export const prepareLatestDesks = relay => {
  const serials = listSerials(relay.db);
  const latest = byLastWritten(relay.stablesDir, serials).slice(0, KEPT_DESKS);
  return prepareDesks(relay, latest);
};
