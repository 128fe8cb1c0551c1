import path from 'node:path';

import {
  MOBILE,
  ROOT,
  captures,
  readJson,
  readText,
  readXcodeProject,
  unmet,
} from './workspace.js';

export const checkVersions = () => {
  const {version} = readJson(path.join(ROOT, 'package.json'));
  const gradle = readText(path.join(MOBILE, 'android/app/build.gradle'));
  return unmet(
    Object.entries({
      'mobile/package.json': [
        readJson(path.join(MOBILE, 'package.json')).version,
      ],
      'build.gradle': captures(gradle, /versionName "(.*)"/g),
      'The Xcode project': captures(
        readXcodeProject(),
        /MARKETING_VERSION = (.*);/g,
      ),
    }).map(([place, found]) => [
      [...new Set(found)].join() === version,
      `${place} does not say ${version}`,
    ]),
  );
};
