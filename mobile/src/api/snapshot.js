import {Failure} from '../failure.js';

/** Gives, as JSON text, the changes since a version or else the whole snapshot. */
export const getSnapshot = async (request, {since, mark, onProgress}) => {
  const {headers, data} = await request({
    url: '/snapshot',
    params: {since, mark},
    onProgress,
  });
  if (!headers.etag || !/json/.test(headers['content-type'])) {
    throw new Failure('notRelay');
  }
  return data;
};
