// These are published only as ES modules or as untranspiled React Native code.
const COMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  'standard-navigation',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${COMPILED_PACKAGES.join('|')})/)`,
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{contract,backend,scripts}/**/*.test.js',
        '<rootDir>/mobile/src/{api,database,services}/**/*.test.js',
      ],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {presets: [['@babel/preset-env', {targets: {node: 'current'}}]]},
        ],
      },
      transformIgnorePatterns,
      moduleNameMapper: {'^file-type$': require.resolve('file-type')},
    },
  ],
};
