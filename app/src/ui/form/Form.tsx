import { check } from '@compliance/domain/records/input';
import { type FieldProblem, Problem } from '@compliance/domain/records/problem';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  FormProvider,
  type Path,
  set,
  type UseFormReturn,
  useForm,
  useFormContext,
  useFormState,
} from 'react-hook-form';
import { type HostInstance, Keyboard, StyleSheet, View } from 'react-native';
import type { Schema } from 'yup';
import { browserProps, inBrowser } from '../access';
import { Button } from '../Button';
import { useMoveFocus } from '../focus';
import { offlineReason, useExplain, useHost } from '../host';
import { Stack } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { sizes, useDesk } from '../theme';
import { useStableCallback } from '../useStableCallback';
import { problemsIn } from './problems';
import { FieldNamesContext, HoldsContext, SubmitContext } from './submit';

/** A form may start with blanks that its rules would refuse. */
export type StartingValues<T> = { [K in keyof T]?: T[K] | null };

const fieldProblemsOf = (error: unknown): FieldProblem[] =>
  (error instanceof Problem ? (error.extras.errors ?? []) : []).map(({ field, message }) => ({
    field: field.replace(/\[(\d+)]/g, '.$1') || 'root',
    message,
  }));

/**
 * A form that is validated by the same `input`, in the same way, as the route that takes it. `blankMessages` replaces,
 * by field name, the message for a required field that has no value.
 */
export function useInputForm<T extends FieldValues>(
  input: Schema<T>,
  start: NoInfer<StartingValues<T>>,
  blankMessages: Readonly<Record<string, string>> = {},
): UseFormReturn<T> {
  return useForm<T>({
    defaultValues: start as DefaultValues<T>,
    shouldFocusError: false,
    resolver(values) {
      try {
        return { values: check(input, values), errors: {} };
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        const errors: FieldErrors<T> = {};
        for (const { field, message } of fieldProblemsOf(error)) {
          const isBlank = (values[field] ?? '') === '';
          set(errors, field, { type: 'input', message: (isBlank && blankMessages[field]) || message });
        }
        return { values: {}, errors };
      }
    },
  });
}

export interface FormProps<T extends FieldValues> {
  form: UseFormReturn<T>;
  submitLabel: string;
  /** Gets the checked values. A `Problem` that it throws is shown on top, and beside the fields that it names. */
  onSubmit(values: T): unknown;
  onCancel?(): void;
  /** Further buttons or links, beside the main one. */
  actions?: ReactNode;
  /** For a form whose result is queued. Any other cannot be sent while offline. */
  worksOffline?: boolean;
  children?: ReactNode;
}

export function Form<T extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  onCancel,
  actions,
  worksOffline,
  children,
}: FormProps<T>) {
  const [explain, desk] = [useExplain(), useDesk()];
  const blocked = useHost().offline && !worksOffline;
  const { isSubmitting } = useFormState({ control: form.control });
  const sending = useRef(false);
  const [holds] = useState(() => new Set<{ reason: string }>());
  const [fieldNames] = useState(() => new Set<string>());

  async function send(values: T) {
    try {
      const [hold] = holds;
      if (hold) throw new Problem(400, hold.reason);
      await onSubmit(values);
    } catch (error) {
      const named = fieldProblemsOf(error);
      const problems = named.length > 0 ? named : [{ field: 'root', message: explain(error) }];
      for (const { field, message } of problems) form.setError(field as Path<T>, { type: 'refused', message });
    }
  }

  const submit = useStableCallback(async () => {
    if (blocked || sending.current) return;
    sending.current = true;
    // The on-screen keyboard would cover the error summary or the toast.
    if (!inBrowser) Keyboard.dismiss();
    await form
      .handleSubmit(send)()
      .finally(() => {
        sending.current = false;
      });
  });

  return (
    <FormProvider {...form}>
      <SubmitContext value={submit}>
        <Stack gap={24} style={styles.form}>
          <ErrorSummary fieldNames={fieldNames} />
          <FieldNamesContext value={fieldNames}>
            <HoldsContext value={holds}>{children}</HoldsContext>
          </FieldNamesContext>
          {blocked && <Notice tone="warning">{offlineReason}</Notice>}
          <Stack gap={desk ? 16 : 8} style={desk && styles.buttons}>
            <Button
              label={submitLabel}
              kind="primary"
              large={!desk}
              busy={isSubmitting}
              needsConnection={!worksOffline}
              onPress={submit}
            />
            {actions}
            {onCancel && <Button label="Cancel" kind="plain" large={!desk} onPress={onCancel} />}
          </Stack>
        </Stack>
      </SubmitContext>
    </FormProvider>
  );
}

/** Takes the focus after each failed attempt. Each line leads to its field. */
function ErrorSummary({ fieldNames }: { fieldNames: ReadonlySet<string> }) {
  const { setFocus } = useFormContext();
  const { errors, submitCount } = useFormState();
  const summary = useRef<HostInstance>(null);
  const moveFocus = useMoveFocus();
  useEffect(() => {
    if (submitCount > 0) moveFocus(summary.current);
  }, [submitCount, moveFocus]);
  const problems = problemsIn(errors);
  // A deferred field that has not mounted yet is not in `fieldNames`, and belongs after those that are.
  const fieldOrder = ['root', ...fieldNames, ...problems.map(({ field }) => field)];
  problems.sort((a, b) => fieldOrder.indexOf(a.field) - fieldOrder.indexOf(b.field));
  if (problems.length === 0) return null;
  return (
    <View ref={summary} collapsable={false} {...browserProps({ tabIndex: -1 })}>
      <Notice urgent tone="danger" title="There is a problem">
        <View>
          {problems.map(({ field, message }) =>
            field === 'root' ? (
              <Text key={field}>{message}</Text>
            ) : (
              <Touch key={field} label={null} onPress={() => setFocus(field)} activeStyle={false}>
                <Text colour="danger" style={styles.problem}>
                  {message}
                </Text>
              </Touch>
            ),
          )}
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: sizes.form },
  buttons: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
  problem: { textDecorationLine: 'underline' },
});
