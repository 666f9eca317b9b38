import { incidents } from '@compliance/domain/incidents/incident';
import { incidentEdit } from '@compliance/domain/incidents/inputs';
import { RecordForm, WithRecord } from '../records';
import { IncidentQuestions } from '../reports/IncidentQuestions';
import { useSignedIn } from '../sync';
import { ReasonField } from './ReasonField';

export function EditIncident() {
  const { organisation } = useSignedIn();
  return (
    <WithRecord register={incidents}>
      {(incident) => (
        <RecordForm register={incidents} input={incidentEdit} record={incident} start={{ reason: '' }}>
          <IncidentQuestions lists={organisation}>
            <ReasonField incident={incident} />
          </IncidentQuestions>
        </RecordForm>
      )}
    </WithRecord>
  );
}
