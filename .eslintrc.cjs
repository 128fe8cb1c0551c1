const {join} = require('node:path');

// Each layer may import only from the layers after it.
const importsPointDown = (base, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${base}/${layer}`,
    from: layers.slice(0, index + 1).map(above => `${base}/${above}`),
    message: 'Imports point down the layers, never up.',
  }));

const TESTS = ['*.test.js', '**/testing/**'];

const zones = [
  {target: './contract', from: ['./mobile', './backend']},
  {target: './backend', from: './mobile'},
  {target: './mobile', from: './backend'},
  ...importsPointDown('./backend', [
    'bin',
    'demo',
    'routes',
    'threads',
    'services',
    'database',
  ]),
  ...importsPointDown('./mobile', [
    'navigation',
    'screens',
    'components',
    'src/hooks',
    'src/services',
    'src/api',
    'src/database',
    'src/device',
    'src/theme',
    'src/locales',
    'src/rules',
  ]),
  {
    target: ['./mobile/screens', './mobile/components'],
    from: [
      './mobile/src/services',
      './mobile/src/api',
      './mobile/src/database',
    ],
    message: 'Screens get their data from hooks, which hide prices from Staff.',
  },
];

const RAW_INPUT_MESSAGE =
  'Use TextField or NumberField, which keep the limits.';
const rawInputs = [
  {
    name: 'react-native',
    importNames: ['TextInput'],
    message: RAW_INPUT_MESSAGE,
  },
  {
    name: 'react-native-paper',
    importNames: ['TextInput', 'Searchbar'],
    message: RAW_INPUT_MESSAGE,
  },
  {
    name: 'react-native-gesture-handler',
    importNames: ['TextInput'],
    message: RAW_INPUT_MESSAGE,
  },
];

const RAW_CONTROL =
  /Pressable|Touchable|Button|^(Appbar|Card|Checkbox|Chip|FAB|List|Menu|Switch)$/;
const rawControls = {
  selector: `ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=${RAW_CONTROL}]`,
  message: 'Use ActionButton or Tappable, which ignore a stray second tap.',
};

// npm hoists every package to the root, so an undeclared import still resolves.
const declaredIn = (folders, {devDependencies}) => ({
  'import/no-extraneous-dependencies': [
    'error',
    {
      packageDir: folders.map(folder => join(__dirname, folder)),
      devDependencies,
    },
  ],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['mobile/dist', 'mobile/android', 'mobile/ios', 'coverage'],
  rules: {
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    'import/named': 'error',
    ...declaredIn(['.', 'mobile'], {devDependencies: true}),
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'always',
      },
    ],
    'react/react-in-jsx-scope': 'off',
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['*.js', '*.mjs', '*.cjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    {
      files: ['*'],
      excludedFiles: ['contract/**', 'mobile/{src,screens,components}/**'],
      env: {node: true},
    },
    {
      files: ['*.web.js', 'mobile/web/**', 'browser-tests/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: ['mobile/{screens,components,navigation}/**'],
      excludedFiles: ['mobile/components/fields/InputBox.js', '*.test.js'],
      rules: {'no-restricted-imports': ['error', {paths: rawInputs}]},
    },
    {
      files: ['mobile/{screens,components,navigation}/**'],
      excludedFiles: ['mobile/components/{ActionButton,Tappable}.js'],
      rules: {'no-restricted-syntax': ['error', rawControls]},
    },
    {
      files: ['mobile/src/{services,api,database}/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
    {
      files: ['mobile/**'],
      excludedFiles: TESTS,
      rules: declaredIn(['mobile'], {
        devDependencies: [
          '**/*.config.{js,mjs}',
          '**/*.web.js',
          '**/mobile/web/**',
        ],
      }),
    },
    {
      files: ['backend/**', 'contract/**'],
      excludedFiles: TESTS,
      rules: declaredIn(['.'], {devDependencies: false}),
    },
    {
      files: TESTS,
      env: {node: true, jest: true},
      rules: {'import/no-restricted-paths': 'off'},
    },
  ],
};
