import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { asField, browserProps, type ControlProps, Labelled, useFocusHandle, useLabelling } from '../ui';
import { type AttachmentOptions, Attachments, fileRules } from './Attachments';

function Group({
  ref,
  hint = fileRules,
  children,
  ...labelling
}: Omit<ControlProps<never>, 'value' | 'onChange'> & { children: ReactNode }) {
  const { name, frame, control } = useLabelling({ ...labelling, hint });
  const group = useFocusHandle(ref);
  return (
    <Labelled {...frame}>
      <View ref={group} role="group" aria-label={name} {...control} {...browserProps({ tabIndex: -1 })}>
        {children}
      </View>
    </Labelled>
  );
}

/** A list of document ids. */
export function AttachmentsControl({
  value,
  onChange,
  existing,
  expiry,
  ...group
}: ControlProps<readonly string[], string[]> & AttachmentOptions) {
  // Two uploads can finish between one drawing and the next.
  const latest = useRef(value ?? []);
  latest.current = value ?? [];
  function change(ids: string[]) {
    latest.current = ids;
    onChange(ids);
  }
  return (
    <Group {...group}>
      <Attachments
        ids={latest.current}
        existing={existing}
        expiry={expiry}
        onAdd={(id) => change([...latest.current, id])}
        onRemove={(document) => change(latest.current.filter((id) => id !== document.id))}
      />
    </Group>
  );
}

/** One document's id. Adding another replaces it. */
export function DocumentControl({
  value,
  onChange,
  existing,
  expiry,
  ...group
}: ControlProps<string, string | null> & AttachmentOptions) {
  return (
    <Group {...group}>
      <Attachments
        ids={value ? [value] : []}
        multiple={false}
        existing={existing}
        expiry={expiry}
        onAdd={onChange}
        onRemove={() => onChange(null)}
      />
    </Group>
  );
}

export const AttachmentsField = asField(AttachmentsControl);
export const DocumentField = asField(DocumentControl);
