export {
  activateKeepAwake as preventLock,
  deactivateKeepAwake as allowLock,
} from '@sayem314/react-native-keep-awake';
