import {Picker} from '@react-native-picker/picker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppState} from 'react-native';

import {smallStable} from '../../backend/testing/smallStable';
import {shareStandIn} from '../../backend/testing/standIn';
import App from '../App';
import {eraseKeychain} from './hardware/keychain';
import {hasSignal, setConnected} from './hardware/netInfo';
import {resetPermissions} from './hardware/permissions';
import {eraseDatabase} from './hardware/sqlite';
import {overSignal} from './signal';

const PATIENCE_MS = 20000;

axios.defaults.adapter = overSignal(hasSignal);

// Testing Library's own findBy… prints the whole tree at each failed try, which is slow.
export const until = async (wanted, query) => {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; ) {
    await act(() => new Promise(resolve => setTimeout(resolve, 5)));
    const found = query();
    if (found.length > 0) {
      return found;
    }
  }
  throw new Error(`Could not find ${wanted} among:\n${everyWord()}`);
};

const buttons = (name, role = 'button') =>
  screen.queryAllByRole(role, {name, disabled: false});

export const field = async label =>
  (await until(label, () => screen.queryAllByLabelText(label))).at(-1);
export const sees = text => until(text, () => screen.queryAllByText(text));
export const isShown = text => screen.queryAllByText(text).length > 0;
export const control = async (name, role) =>
  (await until(name, () => buttons(name, role))).at(-1);

// The handler's promise is not awaited: it may itself be waiting for the next tap.
export const tap = async (name, role) => {
  fireEvent.press(await control(name, role));
};

export const fill = async values => {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await field(label), text);
  }
};

export const choose = async (label, optionLabel) => {
  await tap(label);
  const picker = () => screen.UNSAFE_getByType(Picker);
  const [option] = await until(optionLabel, () =>
    picker().props.children.filter(({props}) => props.label === optionLabel),
  );
  fireEvent(picker(), 'valueChange', option.props.value);
  await tap('Done');
};

/** With `{isNoticed: false}` the app's connection flag stays as it was. */
export const setSignal = (isConnected, options) =>
  act(async () => setConnected(isConnected, options));

export const returnToApp = () =>
  act(async () => {
    const {calls, results} = AppState.addEventListener.mock;
    const listeners = calls
      .filter(
        ([event], index) =>
          event === 'change' &&
          results[index].value.remove.mock.calls.length === 0,
      )
      .map(([, listener]) => listener);
    for (const state of ['background', 'active']) {
      listeners.forEach(listener => listener(state));
    }
  });

export const goHome = () =>
  until('Home', () => {
    buttons('Back')
      .slice(-1)
      .forEach(back => fireEvent.press(back));
    return buttons('Menu');
  });

/** Goes to Home and taps each name in turn. */
export const visit = async (...names) => {
  await goHome();
  for (const name of names) {
    await tap(name);
  }
};

export const runImport = async () => {
  await visit('Import', 'Import now');
  await sees('Import complete');
};

export const runExport = async () => {
  await visit('Export', 'Send');
  await sees('Export complete');
};

export const signOut = () => visit('Menu', 'Sign out');

/** Every text, value and accessible label in the app, covered screens included. */
export const everyWord = () =>
  screen.root
    .findAll(node => typeof node.type === 'string')
    .flatMap(({children, props}) => [
      ...children.filter(child => typeof child === 'string'),
      props.value,
      props.placeholder,
      props.accessibilityLabel,
      props.accessibilityHint,
      props.accessibilityValue?.text,
      ...(props.items ?? []).map(item => item.label),
    ])
    .filter(Boolean)
    .join('\n');

/** For a Jest file: the stand-in over HTTP, and a freshly installed app for each test. */
export const shareApp = () => {
  const relay = shareStandIn();
  const app = {
    relay,
    install: (snapshot = smallStable()) => {
      jest.requireMock('../src/config').RELAY_URL = relay.url;
      app.stable = relay.addStable(snapshot);
      render(<App />);
    },
    restart: () => {
      screen.unmount();
      render(<App />);
    },
    submitLogin: async (username, typed) => {
      const {serial, password} = {...app.stable.login(username), ...typed};
      await fill({
        'Serial number': serial,
        Username: username,
        Password: password,
      });
      await tap('Login');
    },
    signIn: async username => {
      await app.submitLogin(username);
      await sees(`Hello, ${username}`);
    },
    /** Installed, signed in and imported. */
    start: async (username, snapshot) => {
      app.install(snapshot);
      await app.signIn(username);
      await runImport();
    },
  };

  beforeEach(() => {
    eraseDatabase();
    eraseKeychain();
    resetPermissions();
    setConnected(true);
  });
  return app;
};
