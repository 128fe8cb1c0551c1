import {findEditable} from './editables.js';
import {listOwnersOfHorse} from './owners.js';
import {distinctAddresses} from '../../../contract/plainAddress.js';
import {asAddressee, followOwners} from '../rules/recipients.js';

/** Whom a note can go to. If an import took its horse away, the note's own addresses are all there is. */
export const listAddressees = async (sql, {horseId, recipients, unticked}) => {
  if (!horseId) {
    return [];
  }
  if (await findEditable(sql, 'horse', horseId)) {
    return (await listOwnersOfHorse(sql, horseId)).map(asAddressee);
  }
  return distinctAddresses([...recipients, ...(unticked?.addresses ?? [])])
    .sort()
    .map(address => ({id: address, addresses: [address]}));
};

export const readPresentRecipients = async (sql, note) =>
  followOwners(await listAddressees(sql, note), note);
