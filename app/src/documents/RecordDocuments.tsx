import type { Document } from '@compliance/domain/documents/document';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { useRef, useState } from 'react';
import { useCan } from '../records/changing';
import { useSend } from '../sync';
import { Button, Confirmation, Notice, Section, Sheet, Text, useExplain } from '../ui';
import { type AttachmentOptions, Attachments, fileRules } from './Attachments';
import { DocumentList } from './DocumentList';

interface RecordDocumentsProps<R extends BaseRecord> extends AttachmentOptions {
  register: Register<R>;
  record: R;
  /** The record's list of document ids. */
  field: keyof R & string;
}

/** A section for a record's documents. Whoever may edit the record adds and removes them in place. */
export function RecordDocuments<R extends BaseRecord>({
  register,
  record,
  field,
  ...options
}: RecordDocumentsProps<R>) {
  const [send, explain, can] = [useSend(), useExplain(), useCan(register, record)];
  const [removing, setRemoving] = useState<Document>();
  const [unattached, setUnattached] = useState<{ ids: string[]; reason: string }>();
  const lastChange = useRef<Promise<unknown>>(Promise.resolve());
  const idsIn = (version: R) => (valueAt(version, field) ?? []) as string[];

  /** Changes go one after another, each to the newest version, so that several uploads do not conflict. */
  function change(edit: (ids: string[]) => string[]) {
    const path = `/${register.name}/${record.id}`;
    const apply = async () => {
      const newest = await send<R>('GET', path);
      await send('PATCH', path, { [field]: [...new Set(edit(idsIn(newest)))], updatedAt: newest.updatedAt });
    };
    lastChange.current = lastChange.current.then(apply, apply);
    return lastChange.current;
  }

  const attach = (added: string[]) =>
    change((ids) => [...ids, ...added]).catch((error: unknown) => {
      const reason = explain(error);
      setUnattached((before) => ({ ids: [...(before?.ids ?? []), ...added], reason }));
    });

  function retry(ids: string[]) {
    setUnattached(undefined);
    return attach(ids);
  }

  const [title, ids] = [register.fields[field]?.label ?? 'Documents', idsIn(record)];
  if (!can('update')) {
    return (
      <Section title={title}>
        {ids.length > 0 ? <DocumentList ids={ids} /> : <Text colour="quiet">No files.</Text>}
      </Section>
    );
  }
  return (
    <Section title={title} hint={fileRules}>
      {unattached && (
        <Notice
          urgent
          tone="danger"
          title="A file is not attached yet"
          actions={<Button label="Retry upload" onPress={() => retry(unattached.ids)} />}
        >
          {unattached.reason}
        </Notice>
      )}
      <Attachments ids={ids} {...options} onAdd={(id) => attach([id])} onRemove={setRemoving} />
      <Sheet title="Remove this file?" open={removing !== undefined} onClose={() => setRemoving(undefined)}>
        <Confirmation
          confirmLabel="Remove file"
          destructive
          needsConnection
          onConfirm={() => change((held) => held.filter((id) => id !== removing?.id))}
          onClose={() => setRemoving(undefined)}
        >
          {`${removing?.fileName} comes off this ${register.noun.one}, but stays in its history.`}
        </Confirmation>
      </Sheet>
    </Section>
  );
}
