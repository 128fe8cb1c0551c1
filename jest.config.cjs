const {dirname, join} = require('node:path');

// These are published only as ES modules or as untranspiled React Native code.
const COMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  'standard-navigation',
  'iconv-lite',
  'p-limit',
  'yocto-queue',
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
const FOR_NODE = {
  '^file-type$': require.resolve('file-type'),
  '^strtok3$': require.resolve('strtok3'),
  '^axios$': require.resolve('axios'),
};

const hardware = name => `<rootDir>/mobile/testing/hardware/${name}.js`;
const PHONE_HARDWARE = {
  '^@dr.pogodin/react-native-fs$': hardware('fs'),
  '^@op-engineering/op-sqlite$': hardware('sqlite'),
  '^@react-native-community/netinfo$': hardware('netInfo'),
  '^@react-native-documents/viewer$': hardware('documentViewer'),
  '^@sayem314/react-native-keep-awake$': hardware('keepAwake'),
  '^react-native-compressor$': hardware('compressor'),
  '^react-native-device-info$': hardware('deviceInfo'),
  '^react-native-image-picker$': hardware('imagePicker'),
  '^react-native-nitro-sound$': hardware('nitroSound'),
  '^react-native-permissions$': hardware('permissions'),
  '^react-native-sensitive-info$': hardware('keychain'),
};

module.exports = {
  testTimeout: 90000,
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{contract,backend,scripts}/**/*.test.js',
        '<rootDir>/mobile/src/{api,database,rules,services}/**/*.test.js',
      ],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {presets: [['@babel/preset-env', {targets: {node: 'current'}}]]},
        ],
      },
      transformIgnorePatterns,
      moduleNameMapper: FOR_NODE,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/mobile/*.test.js',
        '<rootDir>/mobile/{components,screens}/**/*.test.js',
        '<rootDir>/mobile/src/{device,hooks,locales,theme}/**/*.test.js',
      ],
      transform: {
        '\\.(m?js|tsx?)$': [
          'babel-jest',
          {configFile: './mobile/babel.config.js'},
        ],
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
      moduleNameMapper: {...FOR_NODE, ...PHONE_HARDWARE},
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        join(
          dirname(require.resolve('@shopify/flash-list')),
          '../jestSetup.js',
        ),
      ],
      setupFilesAfterEnv: ['<rootDir>/mobile/testing/appSetup.js'],
    },
  ],
};
