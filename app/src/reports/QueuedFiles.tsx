import { useState } from 'react';
import { FileRow } from '../documents';
import { type QueuedFile, type QueuedReport, useProgress, useSignedIn, useSync } from '../sync';
import { Confirmation, RuledList, Section, Sheet } from '../ui';

export function QueuedFiles({ report }: { report: QueuedReport }) {
  if (report.files.length === 0) return null;
  return (
    <Section title="Attachments">
      <RuledList label="Files">
        {report.files.map((file) => (
          <QueuedFileRow key={file.clientId} reportId={report.clientId} file={file} />
        ))}
      </RuledList>
    </Section>
  );
}

function QueuedFileRow({ reportId, file }: { reportId: string; file: QueuedFile }) {
  const [{ outbox }, { user }] = [useSync(), useSignedIn()];
  const progress = useProgress(file.clientId);
  const [dropping, setDropping] = useState(false);
  const { failure, confirmed } = file;
  const close = () => setDropping(false);
  return (
    <>
      <FileRow
        file={file}
        detail={confirmed ? 'Sent' : progress === undefined ? 'Not sent yet' : 'Sending'}
        progress={progress}
        error={failure?.message}
        onRetry={failure ? () => outbox.retryUpload(user.id, reportId, file.clientId) : undefined}
        onRemove={failure ? () => setDropping(true) : undefined}
      />
      <Sheet title="Stop sending this file?" open={dropping} onClose={close}>
        <Confirmation
          confirmLabel="Remove file"
          destructive
          onConfirm={() => outbox.dropFile(user.id, reportId, file.clientId)}
          onClose={close}
        >
          {file.fileName} will be removed from your outbox. The report itself has arrived, and you can add another file
          to it in a follow-up.
        </Confirmation>
      </Sheet>
    </>
  );
}
