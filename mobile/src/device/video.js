import {viewDocument} from '@react-native-documents/viewer';

/** Opens Quick Look on iOS, and the user's video player on Android. */
export const playVideo = async (uri, title) => {
  await viewDocument({uri, mimeType: 'video/*', headerTitle: title});
};
