import {useRef} from 'react';

import {TEXT_LIMITS} from '../../../contract/limits.js';

/**
 * A cut address can look valid, and would then send an owner's mail to a
 * stranger. It stays refused until the user has edited it.
 */
export const useCutAddresses = () => {
  const cutAddresses = useRef(new Set()).current;
  return {
    /** Wraps the `onChange` of an address field. */
    watch: store => (address, cut) => {
      cutAddresses[cut ? 'add' : 'delete'](address);
      store(address);
    },
    findProblems: ({email, noteEmails = []}) =>
      [
        {field: 'email', address: email},
        ...noteEmails.map((address, index) => ({
          field: 'noteEmails',
          index,
          address,
        })),
      ]
        .filter(({address}) => address && cutAddresses.has(address))
        .map(place => ({
          ...place,
          code: 'shortened',
          limit: TEXT_LIMITS.owner[place.field],
        })),
  };
};
