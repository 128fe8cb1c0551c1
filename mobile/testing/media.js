import {writeFileSync} from 'node:fs';

import {CachesDirectoryPath} from './hardware/fs';
import {setNextPick} from './hardware/imagePicker';
import {jpegBytes, mp4Bytes} from '../../backend/testing/http';

const offer = (name, bytes, details) => {
  const path = `${CachesDirectoryPath}/${name}`;
  writeFileSync(path, bytes);
  setNextPick({assets: [{uri: `file://${path}`, ...details}]});
};

/** What the camera or the library gives next. */
export const offerPhoto = () => offer('photo.jpg', jpegBytes());
export const offerVideo = details => offer('video.mp4', mp4Bytes(), details);
