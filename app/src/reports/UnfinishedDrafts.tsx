import { useIsFocused } from '@react-navigation/native';
import { type ReportRegister, useDraft, useOutbox } from '../sync';
import { Button, Notice } from '../ui';
import { reportWords } from './words';

function DraftNotice({ register }: { register: ReportRegister }) {
  const { draft } = useDraft(register);
  if (!draft) return null;
  const noun = reportWords[register].name.toLowerCase();
  return (
    <Notice
      tone="warning"
      title={`Your draft ${noun} has not been sent`}
      actions={<Button label="Finish it" about={`draft ${noun}`} to={`/${register}/new`} />}
    />
  );
}

/** Links to the user's report drafts, which are otherwise visible only inside their forms. */
export function UnfinishedDrafts({ register }: { register?: ReportRegister }) {
  // Until it is ready, the outbox may still have to remove the draft of a queued report.
  const { ready } = useOutbox();
  // A phone keeps this screen mounted under the form. The key makes each notice read its draft again on return.
  const isFocused = useIsFocused();
  if (!ready) return null;
  const registers: ReportRegister[] = register ? [register] : ['incidents', 'complaints'];
  return registers.map((name) => <DraftNotice key={`${name} ${isFocused}`} register={name} />);
}
