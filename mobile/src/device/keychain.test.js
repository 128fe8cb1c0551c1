import {read, write} from './keychain';
import {eraseKeychain, removeScreenLock} from '../../testing/hardware/keychain';

beforeEach(eraseKeychain);

test.each([30, 31, 34, 35])(
  'an Android phone of API %d with no screen lock keeps its logins',
  async api => {
    removeScreenLock(api);
    await write('logins');
    expect(await read()).toBe('logins');
  },
);
