import { type ReactNode, type Ref, useId } from 'react';
import { browserProps, inBrowser } from '../access';
import { Stack } from '../layout';
import { Text } from '../Text';
import { fonts, makeStyles, sizes, typeScale } from '../theme';

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
  /** Adds "(optional)" to the label. */
  optional?: boolean;
  /** Leaves the label to screen readers, where the control's place makes its purpose plain. */
  labelHidden?: boolean;
}

/** What every control takes. */
export interface ControlProps<V, Changed = V> extends Labelling {
  value: V | null | undefined;
  onChange(value: Changed): void;
  disabled?: boolean;
  ref?: Ref<{ focus(): void }>;
}

/** Ties a control to its label, hint and error: spread `control` on it, and `frame` on `Labelled`. */
export function useLabelling({ label, hint, error, optional, labelHidden }: Labelling) {
  const id = useId();
  const description = [error, hint].filter(Boolean).join(' ');
  const describedBy = description ? id : undefined;
  const name = optional ? `${label} (optional)` : label;
  return {
    name,
    frame: { label, hint, error, optional, labelHidden, describedBy },
    control: inBrowser ? browserProps({ 'aria-describedby': describedBy }) : { accessibilityHint: description },
  };
}

export function Labelled({
  label,
  hint,
  error,
  optional,
  labelHidden,
  describedBy,
  children,
}: Labelling & { describedBy?: string; children: ReactNode }) {
  return (
    <Stack gap={4}>
      {!labelHidden && (
        <Text bold size="body">
          {label}
          {optional && (
            <Text bold={false} colour="quiet">
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Stack gap={0} id={describedBy}>
          {error ? (
            <Text size="small" bold colour="danger">
              {error}
            </Text>
          ) : null}
          {hint ? (
            <Text size="small" colour="quiet">
              {hint}
            </Text>
          ) : null}
        </Stack>
      ) : null}
    </Stack>
  );
}

export const useBoxStyles = makeStyles((theme) => ({
  box: {
    minHeight: sizes.target,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: sizes.corner,
    borderColor: theme.edge,
    backgroundColor: theme.page,
  },
  typed: { fontSize: typeScale.body.fontSize, fontFamily: fonts.regular, color: theme.ink },
  invalid: { borderWidth: 2, paddingHorizontal: 11, paddingVertical: 7, borderColor: theme.tones.danger.text },
  disabled: { backgroundColor: theme.panel, borderColor: theme.rule },
}));
