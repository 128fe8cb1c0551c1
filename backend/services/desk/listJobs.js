export const LIST_JOBS = {};
