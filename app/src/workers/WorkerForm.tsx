import { input, pick } from '@compliance/domain/records/input';
import type { ShownWorker } from '@compliance/domain/screening/standing';
import { personnel } from '@compliance/domain/users/roles';
import { detailFields, workers } from '@compliance/domain/workers/worker';
import { usePositionTitles } from '../positions/titles';
import { PersonField, RecordForm, WithRecord } from '../records';
import { DateField, Deferred, EmailField, Heading, SuggestField, TextField } from '../ui';
import { KindsField } from './KindsField';

const detailsInput = input({ ...detailFields, ...pick(workers.own, ['notRequired']) });

export const NewWorker = () => (
  <RecordForm register={workers} input={detailsInput} start={{ name: '' }}>
    <WorkerFields />
  </RecordForm>
);

export const EditWorker = () => (
  <WithRecord register={workers}>
    {(worker) => (
      <RecordForm register={workers} input={detailsInput} record={worker}>
        <WorkerFields worker={worker} />
      </RecordForm>
    )}
  </WithRecord>
);

const WorkerFields = ({ worker }: { worker?: ShownWorker }) => (
  <>
    <TextField name="name" label="Full name" autoComplete="off" />
    <SuggestField
      name="position"
      label="Position"
      optional
      suggestions={usePositionTitles()}
      hint="A position counts as risk-assessed until it is assessed otherwise."
    />
    <TextField name="staffId" label="Staff ID" optional />
    <DateField name="startDate" label="Start date" optional />
    <DateField
      name="endDate"
      label="End date"
      optional
      hint="Their last day. The record stays, and their credentials stop counting."
    />
    <PersonField
      name="userId"
      label="Linked user"
      optional
      roles={personnel}
      hint="This user can then see the record and hand in certificates."
    />
    {worker && (
      <KindsField
        name="notRequired"
        label="Credentials not required"
        hint="Excuses this worker from what their position asks for."
        also={worker.screening?.cells.map(({ kind }) => kind)}
        withoutClearance
      />
    )}
    <Heading>Personal details</Heading>
    <Deferred>
      <DateField name="dateOfBirth" label="Date of birth" optional />
      <TextField name="address" label="Address" optional autoComplete="off" />
      <TextField name="phone" label="Phone" optional inputMode="tel" autoComplete="off" />
      <EmailField name="email" label="E-mail address" optional autoComplete="off" />
      <TextField
        name="suppliedBy"
        label="Supplied by"
        optional
        hint="The agency or other business, if you do not engage them directly."
      />
      <TextField name="secondaryEmployment" label="Secondary employment" optional />
    </Deferred>
  </>
);
