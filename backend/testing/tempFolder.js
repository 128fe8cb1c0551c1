import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export const makeTempFolder = () =>
  mkdtempSync(join(tmpdir(), 'horse-trainer-'));
