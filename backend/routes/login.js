import {loginRequest} from '../../contract/api.js';
import {parseRequest} from '../services/refusal.js';
import {logIn} from '../services/sessions.js';

export const loginRoutes = async (app, {relay}) => {
  app.post('/auth/login', async (request, reply) => {
    const credentials = parseRequest(loginRequest, request.body);
    return reply.tryLogin(credentials, () => logIn(relay.db, credentials));
  });
};
