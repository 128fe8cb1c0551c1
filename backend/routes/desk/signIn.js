import {formView} from './fields.js';
import {cookieOptions} from './guards.js';
import {catchRefusal} from './pages.js';
import {
  endSession,
  findDeskUser,
  startDeskSession,
} from '../../services/sessions.js';

const SESSION_COOKIE = 'deskSession';
const SIGN_IN_PATH = '/desk/sign-in';

const FIELDS = [
  {name: 'serial', label: 'Serial number'},
  {name: 'username', label: 'Username', autocomplete: 'username'},
  {
    name: 'password',
    label: 'Password',
    type: 'password',
    autocomplete: 'current-password',
  },
].map(field => ({...field, isRequired: true}));

const tokenOf = request => request.cookies[SESSION_COOKIE] ?? '';

const showSignIn = (reply, typed, refusal) =>
  reply.code(refusal?.status ?? 200).page('signIn', {
    title: 'Sign in to the desk',
    ...formView(FIELDS, typed, refusal),
  });

export const signInRoutes = async (app, {relay: {db}}) => {
  app.get('/sign-in', (request, reply) => showSignIn(reply));

  app.post('/sign-in', async (request, reply) => {
    const {serial = '', username = '', password = ''} = request.body;
    const typed = {serial, username, password};
    const refusal = await catchRefusal(async () => {
      const token = await reply.tryLogin(typed, () =>
        startDeskSession(db, typed),
      );
      endSession(db, tokenOf(request));
      reply.setCookie(SESSION_COOKIE, token, cookieOptions(request));
    });
    return refusal ? showSignIn(reply, typed, refusal) : reply.goTo('/desk');
  });

  app.post('/sign-out', async (request, reply) => {
    endSession(db, tokenOf(request));
    return reply
      .clearCookie(SESSION_COOKIE, cookieOptions(request))
      .goTo(SIGN_IN_PATH, 'You have signed out.');
  });
};

/** Gives each request its `user`, as the app's calls have it, and the stable's `settings`. */
export const requireAdmin = (app, relay) => {
  app.decorateRequest('user', null);
  app.decorateRequest('settings', null);
  app.addHook('onRequest', async (request, reply) => {
    request.user = findDeskUser(relay.db, tokenOf(request));
    if (!request.user) {
      const notice =
        request.method === 'POST' &&
        'Your session had ended, so nothing was changed. Sign in and try again.';
      return reply.goTo(SIGN_IN_PATH, notice);
    }
    request.settings = await relay.run(request.user.serial, 'readSettings', {});
  });
};
