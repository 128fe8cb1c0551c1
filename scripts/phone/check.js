// Checks what can be checked of the phone projects without their SDKs.
// Arguments narrow it to the checks that have one of them in their names.
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {checkAutolinking} from './autolinking.js';
import {checkBundle} from './bundle.js';
import {checkCodegen} from './codegen.js';
import {checkGradlePaths} from './gradlePaths.js';
import {checkIosMinimum} from './iosMinimum.js';
import {checkIosScene} from './iosScene.js';
import {checkLibraryBehaviour} from './libraryBehaviour.js';
import {checkNitro} from './nitro.js';
import {checkPatches} from './patches.js';
import {checkRelayAddress} from './relayAddress.js';
import {checkVersions} from './versions.js';
import {checkXcodePaths} from './xcodePaths.js';

// Each takes a temporary folder and gives its problems.
const CHECKS = {
  'Gradle paths': checkGradlePaths,
  'Xcode paths': checkXcodePaths,
  Versions: checkVersions,
  'iOS minimum': checkIosMinimum,
  'iOS scene': checkIosScene,
  Patches: checkPatches,
  'Library behaviour': checkLibraryBehaviour,
  Nitro: checkNitro,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Relay address': checkRelayAddress,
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

const words = process.argv.slice(2);
const chosen = Object.entries(CHECKS).filter(
  ([name]) => words.length === 0 || words.some(word => name.includes(word)),
);
if (chosen.length === 0) {
  console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
  process.exitCode = 1;
}

for (const [name, check] of chosen) {
  const problems = await problemsOf(check);
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${name}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length) {
    process.exitCode = 1;
  }
}
