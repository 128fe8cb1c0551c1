import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {ROOT, fromRoot, readJson, runReactNativeScript} from './workspace.js';

// react-native-nitro-sound depends on this but never imports it.
const UNUSED = ['@react-native-community/slider'];

const packageName = folder => folder.split('node_modules/').at(-1);

const hasNativeCode = folder => {
  const location = path.join(ROOT, folder);
  return (
    existsSync(path.join(location, 'android')) &&
    readdirSync(location).some(file => file.endsWith('.podspec'))
  );
};

// The lock file also lists nested copies, which bundle without being linked.
const installedNativeLibraries = () =>
  Object.keys(readJson(path.join(ROOT, 'package-lock.json')).packages)
    .filter(folder => folder.includes('node_modules/'))
    .filter(folder => !UNUSED.includes(packageName(folder)))
    .filter(hasNativeCode);

const linkProblems = (folder, linked) => {
  if (!linked) {
    return [`${folder} is not linked: list it in mobile/package.json`];
  }
  if (fromRoot(linked.root) !== folder) {
    return [`${folder} is a second copy: run npm dedupe`];
  }
  return ['android', 'ios']
    .filter(platform => !linked.platforms[platform])
    .map(platform => `${folder} is not linked for ${platform}`);
};

export const checkAutolinking = async scratch => {
  const {dependencies} = JSON.parse(
    await runReactNativeScript('cli.js', ['config'], scratch),
  );
  return installedNativeLibraries().flatMap(folder =>
    linkProblems(folder, dependencies[packageName(folder)]),
  );
};
