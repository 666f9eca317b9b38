import { withBlanks } from '@compliance/domain/records/fields';
import { credentialFields } from '@compliance/domain/workers/credentials';
import { waitingHandIns } from '@compliance/domain/workers/hand-ins';
import { credentialInput, declineInput, handInInput } from '@compliance/domain/workers/inputs';
import { DocumentField, DocumentList } from '../documents';
import { useRoute } from '../navigation';
import { DraftForm } from '../records';
import { Notice, SheetButton, Text, TextField, useDesk } from '../ui';
import { CredentialFields } from './CredentialForm';
import { WorkerStep } from './WorkerStep';

export function HandInCertificate() {
  const { kind = '' } = useRoute().query;
  return (
    <WorkerStep title="Hand in a certificate">
      {(worker, post) => (
        <DraftForm
          draftKey={`workers/${worker.id}/hand-in/${kind}`}
          input={handInInput}
          start={{ kind, documentId: null }}
          submitLabel="Hand in"
          onSubmit={(values) => post('hand-ins', values, 'Handed in. It counts once a manager has checked it.')}
        >
          <DocumentField name="documentId" label="A copy of the certificate" />
          <CredentialFields />
        </DraftForm>
      )}
    </WorkerStep>
  );
}

export function CheckCertificate() {
  const [{ handInId }, desk] = [useRoute().params, useDesk()];
  const path = `hand-ins/${handInId}`;
  return (
    <WorkerStep title="Check certificate">
      {(worker, post) => {
        const handIn = waitingHandIns(worker).find(({ id }) => id === handInId);
        if (!handIn) return <Notice>This certificate has been checked.</Notice>;
        const decline = (
          <SheetButton label="Decline" title="Decline this certificate?" large={!desk} needsConnection>
            {() => (
              <DraftForm
                draftKey={`${path}/decline`}
                input={declineInput}
                start={{ reason: '' }}
                submitLabel="Decline certificate"
                onSubmit={(values) => post(`${path}/decline`, values, 'Certificate declined.')}
              >
                <TextField name="reason" label="Reason" hint={`${worker.name} will see this.`} />
              </DraftForm>
            )}
          </SheetButton>
        );
        return (
          <DraftForm
            draftKey={`${path}/accept`}
            input={credentialInput}
            start={withBlanks(credentialFields, handIn)}
            submitLabel="Accept"
            actions={decline}
            onSubmit={(values) => post(`${path}/accept`, values, 'Certificate accepted.')}
          >
            <Text>Open the copy and compare it with what the worker entered. Correct anything that differs.</Text>
            <DocumentList ids={handIn.documentId ? [handIn.documentId] : []} />
            <CredentialFields />
          </DraftForm>
        );
      }}
    </WorkerStep>
  );
}
