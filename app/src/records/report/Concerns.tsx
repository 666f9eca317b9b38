import { isExcluded, listExcludedUserIds } from '@compliance/domain/records/concerns';
import type { InputOf } from '@compliance/domain/records/input';
import { concernsInput } from '@compliance/domain/records/report';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRouter } from '../../navigation';
import { ConcernsQuestion } from '../../reports/ConcernsQuestion';
import { useSignedIn } from '../../sync';
import { Notice, SheetButton, Text, TextField, useAnnouncer } from '../../ui';
import { useCan, useChange } from '../changing';
import { DraftForm } from '../DraftForm';
import { usePeople } from '../people';
import type { ReportProps } from './steps';

export function ConcernsNotice({ report }: ReportProps) {
  const { nameOf } = usePeople();
  const excludedNames = listExcludedUserIds(report).map(nameOf).join(', ');
  return (
    <>
      {report.concernedHandlerId !== null && (
        <Notice tone="warning" title="Handled by a person it concerns">
          {`It concerns ${nameOf(report.concernedHandlerId)}, who can see it because no other manager is left.`}
        </Notice>
      )}
      {excludedNames !== '' && (
        <Notice tone="neutral" icon={EyeOff} title={`Hidden from ${excludedNames}`}>
          It concerns them, so they cannot see it or its tasks, files and history.
        </Notice>
      )}
    </>
  );
}

export function ConcernsButton(props: ReportProps) {
  if (!useCan(props.register, props.report)('update')) return null;
  return (
    <SheetButton label="Who it concerns" kind="plain" icon={EyeOff} compact needsConnection>
      {(close) => <ConcernsForm {...props} onClose={close} />}
    </SheetButton>
  );
}

function ConcernsForm({ register, report, onClose }: ReportProps & { onClose(): void }) {
  const change = useChange(register, report);
  const router = useRouter();
  const { people } = usePeople();
  const { toast } = useAnnouncer();
  const { user } = useSignedIn();

  async function saveConcerns(values: InputOf<typeof concernsInput>) {
    const saved = await change(values);
    if (!isExcluded(saved, user.id)) return toast('Saved.');
    toast(`${saved.reference} is now hidden from you.`);
    router.replace(`/${register.name}`);
  }

  return (
    <DraftForm
      draftKey={`${register.name}/${report.id}/concerns/${report.updatedAt}`}
      input={concernsInput}
      start={{ concernsUserIds: report.concernsUserIds, reason: '' }}
      submitLabel="Save"
      onSubmit={(values) => saveConcerns(values).then(onClose)}
      onCancel={onClose}
    >
      <ConcernsQuestion people={people} />
      <Text>Their open tasks for it go to another manager. If you choose yourself, you cannot undo it.</Text>
      <TextField name="reason" label="Reason" hint="It is kept in the history." optional />
    </DraftForm>
  );
}
