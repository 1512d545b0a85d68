import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilesAdapter } from '@/platform/adapters';

import { hasErrorCode } from './errors';

const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function getDocumentDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

export const files: FilesAdapter = {
  async writeFile({ name, mimeType, content }) {
    const file = new File(getDocumentDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return { uri: file.uri, name, mimeType };
  },

  async saveFile({ uri, name, mimeType }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      // Android's content URIs need createFile, which on iOS throws if the name exists.
      const destination =
        Platform.OS === 'ios' ? new File(directory, name) : directory.createFile(name, mimeType);
      destination.write(await new File(uri).bytes());
      return true;
    } catch (error) {
      if (hasErrorCode(error, PICKER_CANCELLED_CODES)) {
        return false;
      }
      throw error;
    }
  },

  async deleteAllFiles() {
    const directory = getDocumentDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
