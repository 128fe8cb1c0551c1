import {zipSync} from 'fflate';

/** The same files always give the same bytes. A zip holds local times, so this one is local too. */
export const zipFiles = files =>
  zipSync(Object.fromEntries(files.map(({name, bytes}) => [name, bytes])), {
    level: 1,
    mtime: new Date(2000, 0, 1, 12),
  });
