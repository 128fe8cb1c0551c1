import {followOwners, tickOnly} from './recipients';

const ann = {id: 'ann', addresses: ['ann@example.com', 'yard@example.com']};
const bob = {id: 'bob', addresses: ['bob@example.com']};
const cat = {id: 'cat', addresses: ['cat@example.com']};

test('a new owner is ticked, a former one goes, and an unticked address stays out', () => {
  const note = tickOnly([ann, bob], ['ann@example.com', 'bob@example.com']);
  expect(followOwners([ann, cat], note)).toMatchObject({
    recipients: ['ann@example.com', 'cat@example.com'],
    recipientChange: {added: ['cat@example.com'], removed: ['bob@example.com']},
  });
});

test('an address in other capitals is no change', () => {
  const note = tickOnly([bob], bob.addresses);
  const owners = [{...bob, addresses: ['Bob@example.com']}];
  expect(followOwners(owners, note).recipientChange).toBeNull();
});

test('a draft of the first release keeps its choice, unless the horse has changed hands', () => {
  const note = {recipients: bob.addresses, unticked: null};
  expect(followOwners([ann, bob], note).recipients).toEqual(bob.addresses);
  expect(followOwners([cat], note).recipients).toEqual(cat.addresses);
});
