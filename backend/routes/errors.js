import {Refusal} from '../services/refusal.js';

const STORAGE_CODES =
  /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|SQLITE_(FULL|IOERR|READONLY|CANTOPEN))/;

export const cannotStore = cause =>
  Object.assign(
    new Refusal(
      503,
      'cannot_store',
      'The relay cannot write to its disk, which may be full. Tell whoever runs it, and try again later.',
    ),
    {cause},
  );

const asRefusal = (error, request) => {
  if (error instanceof Refusal) {
    return error;
  }
  if (STORAGE_CODES.test(error.code)) {
    return cannotStore(error);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    const message = request.url.startsWith('/desk')
      ? 'The desk takes only its own forms.'
      : 'Send the body with Content-Type: application/json.';
    return new Refusal(415, 'malformed', message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'malformed', error.message);
  }
  return new Refusal(500, 'internal', 'The relay failed. Try again later.');
};

const sendJson = (reply, {body}) => reply.type('application/json').send(body);

/** Turns every failure into a refusal, sent by default as `{error, message, problems?}`. */
export const answerErrors = (app, send = sendJson) => {
  app.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, request);
    if (refusal.status >= 500) {
      request.log.error({err: error.cause ?? error}, refusal.message);
    }
    return send(reply.code(refusal.status), refusal);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
};
