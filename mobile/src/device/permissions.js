import {Linking, Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

const ANDROID = {
  camera: PERMISSIONS.ANDROID.CAMERA,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
};
const IOS = {
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};

/** Prompts only if the system still allows it. */
export const requestPermission = async name => {
  const permissions = Platform.OS === 'android' ? ANDROID : IOS;
  return (await request(permissions[name])) === RESULTS.GRANTED;
};

export const openPermissionSettings = () => Linking.openSettings();
