// Two faults of sqlite-wasm's OPFS pool that can lose unexported changes. The build
// fails when a new version's text differs, so that someone looks at them again.
const MENDS = [
  {
    // It reports a writer where there is none, so a commit that was cut off is never rolled back.
    find: /(pool\.log\('xCheckReservedLock'\);\s+pool\.storeErr\(\);\s+wasm\.poke32\(pOut, )1/,
    replacement: (text, before) => `${before}0`,
  },
  {
    // It tries to delete every database when one file is still held by a closing page.
    find: /await thePool\.removeVfs\(\)\.catch\(\(\) => \{\}\);/,
    replacement: '',
  },
];

export const mendSqlite = {
  name: 'mend-sqlite',
  enforce: 'pre',
  transform: {
    filter: {id: /sqlite-wasm\/jswasm\/sqlite3\.mjs$/},
    handler: code =>
      MENDS.reduce((mended, {find, replacement}) => {
        if (!find.test(mended)) {
          throw new Error(`sqlite-wasm no longer has ${find}`);
        }
        return mended.replace(find, replacement);
      }, code),
  },
};
