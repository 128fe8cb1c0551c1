import {readdirSync} from 'node:fs';
import path from 'node:path';

import {MOBILE, ROOT, readText} from './workspace.js';

const PATCHES = path.join(MOBILE, 'patches');

const patchedText = hunk =>
  hunk
    .split('\n')
    .filter(line => /^[ +]/.test(line))
    .map(line => line.slice(1))
    .join('\n');

const unpatchedFiles = patch =>
  patch
    .split(/^\+\+\+ b\//m)
    .slice(1)
    .map(section => section.split(/\n@@.*/))
    .filter(([file, ...hunks]) => {
      const installed = readText(path.join(ROOT, file));
      return !hunks.every(hunk => installed.includes(patchedText(hunk)));
    })
    .map(([file]) => file);

export const checkPatches = () =>
  readdirSync(PATCHES)
    .flatMap(name => unpatchedFiles(readText(path.join(PATCHES, name))))
    .map(
      file => `${file} is not patched: npm run postinstall --workspace mobile`,
    );
