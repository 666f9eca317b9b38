import { readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, isKnownType, pick } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { type Asset, type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import type { FileFacts, Files, PickedFile, PickOptions, PickResult } from '../../src/device';
import { sendBytes } from '../sendBytes';
import { photoFacts } from './names';
import { removeTemporary } from './temporary';
import { discardFile, keepFile, keptFiles, readKeptFile } from './vault';

/** A picker answers with a temporary copy of ours (`file:`), or on Android with the user's own file (`content:`). */
const copyAt = (uri: string) => (uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : null);

const bytesAt = async (uri: string) => new Uint8Array(toByteArray(await readFile(copyAt(uri) ?? uri, 'base64')));

const picked = (uri: string, facts: FileFacts): PickedFile => ({
  ...facts,
  async keep(owner) {
    const id = await keepFile(owner, (await bytesAt(uri)).buffer);
    const copy = copyAt(uri);
    if (copy) await removeTemporary(copy);
    return id;
  },
});

// A quality below 1 makes the library encode the picture afresh: HEIC becomes JPEG, and its location is left out.
const photoOptions = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 4096,
  maxHeight: 4096,
  assetRepresentationMode: 'compatible',
} as const;

function photosOf({ errorCode, assets = [] }: ImagePickerResponse): PickResult {
  if (errorCode) return { outcome: errorCode === 'permission' ? 'denied' : 'unavailable' };
  const photo = ({ uri, type, fileSize = 0 }: Asset, index: number) =>
    uri ? [picked(uri, { ...photoFacts(type, index), sizeBytes: fileSize })] : [];
  return assets.length > 0 ? { outcome: 'picked', files: assets.flatMap(photo) } : { outcome: 'cancelled' };
}

async function camera(): Promise<PickResult> {
  // On iOS the library opens a black camera when permission is refused. Android's camera app needs none from us.
  const access = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
  if (access !== RESULTS.GRANTED) return { outcome: access === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
  return photosOf(await launchCamera({ ...photoOptions, saveToPhotos: false }));
}

const photos = async ({ multiple }: PickOptions) =>
  photosOf(await launchImageLibrary({ ...photoOptions, selectionLimit: multiple ? 0 : 1 }));

const systemTypeOf = (value: string) =>
  Platform.OS === 'ios' ? (isKnownType({ kind: 'mimeType', value }).UTType ?? []) : value;

async function files({ mimeTypes, multiple }: PickOptions): Promise<PickResult> {
  try {
    const chosen = await pick({ type: mimeTypes.flatMap(systemTypeOf), allowMultiSelection: multiple });
    const described = chosen.map(async ({ uri, name, type, size }) =>
      picked(uri, { fileName: name ?? 'File', mimeType: type ?? '', sizeBytes: size ?? (await bytesAt(uri)).length }),
    );
    return { outcome: 'picked', files: await Promise.all(described) };
  } catch (error) {
    if (!isErrorWithCode(error)) throw error;
    return { outcome: error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'unavailable' };
  }
}

const pickers = { camera, photos, files };

export const nativeFiles: Files = {
  sources: ['camera', 'photos', 'files'],
  pick: (source, options) => pickers[source](options),
  upload: async (owner, keptId, upload) => sendBytes(await readKeptFile(owner, keptId), upload),
  // A data URI, so that no decrypted copy is written to disk.
  async openPreview(owner, keptId, mimeType) {
    const bytes = await readKeptFile(owner, keptId);
    return bytes ? { uri: `data:${mimeType};base64,${fromByteArray(new Uint8Array(bytes))}`, release() {} } : null;
  },
  discard: discardFile,
  kept: keptFiles,
};
