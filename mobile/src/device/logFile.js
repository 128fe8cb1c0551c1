import {
  DocumentDirectoryPath,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';

const PATH = `${DocumentDirectoryPath}/failures.json`;

export const read = () => readFile(PATH, 'utf8');

export const write = text => writeFile(PATH, text, 'utf8');
