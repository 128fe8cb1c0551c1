// Stands in for react-native-permissions. Everything is granted at first.
export const PERMISSIONS = {
  ANDROID: {
    CAMERA: 'android.permission.CAMERA',
    RECORD_AUDIO: 'android.permission.RECORD_AUDIO',
  },
  IOS: {
    CAMERA: 'ios.permission.CAMERA',
    MICROPHONE: 'ios.permission.MICROPHONE',
  },
};

export const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  LIMITED: 'limited',
};

const NAMES = {
  [PERMISSIONS.ANDROID.CAMERA]: 'camera',
  [PERMISSIONS.ANDROID.RECORD_AUDIO]: 'microphone',
  [PERMISSIONS.IOS.CAMERA]: 'camera',
  [PERMISSIONS.IOS.MICROPHONE]: 'microphone',
};

const answers = new Map();

export const request = jest.fn(async permission =>
  permission in NAMES
    ? answers.get(NAMES[permission]) ?? RESULTS.GRANTED
    : RESULTS.UNAVAILABLE,
);

/** Test control: `name` is 'camera' or 'microphone', `result` one of RESULTS. */
export const setPermission = (name, result) => {
  answers.set(name, result);
};

export const resetPermissions = () => answers.clear();
