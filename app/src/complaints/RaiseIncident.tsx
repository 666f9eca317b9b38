import { type Complaint, complaints } from '@compliance/domain/complaints/complaint';
import { getAwareAt } from '@compliance/domain/complaints/rules';
import { incidents } from '@compliance/domain/incidents/incident';
import { incidentInput } from '@compliance/domain/incidents/inputs';
import { formatInstant } from '@compliance/domain/time/format';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { RecordForm, WithRecord } from '../records';
import { IncidentQuestions } from '../reports/IncidentQuestions';
import { useSignedIn } from '../sync';
import { Notice } from '../ui';

export const RaiseIncident = () => (
  <WithRecord register={complaints}>{(complaint) => <RaiseIncidentForm complaint={complaint} />}</WithRecord>
);

function RaiseIncidentForm({ complaint }: { complaint: Complaint }) {
  const { organisation } = useSignedIn();
  const [clientId] = useState(nanoid);
  return (
    <RecordForm
      register={incidents}
      input={incidentInput}
      title={`Raise an incident from ${complaint.reference}`}
      submitLabel="Raise incident"
      savedMessage={({ reference }) => `Incident ${reference} raised.`}
      postTo={`/complaints/${complaint.id}/incidents`}
      back={`/complaints/${complaint.id}`}
      start={{ description: complaint.summary, occurredAt: complaint.receivedAt, clientId }}
    >
      <Notice title="The clock started when the complaint was received">
        {`If the incident is reportable, its deadlines count from ${formatInstant(getAwareAt(complaint), organisation.timeZone)}.`}
      </Notice>
      <IncidentQuestions lists={organisation} />
    </RecordForm>
  );
}
