import {signInAtDesk} from '../../testing/deskVisitor.js';
import {call} from '../../testing/http.js';
import {PASSWORD, shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();
let stable;
let desk;
beforeEach(async () => {
  stable = relay.addStable();
  desk = await signInAtDesk(relay.url, stable.login('admin'));
});

const twice = password => ({password, repeated: password});
const add = fields =>
  desk.post('/desk/people', {
    username: 'ann',
    role: 'staff',
    ...twice(PASSWORD),
    ...fields,
  });
const logIn = body => call(relay.url, 'POST /auth/login', {body});
const pathOf = ({userId}) => `/desk/people/${userId}`;

test('an added user can sign in to the app, and their name stays text', async () => {
  const {html, words} = await add({username: '<b>Ann'});
  expect(html).not.toContain('<b>');
  expect(words).toContain('Added <b>Ann as Staff.');
  expect((await logIn(stable.login('<b>ann'))).json.role).toBe('staff');
});

test.each([
  [{username: ' '}, 'username', 'This is required.'],
  [{username: 'x'.repeat(41)}, 'username', 'Use at most 40 characters.'],
  [{username: 'STAFF'}, 'username', 'already has a user'],
  [{role: 'owner'}, 'role', 'Choose Admin or Staff.'],
  [twice(''), 'password', 'This is required.'],
  [{repeated: 'other'}, 'repeated', 'The two passwords differ.'],
])('%j is refused beside its field', async (fields, field, fault) => {
  const {html} = await add(fields);
  expect(html).toMatch(
    new RegExp(`id="${field}-help"><span class="fault">[^<]*${fault}`),
  );
  expect(html).toContain(`value="${fields.username ?? 'ann'}"`);
});

test('two clicks add one user', async () => {
  const answers = await Promise.all([add(), add()]);
  expect(answers.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('a user is signed out, given a password and removed', async () => {
  const [session] = [stable.session('staff'), stable.session('staff')];
  const path = pathOf(session);
  expect((await desk.get('/desk/people')).words).toContain(
    'staff Staff 2 phones',
  );
  expect((await desk.post(`${path}/sign-out`)).words).toContain(
    'staff Staff No phone',
  );
  expect((await call(relay.url, 'GET /status', session)).status).toBe(401);

  const login = {...stable.login('staff'), password: 'new'};
  await desk.post(`${path}/password`, twice('new'));
  expect((await logIn(login)).status).toBe(200);
  await desk.post(`${path}/remove`);
  expect((await logIn(login)).status).toBe(401);
});

test('the last Admin stays, also when two remove each other at once', async () => {
  const own = pathOf(stable.session('admin'));
  expect(await desk.post(`${own}/remove`)).toMatchObject({
    status: 409,
    words: expect.stringContaining('admin is the last Admin'),
  });

  await add({role: 'admin'});
  const annsDesk = await signInAtDesk(relay.url, stable.login('ann'));
  const anns = pathOf((await logIn(stable.login('ann'))).json);
  await Promise.all([
    desk.post(`${anns}/remove`),
    annsDesk.post(`${own}/remove`),
  ]);
  const logins = await Promise.all(
    ['admin', 'ann'].map(name => logIn(stable.login(name))),
  );
  expect(logins.map(({status}) => status).sort()).toEqual([200, 401]);
});
