import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type ByteStream, isByteStream, isRemoteContent, type Files } from './files';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function writeStream(file: File, stream: ByteStream): Promise<void> {
  file.create({ overwrite: true });
  try {
    await stream.pipeTo(file.writableStream());
  } catch (error) {
    file.delete();
    throw error;
  }
}

export const nativeFiles: Files = {
  // The file outlives this call: on Android the receiving app reads it after the share sheet has closed.
  async shareFile({ name, mimeType, content }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    if (isRemoteContent(content)) {
      await File.downloadFileAsync(content.url, file, { headers: content.headers, idempotent: true });
    } else if (isByteStream(content)) {
      await writeStream(file, content);
    } else {
      await file.write(content);
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  clearSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
