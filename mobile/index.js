import {AppRegistry} from 'react-native';

import App from './App';
import app from './app.json';
import {keepOutOfBackups} from './src/device/backups';
import {logFailure} from './src/hooks/failureLog';

keepOutOfBackups().catch(error => logFailure('backups', error));

AppRegistry.registerComponent(app.name, () => App);
