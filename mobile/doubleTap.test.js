import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {ActionButton, IconOnlyButton} from './components/ActionButton';
import {Chip} from './components/Chip';
import {CardRow, Row} from './components/Row';
import './src/locales/i18n';

const [, setScreenReader] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === 'screenReaderChanged',
);

const CONTROLS = {
  ActionButton: (name, press) => <ActionButton label={name} onPress={press} />,
  IconOnlyButton: (name, press) => (
    <IconOnlyButton icon="close" label={name} onPress={press} />
  ),
  Chip: (name, press) => <Chip label={name} onPress={press} />,
  Row: (name, press) => <Row title={name} onPress={press} />,
  CardRow: (name, press) => <CardRow title={name} onPress={press} />,
};

// A phone's touches are timed from its start, not by the calendar.
let uptime = 0;

/** Drives React Native's own press handling, as the responder system does. */
const touch = ({afterMs, pageX = 200}) => {
  const button = screen.getByRole('button');
  for (const [step, ms] of [
    ['responderGrant', afterMs],
    ['responderRelease', 80],
  ]) {
    uptime += ms;
    const finger = {identifier: 0, pageX, pageY: 400, timestamp: uptime};
    fireEvent(button, step, {
      persist: () => {},
      currentTarget: {measure: () => {}},
      nativeEvent: {...finger, touches: [], changedTouches: [finger]},
    });
  }
};

describe.each(Object.keys(CONTROLS))('%s', kind => {
  let pressed;
  const control = name => CONTROLS[kind](name, () => pressed.push(name));

  beforeEach(() => {
    pressed = [];
    setScreenReader(false);
    render(control('Remove'));
    touch({afterMs: 5000});
  });

  test.each([150, 300, 450])(
    'ignores a tap %i ms after the one that brought it, even with the same name',
    afterMs => {
      render(control('Remove'));
      touch({afterMs, pageX: 210});
      expect(pressed).toEqual(['Remove']);
    },
  );

  test('ignores it when reused under another name, and takes the next tap', () => {
    screen.rerender(control('Confirm'));
    touch({afterMs: 300});
    expect(pressed).toEqual(['Remove']);
    touch({afterMs: 300});
    expect(pressed).toEqual(['Remove', 'Confirm']);
  });

  test('takes quick taps while it stays the same, and one a thumb away', () => {
    screen.rerender(control('Remove'));
    touch({afterMs: 150});
    render(control('Next'));
    touch({afterMs: 150, pageX: 244});
    expect(pressed).toEqual(['Remove', 'Remove', 'Next']);
  });

  test('takes Android’s click from a key, and VoiceOver’s touch', () => {
    render(control('Key'));
    fireEvent(screen.getByRole('button'), 'click', {nativeEvent: {}});
    setScreenReader(true);
    for (const name of ['First', 'Second']) {
      render(control(name));
      touch({afterMs: 150});
    }
    expect(pressed).toEqual(['Remove', 'Key', 'First', 'Second']);
  });
});
