import { checkResults, type Improvement, improvements } from '@compliance/domain/improvements/improvement';
import { checkInput, implementationInput } from '@compliance/domain/improvements/inputs';
import { getDefaultCheckDate } from '@compliance/domain/improvements/rules';
import { DraftForm, useChange, useMoment } from '../records';
import { ConfirmButton, DateField, LongTextField, optionsOf, RadiosField, SheetButton, useAnnouncer } from '../ui';

export const ImplementationFields = () => (
  <>
    <DateField name="doneOn" label="Done on" />
    <DateField name="checkDate" label="Check due" hint="When to look at whether it worked." />
  </>
);

export const CheckFields = () => (
  <>
    <RadiosField name="result" label="Did it work?" options={optionsOf(checkResults)} />
    <LongTextField
      name="checkNotes"
      label="How it was checked"
      optional
      hint="What you looked at, and what it showed."
    />
    <DateField name="checkedOn" label="Checked on" />
  </>
);

/** The button for the improvement's next status transition. */
export function NextStep({ improvement }: { improvement: Improvement }) {
  const change = useChange(improvements, improvement);
  const { today } = useMoment();
  const { toast } = useAnnouncer();
  const { id, status, action, checkNotes } = improvement;
  const saveStep = (changes: Partial<Improvement>, message: string) => change(changes).then(() => toast(message));
  const draftKey = `improvements/${id}/${status}`;

  if (status === 'open') {
    return (
      <SheetButton key={status} label="Mark action done" kind="primary" needsConnection>
        {() => (
          <DraftForm
            draftKey={draftKey}
            input={implementationInput}
            start={{ action, doneOn: today, checkDate: getDefaultCheckDate(today) }}
            submitLabel="Save"
            onSubmit={(values) =>
              saveStep({ ...values, status: 'implemented' }, 'Action done. It now awaits its check.')
            }
          >
            <LongTextField name="action" label="Action" hint="What was done." />
            <ImplementationFields />
          </DraftForm>
        )}
      </SheetButton>
    );
  }
  if (status === 'implemented') {
    return (
      <SheetButton key={status} label="Record check" kind="primary" needsConnection>
        {() => (
          <DraftForm
            draftKey={draftKey}
            input={checkInput}
            start={{ checkedOn: today, checkNotes }}
            submitLabel="Close improvement"
            onSubmit={(values) => saveStep({ ...values, status: 'closed' }, 'Improvement closed.')}
          >
            <CheckFields />
          </DraftForm>
        )}
      </SheetButton>
    );
  }
  return (
    <ConfirmButton
      label="Reopen"
      title="Reopen this improvement?"
      confirmLabel="Reopen improvement"
      needsConnection
      onConfirm={() => saveStep({ status: 'open' }, 'Improvement reopened.')}
    >
      It will need a new action and a new check. This check stays in its history.
    </ConfirmButton>
  );
}
