import { withBlanks } from '@compliance/domain/records/fields';
import { type PeriodInput, periodInput } from '@compliance/domain/standards/inputs';
import { periodFields } from '@compliance/domain/standards/registration';
import { useWatch } from 'react-hook-form';
import { useRouter } from '../navigation';
import { DraftForm } from '../records';
import { useSend, useSignedIn } from '../sync';
import { CheckboxField, DateField, Screen, useAnnouncer } from '../ui';
import { RegistrationDates } from './RegistrationDates';

export function PeriodForm() {
  const [{ organisation }, send, router, { toast }] = [useSignedIn(), useSend(), useRouter(), useAnnouncer()];
  async function save(period: PeriodInput) {
    await send('PATCH', '/organisation', { ...period, updatedAt: organisation.updatedAt });
    toast('Registration dates saved.');
    router.back('/readiness');
  }
  return (
    <Screen
      title="Registration dates"
      subtitle="From your certificate of registration. They put the mid-term audit and the renewal window among your key dates."
      back="/readiness"
      width="form"
    >
      <DraftForm
        draftKey="standards/dates"
        input={periodInput}
        start={withBlanks(periodFields, organisation)}
        submitLabel="Save"
        onSubmit={save}
      >
        <DateField name="registrationStartsOn" label="Registration starts" optional />
        <DateField name="registrationEndsOn" label="Registration ends" optional />
        <DateField
          name="midTermExtendedTo"
          label="Mid-term audit extended to"
          optional
          hint="Only if the Commissioner has allowed a later start."
        />
        <CheckboxField
          name="transitionedProvider"
          label="We are a transitioned provider"
          hint="As the Registration Rules define it. Such a provider has no mid-term audit."
        />
        <Resulting />
      </DraftForm>
    </Screen>
  );
}

function Resulting() {
  const [{ organisation }, typed] = [useSignedIn(), useWatch<PeriodInput>()];
  return periodInput.isValidSync(typed) && <RegistrationDates registration={{ ...organisation, ...typed }} />;
}
