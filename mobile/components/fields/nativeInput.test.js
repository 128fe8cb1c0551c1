import {render, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {NumberField} from './NumberField';
import {SearchChoiceField} from './SearchChoiceField';
import {SearchField} from './SearchField';
import {EMAIL_INPUT, TextField} from './TextField';
import {NativeTextInput} from '../../testing/hardware/textInput';

// React Native's own TextInput runs here, over a stand-in for its native view.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);
jest.mock(
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
  () => require('../../testing/hardware/textInput').nativeModule,
);
jest.mock(
  'react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent',
  () => require('../../testing/hardware/textInput').nativeModule,
);

const REACHED = 'Limit of 10 characters reached';
const SHORTENED = 'Pasted text was shortened to 10 characters';

let held;
const Holder = ({Field, start, ...props}) => {
  const [value, setValue] = useState(start);
  held = value;
  return <Field label="Field" value={value} onChange={setValue} {...props} />;
};

const open = (start, Field = TextField, props = {limit: 10}) => {
  render(<Holder Field={Field} start={start} {...props} />);
  return screen.UNSAFE_getByType(NativeTextInput).instance;
};

/** `|` is the cursor. The form has to hold what the phone shows. */
const expectShown = (input, expected) => {
  const {text, selection} = input;
  expect(`${text.slice(0, selection.start)}|${text.slice(selection.end)}`).toBe(
    expected,
  );
  expect(held).toBe(text);
};
const expectNotice = text => expect(screen.getByText(text)).toBeTruthy();

describe.each([
  {os: 'ios', isBatched: false},
  {os: 'ios', isBatched: true},
  {os: 'android', isBatched: false},
  {os: 'android', isBatched: true},
])('on $os, events batched: $isBatched', phone => {
  beforeEach(() => {
    NativeTextInput.phone = phone;
  });

  test.each([
    ['field', TextField],
    ['search box', SearchField],
  ])(
    'typing stops in a full %s, says so, and flickers only once',
    (_, Field) => {
      const input = open('', Field);
      input.type('Bold Marathon');
      expectShown(input, 'Bold Marat|');
      expectNotice(REACHED);
      expect(input.rewrites).toBe(1);

      input.backspace();
      expect(screen.queryByText(REACHED)).toBeNull();
      input.paste('ble');
      expectShown(input, 'Bold Marab|');
      expectNotice(SHORTENED);
    },
  );

  test('maxLength counts as the phone does, and lifts for a selection', () => {
    const input = open('🐎'.repeat(10));
    input.type('x');
    expect(input.props.maxLength).toBe(20);
    input.select(16, 20);
    expect(input.props.maxLength).toBeUndefined();
    input.paste('Chestnut');
    expectShown(input, `${'🐎'.repeat(8)}Ch|`);
    expectNotice(SHORTENED);
  });

  test('the same letter as the next one leaves the cursor for Backspace', () => {
    const input = open('Bold Marra');
    input.select(7);
    input.type('rrr');
    expectShown(input, 'Bold Ma|rra');
    input.backspace();
    expectShown(input, 'Bold M|rra');
  });

  test('the cursor can move on by one after a refused key', () => {
    const input = open('Bold Marra');
    input.select(2);
    input.type('x');
    input.select(3);
    expectShown(input, 'Bol|d Marra');
  });

  test('a paste in the middle is cut, and the next one is refused', () => {
    const input = open('Bold Ma');
    input.select(5);
    input.paste('123456');
    expectShown(input, 'Bold 123|Ma');
    expectNotice(SHORTENED);
    input.paste('Mare');
    expectShown(input, 'Bold 123|Ma');
    expectNotice(REACHED);
  });

  test('a paste over everything keeps its start, even if both end alike', () => {
    const input = open('old end');
    input.select(0, 7);
    input.paste('a much longer text to the end');
    expectShown(input, 'a much lon|');
  });

  test('the last character can be composed', () => {
    const input = open('123456789');
    input.compose('k', 'く', '区');
    expectShown(input, '123456789区|');
    expect(input.rewrites).toBe(0);
  });

  test('composing past the limit keeps what had fitted', () => {
    const input = open('12345678');
    input.compose('く', 'くり', 'くりげ');
    expectShown(input, '12345678くり|');
    expectNotice(REACHED);
  });

  test('a correction that does not fit leaves the word as typed', () => {
    const input = open('Mara ');
    input.type('doest');
    input.replace({start: 5, end: 10}, 'doesn’t ');
    expectShown(input, 'Mara doest|');
    expectNotice(REACHED);
  });

  test('a word that is composed anew around the cursor loses no letter', () => {
    const input = open('Bold Marra');
    input.select(7);
    input.type('x');
    input.replace({start: 5, end: 10}, 'Maxrra');
    expect([input.text, held]).toEqual(['Bold Marra', 'Bold Marra']);
  });

  test('text over the limit can be deleted after a refused key', () => {
    const input = open('Bold Marathon');
    input.type('xy');
    input.backspace();
    input.backspace();
    expectShown(input, 'Bold Marath|');
  });

  test('a tap selects a number, so typing replaces it', () => {
    const input = open('1', NumberField, {name: 'quantity'});
    input.tap();
    input.type('32');
    expectShown(input, '32|');
  });

  test('a tap selects the chosen name in a search box', () => {
    const options = Array.from({length: 20}, (_, index) => {
      const name = `Horse ${index}`;
      return {
        value: `h${index}`,
        label: name,
        name,
        searchKey: `horse ${index}`,
      };
    });
    const input = open('h3', SearchChoiceField, {options});
    input.tap();
    input.type('Horse 17');
    expect([input.text, held]).toEqual(['Horse 17', 'h17']);
  });

  test('a tap leaves other text unselected', () => {
    const input = open('Bold');
    input.tap();
    input.type('er');
    expectShown(input, 'Bolder|');
  });

  test('a year stops at four digits', () => {
    const input = open('', NumberField, {name: 'foalYear'});
    input.type('202456');
    expectShown(input, '2024|');
    expectNotice('Limit of four digits reached');
  });

  test('an e-mail field takes the address out of a paste longer than its limit', () => {
    const input = open('', TextField, {...EMAIL_INPUT, limit: 16});
    input.paste('Pat Doe <pat@example.com>');
    input.type(' ');
    expectShown(input, 'pat@example.com|');
    expect(screen.queryByText(/shortened/)).toBeNull();
  });
});
