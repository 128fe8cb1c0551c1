import {readFileSync, writeFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

/** A fixture is a database as a release wrote it. It is never made again. */
export const unpackFixture = (fixture, file) =>
  writeFileSync(file, gunzipSync(readFileSync(fixture)));
