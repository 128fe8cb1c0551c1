import path from 'node:path';

import {
  IOS,
  captures,
  packageFile,
  readText,
  readXcodeProject,
  unmet,
} from './workspace.js';

const podScript = name =>
  readText(packageFile('react-native', `scripts/${name}.rb`));

// Xcode 27 refuses the iOS 9 that some pods declare for their resource bundles.
export const checkIosMinimum = () => {
  const [minimum] = captures(
    podScript('cocoapods/helpers'),
    /def self\.min_ios_version_supported\s+return '(.+)'/g,
  );
  const [raising = ''] = captures(
    podScript('cocoapods/utils'),
    /def self\.updateOSDeploymentTarget\b(.+?)\bdef /gs,
  );
  const versions = captures(
    readXcodeProject(),
    /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g,
  );
  return unmet([
    [
      /^\s*react_native_post_install\(/m.test(
        readText(path.join(IOS, 'Podfile')),
      ),
      'The Podfile does not call react_native_post_install',
    ],
    [
      podScript('react_native_pods').includes('.updateOSDeploymentTarget(') &&
        raising.includes('resource_bundle_targets'),
      'React Native no longer raises pods and their resource bundles to its minimum iOS: do that in the Podfile',
    ],
    [
      versions.length > 0 && versions.every(version => version === minimum),
      `The pods are raised to iOS ${minimum}, but the app asks for ${versions.join(
        ', ',
      )}`,
    ],
  ]);
};
