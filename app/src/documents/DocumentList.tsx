import { type Document, documents } from '@compliance/domain/documents/document';
import { input, pick } from '@compliance/domain/records/input';
import { formatDay } from '@compliance/domain/time/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useRef } from 'react';
import { useChange } from '../records/changing';
import { useMoment } from '../records/moment';
import { useRecordsById } from '../records/wording';
import { useDevice, useSend } from '../sync';
import { Badge, DateField, Failed, Form, Loading, RuledList, SheetButton, useAction, useInputForm } from '../ui';
import { FileRow } from './FileRow';

/** Gives a function that shows a document to the user. */
export function useOpenDocument() {
  const [send, { sharing }] = [useSend(), useDevice()];
  return async ({ id, fileName, mimeType }: Pick<Document, 'id' | 'fileName' | 'mimeType'>) => {
    const { url } = await send<{ url: string }>('GET', `/documents/${id}/url`);
    await sharing.open({ url, fileName, mimeType });
  };
}

const expiryInput = input(pick(documents.own, ['expiresAt']));

function ExpiryForm({ document, onDone }: { document: Document; onDone(): void }) {
  const form = useInputForm(expiryInput, { expiresAt: document.expiresAt });
  const change = useChange(documents, document);
  return (
    <Form form={form} submitLabel="Save expiry" onSubmit={(values) => change(values).then(onDone)}>
      <DateField
        name="expiresAt"
        label="Expiry date"
        optional
        hint={`Applies wherever ${document.fileName} is used.`}
      />
    </Form>
  );
}

interface Editing {
  /** Offers to set each document's expiry date. */
  expiry?: boolean;
  onRemove?(document: Document): unknown;
}

function DocumentRow({ document, expiry, onRemove }: Editing & { document: Document }) {
  const { today } = useMoment();
  const [open] = useAction(useOpenDocument());
  const { fileName, uploadedAt, expiresAt } = document;
  const expired = expiresAt !== null && expiresAt < today;
  return (
    <FileRow
      file={document}
      detail={expiresAt && !expired ? `Expires ${formatDay(expiresAt)}` : undefined}
      badges={
        uploadedAt ? (
          expired && <Badge label={`Expired ${formatDay(expiresAt)}`} tone="danger" />
        ) : (
          <Badge label="Awaiting upload" tone="warning" />
        )
      }
      onOpen={uploadedAt ? () => open(document) : undefined}
      onRemove={onRemove && (() => onRemove(document))}
      actions={
        expiry && (
          <SheetButton label="Set expiry" about={fileName} kind="plain" icon={CalendarDays} iconOnly needsConnection>
            {(close) => <ExpiryForm document={document} onDone={close} />}
          </SheetButton>
        )
      }
    />
  );
}

/** Stored documents, each of which opens when pressed. `children` are further rows. */
export function DocumentList({
  ids,
  children,
  ...editing
}: Editing & { ids: readonly string[]; children?: ReactNode }) {
  const { data, loading, error, refetch } = useRecordsById(documents, ids);
  // Adding or removing one asks again for them all, and the others must not blink meanwhile.
  const known = useRef<Document[]>([]);
  if (data) known.current = data.items;
  const shown = ids.flatMap((id) => known.current.find((document) => document.id === id) ?? []);
  return (
    <>
      <RuledList label="Files">
        {shown.map((document) => (
          <DocumentRow key={document.id} document={document} {...editing} />
        ))}
        {children}
      </RuledList>
      {loading && shown.length === 0 && <Loading />}
      {error && <Failed error={error} onRetry={refetch} />}
    </>
  );
}
