import fs from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';

import {call, chargeOf, packageOf} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn} from '../testing/standIn.js';

const relay = shareStandIn();
const CANNOT_STORE = {status: 503, json: {error: 'cannot_store'}};

const healthOnceItIs = async status => {
  for (;;) {
    const answer = await call(relay.url, 'GET /health');
    if (answer.status === status) {
      return answer;
    }
    await pause(100);
  }
};

test('/health fails while the accounts take no write, and recovers', async () => {
  const {db} = relay.relay;
  const body = relay.addStable().login('staff');
  db.exec('PRAGMA query_only = ON');
  expect(await healthOnceItIs(503)).toMatchObject(CANNOT_STORE);
  expect(await call(relay.url, 'POST /auth/login', {body})).toMatchObject(
    CANNOT_STORE,
  );
  db.exec('PRAGMA query_only = OFF');
  expect((await healthOnceItIs(200)).json).toEqual({status: 'ok'});
  expect(fs.readdirSync(relay.relay.mediaDir)).toEqual([]);
});

test.each(['stablesDir', 'mediaDir'])(
  '/health fails while %s takes no write',
  async folder => {
    fs.rmdirSync(relay.relay[folder]);
    expect(await healthOnceItIs(503)).toMatchObject(CANNOT_STORE);
    fs.mkdirSync(relay.relay[folder]);
  },
);

test('an export that does not fit is told so, and is taken once there is room', async () => {
  const stable = relay.addStable(smallStable());
  const request = {
    token: stable.session('staff').token,
    body: packageOf({charges: Array.from({length: 200}, () => chargeOf())}),
  };
  stable.db().exec('PRAGMA max_page_count = 1');
  expect(await call(relay.url, 'POST /export', request)).toMatchObject(
    CANNOT_STORE,
  );
  expect(stable.received('charges')).toEqual([]);
  stable.db().exec('PRAGMA max_page_count = 100000');
  await call(relay.url, 'POST /export', request);
  expect(stable.received('charges')).toHaveLength(200);
});
