import { organisations } from '@compliance/domain/organisation/organisation';
import { type Input, input, pick } from '@compliance/domain/records/input';
import { managers, roleNames } from '@compliance/domain/users/roles';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSensitiveSend } from '../accounts/sensitive';
import { PersonField, RecordForm } from '../records';
import { CheckboxesField, optionsOf, TextField } from '../ui';
import { PlaceFields } from './PlaceFields';
import { useOrganisation } from './useOrganisation';

/** A screen of Settings that edits some of the organisation's fields. */
export function OrganisationForm<T extends FieldValues>({
  children,
  ...props
}: {
  title: string;
  input: Input<T>;
  children: ReactNode;
}) {
  const { send, prompt } = useSensitiveSend();
  return (
    <RecordForm
      {...props}
      register={organisations}
      record={useOrganisation()}
      savedMessage={`${props.title} saved.`}
      patchTo="/organisation"
      back="/settings"
      send={send}
    >
      {children}
      {prompt}
    </RecordForm>
  );
}

const details = input(pick(organisations.own, ['name', 'state', 'timeZone', 'incidentContactId', 'onCallPhone']));

export const Details = () => (
  <OrganisationForm title="Organisation" input={details}>
    <TextField name="name" label="Organisation name" />
    <PlaceFields />
    <PersonField
      name="incidentContactId"
      label="Incident contact"
      optional
      roles={managers}
      noneLabel="Nobody in particular"
      hint="Is e-mailed each new incident and complaint, and gets their deadlines. With nobody chosen, a compliance manager is, or else a director."
    />
    <TextField
      name="onCallPhone"
      label="On-call number"
      optional
      inputMode="tel"
      hint="Staff are asked to ring it when a report cannot be sent."
    />
  </OrganisationForm>
);

const signInRules = input(pick(organisations.own, ['authenticatorRoles']));

export const SignInRules = () => (
  <OrganisationForm title="Sign-in rules" input={signInRules}>
    <CheckboxesField
      name="authenticatorRoles"
      label="Roles that need an authenticator app"
      options={optionsOf(roleNames)}
      hint="Anyone in these roles who has none, you included, is signed out within 15 minutes and sets one up as they sign in."
    />
  </OrganisationForm>
);
