export const playVideo = async uri => {
  if (!window.open(uri)) {
    throw new Error('The browser opened no tab');
  }
};
