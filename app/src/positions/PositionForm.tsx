import { grounds, type PositionInput, positionInput, positions } from '@compliance/domain/positions/position';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRoute } from '../navigation';
import { RecordForm, useMoment, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import { CheckboxesField, DateField, LongTextField, optionsOf, RadiosControl, TextField } from '../ui';
import { KindsField } from '../workers/KindsField';

/** `?title=` starts it for a position that workers already hold. */
export const NewPosition = () => (
  <RecordForm register={positions} input={positionInput} start={{ title: useRoute().query.title ?? '', grounds: [] }}>
    <PositionFields />
  </RecordForm>
);

export const EditPosition = () => (
  <WithRecord register={positions}>
    {(position) => (
      <RecordForm register={positions} input={positionInput} record={position}>
        <PositionFields titleHint="Workers who hold this position take a new title with it." />
      </RecordForm>
    )}
  </WithRecord>
);

const answers = [
  { value: 'true', label: 'Yes', hint: 'Its workers need a worker screening clearance.' },
  { value: 'false', label: 'No' },
  { value: 'null', label: 'Not yet assessed', hint: 'Counts as risk-assessed until it is.' },
];

function PositionFields({ titleHint }: { titleHint?: string }) {
  const [{ control, getValues, setValue }, { today }, { user }] = [
    useFormContext<PositionInput>(),
    useMoment(),
    useSignedIn(),
  ];
  const riskAssessed = useWatch({ control, name: 'riskAssessed' }) ?? null;

  /** Another answer is a new assessment, so it starts from today and this user. */
  function assess(answer: string) {
    if (answer === String(riskAssessed)) return;
    const assessed = answer !== 'null';
    if (answer !== 'true') setValue('grounds', []);
    if (!assessed || getValues('assessorName') !== user.name) setValue('assessorTitle', '');
    setValue('assessorName', assessed ? user.name : '');
    setValue('assessedOn', assessed ? today : null);
    setValue('riskAssessed', assessed ? answer === 'true' : null);
  }

  return (
    <>
      <TextField name="title" label="Title" hint={titleHint} />
      <LongTextField name="description" label="Description" optional={!riskAssessed} />
      <RadiosControl
        label="Is this a risk-assessed role?"
        options={answers}
        value={String(riskAssessed)}
        onChange={assess}
      />
      {riskAssessed && <CheckboxesField name="grounds" label="Why it is risk-assessed" options={optionsOf(grounds)} />}
      {riskAssessed !== null && (
        <>
          <DateField name="assessedOn" label="Date assessed" />
          <TextField name="assessorName" label="Assessor's name" />
          <TextField name="assessorTitle" label="Assessor's title" />
        </>
      )}
      <KindsField
        name="requiredCredentials"
        label="Credentials needed"
        hint="A worker without one of these shows it as missing."
        withoutClearance={riskAssessed !== false}
      />
    </>
  );
}
