/**
 * What can be wrong with one value. A problem is `{code, ...details}`; the app
 * translates the code, and the relay answers with these sentences.
 */
export const PROBLEM_MESSAGES = {
  required: 'This is required.',
  notText: 'This must be text.',
  notList: 'This must be a list.',
  notNumber: 'This must be a number.',
  notListed: 'Choose one of the listed values.',
  tooLong: 'Use at most {{limit}} characters. This has {{count}}.',
  tooMany: 'At most {{limit}} are allowed.',
  notSerial: 'Use letters and digits only.',
  wrongPassword: 'This is not your present password.',
  passwordsDiffer: 'The two passwords differ.',
  notEmail: 'Enter an address such as name@example.com.',
  notDate: 'Enter a real date, as YYYY-MM-DD.',
  notYear: 'Enter four digits, such as 2024.',
  yearOutOfRange: 'Enter a year from {{first}} to {{last}}.',
  notAbove: 'Enter a number above {{limit}}.',
  negativeNumber: 'A minus sign is not allowed. Enter a positive number.',
  tooLarge: 'Enter at most {{limit}}.',
  tooManyDecimals: 'Use at most {{limit}} decimals.',
  ambiguousNumber:
    '“{{typed}}” is ambiguous. Type {{whole}} or {{decimal}} instead.',
  unreadableNumber:
    '“{{typed}}” is not a plain number. Use digits, as in 45.5.',
  sharesTotal: 'Shares must total 100. They total {{total}}.',
  repeatedOwner: 'Each owner can have only one share.',
  unknownField: 'The relay does not take this field from a phone.',
  unsignedRate: 'Only an Admin can export this charge.',
  noRecipient: 'Choose at least one recipient.',
  afterLastDay: 'The first day cannot be after the last.',
  futureDay: 'Choose today or an earlier day.',
  beforeArrival: 'The last day cannot be before the arrival.',
  beforeLastSale:
    'The sale before this one was on {{date}}. Choose a later day.',
};

/** Why the relay passed a record on to the office with a warning. */
export const WARNING_MESSAGES = {
  recordRemoved:
    'The office has removed this record. Your change was passed on, but will not show after an import.',
  horseRemoved:
    'The office no longer lists this horse. The entry was passed on for the office to place.',
  ownerRemoved:
    'The office no longer lists one of these owners. The shares were passed on as they are.',
  itemRemoved:
    'The office no longer lists this charge item. The charge was passed on for the office to check.',
  itemUnpriced:
    'This charge item has no default, so the office has to complete the charge.',
  defaultChanged:
    'The office has changed this item’s default. The charge went as it was saved.',
  laterEditStands:
    'This change was sent again, but someone has made a later one, which stands.',
  likelyDouble:
    'Someone has already exported this item for this horse and day. Both were kept; an Admin can reverse one.',
  alreadyReversed:
    'This charge had been reversed already. It is credited once.',
  notReversible:
    'A reversal cannot be reversed. Enter the charge again instead.',
  nothingToCredit:
    'The relay knows no amount for the original charge, so nothing was credited. Check that the office does not bill it.',
  chargeDiffers:
    'The office already has this charge with other values, and keeps those.',
};

export const problemMessage = problem =>
  PROBLEM_MESSAGES[problem.code].replace(
    /{{(\w+)}}/g,
    (_, detail) => problem[detail],
  );

/** Why a note did not reach an address. */
export const REFUSAL_MESSAGES = {
  notAddress: 'This is not an e-mail address.',
  noMailbox: 'The mail server knows no such address.',
  mailboxFull: 'This mailbox is full.',
  gaveUp: 'The mail could not be sent in 24 hours of trying.',
  unconfirmed:
    'The mail server never confirmed it, so it may or may not have arrived.',
};
