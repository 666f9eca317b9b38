import { channels, complainantKinds } from '@compliance/domain/complaints/complaint';
import { DateTimeField, Deferred, LongTextField, optionsOf, RadiosField, SuggestField, TextField } from '../ui';
import type { QuestionsProps } from './IncidentQuestions';

export function ComplaintQuestions({ attachments, children }: Omit<QuestionsProps, 'lists'>) {
  return (
    <>
      <LongTextField name="summary" label="Summary" hint="What the complaint is about, in their words where you can." />
      <LongTextField
        name="outcomeSought"
        label="Outcome sought"
        hint="What they would like to happen."
        lines={2}
        optional
      />
      <RadiosField name="channel" label="How it reached you" options={optionsOf(channels)} inline />
      <SuggestField name="complainantKind" label="Who made it" suggestions={complainantKinds} />
      <TextField
        name="complainantName"
        label="Complainant's name"
        hint="Leave it out if they want to stay anonymous."
        autoComplete="off"
        optional
      />
      <Deferred>
        <TextField name="complainantContact" label="Complainant's contact details" autoComplete="off" optional />
        <DateTimeField name="receivedAt" label="Received" />
        {attachments}
        {children}
      </Deferred>
    </>
  );
}
