import { type PeriodInput, periodInput } from '@compliance/domain/standards/inputs';
import { useWatch } from 'react-hook-form';
import { OrganisationForm } from '../organisation/OrganisationForms';
import { useSignedIn } from '../sync';
import { CheckboxField, DateField, Text } from '../ui';
import { RegistrationDates } from './RegistrationDates';

export const PeriodForm = () => (
  <OrganisationForm title="Registration dates" input={periodInput}>
    <Text>
      Copy these from your certificate of registration. They put the mid-term audit and the renewal window among your
      key dates.
    </Text>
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
  </OrganisationForm>
);

function Resulting() {
  const [{ organisation }, typed] = [useSignedIn(), useWatch<PeriodInput>()];
  return periodInput.isValidSync(typed) && <RegistrationDates registration={{ ...organisation, ...typed }} />;
}
