import {stalledBody} from './arrival.js';
import {Refusal} from '../../services/refusal.js';

/** Counts each sender's bodies under way. `claim` gives the function that lets one go. */
export const createAllowances = ({bodiesEach, bytesEach}) => {
  const senders = new Map();
  return {
    claim: (sender, bytes) => {
      const held = senders.get(sender) ?? {bodies: 0, bytes: 0};
      if (held.bodies >= bodiesEach || held.bytes + bytes > bytesEach) {
        const message =
          'The relay is already receiving all that it takes from one sender at once. Try again in a minute.';
        throw new Refusal(503, 'busy', message);
      }
      const add = sign => {
        held.bodies += sign;
        held.bytes += sign * bytes;
        return held.bodies ? senders.set(sender, held) : senders.delete(sender);
      };
      add(1);
      return () => add(-1);
    },
  };
};

/**
 * Strangers have any number of addresses, so their unfinished bodies have a common
 * limit too. The oldest gives way, or stalled ones could keep every login out.
 */
export const createStrangers = most => {
  const arriving = new Set();
  return {
    admit: (raw, drop) => {
      if (arriving.size >= most) {
        const [dropOldest] = arriving;
        arriving.delete(dropOldest);
        dropOldest(stalledBody());
      }
      arriving.add(drop);
      const forget = () => arriving.delete(drop);
      raw.on('end', forget).on('close', forget).on('error', forget);
    },
  };
};
