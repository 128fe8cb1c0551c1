import {Share} from 'react-native';

// Android takes an e-mail's subject from the title, and iOS from the options.
export const shareText = (title, message) =>
  Share.share({title, message}, {subject: title});
