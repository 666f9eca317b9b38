import { mkdir, readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { randomId } from './random';

// Pickers, viewers and the share sheet work on plain files. These are the only unencrypted copies on the phone.

/** Our folders; the photo picker's copies on Android and on iOS; and the file picker's on iOS. */
const plainCopy = /^handed-over-|^rn_image_picker|\.(jpg|png|gif)$|-Inbox$/;

// iOS gives the same directory both with and without /private.
const temporaryDirectory = TemporaryDirectoryPath.replace(/^\/private|\/$/g, '');

export async function makeTemporaryFolder(): Promise<string> {
  const directory = `${temporaryDirectory}/handed-over-${randomId()}`;
  await mkdir(directory);
  return directory;
}

/** Deletes `path` only if it is under `temporaryDirectory`. If that fails, the next start deletes it. */
export async function removeTemporary(path: string) {
  if (path.includes(`${temporaryDirectory}/`)) await unlink(path).catch(() => undefined);
}

export async function removeLeftovers() {
  const leftovers = (await readDir(TemporaryDirectoryPath)).filter(({ name }) => plainCopy.test(name));
  await Promise.all(leftovers.map(({ path }) => removeTemporary(path)));
}
