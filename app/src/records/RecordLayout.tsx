import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { RecordDocuments } from '../documents/RecordDocuments';
import { SaveAsPdf } from '../exports/downloads';
import { ImportedDetails } from '../imports/ImportedDetails';
import { LinkedImprovements } from '../improvements/LinkedImprovements';
import { hrefOf } from '../navigation';
import { useSend, useSignedIn } from '../sync';
import { LinkedTasks } from '../tasks/LinkedTasks';
import { Button, Columns, ConfirmButton, Notice, Row, Screen, useAnnouncer } from '../ui';
import { useCan } from './changing';
import { History } from './History';
import { useAsAt } from './moment';
import { PastDayButton, PastDayNotice } from './PastDay';

interface Shown<R extends BaseRecord> {
  register: Register<R>;
  record: R;
}

interface RecordLayoutProps<R extends BaseRecord> extends Shown<R> {
  /** In place of the register's `titleOf`. */
  title?: string;
  subtitle?: ReactNode;
  badges?: ReactNode;
  /** The next steps. They are left out on a past day and for a deleted record. */
  actions?: ReactNode;
  /** Offers "Save as PDF" after the next steps, also on a past day and for a deleted record. */
  hasPdf?: boolean;
  /** Lesser actions, under the content: "Who it concerns". */
  tools?: ReactNode;
  /** False where this record cannot be edited, or deleted and restored, though the role could. */
  editable?: boolean;
  deletable?: boolean;
  /** The field whose documents go alongside, where managers can add more. */
  documents?: keyof R & string;
  /** More for the top of the side column. */
  side?: ReactNode;
  children: ReactNode;
}

/** A record's screen: its next steps on top, and its documents, tasks and history alongside. */
export function RecordLayout<R extends BaseRecord>({
  register,
  record,
  editable = true,
  deletable = true,
  ...parts
}: RecordLayoutProps<R>) {
  const asAt = useAsAt();
  const can = useCan(register, record);
  const edit = editable && can('update') && (
    <Button label="Edit" icon={Pencil} to={`/${register.name}/${record.id}/edit`} needsConnection />
  );
  const steps = !asAt && !record.deletedAt && parts.actions;
  const saveAsPdf = parts.hasPdf && <SaveAsPdf register={register} record={record} />;
  const side = (
    <>
      {parts.side}
      {parts.documents && <RecordDocuments register={register} record={record} field={parts.documents} />}
      <LinkedTasks register={register} record={record} />
      <LinkedImprovements register={register} record={record} />
      <History record={record} />
    </>
  );
  return (
    <Screen
      title={parts.title ?? register.titleOf(record)}
      subtitle={parts.subtitle}
      badges={parts.badges}
      back={hrefOf(`/${register.name}`, { asAt })}
      actions={
        (steps || edit || saveAsPdf) && (
          <>
            {steps}
            {edit}
            {saveAsPdf}
          </>
        )
      }
    >
      <PastDayNotice />
      <DeletedNotice register={register} record={record} restorable={deletable} />
      <Columns side={side}>
        {parts.children}
        <ImportedDetails record={record} />
        <Row wrap>
          {parts.tools}
          <PastDayButton />
          {deletable && can('delete') && <DeleteButton register={register} record={record} />}
        </Row>
      </Columns>
    </Screen>
  );
}

function DeleteButton<R extends BaseRecord>({ register: { name, noun }, record }: Shown<R>) {
  const send = useSend();
  const { toast } = useAnnouncer();
  async function remove() {
    await send('DELETE', `/${name}/${record.id}`);
    toast(`${capitalised(noun.one)} deleted.`);
  }
  return (
    <ConfirmButton
      label="Delete"
      kind="plain"
      icon={Trash}
      compact
      title={`Delete this ${noun.one}?`}
      confirmLabel={`Delete ${noun.one}`}
      destructive
      needsConnection
      onConfirm={remove}
    >
      It leaves the lists and counts but stays in the audit log. A manager can restore it.
    </ConfirmButton>
  );
}

function DeletedNotice<R extends BaseRecord>({ register, record, restorable }: Shown<R> & { restorable: boolean }) {
  const [send, can] = [useSend(), useCan(register)];
  const { toast } = useAnnouncer();
  const { timeZone } = useSignedIn().organisation;
  if (!record.deletedAt) return null;
  async function restore() {
    await send('POST', `/${register.name}/${record.id}/restore`);
    toast(`${capitalised(register.noun.one)} restored.`);
  }
  return (
    <Notice
      tone="warning"
      icon={Trash}
      title={`This ${register.noun.one} was deleted on ${formatInstant(record.deletedAt, timeZone)}.`}
      actions={restorable && can('delete') && <Button label="Restore" icon={Undo2} needsConnection onPress={restore} />}
    />
  );
}
