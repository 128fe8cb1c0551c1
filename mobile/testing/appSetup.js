import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import {removePhoneStorage} from './hardware/fs';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../src/config', () => ({__esModule: true, RELAY_URL: undefined}));

// A phone's FormData uploads a file by its address, and Node's needs the bytes.
global.FormData = class extends FormData {
  append(field, part) {
    const bytes = readFileSync(fileURLToPath(part.uri));
    super.append(field, new Blob([bytes], {type: part.type}), part.name);
  }
};

afterAll(removePhoneStorage);

// The app runs on real timers, SQLite and sockets, so updates come at any time,
// not only inside act(). Tests wait for what a user would see instead.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// React reports real faults, such as a repeated key, only through this.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
});
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
