import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = path.join(ROOT, 'mobile');

const require = createRequire(path.join(MOBILE, 'package.json'));

export const packageFile = (name, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

export const readText = file => readFileSync(file, 'utf8');
export const readJson = file => JSON.parse(readText(file));
export const fromRoot = file => path.relative(ROOT, file).replaceAll('\\', '/');

/** The first group of each match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Runs a program in mobile/, with its temporary files in `scratch`. */
export const run = async (program, args, scratch) => {
  try {
    const {stdout} = await promisify(execFile)(program, args, {
      cwd: MOBILE,
      env: {...process.env, TMPDIR: scratch},
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}${error.stdout ?? ''}`);
  }
};

export const runReactNativeScript = (script, args, scratch) =>
  run(
    process.execPath,
    [packageFile('react-native', script), ...args],
    scratch,
  );
