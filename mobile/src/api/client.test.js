import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {createTestPhone, failureOf} from '../../testing/testPhone';
import {sessionOf} from '../services/runtime';

const relay = shareStandIn();
let stable;
let device;
beforeEach(() => {
  stable = relay.addStable(smallStable());
  device = createTestPhone(relay.url);
  device.become(stable.session('admin'));
});

const SNAPSHOT = 'GET /snapshot';
const jsonPage = error => JSON.stringify({error, message: 'Blocked'});

test('the signal decides a call, not the connection flag', async () => {
  Object.assign(device, {isOnline: false, connectionFlag: true});
  expect(await failureOf(device.import())).toBe('offline');
  expect(relay.requestsTo(SNAPSHOT)).toEqual([]);
  Object.assign(device, {isOnline: true, connectionFlag: false});
  expect(await failureOf(device.import())).toBe('no failure');
});

test.each([
  ...[302, 400, 401, 403, 404, 408, 429, 451].map(filter => [
    {filter},
    'notRelay',
  ]),
  [{filter: 401, page: jsonPage('login_required')}, 'notRelay'],
  [{filter: 403, page: jsonPage('Forbidden')}, 'notRelay'],
  [{filter: 502}, 'relayDown'],
  [403, 'refused'],
  [429, 'throttled'],
])('%j is %s, and the session lasts', async (fault, code) => {
  relay.failNext(SNAPSHOT, fault);
  expect(await failureOf(device.import())).toBe(code);
  expect(sessionOf(device.runtime)).not.toBeNull();
});

test('the relay’s refusal comes with its status and body', async () => {
  await expect(device.runtime.request({url: '/nowhere'})).rejects.toMatchObject(
    {
      code: 'refused',
      status: 404,
      refusal: {error: 'not_found'},
    },
  );
});
