import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

/** A Vite plugin that packs the large files once, so that the relay never has to. */
export const gzipAssets = {
  name: 'gzip-assets',
  writeBundle({dir}, bundle) {
    for (const {fileName, code, source} of Object.values(bundle)) {
      if (fileName.startsWith('assets/')) {
        writeFileSync(join(dir, `${fileName}.gz`), gzipSync(code ?? source));
      }
    }
  },
};
