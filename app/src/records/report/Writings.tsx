import { followUpInput, noteInput, type Report, type Reports } from '@compliance/domain/records/report';
import { getRecordWording, wordInstant } from '@compliance/domain/records/wording';
import { seesRestricted } from '@compliance/domain/users/roles';
import Plus from 'lucide-react-native/icons/plus';
import { AttachmentsField, DocumentList } from '../../documents';
import { useSend, useSignedIn } from '../../sync';
import { LongTextField, Section, SheetButton, Text, Timeline, useAnnouncer } from '../../ui';
import { useCan } from '../changing';
import { DraftForm } from '../DraftForm';
import { usePeople } from '../people';
import { useWording } from '../wording';

interface Shown {
  register: Reports;
  report: Report;
}

function Written({
  label,
  report,
  entries,
}: {
  label: string;
  report: Report;
  entries: (Report['notes'][number] & { documentIds?: string[] })[];
}) {
  const { nameOf } = usePeople();
  const wording = getRecordWording(useWording(), report);
  if (entries.length === 0) return <Text colour="quiet">{`No ${label.toLowerCase()}.`}</Text>;
  const items = entries.map(({ id, userId, at, text, documentIds = [] }) => ({
    key: id,
    title: nameOf(userId),
    detail: wordInstant(at, wording),
    body: (
      <>
        <Text selectable>{text}</Text>
        {documentIds.length > 0 && <DocumentList ids={documentIds} />}
      </>
    ),
  }));
  return <Timeline label={label} items={items} />;
}

export function NoteForm({ register, report, draftName = 'note' }: Shown & { draftName?: string }) {
  const [send, { toast }] = [useSend(), useAnnouncer()];
  async function add(note: object) {
    await send('POST', `/${register.name}/${report.id}/notes`, note);
    toast('Note added.');
  }
  return (
    <DraftForm
      draftKey={`${register.name}/${report.id}/${draftName}`}
      input={noteInput}
      start={{ text: '' }}
      submitLabel="Add note"
      onSubmit={add}
    >
      <LongTextField
        name="text"
        label="Note"
        hint="Staff cannot see notes. A note cannot be changed once it is added."
      />
    </DraftForm>
  );
}

export function Notes({ register, report }: Shown) {
  const [{ user }, can] = [useSignedIn(), useCan(register, report)];
  if (!seesRestricted(user)) return null;
  return (
    <Section title="Investigation notes">
      <Written label="Notes" report={report} entries={report.notes} />
      {can('update') && <NoteForm register={register} report={report} />}
    </Section>
  );
}

export function FollowUps({ register, report }: Shown) {
  const [send, { toast }, can] = [useSend(), useAnnouncer(), useCan(register, report)];
  const { user } = useSignedIn();
  // A complaint from the public page has no `reporterId`, and its sender can read nothing.
  const hasOtherReporter = report.reporterId !== null && report.reporterId !== user.id;
  const hint = `Dated additions to the report.${hasOtherReporter ? ' The colleague who sent it can read them.' : ''}`;
  const form = (close: () => void) => (
    <DraftForm
      draftKey={`${register.name}/${report.id}/follow-up`}
      input={followUpInput}
      start={{ text: '', documentIds: [] }}
      submitLabel="Save follow-up"
      onCancel={close}
      onSubmit={async (followUp) => {
        await send('POST', `/${register.name}/${report.id}/follow-ups`, followUp);
        close();
        toast('Follow-up added.');
      }}
    >
      <LongTextField name="text" label="Follow-up" hint="What has happened since, or what needs correcting." />
      <AttachmentsField name="documentIds" label="Attachments" optional />
    </DraftForm>
  );
  return (
    <Section
      title="Follow-ups"
      hint={hint}
      action={
        can('followUp') && (
          <SheetButton label="Add follow-up" kind="plain" icon={Plus} needsConnection>
            {form}
          </SheetButton>
        )
      }
    >
      <Written label="Follow-ups" report={report} entries={report.followUps} />
    </Section>
  );
}
