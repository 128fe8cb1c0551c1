const REVERSE = 'or reverse the charge';

// For each cause, what is wrong and what to do about it.
const WORDS = {
  noRate: ({item}) => [
    `${item} has no rate.`,
    `Give the item a rate, ${REVERSE}.`,
  ],
  horseGone: () => [
    'Its horse is not listed.',
    'Export the horse from its phone, or reverse the charge and enter it for another.',
  ],
  badDate: () => [
    'Its date cannot be read.',
    'Reverse the charge, and enter it again.',
  ],
  noOwner: ({horse}) => [
    `${horse} has no owner.`,
    'Give the horse its shares, in the app or the horses sheet.',
  ],
  sharesNotWhole: ({horse}) => [
    `The shares of ${horse} do not total 100 on every day of the charge.`,
    'Correct its shares in the app. If they are earlier ones, take the sale back first.',
  ],
  ownerGone: ({horse}) => [
    `An owner of ${horse} is no longer listed.`,
    `Correct its shares in the app, ${REVERSE}.`,
  ],
  ownerNameless: ({horse}) => [
    `An owner of ${horse} has no name.`,
    'Name the owner in the app.',
  ],
  namesake: ({owner}) => [
    `Two owners are called ${owner}, and an accounting program would take them for one.`,
    'Give one of them another name in the app.',
  ],
  originalMissing: () => [
    'The charge that it reverses has not arrived.',
    'Export from the phone on which that was entered.',
  ],
};

/** `names` are those of the `horse`, the `item` and the `owner` concerned. */
export const explainHold = (cause, names) => {
  const [problem, remedy] = WORDS[cause](names);
  return {problem, remedy};
};
