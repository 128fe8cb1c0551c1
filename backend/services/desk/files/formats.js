export const FORMATS = {
  xero: {label: 'Xero', suffix: '-xero', needsDateOrder: true},
  quickbooks: {
    label: 'QuickBooks',
    suffix: '-quickbooks',
    needsDateOrder: true,
  },
  xlsx: {label: 'Excel', suffix: ''},
  csv: {label: 'CSV', suffix: ''},
};
