import {writeFileSync} from 'node:fs';

import {OPENAPI} from './document.js';

writeFileSync('docs/openapi.json', `${JSON.stringify(OPENAPI, null, 2)}\n`);
