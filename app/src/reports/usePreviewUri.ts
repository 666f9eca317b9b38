import { useEffect, useState } from 'react';
import { type KeptFile, useDevice } from '../sync';

/** On a phone, a preview holds the whole file in memory as Base64. */
const maxPreviewBytes = 8 * 1024 * 1024;

/** Returns a URI for the thumbnail of `file`, or undefined if it is not an image, is too large or is still loading. */
export function usePreviewUri(ownerId: string, file: KeptFile | undefined): string | undefined {
  const { files } = useDevice();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!file?.mimeType.startsWith('image/') || file.sizeBytes > maxPreviewBytes) return;
    // If decryption fails, the row keeps its icon and the upload reports the error.
    const pendingPreview = files.openPreview(ownerId, file.keptId, file.mimeType).catch(() => null);
    void pendingPreview.then((preview) => setUri(preview?.uri));
    return () => void pendingPreview.then((preview) => preview?.release());
  }, [files, ownerId, file]);
  return uri;
}
