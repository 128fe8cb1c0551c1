import {existsSync} from 'node:fs';
import path from 'node:path';

import {MOBILE, captures, fromRoot, readText} from './workspace.js';

const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
const NAMED_PATH = /\b(?:file|includeBuild)\(["']([^"']+)["']\)/g;

export const checkGradlePaths = () =>
  GRADLE_FILES.map(name => path.join(MOBILE, 'android', name)).flatMap(file =>
    captures(readText(file), NAMED_PATH)
      .filter(named => !existsSync(path.resolve(path.dirname(file), named)))
      .map(named => `${fromRoot(file)} names ${named}, which does not exist`),
  );
