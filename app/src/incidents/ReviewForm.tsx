import { type Incident, incidents, reportableCategories } from '@compliance/domain/incidents/incident';
import { type ReviewInput, reviewInput } from '@compliance/domain/incidents/inputs';
import { states } from '@compliance/domain/organisation/places';
import { formatInstant } from '@compliance/domain/time/format';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { RecordForm, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import {
  CheckboxField,
  DateField,
  DateTimeField,
  LongTextField,
  Notice,
  optionsOf,
  RadiosControl,
  RadiosField,
  Section,
  SelectField,
  Stack,
  Text,
  TextField,
  useField,
  yesOrNo,
} from '../ui';
import { ContactFields } from './ContactFields';
import { ReasonField } from './ReasonField';

const asking = (name: keyof typeof incidents.own, hint?: string) => ({ name, label: incidents.own[name].label, hint });

const Part = ({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) => (
  <Section title={title} hint={hint}>
    <Stack gap={24}>{children}</Stack>
  </Section>
);

export const ReviewForm = () => (
  <WithRecord register={incidents}>
    {(incident) => (
      <RecordForm
        register={incidents}
        input={reviewInput}
        record={incident}
        start={{ awareAtConfirmed: null, reason: '' }}
        title="Review incident"
        submitLabel="Save review"
        savedMessage="Review saved."
      >
        <Notice tone="neutral" title="What was reported">
          <Text>{incident.description}</Text>
          {incident.followUps.map(({ id, text }) => (
            <Text key={id}>
              <Text bold>Follow-up: </Text>
              {text}
            </Text>
          ))}
        </Notice>
        <Text>Only the first question is needed now. Save what you know, and add the rest later.</Text>
        <Part title="What sets the deadlines">
          <Awareness incident={incident} />
          <Decision />
          <RadiosField {...asking('harm')} options={yesOrNo} inline />
          <OwnState />
          <ReasonField incident={incident} onlyIfRequired={!incident.reviewedAt} />
        </Part>
        <Part
          title="People and witnesses"
          hint={incident.peopleInvolved && `The report names: ${incident.peopleInvolved}`}
        >
          <ContactFields />
          <TextField {...asking('reporterContact')} autoComplete="off" />
        </Part>
        <Part title="The person affected">
          <LongTextField {...asking('impact')} />
          <LongTextField {...asking('supportGiven')} />
          <LongTextField {...asking('consultation', 'Who spoke with them, when, and their views.')} />
          <RadiosField {...asking('findingsShared')} options={yesOrNo} inline />
        </Part>
        <Part title="Assessment">
          <LongTextField {...asking('preventability')} />
          <LongTextField {...asking('handling')} />
          <LongTextField {...asking('remedialAction', 'Taken or planned, so that it does not happen again.')} />
          <LongTextField {...asking('othersToNotify', 'Such as police, family or a guardian.')} />
        </Part>
        <Part title="Outcome">
          <TextField {...asking('investigator', 'Their name and position, and the dates.')} autoComplete="off" />
          <LongTextField {...asking('outcome')} />
          <FinalReport />
        </Part>
      </RecordForm>
    )}
  </WithRecord>
);

function describeAwareAt({ awareAt, reportedAt, complaintId, reviewedAt }: Incident): string {
  if (awareAt === reportedAt) return 'When the report was sent';
  return complaintId && !reviewedAt ? 'When the complaint was received' : 'As now recorded';
}

function Awareness({ incident }: { incident: Incident }) {
  const { timeZone } = useSignedIn().organisation;
  const { setValue } = useFormContext<ReviewInput>();
  const { field, fieldState } = useField('awareAtConfirmed');
  return (
    <>
      <RadiosControl
        ref={field.ref}
        label="When did the provider first become aware?"
        hint="A phone call or a conversation may have come before the report."
        options={[
          {
            value: true,
            label: formatInstant(incident.awareAt, timeZone),
            hint: describeAwareAt(incident),
          },
          { value: false, label: 'At another time' },
        ]}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(confirmed) => {
          field.onChange(confirmed);
          if (confirmed) setValue('awareAt', incident.awareAt);
        }}
      />
      {field.value === false && <DateTimeField {...asking('awareAt')} />}
    </>
  );
}

/** Nothing is chosen while the reporter's "Not sure" stands, since the product never decides. */
function Decision() {
  const { field: reportable } = useController({ name: 'reportable' });
  const { field: unsure } = useController({ name: 'reportableUnsure' });
  return (
    <>
      <RadiosControl
        ref={reportable.ref}
        inline
        label="Is it reportable?"
        hint={unsure.value ? 'The reporter was not sure. It counts as Yes until you decide.' : 'An allegation counts.'}
        options={yesOrNo}
        value={unsure.value ? null : reportable.value}
        onChange={(decided) => {
          unsure.onChange(false);
          reportable.onChange(decided);
        }}
      />
      {reportable.value && (
        <RadiosField
          {...asking('category', 'If more than one fits, choose the one nearest the top.')}
          options={optionsOf(reportableCategories)}
        />
      )}
    </>
  );
}

function OwnState() {
  const { state } = useSignedIn().organisation;
  if (!useWatch({ name: 'reportable' })) return null;
  return (
    <SelectField
      {...asking('state', 'Where it happened. Its public holidays are not counted as business days.')}
      options={optionsOf(states)}
      noneLabel={`The organisation's own (${state})`}
    />
  );
}

function FinalReport() {
  const [reportable, required] = useWatch({ name: ['reportable', 'finalReportRequired'] });
  if (!reportable) return null;
  return (
    <>
      <CheckboxField name="finalReportRequired" label="The Commission has asked for a final report" />
      {required && (
        <DateField
          {...asking('finalReportDueOn', 'Left blank, it is counted from the day the five-day notice was given.')}
          optional
        />
      )}
    </>
  );
}
