import path from 'node:path';

import {buildBundle} from './metro.js';

const FIRST = 'https://first.example.org';
const SECOND = 'https://second.example.org';

// They share Metro's cache, so each also shows that the last left nothing there.
const BUILDS = [
  {relayUrl: FIRST, gives: `"${FIRST}"`},
  {relayUrl: SECOND, gives: `"${SECOND}"`},
  {gives: "A release build needs the relay's address"},
  {relayUrl: 'http://first.example.org', gives: 'must start with https://'},
  {relayUrl: 'first.example.org', gives: 'must be a plain address'},
  {isDebug: true, gives: 'CONFIGURED_RELAY_URL = ""'},
];

export const checkRelayAddress = async scratch => {
  const file = path.join(scratch, 'address.js');
  const problems = [];
  for (const {gives, ...build} of BUILDS) {
    const outcome = await buildBundle(
      {...build, file, entry: 'src/configuredRelay.js'},
      scratch,
    ).catch(error => error.message);
    if (!outcome.includes(gives)) {
      problems.push(`Building ${JSON.stringify(build)} did not give: ${gives}`);
    }
  }
  return problems;
};
