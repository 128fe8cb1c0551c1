import {PHOTO_FORMAT, extensionOf, wholeSeconds} from './mediaFormat';

const CAMERA_TYPES = {photo: 'image/*', video: 'video/*'};

const chooseFile = ({from, type}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.accept = from === 'camera' ? CAMERA_TYPES[type] : 'image/*,video/*';
    if (from === 'camera') {
      input.setAttribute('capture', 'environment');
    }
    const finish = () => {
      input.remove();
      resolve(input.files[0]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    input.click();
  });

const reencodePhoto = async file => {
  const image = await createImageBitmap(file);
  const {longestSide, quality} = PHOTO_FORMAT;
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const scaled = length => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d');
  // JPEG would turn transparency black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality});
};

const measureVideo = async file => {
  const video = document.createElement('video');
  const url = URL.createObjectURL(file);
  const until = event =>
    new Promise((resolve, reject) => {
      video.addEventListener(event, resolve);
      video.addEventListener('error', () =>
        reject(new Error('The video cannot be read')),
      );
    });
  try {
    video.preload = 'metadata';
    video.src = url;
    await until('loadedmetadata');
    if (video.duration === Infinity) {
      // A WebM file without a duration header reveals it at its end.
      video.currentTime = Number.MAX_SAFE_INTEGER;
      await until('seeked');
    }
    return wholeSeconds(video.duration);
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
};

const describePhoto = async file => {
  const photo = await reencodePhoto(file);
  return {
    source: photo,
    type: 'photo',
    extension: 'jpg',
    bytes: photo.size,
    seconds: null,
  };
};

const describeVideo = async file => ({
  source: file,
  type: 'video',
  extension: extensionOf(file.name, 'mp4'),
  bytes: file.size,
  seconds: await measureVideo(file),
});

/** Call it straight from a press: browsers open the chooser only then. */
export const pickMedia = async request => {
  const file = await chooseFile(request);
  if (!file) {
    return null;
  }
  return file.type.startsWith('video/')
    ? describeVideo(file)
    : describePhoto(file);
};
