import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {PHOTO_FORMAT, extensionOf, wholeSeconds} from './mediaFormat';
import {requestPermission} from './permissions';
import {shrinkVideo} from './videoShrinking';
import {BYTE_LIMITS, SECONDS_LIMITS} from '../../../contract/limits.js';

const PHOTO_OPTIONS = {
  quality: PHOTO_FORMAT.quality,
  maxWidth: PHOTO_FORMAT.longestSide,
  maxHeight: PHOTO_FORMAT.longestSide,
};

const cameraOptions = mediaType => ({
  ...PHOTO_OPTIONS,
  mediaType,
  durationLimit: SECONDS_LIMITS.video,
  // Android takes anything but "high" to mean a picture fit for MMS.
  videoQuality: Platform.OS === 'android' ? 'high' : 'medium',
});

const LIBRARY_OPTIONS = {
  ...PHOTO_OPTIONS,
  mediaType: 'mixed',
  // Formats that owners without an iPhone can play.
  assetRepresentationMode: 'compatible',
};

const CAMERA_PERMISSIONS = {photo: ['camera'], video: ['camera', 'microphone']};

const describeAsset = ({uri, fileSize, duration}) => {
  // The reported type can be wrong, but only videos come with a duration.
  const isVideo = duration !== undefined;
  return {
    source: uri,
    type: isVideo ? 'video' : 'photo',
    extension: extensionOf(uri, isVideo ? 'mp4' : 'jpg'),
    bytes: fileSize,
    seconds: isVideo ? wholeSeconds(duration) : null,
  };
};

// One that is too long will be refused whatever its size.
const needsShrinking = ({type, bytes, seconds}) =>
  type === 'video' &&
  bytes > BYTE_LIMITS.mediaFile &&
  seconds <= SECONDS_LIMITS.video;

const readResponse = ({didCancel, errorCode, errorMessage, assets}, from) => {
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    return {denied: from};
  }
  // iOS answers with an empty asset when it cannot fetch or convert the file.
  if (!assets?.[0]?.fileSize) {
    throw new Error(errorMessage ?? errorCode ?? 'The picker gave no file');
  }
  const picked = describeAsset(assets[0]);
  return needsShrinking(picked) ? shrinkVideo(picked) : picked;
};

/** Resolves to null when cancelled, to `{denied}`, or to the picked file. */
export const pickMedia = async ({from, type}) => {
  if (from === 'library') {
    return readResponse(await launchImageLibrary(LIBRARY_OPTIONS), from);
  }
  for (const permission of CAMERA_PERMISSIONS[type]) {
    if (!(await requestPermission(permission))) {
      return {denied: permission};
    }
  }
  return readResponse(await launchCamera(cameraOptions(type)), from);
};
