export const INVOICE_JOBS = {};
