import {useState} from 'react';

import {useCutAddresses} from './addresses';
import {useEntry} from './entry';
import {useOwnerList} from './owners';
import {useNameSearch} from './search';
import {comparableName} from '../../../contract/nameKeys.js';
import {findEditableProblems} from '../services/editables';

const findProblems = values => findEditableProblems('owner', values, {});

/**
 * Finds an owner who has none of `shares`, or describes a new one, for `onPick`.
 * `named` are the free owners with just the typed name, and `holder` is the
 * share of one who has it, saved or not. Without either, one can be created.
 */
export const useOwnerChoice = (shares, onPick) => {
  const query = useOwnerList();
  const [typed, setTyped] = useState('');
  const matches = useNameSearch(query.data, typed);
  const cutAddresses = useCutAddresses();

  const name = typed.trim();
  const key = comparableName(name);
  const free = matches.filter(
    ({id}) => !shares.some(({ownerId}) => ownerId === id),
  );
  const named = free.filter(
    owner => key && (owner.searchKey || owner.name.trim()) === key,
  );
  const holder = shares.find(
    share => share.name && key && comparableName(share.name) === key,
  );

  const entry = useEntry({
    initial: {email: ''},
    isNew: true,
    save: async ({email}) => {
      const problems = [
        ...cutAddresses.findProblems({email}),
        ...findProblems({email}),
      ];
      return problems.length > 0 ? {problems} : {saved: {name, email}};
    },
    onSaved: onPick,
  });

  return {
    query,
    typed,
    setTyped,
    name,
    owners: [...named, ...free.filter(owner => !named.includes(owner))],
    named,
    holder,
    areAllTaken: free.length === 0 && (matches.length > 0 || Boolean(holder)),
    canCreate:
      query.data !== undefined &&
      named.length === 0 &&
      !holder &&
      findProblems({name}).length === 0,
    email: {
      ...entry.bind('email'),
      onChange: cutAddresses.watch(email => entry.set({email})),
    },
    create: entry.submit,
  };
};
