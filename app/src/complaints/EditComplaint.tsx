import { complaints } from '@compliance/domain/complaints/complaint';
import { complaintEdit } from '@compliance/domain/complaints/inputs';
import { RecordForm, WithRecord } from '../records';
import { ComplaintQuestions } from '../reports/ComplaintQuestions';
import { LongTextField, TextField } from '../ui';

export const EditComplaint = () => (
  <WithRecord register={complaints}>
    {(complaint) => (
      <RecordForm register={complaints} input={complaintEdit} record={complaint} start={{ reason: '' }}>
        <ComplaintQuestions>
          {complaint.resolution !== null && <LongTextField name="resolution" label="Resolution" />}
          <TextField name="reason" label="Reason for the change" hint="It is kept in the history." optional />
        </ComplaintQuestions>
      </RecordForm>
    )}
  </WithRecord>
);
