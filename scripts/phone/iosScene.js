import path from 'node:path';

import {
  IOS,
  MOBILE,
  captures,
  readInfoPlist,
  readJson,
  readText,
  readXcodeProject,
  unmet,
} from './workspace.js';

const DELEGATE =
  /<key>UIApplicationSceneManifest<.+<key>UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</gs;

// iOS 27 ends an app that has no scene as it launches.
export const checkIosScene = () => {
  const [delegate] = captures(readInfoPlist(), DELEGATE);
  if (!delegate) {
    return ['Info.plist names no scene delegate'];
  }
  const file = `${delegate}.swift`;
  const source = readText(path.join(IOS, 'HorseTrainer', file));
  const {name} = readJson(path.join(MOBILE, 'app.json'));
  return unmet([
    [
      readXcodeProject().includes(`/* ${file} in Sources */,`),
      `The Xcode project does not compile ${file}`,
    ],
    [
      new RegExp(`class ${delegate}:.*\\bUIWindowSceneDelegate\\b`).test(
        source,
      ),
      `${delegate} is not a UIWindowSceneDelegate`,
    ],
    [
      source.includes(`withModuleName: "${name}"`),
      `${delegate} does not start ${name}`,
    ],
  ]);
};
