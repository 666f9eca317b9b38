import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { Schema } from 'yup';
import { type Draft, useDraft } from '../sync';
import { Form, type FormProps, Loading, Notice, type StartingValues, useInputForm } from '../ui';

/** Reports the form's values after each change to one of them. Resetting the form is no change. */
export function useOnTyped<T extends FieldValues>(form: UseFormReturn<T>, onTyped: (values: T) => void): void {
  const report = useEffectEvent(onTyped);
  useEffect(() => form.watch((_, { name }) => name && report(form.getValues())).unsubscribe, [form]);
}

export const DraftTrouble = ({ draft }: { draft: Pick<Draft<never>, 'failed'> }) =>
  draft.failed && <Notice tone="warning">This device has no room to keep a draft. Save before you leave.</Notice>;

interface DraftFormProps<T extends FieldValues> extends Omit<FormProps<T>, 'form'> {
  /** Names what is being written, such as `incidents/ID/note`. */
  draftKey: string;
  input: Schema<T>;
  start: NoInfer<StartingValues<T>>;
}

/** A form that keeps what is typed on the device until it is sent, and then starts afresh. */
export function DraftForm<T extends FieldValues>({ draftKey, ...props }: DraftFormProps<T>) {
  const draft = useDraft<T>(draftKey);
  return draft.ready ? <Opened key={draftKey} {...props} draft={draft} /> : <Loading />;
}

function Opened<T extends FieldValues>({
  draft,
  input,
  start,
  onSubmit,
  children,
  ...props
}: Omit<DraftFormProps<T>, 'draftKey'> & { draft: Draft<T> }) {
  const form = useInputForm(input, { ...start, ...draft.draft });
  useOnTyped(form, draft.save);
  async function submit(values: T) {
    await onSubmit(values);
    form.reset(start as DefaultValues<T>);
    await draft.clear();
  }
  return (
    <Form {...props} form={form} onSubmit={submit}>
      {children}
      <DraftTrouble draft={draft} />
    </Form>
  );
}
