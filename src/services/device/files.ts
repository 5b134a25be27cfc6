import { Directory, File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import type { Files } from '../files';

function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, 'transfer');
}

/** Deletes the temporary files that a killed process has left. */
export async function deleteTransferFiles(): Promise<void> {
  const directory = getTransferDirectory();
  if (directory.exists) directory.delete();
}

function createTransferFile(fileName: string): File {
  const directory = getTransferDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFiles: Files = {
  async shareFile(fileName, text) {
    const file = createTransferFile(fileName);
    try {
      file.write(text);
      const { action } = await Share.share({ url: file.uri });
      return action === Share.sharedAction;
    } finally {
      if (file.exists) file.delete();
    }
  },

  // The picker allows every type, because a renamed export must import too.
  async pickFile() {
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!result) return null;
    await result.move(createTransferFile('import'), { overwrite: true });
    return { uri: result.uri, byteCount: result.size };
  },

  readText: ({ uri }) => new File(uri).text(),
  deleteFile: async ({ uri }) => new File(uri).delete(),
};
