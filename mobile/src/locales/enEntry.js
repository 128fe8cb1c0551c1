import {PROBLEM_MESSAGES} from '../../../contract/problems.js';

/** The words of fields and forms. */
export const enEntry = {
  problem: {
    ...PROBLEM_MESSAGES,
    noDays: 'No horse has a day to charge in this period.',
    repeatedAddress: 'This address is already listed above.',
    shortened:
      'This address did not fit in {{limit}} characters and was cut. Correct it or clear it.',
  },
  entry: {
    counter: '{{used}} / {{limit}}',
    limitReached: 'Limit of {{limit}} characters reached',
    shortened: 'Pasted text was shortened to {{limit}} characters',
    overLimit: 'Once changed, it must fit in {{limit}} characters',
    yearFull: 'Limit of four digits reached',
    numberTooLong: 'That is too long for a number',
    choose: 'Choose',
    chosen: 'Chosen: {{label}}',
    notSet: 'Not set',
    chooseMatch_zero: 'No match',
    chooseMatch_one: 'Choose the match',
    chooseMatch_other: 'Choose from {{count}} matches',
    leaveTitle: 'Leave without saving?',
    leaveMessage: 'What you changed here will be lost.',
    keepEditing: 'Keep editing',
    leave: 'Leave without saving',
  },
};
