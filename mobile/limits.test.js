import {fireEvent} from '@testing-library/react-native';

import {call, chargeOf, packageOf} from '../backend/testing/http';
import {LONG_OWNER_NAME, smallStable} from '../backend/testing/smallStable';
import {findEntryProblems} from '../contract/entries';
import {TEXT_LIMITS} from '../contract/limits';
import {
  field,
  fill,
  isShown,
  runExport,
  sees,
  shareApp,
  tap,
  visit,
} from './testing/appUser';

const app = shareApp();

// Written out, so that a change to the contract's numbers fails here.
const FORMS = {
  login: {fields: {serial: ['Serial number', 20], username: ['Username', 40]}},
  horse: {
    path: ['Horses', 'Add horse'],
    record: {id: 'h', name: 'A', status: 'active'},
    fields: {
      name: ['Name', 40],
      colour: ['Colour', 20],
      sire: ['Sire', 40],
      dam: ['Dam', 40],
      location: ['Stable location', 40],
    },
  },
  owner: {
    path: ['Owners', 'Add owner', 'Add e-mail for notes'],
    record: {id: 'o', name: 'A'},
    fields: {
      name: ['Name', 60],
      phone: ['Phone', 20],
      email: ['E-mail', 80],
      noteEmails: ['E-mail for notes 1', 80],
      address1: ['Address line 1', 60],
      address2: ['Address line 2', 60],
    },
  },
  charge: {
    path: ['Charges', 'Add charge'],
    record: chargeOf(),
    fields: {description: ['Description', 100]},
  },
  note: {
    path: ['Notes', 'New note'],
    record: {
      id: 'n',
      horseId: 'amber',
      subject: 'A',
      recipients: ['a@example.com'],
    },
    fields: {subject: ['Subject', 80], body: ['Message', 2000]},
  },
};

// A horse is two UTF-16 units, so counting those would show.
const textOf = (name, length) => {
  if (/email/i.test(name)) {
    return '@example.com'.padStart(length, 'a');
  }
  return (name === 'serial' ? 'a' : '🐎').repeat(length);
};

const askRelay = async (kind, values) => {
  if (kind === 'login') {
    const body = {...app.stable.login('nobody'), ...values};
    return call(app.relay.url, 'POST /auth/login', {body});
  }
  const body = packageOf({[`${kind}s`]: [{...FORMS[kind].record, ...values}]});
  return call(app.relay.url, 'POST /export', {
    ...app.stable.session('admin'),
    body,
  });
};

test.each(Object.keys(TEXT_LIMITS))(
  'each %s limit holds in the field, the schema and the relay',
  async kind => {
    const {path, fields, record} = FORMS[kind];
    expect(Object.keys(fields)).toEqual(Object.keys(TEXT_LIMITS[kind]));
    if (path) {
      await app.start('admin');
      await visit(...path);
    } else {
      app.install();
    }

    for (const [name, [label, limit]] of Object.entries(fields)) {
      for (const length of [limit - 1, limit, limit + 1]) {
        const text = textOf(name, length);
        const values = {[name]: name === 'noteEmails' ? [text] : text};
        const problems =
          length > limit ? [{field: name, code: 'tooLong', limit}] : [];

        await fill({[label]: ''});
        await fill({[label]: text});
        expect(await field(label)).toHaveDisplayValue(
          [...text].slice(0, limit).join(''),
        );
        await sees(`${Math.min(length, limit)} / ${limit}`);
        expect(
          isShown(`Pasted text was shortened to ${limit} characters`),
        ).toBe(length > limit);
        await fill({[label]: ''});

        expect(findEntryProblems(kind, values, [name])).toMatchObject(problems);

        const {status, json} = await askRelay(kind, values);
        expect(status === 422).toBe(length > limit);
        expect(json.problems ?? []).toMatchObject(
          problems.map(found => ({...found, ...(record && {id: record.id})})),
        );
      }
    }
  },
);

test.each([
  ['quantity', 'Quantity', [0.001, 9998.999, 9999], [0, 9999.001, 1.0001]],
  ['rate', 'Rate', [0, 999998.9999, 999999], [-0.0001, 999999.0001, 1.00001]],
])(
  'the %s limits hold in the field, the schema and the relay',
  async (name, label, allowed, refused) => {
    await app.start('admin');
    await visit('Charges', 'Add charge');
    for (const value of [...allowed, ...refused]) {
      const isRefused = refused.includes(value);
      await fill({[label]: String(value)});
      expect(await field(label)).toHaveDisplayValue(String(value));
      expect((await field(label)).props['aria-invalid']).toBe(isRefused);
      expect(findEntryProblems('charge', {[name]: value}, [name])).toHaveLength(
        Number(isRefused),
      );
      expect((await askRelay('charge', {[name]: value})).status).toBe(
        isRefused ? 422 : 200,
      );
    }
  },
);

test('the share and foal year limits hold in the field and the relay', async () => {
  await app.start('admin');
  await visit('Horses', /Amber Meridian/, 'Edit');
  const shares = first => ({
    ownerships: [
      {ownerId: 'lark', sharePercent: first},
      {ownerId: 'oak', sharePercent: Number((100 - first).toFixed(5))},
    ].filter(share => share.sharePercent > 0),
  });
  const cases = [
    ...[99.9999, 100, 100.0001, 50.00001].map((value, at) => [
      'Share of Larkfield Racing',
      value,
      shares(value),
      at > 1,
    ]),
    ...[2024, 202].map((foalYear, at) => [
      'Foal year',
      foalYear,
      {foalYear},
      at > 0,
    ]),
  ];
  for (const [label, value, values, isRefused] of cases) {
    await fill({[label]: String(value)});
    expect((await field(label)).props['aria-invalid']).toBe(isRefused);
    expect((await askRelay('horse', values)).status).toBe(
      isRefused ? 422 : 200,
    );
  }
});

test('a foal year stops at four digits, and the relay refuses five', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse');
  await fill({'Foal year': ' 2024 '});
  await fill({'Foal year': '20245'});
  expect(await field('Foal year')).toHaveDisplayValue('2024');
  await sees('Limit of four digits reached');
  expect((await askRelay('horse', {foalYear: 20245})).status).toBe(422);
});

test('a number is explained, never cut', async () => {
  await app.start('admin');
  await visit('Charges', 'Add charge');
  await fill({Rate: '1,250'});
  await sees('“1,250” is ambiguous. Type 1250 or 1.250 instead.');
  await fill({Quantity: '1'.repeat(2 ** 20)});
  await sees('That is too long for a number');
  expect(await field('Quantity')).toHaveDisplayValue('1');
});

test('the counter shows from 80% on, and always for a note’s body', async () => {
  await app.start('staff');
  await visit('Notes', 'New note');
  await sees('0 / 2000');
  await fill({Subject: 'a'.repeat(63), Message: 'two\r\nlines'});
  expect(isShown('63 / 80')).toBe(false);
  expect(await field('Message')).toHaveDisplayValue('two\nlines');
  await fill({Subject: 'a'.repeat(64)});
  await sees('64 / 80');
});

test.each([
  ['horse', 'name', 'Name'],
  ['owner', 'name', 'Name'],
  ['note', 'subject', 'Subject'],
])('a %s’s %s that shows nothing is missing', async (kind, name, label) => {
  await app.start('admin');
  await visit(...FORMS[kind].path);
  await fill({[label]: '\u200b \u3164\u2800'});
  await tap(kind === 'note' ? 'Send' : 'Save');
  await sees('This is required.');
  expect((await field(label)).props['aria-invalid']).toBe(true);

  for (const blank of '\u200b\u200d\u2060\u00ad\u202e\ufe0f\u3164\u2800\u{e0041}\u0007') {
    const {json} = await askRelay(kind, {[name]: blank});
    expect(json.problems).toMatchObject([{field: name, code: 'required'}]);
  }
  expect((await askRelay(kind, {[name]: '❤️'})).status).toBe(200);
});

test('the office’s odd values are shown readably, and only usable ones suggested', async () => {
  const snapshot = smallStable();
  const [amber, bold, desert] = snapshot.horses;
  amber.location = 'Barn B\r\nBox 8';
  Object.assign(bold, {name: '\u200b\u3164', location: 'Barn '.repeat(9)});
  desert.location = '\u200b';
  await app.start('admin', snapshot);
  await visit('Horses');
  await sees('(no name)');

  await tap('Add horse');
  fireEvent(await field('Stable location'), 'focus');
  await tap('Barn B Box 8');
  expect((await field('Stable location')).props.value).toBe('Barn B Box 8');
  await fill({'Stable location': ''});
  fireEvent(await field('Stable location'), 'focus');
  await sees('Barn B Box 8');
  expect(isShown(/^Barn Barn|^\u200b$/)).toBe(false);

  await visit('Horses', /Amber Meridian/, 'Edit');
  expect((await field('Stable location')).props.value).toBe('Barn B Box 8');
  await fill({'Stable location': 'Barn B Box 89'});
  await tap('Save');
  await runExport();
  expect(app.stable.received('horses')).toMatchObject([
    {location: 'Barn B Box 89'},
  ]);
});

test.each(['E-mail', 'E-mail for notes 1'])(
  '%s keeps the plain address of a paste',
  async label => {
    await app.start('staff');
    await visit(...FORMS.owner.path);
    for (const pasted of [
      `${'Pat Doe '.repeat(12)}<pat@example.com>`,
      'mailto:pat@example.com',
      'pat@\u200bexample.com',
    ]) {
      await fill({[label]: ''});
      await fill({[label]: pasted});
      expect((await field(label)).props.value).toBe('pat@example.com');
    }
  },
);

test('a shortened e-mail address cannot be saved until it is corrected', async () => {
  await app.start('staff');
  await visit('Owners', /Hollow Oak Stud/, 'Edit');
  await fill({'E-mail': ''});
  await fill({'E-mail': '@example.com.au'.padStart(83, 'a')});
  await tap('Save');
  await sees(/did not fit in 80 characters and was cut/);
  await fill({'E-mail': 'a@example.com.au'});
  await tap('Save');
  await sees('a@example.com.au');
});

test('an imported name over the limit stays whole until it is changed', async () => {
  await app.start('staff');
  await visit('Owners', /The Very Long Name/, 'Edit');
  await fill({Name: `${LONG_OWNER_NAME}s`, Phone: '1'});
  expect((await field('Name')).props).toMatchObject({
    value: LONG_OWNER_NAME,
    multiline: true,
  });
  await tap('Save');
  await runExport();
  expect(app.stable.received('owners')).toMatchObject([
    {name: LONG_OWNER_NAME, phone: '1'},
  ]);

  await visit('Owners', /The Very Long Name/, 'Edit');
  await fill({Name: LONG_OWNER_NAME.slice(0, 89)});
  await tap('Save');
  await sees('Use at most 60 characters. This has 89.');
});

test('the fields for charging several horses keep their limits', async () => {
  const lengthAfter = async (label, text) => {
    await fill({[label]: text});
    return (await field(label)).props.value.length;
  };
  await app.start('admin');
  await visit('Charges', 'Add charge', 'Several horses', 'Select all');
  expect(await lengthAfter('Search by name', 'a'.repeat(50))).toBe(40);
  await tap('Done');
  await tap('Split a total', 'radio');
  expect(await lengthAfter('Total', '1'.repeat(30))).toBe(0);
  await tap('By the day', 'radio');
  expect(await lengthAfter('Description', 'a'.repeat(100))).toBe(73);
});
