import {readFileSync} from 'node:fs';

import {OPENAPI} from './document.js';
import {call} from '../../backend/testing/http.js';
import {shareStandIn} from '../../backend/testing/standIn.js';

const relay = shareStandIn();

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json'))).toEqual(OPENAPI);
});

test('it carries the entry limits', () => {
  const {horses, charges} = OPENAPI.components.schemas.Package.properties;
  expect(horses.items.properties.name.maxLength).toBe(40);
  expect(charges.items.properties.quantity).toMatchObject({
    exclusiveMinimum: 0,
    maximum: 9999,
  });
});

test('each call that it says needs a bearer gets 401 without one', async () => {
  for (const [path, operations] of Object.entries(OPENAPI.paths)) {
    for (const [method, {security}] of Object.entries(operations)) {
      const {status} = await call(relay.url, `${method.toUpperCase()} ${path}`);
      expect([path, status === 401]).toEqual([path, security.length > 0]);
    }
  }
});
