import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = path.join(ROOT, 'mobile');
export const IOS = path.join(MOBILE, 'ios');

// npm hoists the app's packages to the root.
export const libraryFolder = name => path.join(ROOT, 'node_modules', name);
export const packageFile = (name, file) => path.join(libraryFolder(name), file);

export const readText = file => readFileSync(file, 'utf8');
export const readJson = file => JSON.parse(readText(file));
export const libraryNames = () =>
  Object.keys(readJson(path.join(MOBILE, 'package.json')).dependencies);
export const readXcodeProject = () =>
  readText(path.join(IOS, 'HorseTrainer.xcodeproj/project.pbxproj'));
export const readInfoPlist = () =>
  readText(path.join(IOS, 'HorseTrainer/Info.plist'));
export const fromRoot = file => path.relative(ROOT, file).replaceAll('\\', '/');

/** The first group of each match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** The words of each `[isMet, words]` that is not met. */
export const unmet = requirements =>
  requirements.filter(([isMet]) => !isMet).map(([, words]) => words);

/** Runs a program in mobile/, with its temporary files in `scratch`. */
export const run = async (program, args, scratch, settings) => {
  try {
    const {stdout} = await promisify(execFile)(program, args, {
      cwd: MOBILE,
      env: {...process.env, TMPDIR: scratch, ...settings},
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}${error.stdout ?? ''}`);
  }
};

export const runReactNativeScript = (script, args, scratch, settings) =>
  run(
    process.execPath,
    [packageFile('react-native', script), ...args],
    scratch,
    settings,
  );
