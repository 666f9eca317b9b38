import { credentialInput, credentialsInput } from '@compliance/domain/workers/inputs';
import { isClearance } from '@compliance/domain/workers/kinds';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { DocumentField } from '../documents';
import { useRoute } from '../navigation';
import { DraftForm, RecordForm, useChange, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import { ConfirmButton, DateField, Notice, Row, SuggestField, TextField } from '../ui';
import { useFinish, WorkerStep } from './WorkerStep';

/** `at` leads to the credential within the form's values. */
export function CredentialFields({ at = '' }: { at?: string }) {
  const { credentialKinds } = useSignedIn().organisation;
  const clearance = isClearance(useWatch({ name: `${at}kind` }) ?? '');
  return (
    <>
      <SuggestField name={`${at}kind`} label="Kind" suggestions={credentialKinds} />
      <TextField name={`${at}number`} label="Number" optional autoComplete="off" />
      <DateField
        name={`${at}issuedAt`}
        label="Issue date"
        optional
        hint={clearance ? 'Shows that the worker was cleared on the days before this entry.' : undefined}
      />
      <DateField
        name={`${at}expiresAt`}
        label="Expiry date"
        optional={!clearance}
        hint={clearance ? 'A clearance with no expiry date does not count.' : 'Leave blank if it does not expire.'}
      />
    </>
  );
}

/** `?kind=` starts it as a renewal. */
export function AddCredential() {
  const { kind = '' } = useRoute().query;
  return (
    <WorkerStep title="Add credential">
      {(worker, post) => (
        <DraftForm
          draftKey={`workers/${worker.id}/credential/${kind}`}
          input={credentialInput}
          start={{ kind }}
          submitLabel="Save"
          onSubmit={(values) => post('credentials', values, 'Credential saved.')}
        >
          <CredentialFields />
          <DocumentField name="documentId" label="Document" optional />
        </DraftForm>
      )}
    </WorkerStep>
  );
}

export const CorrectCredential = () => (
  <WithRecord register={workers}>
    {(worker) => (
      <RecordForm register={workers} input={credentialsInput} record={worker} title="Correct credential">
        <Correction worker={worker} />
      </RecordForm>
    )}
  </WithRecord>
);

function Correction({ worker }: { worker: Worker }) {
  const [{ credentialId }, change, finish] = [useRoute().params, useChange(workers, worker), useFinish()];
  const index = useWatch<Worker, 'credentials'>({ name: 'credentials' }).findIndex(({ id }) => id === credentialId);
  if (index < 0) return <Notice tone="warning">This credential is no longer on the record.</Notice>;
  async function remove() {
    await change({ credentials: worker.credentials.filter(({ id }) => id !== credentialId) });
    finish('Credential removed.');
  }
  return (
    <>
      <Notice>This is for mistakes. For a new certificate, go back and choose Renew, which keeps the old one.</Notice>
      <CredentialFields at={`credentials.${index}.`} />
      <DocumentField name={`credentials.${index}.documentId`} label="Document" optional />
      <Row>
        <ConfirmButton
          label="Remove credential"
          kind="plain"
          icon={Trash}
          title="Remove this credential?"
          confirmLabel="Remove"
          destructive
          needsConnection
          onConfirm={remove}
        >
          It stops counting, but stays in the worker's history.
        </ConfirmButton>
      </Row>
    </>
  );
}
