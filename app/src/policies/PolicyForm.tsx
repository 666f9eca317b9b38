import { policyInput } from '@compliance/domain/policies/inputs';
import { policies } from '@compliance/domain/policies/policy';
import { isUnapproved, readOnlyMessage, usualReviewDate } from '@compliance/domain/policies/rules';
import { pick } from '@compliance/domain/records/input';
import { DocumentField, fileRules } from '../documents';
import { RecordForm, useMoment, WithRecord } from '../records';
import { DateField, LongTextField, Notice, Screen, TextField } from '../ui';
import { AudienceFields } from './AudienceFields';

export function NewPolicy() {
  const nextReviewDate = usualReviewDate(useMoment().today);
  return (
    <RecordForm
      register={policies}
      input={policyInput}
      start={{ title: '', documentId: null, nextReviewDate, audience: 'everyone', positions: [] }}
    >
      <PolicyFields />
    </RecordForm>
  );
}

export function NewVersion() {
  const nextReviewDate = usualReviewDate(useMoment().today);
  return (
    <WithRecord register={policies}>
      {(policy) => (
        <RecordForm
          register={policies}
          input={policyInput}
          title="New version"
          postTo={`/policies/${policy.id}/versions`}
          start={{ ...pick(policy, ['title', 'documentId', 'audience', 'positions']), nextReviewDate, whatChanged: '' }}
        >
          {policy.status === 'approved' && (
            <Notice>{`Version ${policy.version} stays in force until a director approves this one.`}</Notice>
          )}
          <PolicyFields later />
        </RecordForm>
      )}
    </WithRecord>
  );
}

export const EditPolicy = () => (
  <WithRecord register={policies}>
    {(policy) =>
      isUnapproved(policy) ? (
        <RecordForm register={policies} input={policyInput} record={policy}>
          <PolicyFields later={policy.id !== policy.seriesId} />
        </RecordForm>
      ) : (
        <Screen title={policy.title} back={`/policies/${policy.id}`} width="form">
          <Notice>{readOnlyMessage(policy)}</Notice>
        </Screen>
      )
    }
  </WithRecord>
);

/** `later` is for a version that follows another. */
const PolicyFields = ({ later }: { later?: boolean }) => (
  <>
    <TextField name="title" label="Title" />
    <DocumentField
      name="documentId"
      label="Policy file"
      hint={
        later ? `Choose a file to replace this one, or keep it if the wording is unchanged. ${fileRules}` : fileRules
      }
    />
    {later && (
      <LongTextField
        name="whatChanged"
        label="What changed"
        optional
        lines={3}
        hint="Shown to everyone who reads it."
      />
    )}
    <DateField name="nextReviewDate" label="Next review date" />
    <AudienceFields />
  </>
);
