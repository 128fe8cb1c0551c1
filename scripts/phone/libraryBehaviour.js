import {packageFile, readText, unmet} from './workspace.js';

// What the app counts on in native code, and an upgrade could take away unnoticed.
const RELIED_ON = [
  {
    library: 'react-native-nitro-sound',
    file: 'ios/Sound.swift',
    code: /validSampleRate\(audioSets.+validChannelCount\(audioSets.+validBitRate\(audioSets/s,
    does: 'drops the settings that an iOS release build misreads',
  },
  {
    library: '@op-engineering/op-sqlite',
    file: 'ios/OPSQLite.mm',
    code: /NSLibraryDirectory, NSUserDomainMask, true\);\s+documentPath =/,
    does: 'keeps databases in Library, which the app takes out of backups',
  },
  {
    library: '@dr.pogodin/react-native-fs',
    file: 'ios/ReactNativeFs.mm',
    code: /forKey: ?NSURLIsExcludedFromBackupKey/,
    does: 'can take a folder out of backups',
  },
];

export const checkLibraryBehaviour = () =>
  unmet(
    RELIED_ON.map(({library, file, code, does}) => [
      code.test(readText(packageFile(library, file))),
      `Read ${library}'s ${file} to see whether it still ${does}`,
    ]),
  );
