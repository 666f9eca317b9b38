import { useIsFocused } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { memo, useEffect, useRef, useState } from 'react';
import type { Person } from '../records/people';
import {
  type Draft,
  type KeptFile,
  type NewReport,
  type QueuedReport,
  type ReportRegister,
  succeeds,
  useDraft,
  useOutbox,
  useSync,
  waitAtMost,
} from '../sync';
import { ConfirmButton, Form, Loading, Notice, useInputForm } from '../ui';
import { ConcernsQuestion } from './ConcernsQuestion';
import type { OwnLists } from './IncidentQuestions';
import { KeptAttachments } from './KeptAttachments';
import { questionsFor } from './questions';
import { reportWords } from './words';

/** A stored format, like the queue's. */
interface ReportDraft {
  /** The id under which it will be queued, by which the queue knows a draft that has been sent. */
  clientId: string;
  values: Record<string, unknown>;
  files: KeptFile[];
}

interface ReportFormProps {
  register: ReportRegister;
  authorId: string;
  lists: OwnLists;
  people: readonly Person[];
  draftName: string;
  /** The report to start from, and to replace. */
  refused?: QueuedReport;
  onQueued(report: NewReport): void;
}

/** With a fair signal the reference arrives within this time, and "Queued" need never be shown. */
const briefWaitMs = 1500;

/** A form that is come back to reads its draft afresh, since another screen may have sent it meanwhile. */
export function ReportForm(props: ReportFormProps) {
  const focused = useIsFocused();
  const [visit, setVisit] = useState({ focused, number: 0 });
  if (focused !== visit.focused) setVisit({ focused, number: visit.number + Number(focused) });
  return <FormFromDraft key={visit.number} {...props} />;
}

/** Memoised, so that leaving the screen does not render the whole form again. */
const FormFromDraft = memo(function FormFromDraft(props: ReportFormProps) {
  // The queue first clears any draft that was sent just before the app last closed.
  const { ready } = useOutbox();
  const draft = useDraft<ReportDraft>(ready ? props.draftName : null, props.authorId);
  const [discarded, setDiscarded] = useState(false);
  if (!ready || !draft.ready) return <Loading />;
  return (
    <OpenForm
      key={String(discarded)}
      {...props}
      draft={discarded ? { ...draft, draft: undefined } : draft}
      onDiscarded={() => setDiscarded(true)}
    />
  );
});

function OpenForm({
  register,
  authorId,
  lists,
  people,
  refused,
  draft: { draft, save, clear, failed },
  onQueued,
  onDiscarded,
}: ReportFormProps & { draft: Draft<ReportDraft>; onDiscarded(): void }) {
  const { device, outbox, surroundings } = useSync();
  const { input, blank, blankMessages, Fields } = questionsFor[register];
  // Each opening takes a new id, so that two tabs which start from one draft cannot swallow each other's report.
  const [clientId] = useState(() => refused?.clientId ?? `r${nanoid()}`);
  const start = draft ?? refused;
  const form = useInputForm(input, { ...blank(surroundings.now()), ...start?.values }, blankMessages);
  const finished = useRef(false);
  // The form stays on screen briefly after Send, when its files already belong to the queue.
  const isQueued = useRef(false);
  const [files, setFiles] = useState<KeptFile[]>(start?.files ?? []);
  const [firstFiles] = useState(files);
  // A form that has only been looked at leaves no draft.
  const begun = draft !== undefined || files !== firstFiles;

  useEffect(() => {
    const saveDraft = () => finished.current || save({ clientId, values: form.getValues(), files });
    if (begun) saveDraft();
    return form.watch((_, { name }) => name && saveDraft()).unsubscribe;
  }, [form, clientId, files, begun, save]);

  function removeFile({ keptId }: KeptFile) {
    if (isQueued.current) return;
    setFiles((all) => all.filter((file) => file.keptId !== keptId));
    // A refused report keeps its own files until its replacement is stored.
    if (!refused?.files.some((file) => file.keptId === keptId)) void succeeds(device.files.discard(authorId, keptId));
  }

  async function send(values: NewReport['values']) {
    const report = { clientId, register, values, files };
    await outbox.add(authorId, report);
    isQueued.current = true;
    finished.current = true;
    await clear();
    await waitAtMost(surroundings, briefWaitMs, outbox.tried());
    onQueued(report);
  }

  async function discard() {
    finished.current = true;
    await clear();
    files.forEach(removeFile);
    onDiscarded();
  }

  const attachments = (
    <KeptAttachments
      authorId={authorId}
      files={files}
      onAdd={(file) => setFiles((others) => [...others, file])}
      onRemove={removeFile}
    />
  );

  return (
    <Form form={form} submitLabel={reportWords[register].sendLabel} onSubmit={send} worksOffline>
      {refused?.refusal && (
        <Notice tone="danger" title="Why it was not accepted">
          {refused.refusal.message}
        </Notice>
      )}
      {draft && (
        <Notice
          title="This is your unsent draft"
          actions={
            <ConfirmButton label="Discard draft" confirmLabel="Discard" destructive onConfirm={discard}>
              What you have typed and attached will be removed from this device.
            </ConfirmButton>
          }
        />
      )}
      <Fields lists={lists} attachments={attachments}>
        <ConcernsQuestion people={people} />
      </Fields>
      {failed && (
        <Notice urgent tone="warning" title="This draft is not saved">
          The device has no room. Free some space before you leave this screen.
        </Notice>
      )}
    </Form>
  );
}
