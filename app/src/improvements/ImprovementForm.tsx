import {
  findingRatings,
  type Improvement,
  improvementSources,
  improvements,
  origins,
} from '@compliance/domain/improvements/improvement';
import { type ImprovementInput, improvementInput } from '@compliance/domain/improvements/inputs';
import { registerNamed } from '@compliance/domain/registers';
import { managers } from '@compliance/domain/users/roles';
import { useWatch } from 'react-hook-form';
import { useRoute } from '../navigation';
import { PersonField, RecordField, RecordForm, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import { DateField, LongTextField, optionsOf, RadiosField, SelectField, TextField } from '../ui';
import { CheckFields, ImplementationFields } from './steps';

/** `/improvements/new?incidentId=…` presets the source and the link to that record. */
export function NewImprovement() {
  const { query } = useRoute();
  const { user } = useSignedIn();
  const origin = origins.find(({ field }) => query[field]);
  const link = origin && { [origin.field]: query[origin.field] };
  return (
    <RecordForm
      register={improvements}
      input={improvementInput}
      start={{ title: '', cause: '', action: '', ownerId: user.id, source: origin?.source ?? 'other', ...link }}
    >
      <ImprovementFields status="open" />
    </RecordForm>
  );
}

export const EditImprovement = () => (
  <WithRecord register={improvements}>
    {(improvement) => (
      <RecordForm register={improvements} input={improvementInput} record={improvement}>
        <ImprovementFields status={improvement.status} />
      </RecordForm>
    )}
  </WithRecord>
);

function ImprovementFields({ status }: Pick<Improvement, 'status'>) {
  const isFinding = useWatch<ImprovementInput, 'source'>({ name: 'source' }) === 'audit';
  return (
    <>
      <TextField name="title" label="Title" hint="What will change, in a few words." />
      <SelectField name="source" label="Source" options={optionsOf(improvementSources)} />
      {origins.map((origin) => (
        <OriginField key={origin.field} origin={origin} required={isFinding && origin.field === 'obligationId'} />
      ))}
      {isFinding && <RadiosField name="rating" label="Auditor's rating" options={optionsOf(findingRatings)} />}
      <LongTextField name="cause" label="Cause" optional hint="Why it happened, or what was found." />
      <LongTextField name="action" label="Action" optional hint="What will be done about it." />
      <PersonField name="ownerId" label="Owner" optional roles={managers} hint="A director or compliance manager." />
      <DateField name="dueDate" label={isFinding ? "Auditor's due date" : 'Due date'} optional={!isFinding} />
      {status !== 'open' && <ImplementationFields />}
      {status === 'closed' && <CheckFields />}
    </>
  );
}

/** A link that has a value stays visible when `source` changes, so that the form saves no hidden value. */
function OriginField({ origin, required }: { origin: (typeof origins)[number]; required: boolean }) {
  const [source, id] = useWatch({ name: ['source', origin.field] });
  const register = registerNamed(origin.register);
  if (!register || !(required || id || source === origin.source)) return null;
  const { label } = improvements.own[origin.field];
  return <RecordField name={origin.field} label={label} register={register} optional={!required} />;
}
