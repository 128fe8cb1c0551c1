import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {requireBrowserApp} from './browserApp';
import {makeTempFolder} from '../testing/tempFolder';

test('a missing or unfinished build is named, with its remedy', () => {
  const folder = makeTempFolder();
  const check = () => requireBrowserApp(folder);
  expect(check).toThrow(`not been built in ${folder}. Run "npm run build"`);
  writeFileSync(join(folder, 'index.html'), '');
  expect(check).toThrow('not been built');
  writeFileSync(join(folder, 'sw.js'), '');
  expect(check).not.toThrow();
  rmSync(folder, {recursive: true});
});
