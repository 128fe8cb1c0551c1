import {formView} from './fields.js';
import {catchRefusal} from './pages.js';
import {SHEETS} from '../../services/desk/sheets/lists.js';

const FIELDS = [
  {
    name: 'code',
    isRequired: true,
    hint: 'Short, such as TRAIN. It cannot be changed later.',
  },
  {name: 'description', isRequired: true},
  {
    name: 'defaultRate',
    inputmode: 'decimal',
    hint: 'For new charges. Without one, charges are held back until it has one.',
  },
  {name: 'accountCode', hint: 'Leave it empty to use the stable’s.'},
  {
    name: 'taxType',
    hint: 'As your accounting program spells it. Leave it empty to use the stable’s.',
  },
  {
    name: 'status',
    hint: 'Phones do not offer a retired item. Its charges are still billed.',
    options: [
      {value: 'active', label: 'Active'},
      {value: 'retired', label: 'Retired'},
    ],
  },
].map(field => ({...field, label: SHEETS.items.columns[field.name].label}));

export const itemPath = code =>
  `/desk/lists/items/edit?${new URLSearchParams({code})}`;

const showForm = (reply, code, values, refusal) =>
  reply.page('item', {
    title: code === undefined ? 'Add item' : `Edit item ${code}`,
    ...formView(code === undefined ? FIELDS : FIELDS.slice(1), values, refusal),
  });

export const itemRoutes = async (app, {relay}) => {
  const save = async ({user, body}, reply, code) => {
    let saved;
    const refusal = await catchRefusal(async () => {
      saved = await relay.run(user.serial, 'saveItem', {code, typed: body});
    });
    return refusal
      ? showForm(reply.code(refusal.status), code, body, refusal)
      : reply.goTo('/desk/lists/items', `Saved item ${saved.slice(0, 60)}.`);
  };

  app.get('/lists/items/add', (request, reply) => showForm(reply));
  app.post('/lists/items/add', (request, reply) => save(request, reply));
  app.get('/lists/items/edit', async ({user, query: {code = ''}}, reply) =>
    showForm(reply, code, await relay.run(user.serial, 'findItem', {code})),
  );
  app.post('/lists/items/edit', (request, reply) =>
    save(request, reply, request.query.code ?? ''),
  );
};
