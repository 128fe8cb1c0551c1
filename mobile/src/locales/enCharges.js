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
    saved: 'Charge saved',
    delete: 'Delete charge',
    deleteTitle: 'Delete this charge?',
    deleteMessage: 'It has not been exported, so it will never be billed.',
    deleted: 'Charge deleted',
  },
};
