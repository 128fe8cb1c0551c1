import {formView} from './fields.js';
import {showCounted} from './format.js';
import {catchRefusal} from './pages.js';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {PROBLEM_MESSAGES} from '../../../contract/problems.js';
import * as accounts from '../../services/accounts.js';
import {Refusal, refuseProblems} from '../../services/refusal.js';

const PEOPLE_PATH = '/desk/people';
const ROLE_NAMES = {staff: 'Staff', admin: 'Admin'};

const PASSWORD_FIELDS = [
  {name: 'password', label: 'Password'},
  {name: 'repeated', label: 'Password again'},
].map(field => ({
  ...field,
  type: 'password',
  autocomplete: 'new-password',
  isRequired: true,
}));

const NEW_USER_FIELDS = [
  {
    name: 'username',
    label: 'Username',
    hint: `Up to ${TEXT_LIMITS.login.username} characters.`,
    isRequired: true,
  },
  {
    name: 'role',
    label: 'Role',
    hint: 'Staff never see a price, and cannot open the desk.',
    options: Object.entries(ROLE_NAMES).map(([value, label]) => ({
      value,
      label,
    })),
  },
  ...PASSWORD_FIELDS,
];

const readPassword = ({password = '', repeated = ''}) => {
  if (password !== repeated) {
    refuseProblems([
      {field: 'repeated', message: PROBLEM_MESSAGES.passwordsDiffer},
    ]);
  }
  return password;
};

export const peopleRoutes = async (app, {relay: {db}}) => {
  const listPeople = ({user}) =>
    accounts.listPeople(db, user.stableId).map(person => ({
      ...person,
      href: `${PEOPLE_PATH}/${encodeURIComponent(person.id)}`,
      roleName: ROLE_NAMES[person.role],
      signedInOn: person.phones
        ? showCounted(person.phones, 'phone')
        : 'No phone',
      isYou: person.id === user.id,
    }));

  const requirePerson = request => {
    const person = listPeople(request).find(({id}) => id === request.params.id);
    if (!person) {
      throw new Refusal(404, 'unknown_user', 'This stable has no such user.');
    }
    return person;
  };

  const showPeople = (request, reply, refusal) =>
    reply.code(refusal?.status ?? 200).page('people', {
      title: 'People',
      serial: request.user.serial,
      people: listPeople(request),
      ...formView(NEW_USER_FIELDS, request.body, refusal),
    });

  const showPerson = (request, reply, refusal) => {
    const person = requirePerson(request);
    return reply.code(refusal?.status ?? 200).page('person', {
      title: person.username,
      ...person,
      ...formView(PASSWORD_FIELDS, {}, refusal),
    });
  };

  app.get('/people', showPeople);
  app.get('/people/:id', showPerson);

  app.post('/people', async (request, reply) => {
    const {username = '', role} = request.body;
    const refusal = await catchRefusal(() =>
      accounts.addUser(db, {
        serial: request.user.serial,
        username,
        role,
        password: readPassword(request.body),
      }),
    );
    return refusal
      ? showPeople(request, reply, refusal)
      : reply.goTo(PEOPLE_PATH, `Added ${username} as ${ROLE_NAMES[role]}.`);
  });

  app.post('/people/:id/password', async (request, reply) => {
    const {username} = requirePerson(request);
    const refusal = await catchRefusal(() =>
      accounts.changePassword(db, {
        serial: request.user.serial,
        username,
        password: readPassword(request.body),
      }),
    );
    const notice = `Set the password of ${username}, who has to sign in again.`;
    return refusal
      ? showPerson(request, reply, refusal)
      : reply.goTo(PEOPLE_PATH, notice);
  });

  app.post('/people/:id/sign-out', async (request, reply) => {
    const {username} = requirePerson(request);
    accounts.signOutEverywhere(db, request.user.serial, username);
    return reply.goTo(PEOPLE_PATH, `Signed ${username} out everywhere.`);
  });

  app.get('/people/:id/remove', async (request, reply) => {
    const {username, href} = requirePerson(request);
    return reply.page('confirm', {
      title: `Remove ${username}?`,
      consequence:
        'They are signed out everywhere and cannot sign in again. What they have exported stays. Have them export first if their phone holds anything new.',
      action: `${href}/remove`,
      button: `Remove ${username}`,
      cancel: href,
    });
  });

  app.post('/people/:id/remove', async (request, reply) => {
    const {username} = requirePerson(request);
    accounts.removeStableUser(db, request.user.serial, username);
    return reply.goTo(PEOPLE_PATH, `Removed ${username}.`);
  });
};
