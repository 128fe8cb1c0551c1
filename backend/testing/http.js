import {randomUUID} from 'node:crypto';

export {jpegBytes, m4aBytes, mp4Bytes} from './mediaBytes.js';

/** Calls a relay as any client would. `route` is, say, 'POST /export'. */
export const call = async (url, route, {token, body, headers} = {}) => {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const isRaw = isForm || typeof body === 'string';
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(body && !isForm && {'Content-Type': 'application/json'}),
      ...headers,
    },
    body: isRaw ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text && /json/.test(response.headers.get('content-type'));
  return {
    status: response.status,
    headers: response.headers,
    text,
    json: isJson ? JSON.parse(text) : undefined,
  };
};

export const packageOf = lists => ({
  packageId: randomUUID(),
  horses: [],
  owners: [],
  charges: [],
  notes: [],
  ...lists,
});

export const chargeOf = details => ({
  id: randomUUID(),
  horseId: 'amber',
  itemCode: 'WORM',
  date: '2027-01-01',
  quantity: 2,
  description: 'Wormer',
  ...details,
});

export const uploadOf = (bytes, type = 'application/octet-stream') => {
  const form = new FormData();
  form.append('file', new Blob([bytes], {type}), 'upload');
  return form;
};
