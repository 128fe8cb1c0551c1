import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// Library holds the database and its journal, and Documents the app's other files.
const IOS_FOLDERS = [LibraryDirectoryPath, DocumentDirectoryPath];

/**
 * Flags the folders where they are, which covers all that they hold or will.
 * Android's manifest does the same job there.
 */
export const keepOutOfBackups = async () => {
  if (Platform.OS === 'ios') {
    await Promise.all(
      IOS_FOLDERS.map(folder =>
        mkdir(folder, {NSURLIsExcludedFromBackupKey: true}),
      ),
    );
  }
};
