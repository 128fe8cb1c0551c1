/** The words of the charge screens. */
export const enCharges = {
  charge: {
    title: 'Charge',
    heading: 'Your charges',
    add: 'Add charge',
    empty: 'No charges entered on this phone yet',
    noItems: 'Import data first: charges use the office’s items.',
    findItem: 'Find an item',
    quantity: 'Quantity {{quantity}}',
    defaultRate: 'Item’s default',
    total: 'Total',
    saved_one: 'Charge saved',
    saved_other: '{{count}} charges saved',
    delete_one: 'Delete charge',
    delete_other: 'Delete {{count}} charges',
    deleteTitle_one: 'Delete this charge?',
    deleteTitle_other: 'Delete these {{count}} charges?',
    deleteMessage_one: 'It has not been exported, so it will never be billed.',
    deleteMessage_other:
      'They have not been exported, so they will never be billed.',
    deleted_one: 'Charge deleted',
    deleted_other: '{{count}} charges deleted',
  },
};
