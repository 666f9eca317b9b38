import { Problem } from '@compliance/domain/records/problem';
import { downloadFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { RemoteFile, Sharing } from '../../src/device';
import { fileUrlOf, nameOnDisk } from './names';
import { makeTemporaryFolder, removeTemporary } from './temporary';

/** How long a file stays for a viewer or another app, neither of which says when it has finished reading. */
const readingMs = 10 * 60_000;

async function download({ url, fileName }: RemoteFile, folder: string, onProgress?: (fraction: number) => void) {
  const toFile = `${folder}/${nameOnDisk(fileName)}`;
  const reply = await downloadFile({
    fromUrl: url,
    toFile,
    cacheable: false,
    connectionTimeout: 30_000,
    readTimeout: 60_000,
    progressInterval: 250,
    progress: ({ bytesWritten, contentLength }) => contentLength > 0 && onProgress?.(bytesWritten / contentLength),
  }).promise.catch(() => null);
  if (reply?.statusCode !== 200 || !reply.bytesWritten) {
    throw new Problem(0, 'The file could not be downloaded. Check your connection and free space, then try again.');
  }
  return fileUrlOf(toFile);
}

async function inTemporaryFolder(keepMs: number, work: (folder: string) => Promise<unknown>) {
  const folder = await makeTemporaryFolder();
  await work(folder).finally(() => setTimeout(() => removeTemporary(folder), keepMs));
}

export const nativeSharing: Sharing = {
  open: (file) =>
    inTemporaryFolder(readingMs, async (folder) => {
      const uri = await download(file, folder);
      await viewDocument({ uri, mimeType: file.mimeType, headerTitle: file.fileName }).catch((error) => {
        if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
        throw new Problem(415, 'No app on this phone opens this kind of file.');
      });
    }),

  // iOS answers when the other app has the file. Android answers as soon as an app is chosen.
  share: (file, onProgress) =>
    inTemporaryFolder(Platform.OS === 'ios' ? 0 : readingMs, async (folder) =>
      Share.open({ url: await download(file, folder, onProgress), type: file.mimeType, failOnCancel: false }),
    ),

  copyText: async (text) => Clipboard.setString(text),
};
