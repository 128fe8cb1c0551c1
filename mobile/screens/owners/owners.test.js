import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {smallStable} from '../../../backend/testing/smallStable';
import {
  field,
  fill,
  goHome,
  isShown,
  runExport,
  sees,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';

const app = shareApp();
const NOT_AN_ADDRESS = /^Enter an address/;
const REPEATED = 'This address is already listed above.';

test('a tap rings or writes, and says so if the phone cannot', async () => {
  await app.start('staff');
  await visit('Owners', /Larkfield Racing/);
  await sees('Address');
  Linking.openURL.mockResolvedValue(true);
  await tap(/01632 960001/);
  await tap(/notes@example.org/);
  expect(Linking.openURL.mock.calls).toEqual([
    ['tel:01632960001'],
    ['mailto:notes@example.org'],
  ]);
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await tap(/lark@example.com/);
  await sees(/^No e-mail was started/);
});

test('edits can be undone, a name in use asks, and a new owner can be removed', async () => {
  await app.start('staff');
  await visit('Owners', /Larkfield Racing/, 'Edit');
  await fill({Phone: '01632 960002'});
  await tap('Save');
  await sees('Phone: 01632 960001 → 01632 960002');
  await tap('Undo edits');
  await sees('Larkfield Racing goes back to what the office has.');
  await tap('Undo edits');
  await sees('Edits undone');

  await visit('Owners', 'Add owner');
  await fill({Name: 'hollow-oak stud'});
  await tap('Save');
  await sees('The stable already has an owner called hollow-oak stud.');
  await tap('Save anyway');
  await tap('Remove owner');
  await sees('Remove hollow-oak stud?');
  await tap('Remove owner');
  await sees('3 of 3 owners');
  await goHome();
  await sees('No unexported changes');
});

test('the page marks horses that have left, lists them last, and tells namesakes apart', async () => {
  const horses = [
    {id: 'a', name: 'Alder', status: 'Departed', leftOn: '2026-12-09'},
    {id: 'b', name: 'Unnamed', status: 'active', dam: 'Fair Copy'},
    {id: 'c', name: 'Unnamed', status: 'active', foalYear: 2025},
  ];
  const ownerships = horses.map(({id}) => ({
    horseId: id,
    ownerId: 'lark',
    sharePercent: 100,
  }));
  await app.start('staff', smallStable({horses, ownerships, charges: []}));
  await visit('Owners', /Larkfield Racing/);
  const lines = await sees(/^(Alder|Departed|Last day|Dam:|Foaled)/);
  expect(lines.map(({props}) => props.children)).toEqual([
    'Dam: Fair Copy',
    'Foaled 2025',
    'Alder',
    'Departed',
    'Last day 9 Dec 2026',
  ]);
});

test('e-mails for notes cannot repeat, can be removed, and keep their own errors', async () => {
  await app.start('staff');
  await visit('Owners', /Larkfield Racing/, 'Edit');
  const typed = ['pat', 'NOTES@example.org', 'sam', 'kim'];
  for (const [row, address] of typed.entries()) {
    await tap('Add e-mail for notes');
    await fill({[`E-mail for notes ${row + 2}`]: address});
  }
  await tap('Save');
  await sees(REPEATED);
  expect(await sees(NOT_AN_ADDRESS)).toHaveLength(3);

  await fill({'E-mail for notes 4': 'sam@example.org'});
  expect(await sees(NOT_AN_ADDRESS)).toHaveLength(2);
  await tap('Remove e-mail for notes 2');
  expect(await sees(NOT_AN_ADDRESS)).toHaveLength(1);
  expect((await field('E-mail for notes 4')).props).toMatchObject({
    value: 'kim',
    'aria-invalid': true,
  });
  await tap('Remove e-mail for notes 1');
  await tap('Remove e-mail for notes 3');
  expect([isShown(REPEATED), isShown(NOT_AN_ADDRESS)]).toEqual([false, false]);
  expect(screen.getAllByLabelText(/^E-mail for notes/)).toHaveLength(2);

  await tap('Save');
  await sees('Unexported edits');
  await runExport();
  expect(app.stable.received('owners')[0].noteEmails).toEqual([
    'NOTES@example.org',
    'sam@example.org',
  ]);
});
