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
  [
    'mobile/src/rules/a.js',
    "export * from 'mustache';",
    'import/no-extraneous-dependencies',
  ],
  [
    'mobile/src/rules/a.js',
    "export * from 'react-dom';",
    'import/no-extraneous-dependencies',
  ],
  [
    'backend/services/a.js',
    "export * from 'moment';",
    'import/no-extraneous-dependencies',
  ],
  [
    'backend/services/a.js',
    "export * from 'fast-check';",
    'import/no-extraneous-dependencies',
  ],
  [
    'contract/a.js',
    "export * from 'moment';",
    'import/no-extraneous-dependencies',
  ],
])('%s may not %s', async (filePath, code, rule) => {
  expect(await rulesBrokenBy(filePath, `${code}\n`)).toEqual([rule]);
});

// ESLint holds a file to one list of packages, and contract/ must satisfy two.
test('the app, like the relay, declares what contract/ imports', async () => {
  const rule = 'import/no-extraneous-dependencies';
  const eslint = new ESLint({
    overrideConfig: {
      rules: {
        [rule]: ['error', {packageDir: 'mobile', devDependencies: false}],
      },
      ignorePatterns: ['*.test.js', '**/testing/**'],
    },
  });
  const results = await eslint.lintFiles('contract');
  const problems = results.flatMap(({messages}) => messages);
  expect(problems.filter(({ruleId}) => ruleId === rule)).toEqual([]);
});
