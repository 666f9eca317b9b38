import type { Document } from '@compliance/domain/documents/document';
import { messageOf } from '@compliance/domain/records/problem';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { FileFacts, PickedFile } from '../device';
import { announce, isRefusal, type KeptFile, keepFile, sendBytes } from './files';
import { useSignedIn } from './hooks';
import { useSync } from './SyncProvider';
import { succeeds } from './shelf';

export interface Upload extends FileFacts {
  id: string;
  /** A `refused` file broke the size or type rule and was never sent. A `failed` one can be tried again. */
  status: 'sending' | 'failed' | 'refused';
  progress: number;
  error: string | null;
}

export interface Uploader {
  /** Files that are not yet on the server. One that arrives leaves the list. */
  uploads: Upload[];
  busy: boolean;
  /** Answers the document, or null when the file did not arrive. */
  add(file: PickedFile): Promise<Document | null>;
  retry(id: string): Promise<Document | null>;
  remove(id: string): void;
}

/** Sends files while the user waits. A report's attachments go through the queue instead. */
export function useUpload(onUploaded?: (document: Document) => void): Uploader {
  const { device, session } = useSync();
  const owner = useSignedIn().user.id;
  const [uploads, setUploads] = useState<Upload[]>([]);
  const listener = useRef(onUploaded);
  listener.current = onUploaded;

  const { removeAll, ...actions } = useMemo(() => {
    const files = new Map<string, { picked: PickedFile; kept?: KeptFile }>();
    const discard = (kept?: KeptFile) => kept && void succeeds(device.files.discard(owner, kept.keptId));
    const update = (id: string, changes: Partial<Upload>) =>
      setUploads((all) => all.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));

    function remove(id: string) {
      discard(files.get(id)?.kept);
      files.delete(id);
      setUploads((all) => all.filter((upload) => upload.id !== id));
    }

    async function send(id: string): Promise<Document | null> {
      const file = files.get(id);
      if (!file) return null;
      update(id, { status: 'sending', progress: 0, error: null });
      try {
        file.kept ??= await keepFile(owner, file.picked);
        const announced = await announce(session, owner, file.kept);
        const document = await sendBytes(session, owner, file.kept, announced, (progress) => update(id, { progress }));
        if (!files.has(id)) return null;
        remove(id);
        listener.current?.(document);
        return document;
      } catch (error) {
        update(id, { status: !file.kept && isRefusal(error) ? 'refused' : 'failed', error: messageOf(error) });
        return null;
      } finally {
        if (!files.has(id)) discard(file.kept);
      }
    }

    function add(picked: PickedFile) {
      const { fileName, mimeType, sizeBytes } = picked;
      const upload: Upload = {
        id: nanoid(),
        fileName,
        mimeType,
        sizeBytes,
        status: 'sending',
        progress: 0,
        error: null,
      };
      files.set(upload.id, { picked });
      setUploads((all) => [...all, upload]);
      return send(upload.id);
    }

    return { add, retry: send, remove, removeAll: () => [...files.keys()].forEach(remove) };
  }, [device, session, owner]);

  useEffect(() => removeAll, [removeAll]);

  return { uploads, busy: uploads.some(({ status }) => status === 'sending'), ...actions };
}
