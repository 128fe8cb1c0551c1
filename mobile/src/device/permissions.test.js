import {Linking, Platform} from 'react-native';

import {openPermissionSettings, requestPermission} from './permissions';
import {
  request,
  resetPermissions,
  setPermission,
} from '../../testing/hardware/permissions';

afterEach(() => {
  resetPermissions();
  Platform.OS = 'ios';
});

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])('on %s the %s is asked for as %s', async (system, name, permission) => {
  Platform.OS = system;
  expect(await requestPermission(name)).toBe(true);
  expect(request).toHaveBeenLastCalledWith(permission);
});

test.each(['denied', 'blocked', 'unavailable'])(
  'a permission that is %s is not given',
  async result => {
    setPermission('microphone', result);
    expect(await requestPermission('microphone')).toBe(false);
    expect(await requestPermission('camera')).toBe(true);
  },
);

test("the settings link opens the app's settings", () => {
  openPermissionSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
