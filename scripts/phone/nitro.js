import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {captures, libraryFolder, libraryNames, readText} from './workspace.js';

const NITRO = 'react-native-nitro-modules';
const HEADER = /<NitroModules\/(\w[\w+]*\.hpp)>/g;
const KOTLIN_CLASS = /import com\.margelo\.nitro\.(?:core\.)?([A-Z]\w+)/g;

const filesIn = folder =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

const partsOfNitro = () =>
  filesIn(libraryFolder(NITRO)).flatMap(file =>
    file.endsWith('.kt')
      ? captures(readText(file), /\bclass (\w+)/g)
      : path.basename(file),
  );

const partsNamedIn = code => [
  ...captures(code, HEADER),
  ...captures(code, KOTLIN_CLASS),
];

// Each library ships code that its own version of Nitro generated, and they share one.
export const checkNitro = () => {
  const present = partsOfNitro();
  return libraryNames().flatMap(library => {
    const generated = path.join(libraryFolder(library), 'nitrogen/generated');
    const code = existsSync(generated) ? filesIn(generated).map(readText) : [];
    return [...new Set(code.flatMap(partsNamedIn))]
      .filter(name => !present.includes(name))
      .map(name => `${library} needs ${name}, which ${NITRO} lacks`);
  });
};
