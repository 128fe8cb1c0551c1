// Loaded on first use, so that the spreadsheet libraries slow no other command or thread.
const lazily = (load, name) => async (db, input) =>
  (await load())[name](db, input);

const loading = () => import('./sheets/load.js');
const downloads = () => import('./sheets/download.js');
const browsing = () => import('./sheets/browse.js');
const itemForms = () => import('./sheets/itemForm.js');

export const LIST_JOBS = {
  loadSheet: {writes: true, run: lazily(loading, 'loadSheet')},
  writeSheet: {
    run: async (db, {list}) => (await downloads()).writeSheet(db, list),
  },
  browseList: {run: lazily(browsing, 'browseList')},
  findItem: {run: lazily(itemForms, 'findItem')},
  saveItem: {writes: true, run: lazily(itemForms, 'saveItem')},
};
