import {bearerOf, requireToken} from './bearer.js';
import {loginRequest, passwordRequest} from '../../contract/api.js';
import {parseRequest} from '../services/refusal.js';
import {changeOwnPassword, logIn} from '../services/sessions.js';

const passwordRoutes = async (app, {relay: {db}}) => {
  requireToken(app, db);
  app.post('/auth/password', async (request, reply) => {
    const passwords = parseRequest(passwordRequest, request.body);
    await reply.tryLogin(request.user, () =>
      changeOwnPassword(db, bearerOf(request), passwords),
    );
    return {userId: request.user.id};
  });
};

export const loginRoutes = async (app, {relay}) => {
  app.post('/auth/login', async (request, reply) => {
    const credentials = parseRequest(loginRequest, request.body);
    return reply.tryLogin(credentials, () => logIn(relay.db, credentials));
  });
  app.register(passwordRoutes, {relay});
};
