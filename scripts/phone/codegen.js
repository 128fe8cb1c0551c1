import {existsSync} from 'node:fs';
import path from 'node:path';

import {
  MOBILE,
  libraryNames,
  packageFile,
  readJson,
  runReactNativeScript,
} from './workspace.js';

const GENERATED = {
  android: name => `android/app/build/generated/source/codegen/jni/${name}.h`,
  ios: name => `build/generated/ios/ReactCodegen/${name}/${name}.h`,
};

const librarySpecs = () =>
  libraryNames()
    .map(name => readJson(packageFile(name, 'package.json')).codegenConfig)
    .filter(config => config?.name && config.type !== 'components');

export const checkCodegen = async scratch => {
  const output = path.join(scratch, 'codegen');
  await runReactNativeScript(
    'scripts/generate-codegen-artifacts.js',
    [
      ['--path', MOBILE],
      ['--targetPlatform', 'all'],
      ['--outputPath', output],
      // Otherwise React Native's own specs are written into node_modules.
      '--forceOutputPath',
    ].flat(),
    scratch,
  );
  // The script also succeeds when it has overlooked a library.
  return librarySpecs().flatMap(({name}) =>
    Object.entries(GENERATED)
      .filter(([, header]) => !existsSync(path.join(output, header(name))))
      .map(([platform]) => `${name} was not generated for ${platform}`),
  );
};
