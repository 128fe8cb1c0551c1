import {Platform} from 'react-native';

import {CONFIGURED_RELAY_URL} from './configuredRelay';

// An Android emulator knows its computer's loopback as 10.0.2.2.
const DEMO_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

export const RELAY_URL = CONFIGURED_RELAY_URL || `http://${DEMO_HOST}:4180`;
