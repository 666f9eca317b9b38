import type { Report, Reports } from '@compliance/domain/records/report';
import { capitalised, counted } from '@compliance/domain/records/wording';
import type { Task } from '@compliance/domain/tasks/task';
import type { ReactNode } from 'react';
import { useList } from '../../sync';
import { Badge, Button, Confirmation, Notice, Text, type Tone, useAnnouncer } from '../../ui';
import { useChange } from '../changing';
import { useWords } from '../wording';

export interface ReportProps {
  register: Reports;
  report: Report;
}

const tones: Readonly<Record<string, Tone>> = {
  reported: 'warning',
  received: 'warning',
  resolved: 'success',
  closed: 'neutral',
};

export const StatusBadge = ({ register, report }: ReportProps) => (
  <Badge
    label={useWords(register)(report, report.closedAs ? 'closedAs' : 'status')}
    tone={tones[report.status] ?? 'info'}
  />
);

/** A next step that needs nothing more to be said. `done` is what is announced afterwards. */
export function StepButton({
  register,
  report,
  label,
  status,
  done,
}: ReportProps & Record<'label' | 'status' | 'done', string>) {
  const [change, { toast }] = [useChange(register, report), useAnnouncer()];
  return (
    <Button label={label} kind="primary" needsConnection onPress={() => change({ status }).then(() => toast(done))} />
  );
}

/** The inside of the sheet that closes a report. */
export function Closing({
  register,
  report,
  onClose,
  children,
}: ReportProps & { onClose(): void; children?: ReactNode }) {
  const [change, { toast }] = [useChange(register, report), useAnnouncer()];
  const open = useList<Task>('/tasks', { linkedId: report.id, status: 'open', limit: 5 });
  const noun = register.noun.one;
  return (
    <Confirmation
      confirmLabel={`Close ${noun}`}
      needsConnection
      onConfirm={() => change({ status: 'closed' }).then(() => toast(`${capitalised(noun)} closed.`))}
      onClose={onClose}
    >
      <Text>{`A closed ${noun} still takes notes, and reopening it needs a reason. Its open tasks stay open.`}</Text>
      {open.total ? (
        <Notice tone="warning" title={counted(open.total, { one: 'task is still open', many: 'tasks are still open' })}>
          {open.items.map(({ title }) => title).join('\n')}
        </Notice>
      ) : null}
      {children}
    </Confirmation>
  );
}
