import {distinctAddresses} from '../../../contract/plainAddress.js';

// An addressee is `{id, name, addresses}`. A note remembers whom it leaves out, as
// `unticked`, so that it can go to whoever else owns the horse when it is sent.

export const NOBODY = {addresses: [], ownerIds: []};

/** Gives a test for being one of `addresses`, in any case. */
export const isAmong = addresses => {
  const known = new Set(addresses.map(address => address.toLowerCase()));
  return address => known.has(address.toLowerCase());
};

export const hasAddress = (addresses, wanted) => isAmong(addresses)(wanted);

export const withoutAddresses = (addresses, others) => {
  const isOther = isAmong(others);
  return addresses.filter(address => !isOther(address));
};

/** An owner with the addresses that take notes: their note addresses, else their main one. */
export const asAddressee = ({id, name, email, noteEmails}) => ({
  id,
  name,
  addresses: distinctAddresses(
    noteEmails.length > 0 ? noteEmails : [email ?? ''],
  ),
});

export const addressesOf = addressees =>
  distinctAddresses(addressees.flatMap(({addresses}) => addresses));

/** The choice of just these addresses. An owner who is left out stays so at a new address. */
export const tickOnly = (addressees, recipients) => {
  const isTicked = isAmong(recipients);
  return {
    recipients,
    unticked: {
      addresses: withoutAddresses(addressesOf(addressees), recipients),
      ownerIds: addressees
        .filter(
          ({addresses}) => addresses.length > 0 && !addresses.some(isTicked),
        )
        .map(({id}) => id),
    },
  };
};

// A draft of the first release names only its recipients. While they all
// still own the horse, the other owners were unticked rather than new.
const inferUnticked = (addressees, recipients) =>
  withoutAddresses(recipients, addressesOf(addressees)).length === 0
    ? tickOnly(addressees, recipients).unticked
    : NOBODY;

/** Whom a note goes to now, and how that differs from the `recipients` that it last had. */
export const followOwners = (addressees, note) => {
  const before = distinctAddresses(note.recipients);
  const unticked = note.unticked ?? inferUnticked(addressees, before);
  const recipients = withoutAddresses(
    addressesOf(addressees.filter(({id}) => !unticked.ownerIds.includes(id))),
    unticked.addresses,
  );
  const added = withoutAddresses(recipients, before);
  const removed = withoutAddresses(before, recipients);
  return {
    recipients,
    unticked,
    recipientChange:
      added.length + removed.length > 0 ? {added, removed} : null,
  };
};
