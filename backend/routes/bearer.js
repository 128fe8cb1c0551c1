import {authenticateUser} from '../services/sessions.js';

export const bearerOf = request =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Gives each request its `user`, whose token is checked before a body is read. */
export const requireToken = (app, db) => {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async request => {
    request.user = authenticateUser(db, bearerOf(request));
  });
};
