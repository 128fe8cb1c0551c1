import path from 'node:path';

import {
  MOBILE,
  fromRoot,
  packageFile,
  readJson,
  run,
  runReactNativeScript,
} from './workspace.js';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const NOT_FOR_PHONES = [
  /\.web\.[jt]sx?$/,
  /^mobile\/web\//,
  /node_modules\/(react-native-web|react-dom|@sqlite\.org\/sqlite-wasm)\//,
  /node_modules\/better-sqlite3\//,
  /^(backend|mobile\/testing)\//,
  /\.test\.js$/,
];

const buildBundle = (platform, bundle, scratch) =>
  runReactNativeScript(
    'cli.js',
    [
      'bundle',
      ['--platform', platform],
      ['--entry-file', 'index.js'],
      ['--dev', 'false'],
      // As in a native release build, which leaves minifying to Hermes.
      ['--minify', 'false'],
      ['--bundle-output', bundle],
      ['--sourcemap-output', `${bundle}.map`],
      ['--assets-dest', `${bundle}.assets`],
    ].flat(),
    scratch,
  );

const compileToBytecode = (bundle, scratch) =>
  run(
    packageFile('hermes-compiler', `hermesc/${HERMESC[process.platform]}`),
    ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle],
    scratch,
  );

export const checkBundle = async (platform, scratch) => {
  const bundle = path.join(scratch, `${platform}.bundle.js`);
  await buildBundle(platform, bundle, scratch);
  await compileToBytecode(bundle, scratch);
  return readJson(`${bundle}.map`)
    .sources.map(source => fromRoot(path.resolve(MOBILE, source)))
    .filter(source => NOT_FOR_PHONES.some(pattern => pattern.test(source)))
    .map(source => `${source} does not belong in a phone bundle`);
};
