import { type AssignmentInput, assignmentInput } from '@compliance/domain/obligations/inputs';
import { obligations } from '@compliance/domain/obligations/obligation';
import { limits } from '@compliance/domain/records/fields';
import { counted } from '@compliance/domain/records/wording';
import { managers } from '@compliance/domain/users/roles';
import { DraftForm, PersonField, useCan } from '../records';
import { useSend, useSignedIn } from '../sync';
import { DateField, Notice, SheetButton, useAnnouncer } from '../ui';

/** Freshly loaded standards have no owner, and one person usually takes them all. */
export function AssignOwner({ unowned }: { unowned: string[] }) {
  const [can, send, { toast }] = [useCan(obligations), useSend(), useAnnouncer()];
  const { user } = useSignedIn();
  if (unowned.length < 2 || !can('update')) return null;
  const obligationIds = unowned.slice(0, limits.listItems);
  async function assign(values: AssignmentInput) {
    const { assigned } = await send<{ assigned: number }>('POST', '/obligations/assign', { ...values, obligationIds });
    toast(`${counted(assigned, obligations.noun)} assigned.`);
  }
  return (
    <Notice
      title={`${counted(unowned.length, obligations.noun)} have no owner`}
      actions={
        <SheetButton label="Give them one owner" needsConnection>
          {(close) => (
            <DraftForm
              draftKey="obligations/assign"
              input={assignmentInput}
              start={{ ownerId: user.id, reviewDate: null }}
              submitLabel={`Assign ${counted(obligationIds.length, obligations.noun)}`}
              onSubmit={(values) => assign(values).then(close)}
            >
              <PersonField name="ownerId" label="Owner" roles={managers} />
              <DateField name="reviewDate" label="Review date" optional hint="For those of them that have none." />
            </DraftForm>
          )}
        </SheetButton>
      }
    />
  );
}
