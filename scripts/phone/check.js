// Checks what can be checked of the phone projects without their SDKs.
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {checkAutolinking} from './autolinking.js';
import {checkBundle} from './bundle.js';
import {checkCodegen} from './codegen.js';
import {checkGradlePaths} from './gradlePaths.js';
import {checkXcodePaths} from './xcodePaths.js';

// Each takes a temporary folder and gives its problems.
const CHECKS = {
  'Gradle paths': checkGradlePaths,
  'Xcode paths': checkXcodePaths,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle': scratch => checkBundle('android', scratch),
  'iOS bundle': scratch => checkBundle('ios', scratch),
};

const problemsOf = async check => {
  const scratch = mkdtempSync(path.join(os.tmpdir(), 'horse-trainer-phone-'));
  try {
    return await check(scratch);
  } catch (error) {
    return [error.message];
  } finally {
    rmSync(scratch, {recursive: true, force: true});
  }
};

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = await problemsOf(check);
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${name}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length) {
    process.exitCode = 1;
  }
}
