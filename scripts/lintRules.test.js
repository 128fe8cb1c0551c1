import {ESLint} from 'eslint';

const rulesBrokenBy = async (filePath, code) => {
  const [{messages}] = await new ESLint().lintText(code, {filePath});
  return messages.map(({ruleId}) => ruleId);
};

test.each([
  [
    'mobile/screens/a.js',
    "export {TextInput} from 'react-native';",
    'no-restricted-imports',
  ],
  [
    'mobile/screens/a.js',
    "export {Searchbar} from 'react-native-paper';",
    'no-restricted-imports',
  ],
  [
    'mobile/screens/a.js',
    "export * from '../src/database/charges';",
    'import/no-restricted-paths',
  ],
  [
    'mobile/src/services/a.js',
    "export * from '../hooks/runtime';",
    'import/no-restricted-paths',
  ],
  [
    'mobile/src/services/a.js',
    "export * from 'react';",
    'no-restricted-imports',
  ],
  [
    'backend/database/a.js',
    "export * from '../services/relay.js';",
    'import/no-restricted-paths',
  ],
  [
    'contract/a.js',
    "export * from '../backend/services/relay.js';",
    'import/no-restricted-paths',
  ],
])('%s may not %s', async (filePath, code, rule) => {
  expect(await rulesBrokenBy(filePath, `${code}\n`)).toEqual([rule]);
});
