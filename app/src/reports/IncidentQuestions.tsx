import { reportableCategories } from '@compliance/domain/incidents/incident';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  asField,
  browserProps,
  type ControlProps,
  DateTimeField,
  Deferred,
  LongTextField,
  optionsOf,
  RadiosControl,
  Row,
  Stack,
  SuggestField,
  Text,
  TextField,
} from '../ui';

export type OwnLists = Pick<Organisation, 'sites' | 'incidentTypes'>;

export interface QuestionsProps {
  lists: OwnLists;
  attachments?: ReactNode;
  /** Further fields, after the last question. */
  children?: ReactNode;
}

export function IncidentQuestions({ lists, attachments, children }: QuestionsProps) {
  return (
    <>
      <LongTextField name="description" label="What happened" />
      <SuggestField name="location" label="Location" suggestions={lists.sites} />
      <LongTextField
        name="immediateActions"
        label="Immediate actions"
        hint="What you did straight away."
        lines={2}
        optional
      />
      {attachments}
      <Deferred>
        <SuggestField name="type" label="Type" suggestions={lists.incidentTypes} />
        <ReportableField name="reportable" />
        <DateTimeField name="occurredAt" label="Date and time" />
        <TextField name="peopleInvolved" label="People involved" hint="Use initials only, such as R.V." optional />
        {children}
      </Deferred>
    </>
  );
}

const question = 'Is it reportable?';
const answers = optionsOf({ yes: 'Yes', no: 'No', unsure: 'Not sure' });

/** Has no default, since the product never decides. "Not sure" counts as reportable until a manager does. */
function ReportableControl({ value, onChange, error, ref }: Omit<ControlProps<boolean>, 'label'>) {
  const { field: unsure } = useController({ name: 'reportableUnsure' });
  const answer = unsure.value ? 'unsure' : value ? 'yes' : 'no';
  return (
    <Stack gap={4}>
      <Text bold>{question}</Text>
      <Text>These kinds are reportable, even if you have only been told that it happened:</Text>
      <Stack gap={0} role="list">
        {Object.values(reportableCategories).map((category) => (
          <Row key={category} align="flex-start" {...browserProps({ role: 'listitem' })}>
            <Text aria-hidden>•</Text>
            <Stack grow>
              <Text>{category}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <RadiosControl
        ref={ref}
        inline
        label={question}
        labelHidden
        hint="Not sure counts as Yes until a manager decides."
        error={error}
        options={answers}
        value={typeof value === 'boolean' ? answer : null}
        onChange={(chosen) => {
          unsure.onChange(chosen === 'unsure');
          onChange(chosen !== 'no');
        }}
      />
    </Stack>
  );
}

const ReportableField = asField(ReportableControl);
