import {Platform} from 'react-native';

// Set this before a release build. Those refuse anything but HTTPS.
const HOSTED_RELAY_URL = 'https://relay.example';

// An Android emulator knows its computer's loopback as 10.0.2.2.
const DEMO_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

export const RELAY_URL = __DEV__
  ? `http://${DEMO_HOST}:4180`
  : HOSTED_RELAY_URL;
