import { type ImportResponse, importLimits, limitMessages } from '@compliance/domain/imports/import';
import { Problem } from '@compliance/domain/records/problem';
import { useState } from 'react';
import type { PickedFile } from '../device';
import { urlOf, useSignedIn, useSync } from '../sync';
import { noRoom } from '../sync/files';

/** `progress` is the fraction uploaded, or undefined while no upload is running. */
export function useImportUpload() {
  const { device, session } = useSync();
  const { user } = useSignedIn();
  const [progress, setProgress] = useState<number>();

  async function uploadFile(register: string, file: PickedFile): Promise<ImportResponse> {
    if (file.sizeBytes > importLimits.maxFileBytes) throw new Problem(413, limitMessages.fileSize);
    const keptId = await file.keep(user.id).catch(() => Promise.reject(noRoom('the file')));
    const path = urlOf('/imports', { register, fileName: file.fileName });
    setProgress(0);
    try {
      return await session.upload(user.id, {
        method: 'POST',
        path,
        keptId,
        mimeType: 'application/octet-stream',
        onProgress: setProgress,
      });
    } finally {
      setProgress(undefined);
      await device.files.discard(user.id, keptId);
    }
  }

  return { uploadFile, progress };
}
