import {getVersion} from 'react-native-device-info';

export const appVersion = () => getVersion();
