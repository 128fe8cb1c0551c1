import {inMegabytes} from '../../contract/limits.js';
import {Refusal} from '../services/refusal.js';

const asRefusal = (error, request) => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = inMegabytes(request.routeOptions.bodyLimit);
    const message = `The body is over this call’s limit of ${megabytes} MB.`;
    return new Refusal(413, 'too_large', message);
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
