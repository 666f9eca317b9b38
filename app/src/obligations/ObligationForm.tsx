import { obligationInput } from '@compliance/domain/obligations/inputs';
import { type Obligation, obligationStatuses, obligations } from '@compliance/domain/obligations/obligation';
import { standardModules } from '@compliance/domain/standards/standards';
import { AttachmentsField } from '../documents';
import { RecordForm, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import { Deferred, LongTextField, optionsOf, RadiosField, SuggestField, TextField } from '../ui';
import { useModules } from './modules';
import { OwnerFields } from './OwnerFields';

const moduleTitles = standardModules.map(({ title }) => title);

export const NewObligation = () => <ObligationForm />;

export const EditObligation = () => (
  <WithRecord register={obligations}>{(obligation) => <ObligationForm obligation={obligation} />}</WithRecord>
);

function ObligationForm({ obligation }: { obligation?: Obligation }) {
  const [{ user }, used] = [useSignedIn(), useModules()];
  return (
    <RecordForm
      register={obligations}
      input={obligationInput}
      record={obligation}
      start={{ module: '', title: '', requirement: '', status: 'not_started', ownerId: user.id, evidenceIds: [] }}
    >
      <SuggestField
        name="module"
        label="Module"
        suggestions={used.some((module) => moduleTitles.includes(module)) ? used : [...used, ...moduleTitles]}
        hint="A Practice Standards module, or a heading of your own."
      />
      <LongTextField name="requirement" label="Requirement" />
      <TextField name="title" label="Title" optional hint="Lists show this in place of the start of the requirement." />
      <RadiosField name="status" label="Status" options={optionsOf(obligationStatuses)} />
      <Deferred>
        <OwnerFields />
        <AttachmentsField name="evidenceIds" label="Evidence" optional existing expiry />
      </Deferred>
    </RecordForm>
  );
}
