/** The words for a horse's dated shares. */
export const enSales = {
  sale: {
    askTitle: 'When did the shares change?',
    explain:
      'Charges before this day stay with the earlier owners. A correction has no date: the shares were always so.',
    day: 'New shares from',
    programHint: 'Your accounting program may ignore this date.',
    save: 'Save from this day',
    correction: 'It is a correction',
    until: 'Until {{date}}',
    heldUntil: '{{shares}} until {{date}}',
    since: 'Owners since {{date}}',
    added: 'New shares from {{date}}',
    dropped: 'Sale of {{date}} taken back',
    redate: 'Change date',
    redateTitle: 'Change the day of the sale',
    redated: 'Date changed',
    takeBack: 'Take back sale',
    takeBackTitle: 'Take back the sale of {{date}}?',
    takeBackMessage:
      'The shares go back to {{shares}}, as if it had never been.',
    takenBack: 'Sale taken back',
  },
};
