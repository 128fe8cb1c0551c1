import {connection} from './testing/hardware/androidNetworking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  require('./testing/hardware/androidNetworking'),
);
// axios looks for this as it loads.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const {createRelayClient} = require('./src/api/client');

const STALL_MS = 2000;
const request = createRelayClient({url: 'http://127.0.0.1', stallMs: STALL_MS});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startDownload = async () => {
  const sizes = [];
  const outcome = request({
    url: '/snapshot',
    adapter: 'xhr',
    onProgress: ({bytes}) => sizes.push(bytes),
  }).then(
    ({data}) => data,
    ({code}) => code,
  );
  await jest.advanceTimersByTimeAsync(0);
  return {sizes, outcome};
};

test('a slow download shows its progress, and outlasts the stall limit', async () => {
  const {sizes, outcome} = await startDownload();
  connection.answer(200, {});
  for (const pieces of [['ab'], ['cd', 'ef'], ['gh']]) {
    pieces.forEach(connection.deliver);
    await jest.advanceTimersByTimeAsync(STALL_MS * 0.75);
  }
  connection.end();
  expect(await outcome).toBe('abcdefgh');
  expect(sizes).toEqual([2, 4, 6, 8]);
});

test.each([
  ['midway', ['{"horses": [']],
  ['after its headers', []],
])('an answer that breaks off %s was cut short', async (_, pieces) => {
  const {outcome} = await startDownload();
  connection.answer(200, {});
  pieces.forEach(connection.deliver);
  connection.end('unexpected end of stream');
  expect(await outcome).toBe('cutShort');
});

test('no answer at all is no connection', async () => {
  const {outcome} = await startDownload();
  connection.end('Unable to resolve host');
  expect(await outcome).toBe('offline');
});
