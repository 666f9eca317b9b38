import type { Document } from '@compliance/domain/documents/document';
import { formatBytes } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useState } from 'react';
import { useList, useSignedIn, useUpload } from '../sync';
import { Failed, OptionList, SheetButton, Stack, useAnnouncer, useFormHold } from '../ui';
import { DocumentList } from './DocumentList';
import { FileRow } from './FileRow';
import { FileSourceButtons } from './FileSourceButtons';

export const fileRules = 'PDF, JPEG, PNG or DOCX, up to 20 MB.';

function ExistingDocuments({ chosen, onPick }: { chosen: readonly string[]; onPick(id: string): void }) {
  const { timeZone } = useSignedIn().organisation;
  const [q, setQ] = useState('');
  const { items, loading, error, refetch } = useList<Document>('/documents', { q: q.trim() });
  if (error) return <Failed error={error} onRetry={refetch} />;
  const options = items.flatMap(({ id, fileName, sizeBytes, uploadedAt }) =>
    uploadedAt
      ? { value: id, label: fileName, hint: `${formatBytes(sizeBytes)} · ${formatInstant(uploadedAt, timeZone)}` }
      : [],
  );
  return <OptionList options={options} onSearch={setQ} loading={loading} chosen={chosen} onPick={onPick} />;
}

export interface AttachmentOptions {
  /** Also offers the documents that the organisation already holds. */
  existing?: boolean;
  /** Offers to set each document's expiry date. */
  expiry?: boolean;
}

interface AttachmentsProps extends AttachmentOptions {
  ids: readonly string[];
  multiple?: boolean;
  onAdd(id: string): void;
  onRemove(document: Document): unknown;
}

/** Documents, the uploads on their way to joining them, and the buttons that add more. */
export function Attachments({ ids, multiple, existing, expiry, onAdd, onRemove }: AttachmentsProps) {
  const { announce } = useAnnouncer();
  const { uploads, busy, add, retry, remove } = useUpload(({ id, fileName }) => {
    announce(`Uploaded: ${fileName.replace(/\.\w+$/, '')}`);
    onAdd(id);
  });
  const failed = uploads.some(({ status }) => status === 'failed');
  useFormHold(
    busy
      ? 'A file is still uploading. Try again when it has finished.'
      : failed
        ? 'A file did not upload. Retry it or remove it.'
        : undefined,
  );
  return (
    <Stack gap={8}>
      <DocumentList ids={ids} expiry={expiry} onRemove={onRemove}>
        {uploads.map(({ id, status, progress, error, ...file }) => (
          <FileRow
            key={id}
            file={file}
            progress={status === 'sending' ? progress : undefined}
            error={error}
            onRetry={status === 'failed' ? () => retry(id) : undefined}
            onRemove={() => remove(id)}
          />
        ))}
      </DocumentList>
      <FileSourceButtons multiple={multiple} needsConnection onPick={(files) => files.map(add)}>
        {existing && (
          <SheetButton label="Choose existing" title="Existing documents" icon={FolderSearch} needsConnection>
            {(close) => (
              <ExistingDocuments
                chosen={ids}
                onPick={(id) => {
                  if (!ids.includes(id)) onAdd(id);
                  close();
                }}
              />
            )}
          </SheetButton>
        )}
      </FileSourceButtons>
    </Stack>
  );
}
