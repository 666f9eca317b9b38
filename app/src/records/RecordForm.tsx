import { sameValue } from '@compliance/domain/audit-log/canonical';
import type { Input } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { hrefOf, useRoute, useRouter } from '../navigation';
import { type Draft, useDraft, useSend } from '../sync';
import {
  Button,
  Confirmation,
  Form,
  Notice,
  Screen,
  Sheet,
  type StartingValues,
  useAnnouncer,
  useInputForm,
} from '../ui';
import { ConflictView } from './ConflictView';
import { DraftTrouble, useOnTyped } from './DraftForm';
import { LoadingScreen } from './LoadingScreen';

interface RecordFormProps<R extends BaseRecord, T extends FieldValues> {
  register: Register<R>;
  /** The route's own input. The form starts with each of its fields that the record has. */
  input: Input<T>;
  /** The record to edit. Without one, the form makes a new record. */
  record?: R;
  /** Defaults for a new record, and for whatever the input has that a record does not, such as a reason. */
  start?: NoInfer<StartingValues<T>>;
  title?: string;
  submitLabel?: string;
  savedMessage?: string | ((saved: R, values: T) => string | undefined);
  /** Where a new record is posted, if not to the register itself. */
  postTo?: string;
  /** Where changes are sent, and where Back leads, for a record that has no path of its own. */
  patchTo?: string;
  back?: string;
  /** In place of the usual one, for a change that may ask for the password. */
  send?: ReturnType<typeof useSend>;
  /** In place of opening the record. */
  onSaved?(record: R): void;
  children: ReactNode;
}

/** Changes are kept with the version that they were made to, so that a conflict is still noticed days later. */
interface Unsaved<R> {
  base?: R;
  changes: FieldValues;
}

/** The whole screen for a new or edited record. What is typed outlasts an error, a conflict, a reload and Back. */
export function RecordForm<R extends BaseRecord, T extends FieldValues>(props: RecordFormProps<R, T>) {
  const { register, record, title = `${record ? 'Edit' : 'New'} ${register.noun.one}` } = props;
  const back = props.back ?? `/${register.name}${record ? `/${record.id}` : ''}`;
  const { path, query } = useRoute();
  const draftKey = hrefOf(path, query);
  const draft = useDraft<Unsaved<R>>(draftKey);
  if (!draft.ready) return <LoadingScreen title={title} />;
  return (
    <Screen title={title} subtitle={record && register.titleOf(record)} back={back} width="form">
      <Editor key={draftKey} {...props} back={back} draft={draft} />
    </Screen>
  );
}

function Editor<R extends BaseRecord, T extends FieldValues>({
  register,
  input,
  record,
  start,
  draft,
  back,
  ...props
}: RecordFormProps<R, T> & { draft: Draft<Unsaved<R>>; back: string }) {
  const [router, usualSend, { toast }] = [useRouter(), useSend(), useAnnouncer()];
  const send = props.send ?? usualSend;
  const [base, setBase] = useState(draft.draft?.base ?? record);
  const [restored, setRestored] = useState(draft.draft !== undefined);
  const [conflict, setConflict] = useState<R>();
  const [leaving, setLeaving] = useState(false);

  const valuesOf = (version: R | undefined) =>
    ({ ...start, ...Object.fromEntries(Object.entries(version ?? {}).filter(([name]) => name in input.fields)) }) as T;
  const form = useInputForm<T>(input, { ...valuesOf(base), ...draft.draft?.changes });

  function changesIn(values = form.getValues()) {
    const before = valuesOf(base);
    return Object.fromEntries(
      Object.entries(values).filter(([name, value]) => !sameValue(value ?? '', before[name] ?? '')),
    );
  }
  const untouched = () => Object.keys(changesIn()).length === 0;

  useOnTyped(form, () => (untouched() ? draft.clear() : draft.save({ base, changes: changesIn() })));

  function startFrom(version: R | undefined, changes?: FieldValues) {
    setBase(version);
    setConflict(undefined);
    setRestored(false);
    form.reset({ ...valuesOf(version), ...changes });
    if (changes) draft.save({ base: version, changes });
    else void draft.clear();
  }

  // The form may have opened on the device's saved copy, just before the server's newer one arrived.
  useEffect(() => {
    if (record && base && record.updatedAt > base.updatedAt && untouched()) startFrom(record);
  });

  async function save(values: T) {
    try {
      const saved = base
        ? await send<R>('PATCH', props.patchTo ?? `/${register.name}/${base.id}`, {
            ...changesIn(values),
            updatedAt: base.updatedAt,
          })
        : await send<R>('POST', props.postTo ?? `/${register.name}`, values);
      // A form that stays open must not conflict with its own save.
      if (base) startFrom(saved);
      await draft.clear();
      const message = typeof props.savedMessage === 'function' ? props.savedMessage(saved, values) : props.savedMessage;
      toast(message ?? `${capitalised(register.noun.one)} saved.`);
      if (props.onSaved) props.onSaved(saved);
      else if (base) router.back(back);
      else router.replace(`/${register.name}/${saved.id}`);
    } catch (error) {
      if (!(base && error instanceof Problem && error.extras.current)) throw error;
      setConflict(error.extras.current as R);
    }
  }

  async function discard() {
    await draft.clear();
    router.back(back);
  }

  return (
    <>
      <Form
        form={form}
        submitLabel={props.submitLabel ?? 'Save'}
        onSubmit={save}
        onCancel={() => (untouched() ? router.back(back) : setLeaving(true))}
      >
        {restored && (
          <Notice actions={<Button label="Start again" onPress={() => startFrom(record)} />}>
            What you typed earlier is still here. It has not been saved yet.
          </Notice>
        )}
        {props.children}
        <DraftTrouble draft={draft} />
      </Form>
      <Sheet title="Someone else changed this" open={conflict !== undefined} onClose={() => setConflict(undefined)}>
        {base && conflict && (
          <ConflictView
            register={register}
            base={base}
            current={conflict}
            changes={changesIn()}
            onReload={(keep) => startFrom(conflict, keep ? changesIn() : undefined)}
          />
        )}
      </Sheet>
      <Sheet title="Discard what you typed?" open={leaving} onClose={() => setLeaving(false)}>
        <Confirmation
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={discard}
          onClose={() => setLeaving(false)}
        >
          It has not been saved.
        </Confirmation>
      </Sheet>
    </>
  );
}
