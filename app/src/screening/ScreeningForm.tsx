import { input } from '@compliance/domain/records/input';
import { applicationOutcomes, exceptions, screeningFields } from '@compliance/domain/screening/particulars';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { useWatch } from 'react-hook-form';
import { AttachmentsField, DocumentField } from '../documents';
import { RecordField, RecordForm, WithRecord } from '../records';
import { CheckboxField, DateField, Heading, LongTextField, optionsOf, SelectField, TextField } from '../ui';

const screeningInput = input(screeningFields);

export const ScreeningForm = () => (
  <WithRecord register={workers}>
    {(worker) => (
      <RecordForm register={workers} input={screeningInput} record={worker} title="Edit screening">
        <ApplicationFields />
        <ExceptionFields />
        <Heading>Misconduct</Heading>
        <LongTextField
          name="conductNotes"
          label="Allegations and responses"
          optional
          hint="Only managers and auditors see these notes and documents."
        />
        <AttachmentsField name="conductDocumentIds" label="Misconduct documents" optional />
      </RecordForm>
    )}
  </WithRecord>
);

const outcomeHints: Partial<Record<string, string>> = {
  cleared: 'Also add the clearance as a credential, with its expiry date. The worker is not cleared until you do.',
  excluded: 'Saving records an exclusion, which stands until it is lifted.',
};

function ApplicationFields() {
  const outcome = useWatch<Worker, 'applicationOutcome'>({ name: 'applicationOutcome' });
  return (
    <>
      <Heading>Latest application</Heading>
      <TextField name="applicationNumber" label="Application number" optional />
      <DateField name="appliedOn" label="Date applied" optional />
      <SelectField
        name="applicationOutcome"
        label="Outcome"
        noneLabel="No application"
        options={optionsOf(applicationOutcomes)}
        hint={outcomeHints[outcome ?? '']}
      />
      {outcome !== null && outcome !== 'pending' && <DateField name="outcomeOn" label="Date of outcome" optional />}
    </>
  );
}

function ExceptionFields() {
  const exception = useWatch<Worker, 'exception'>({ name: 'exception' });
  return (
    <>
      <Heading>Working without a clearance</Heading>
      <SelectField name="exception" label="Exception" noneLabel="No exception" options={optionsOf(exceptions)} />
      {exception !== null && (
        <>
          <DateField name="exceptionStart" label="Exception starts" />
          <DateField name="exceptionEnd" label="Exception ends" optional />
          {exception !== 'transitional' && (
            <RecordField
              name="supervisorId"
              label="Supervisor"
              register={workers}
              params={{ view: 'current' }}
              hint="The exception holds only while the supervisor is cleared."
            />
          )}
          {exception === 'pending_application' && (
            <DocumentField name="riskPlanId" label="Risk management plan" existing />
          )}
          {exception !== 'work_experience' && (
            <CheckboxField name="stateLawPermits" label="The law of the state or territory permits this" />
          )}
        </>
      )}
    </>
  );
}
