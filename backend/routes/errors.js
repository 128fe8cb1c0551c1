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
    const message = 'Send the body with Content-Type: application/json.';
    return new Refusal(415, 'malformed', message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'malformed', error.message);
  }
  return new Refusal(500, 'internal', 'The relay failed. Try again later.');
};

/** Gives every failure the shape `{error, message, problems?}`. */
export const answerErrors = app => {
  app.setErrorHandler((error, request, reply) => {
    const {status, body} = asRefusal(error, request);
    if (status >= 500) {
      request.log.error({err: error.cause ?? error}, body.message);
    }
    return reply.code(status).type('application/json').send(body);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
};
