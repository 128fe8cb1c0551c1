import {request} from 'node:http';
import {text} from 'node:stream/consumers';

/**
 * Sends `bytes` as the start of a body of `length`, and then nothing more. `answer` is
 * `{status, text}`, or empty if the connection ended without one.
 */
export const stallBody = (
  url,
  route,
  {token, headers, bytes, length = bytes.length + 1},
) => {
  const [method, path] = route.split(' ');
  const call = request(url + path, {
    method,
    agent: false,
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      'Content-Type': 'application/json',
      'Content-Length': length,
      ...headers,
    },
  });
  const answer = new Promise(resolve =>
    call
      .on('response', async response =>
        resolve({status: response.statusCode, text: await text(response)}),
      )
      .on('error', () => resolve({})),
  );
  return {
    sent: Promise.race([answer, new Promise(done => call.write(bytes, done))]),
    answer,
    write: more => call.write(more),
    hangUp: () => call.destroy(),
  };
};
