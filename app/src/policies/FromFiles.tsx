import { type PolicyFilesInput, policyFilesInput } from '@compliance/domain/policies/inputs';
import type { Policy } from '@compliance/domain/policies/policy';
import type { Page } from '@compliance/domain/records/listing';
import { counted } from '@compliance/domain/records/wording';
import { AttachmentsField } from '../documents';
import { useRouter } from '../navigation';
import { DraftForm } from '../records';
import { useSend } from '../sync';
import { Screen, Text, useAnnouncer } from '../ui';
import { AudienceFields } from './AudienceFields';

export function FromFiles() {
  const [send, router, { toast }] = [useSend(), useRouter(), useAnnouncer()];
  async function create(values: PolicyFilesInput) {
    const { items } = await send<Page<Policy>>('POST', '/policies/from-files', values);
    toast(`${counted(items.length, { one: 'draft', many: 'drafts' })} created.`);
    router.replace('/policies');
  }
  return (
    <Screen title="Add policies from files" back="/policies" width="form">
      <Text>
        Choose all your policy files at once. Each becomes a draft, titled from its name. A director can then confirm
        together those that are already in force.
      </Text>
      <DraftForm
        draftKey="policies/from-files"
        input={policyFilesInput}
        start={{ documentIds: [], audience: 'everyone', positions: [] }}
        submitLabel="Create drafts"
        onSubmit={create}
      >
        <AttachmentsField name="documentIds" label="Policy files" />
        <AudienceFields />
      </DraftForm>
    </Screen>
  );
}
