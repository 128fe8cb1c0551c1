import {existsSync} from 'node:fs';
import path from 'node:path';

import {
  IOS,
  ROOT,
  captures,
  readInfoPlist,
  readXcodeProject,
} from './workspace.js';

const ICON_FONTS = path.join(
  ROOT,
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
);

// The project's groups have no folders, so these paths all start at ios/.
const SOURCE_FILE =
  /isa = PBXFileReference;.* path = "?([^";]+)"?; sourceTree = (?:"<group>"|SOURCE_ROOT)/g;
const isMadeByCocoaPods = file => file.startsWith('Target Support Files/');

const missingFiles = project =>
  [
    ...captures(project, SOURCE_FILE),
    ...captures(project, /INFOPLIST_FILE = "?([^";]+)/g),
  ]
    .filter(file => !isMadeByCocoaPods(file))
    .filter(file => !existsSync(path.join(IOS, file)))
    .map(file => `The Xcode project names ${file}, which does not exist`);

const missingFonts = (project, infoPlist) =>
  captures(infoPlist, /<string>(.+\.ttf)<\/string>/g)
    .filter(font => !project.includes(`/* ${font} in Resources */,`))
    .filter(font => !existsSync(path.join(ICON_FONTS, font)))
    .map(font => `Info.plist names ${font}, which is not copied into the app`);

export const checkXcodePaths = () => {
  const project = readXcodeProject();
  return [...missingFiles(project), ...missingFonts(project, readInfoPlist())];
};
