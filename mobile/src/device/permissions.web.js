const requestMicrophone = async () => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch (error) {
    // Other failures, such as no microphone, are not the user's refusal.
    return error.name !== 'NotAllowedError';
  }
};

// The file picker deals with the camera itself.
export const requestPermission = async name =>
  name === 'microphone' ? requestMicrophone() : true;

// A page cannot open the browser's settings.
export const openPermissionSettings = null;
