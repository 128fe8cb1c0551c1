import path from 'node:path';

import {buildBundle} from './metro.js';
import {
  MOBILE,
  fromRoot,
  packageFile,
  readJson,
  run,
  unmet,
} from './workspace.js';

const RELAY_URL = 'https://relay.example.org';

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

const compileToBytecode = (bundle, scratch) =>
  run(
    packageFile('hermes-compiler', `hermesc/${HERMESC[process.platform]}`),
    ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle],
    scratch,
  );

// Metro writes an index map, with a section for each module.
const sourcesOf = map =>
  map.sources ?? map.sections.flatMap(section => sourcesOf(section.map));

const sourceMapProblems = map => {
  const sources = sourcesOf(map).map(source =>
    fromRoot(path.resolve(MOBILE, source)),
  );
  // A map that is misread would otherwise pass.
  if (!sources.includes('mobile/index.js')) {
    return ['The source map does not list mobile/index.js'];
  }
  return sources
    .filter(source => NOT_FOR_PHONES.some(pattern => pattern.test(source)))
    .map(source => `${source} does not belong in a phone bundle`);
};

export const checkBundle = async (platform, scratch) => {
  const file = path.join(scratch, `${platform}.bundle.js`);
  const code = await buildBundle(
    {file, platform, relayUrl: RELAY_URL},
    scratch,
  );
  await compileToBytecode(file, scratch);
  return [
    ...unmet([[code.includes(RELAY_URL), 'The bundle lacks RELAY_URL']]),
    ...sourceMapProblems(readJson(`${file}.map`)),
  ];
};
