export const OFFICE_JOBS = {};
