import { counted } from '@compliance/domain/records/wording';
import { hrefOf } from '../navigation';
import { useSend } from '../sync';
import { Button, CheckboxControl, ConfirmButton, Notice, Row, Stack, Text } from '../ui';
import { type ImportEditor, rowNoun, updatingMessage } from './editor';

export function OpenReportableNotice({ count, isSaved = false }: { count: number; isSaved?: boolean }) {
  if (count === 0) return null;
  const subject = counted(count, { one: 'reportable incident is', many: 'reportable incidents are' });
  return (
    <Notice
      tone="warning"
      title={`${subject} still open`}
      actions={isSaved && <Button label="Show incidents to review" to="/incidents?view=toReview" />}
    >
      Importing raises no task or e-mail. If a notice is still owed, begin the incident's review to count its deadlines.
    </Notice>
  );
}

function StatusNotice({ editor: { preview } }: { editor: ImportEditor }) {
  const { invalid, ready, duplicate } = preview.counts;
  const duplicateRemark =
    duplicate > 0 ? `${counted(duplicate, { one: 'row is', many: 'rows are' })} already in the register.` : '';
  if (invalid > 0) {
    return (
      <Notice tone="danger" title={`${counted(invalid, { one: 'row needs', many: 'rows need' })} attention`}>
        {`Correct or leave out each one below. To fix many at once, change a match under Columns or Values. ${duplicateRemark}`}
      </Notice>
    );
  }
  if (ready === 0) return <Notice title="There is nothing new to import">{duplicateRemark}</Notice>;
  return (
    <Notice
      tone="success"
      title={`${counted(ready, rowNoun)} ready`}
    >{`Nothing is saved until you import. ${duplicateRemark}`}</Notice>
  );
}

/** Choices that resolve many problems at once. */
function BulkFixes({ editor: { preview, isUpdating, tryUpdateSettings } }: { editor: ImportEditor }) {
  const { clearInvalidValues, excludeInvalidRows } = preview.settings;
  if (preview.counts.invalid === 0 && !clearInvalidValues && !excludeInvalidRows) return null;
  return (
    <Stack gap={0}>
      {(preview.clearableCount > 0 || clearInvalidValues) && (
        <CheckboxControl
          label="Leave unreadable optional values blank"
          hint="Their text is kept with the record."
          value={clearInvalidValues}
          onChange={(value) => tryUpdateSettings({ clearInvalidValues: value })}
          disabled={isUpdating}
        />
      )}
      <CheckboxControl
        label="Leave out all rows that need attention"
        value={excludeInvalidRows}
        onChange={(value) => tryUpdateSettings({ excludeInvalidRows: value })}
        disabled={isUpdating}
      />
    </Stack>
  );
}

function getCommitBlocker({ preview, isUpdating }: ImportEditor): string | undefined {
  if (isUpdating) return updatingMessage;
  if (preview.counts.invalid > 0) return 'Correct or leave out the rows that need attention first.';
  return preview.recordCount === 0 ? 'There is nothing new to import.' : undefined;
}

export function Overview({ editor }: { editor: ImportEditor }) {
  const send = useSend();
  const { preview, register } = editor;
  const records = counted(preview.recordCount, register.noun);
  const isReady = preview.counts.invalid === 0 && preview.recordCount > 0;
  const notices = [
    ...preview.notices,
    ...(preview.childField ? [`These rows are added to ${register.noun.many} that you have already imported.`] : []),
  ];
  return (
    <Stack gap={12}>
      {preview.failure !== null && (
        <Notice urgent tone="danger">
          {preview.failure}
        </Notice>
      )}
      <StatusNotice editor={editor} />
      <BulkFixes editor={editor} />
      <OpenReportableNotice count={preview.openReportableCount} />
      {notices.length > 0 && (
        <Notice>
          {notices.map((notice) => (
            <Text key={notice}>{notice}</Text>
          ))}
        </Notice>
      )}
      <Row wrap>
        <ConfirmButton
          label={`Import ${isReady ? records : register.noun.many}`}
          kind="primary"
          title={`Import ${records}?`}
          confirmLabel="Import"
          needsConnection
          disabledBecause={getCommitBlocker(editor)}
          onConfirm={() => send('POST', `/imports/${preview.id}/commit?wait=false`)}
        >
          {register.permissions.delete.length === 0
            ? `Once saved, ${register.noun.many} can be corrected and closed, but never deleted.`
            : 'Each record is entered in the audit log with its file and row.'}
        </ConfirmButton>
        <Button label="Choose another file" kind="plain" to={hrefOf('/imports/new', { register: register.name })} />
        {editor.isUpdating && <Text colour="quiet">Updating the preview…</Text>}
      </Row>
    </Stack>
  );
}
