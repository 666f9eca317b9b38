import type { Organisation } from '@compliance/domain/organisation/organisation';
import * as field from '@compliance/domain/records/fields';
import { input } from '@compliance/domain/records/input';
import { useRouter } from '../navigation';
import { DraftForm } from '../records';
import { useGet, useSend } from '../sync';
import { Loaded, LongTextField, Screen, useAnnouncer } from '../ui';

const linesInput = input({ lines: field.orEmpty(field.longText('Items')) });

interface ChecklistFormProps {
  draftKey: string;
  items: readonly string[];
  hint: string;
  onSave(items: string[]): Promise<unknown>;
}

/** As lines of text, a list can be pasted, reordered and reworded with any keyboard or screen reader. */
export const ChecklistForm = ({ draftKey, items, hint, onSave }: ChecklistFormProps) => (
  <DraftForm
    draftKey={draftKey}
    input={linesInput}
    start={{ lines: items.join('\n') }}
    submitLabel="Save checklist"
    onSubmit={({ lines = '' }) => onSave(lines.split('\n').filter((line) => line.trim()))}
  >
    <LongTextField name="lines" label="Items" lines={10} hint={`One on each line. ${hint}`} />
  </DraftForm>
);

export function ChecklistTemplate() {
  const [router, send, { toast }] = [useRouter(), useSend(), useAnnouncer()];
  async function save(onboardingChecklist: string[], updatedAt: string) {
    await send('PATCH', '/organisation', { onboardingChecklist, updatedAt });
    toast('Template saved.');
    router.back('/workers');
  }
  return (
    <Screen title="Onboarding template" back="/workers" width="form">
      <Loaded query={useGet<Organisation>('/organisation')}>
        {({ onboardingChecklist, updatedAt }) => (
          <ChecklistForm
            key={updatedAt}
            draftKey="workers/template"
            items={onboardingChecklist}
            hint="Each new worker starts with these. Checklists already begun stay as they are."
            onSave={(items) => save(items, updatedAt)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
