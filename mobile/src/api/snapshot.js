import {Failure} from '../failure.js';

const describe = ({headers}) => {
  if (!headers.etag || !/json/.test(headers['content-type'])) {
    throw new Failure('notRelay');
  }
  return {etag: headers.etag, modifiedAt: Date.parse(headers['last-modified'])};
};

export const headSnapshot = async request =>
  describe(await request({method: 'HEAD', url: '/snapshot'}));

/** Gives `{etag, text}`, or null if the relay's snapshot still has `heldEtag`. */
export const getSnapshot = async (request, {heldEtag, onProgress} = {}) => {
  const response = await request({
    url: '/snapshot',
    headers: heldEtag ? {'If-None-Match': heldEtag} : {},
    onProgress,
  });
  if (response.status !== 304) {
    return {etag: describe(response).etag, text: response.data};
  }
  if (!heldEtag) {
    throw new Failure('notRelay');
  }
  return null;
};
