import {readText, runReactNativeScript} from './workspace.js';

/** Writes a bundle and its source map as a native build does, and gives its code. */
export const buildBundle = async (
  {file, relayUrl, platform = 'android', entry = 'index.js', isDebug = false},
  scratch,
) => {
  await runReactNativeScript(
    'cli.js',
    [
      'bundle',
      ['--platform', platform],
      ['--entry-file', entry],
      ['--dev', String(isDebug)],
      // A native build leaves minifying to Hermes.
      ['--minify', 'false'],
      ['--bundle-output', file],
      ['--sourcemap-output', `${file}.map`],
      ['--assets-dest', `${file}.assets`],
    ].flat(),
    scratch,
    {RELAY_URL: relayUrl},
  );
  return readText(file);
};
