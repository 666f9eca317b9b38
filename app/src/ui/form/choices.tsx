import Check from 'lucide-react-native/icons/check';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useArrowKeys } from '../access';
import { useFocusHandle, useMoveFocus } from '../focus';
import { Icon } from '../Icon';
import { Stack } from '../layout';
import { type Option, toggled } from '../options';
import { useTextScale } from '../room';
import { asText, Text } from '../Text';
import { Touch, type TouchProps } from '../Touch';
import { makeStyles, scaled, sizes } from '../theme';
import { type ControlProps, Labelled, useLabelling } from './Labelled';

type Scalar = string | number | boolean;

interface ChoiceProps extends TouchProps {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  hint?: string;
  checked: boolean;
}

const markSize = 24;

function Choice({ label, hint, checked, role, style, ...props }: ChoiceProps) {
  const styles = useStyles();
  // Centres the mark on the label's first line, whose height is `markSize` times the text scale.
  const marginTop = (markSize * (useTextScale() - 1)) / 2;
  return (
    <Touch label={null} role={role} aria-checked={checked} {...props} style={[styles.choice, style]}>
      <View style={[styles.mark, styles[role], checked && styles[`${role}On`], { marginTop }]}>
        {role === 'checkbox' && checked && <Icon icon={Check} colour="onAccent" size={18} />}
        {role === 'switch' && <View style={[styles.knob, checked && styles.knobOn]} />}
      </View>
      <Stack gap={0} style={styles.words}>
        <Text size="body" colour={props.disabled ? 'quiet' : 'ink'}>
          {label}
        </Text>
        {asText(hint, { size: 'small', colour: 'quiet' })}
      </Stack>
    </Touch>
  );
}

interface Choices<V> {
  options: readonly Option<V>[];
  /** Side by side, for a few short options. */
  inline?: boolean;
}

export function RadiosControl<V extends Scalar>({ options, inline, ref, ...props }: ControlProps<V> & Choices<V>) {
  const styles = useStyles();
  const { name, frame, control } = useLabelling(props);
  const keys = useArrowKeys(options.length, (index) => options[index] && props.onChange(options[index].value));
  const chosen = options.findIndex((option) => option.value === props.value);
  const stop = Math.max(0, chosen);
  const moveFocus = useMoveFocus();
  useImperativeHandle(ref, () => ({ focus: () => moveFocus(keys.getMember(stop)) }));
  return (
    <Labelled {...frame}>
      <View role="radiogroup" aria-label={name} {...control} style={inline && styles.inline}>
        {options.map(({ value, label, hint }, index) => (
          <Choice
            key={String(value)}
            role="radio"
            label={label}
            hint={hint}
            checked={index === chosen}
            disabled={props.disabled}
            tabIndex={keys.tabIndex(index === stop)}
            {...keys.item(index)}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

/** Any number of a few options, all in sight. */
export function CheckboxesControl<V extends Scalar>({
  options,
  inColumns,
  ref,
  ...props
}: ControlProps<readonly V[], V[]> & { options: readonly Option<V>[]; inColumns?: boolean }) {
  const styles = useStyles();
  const { name, frame, control } = useLabelling(props);
  const keys = useArrowKeys(options.length);
  const values = props.value ?? [];
  const moveFocus = useMoveFocus();
  useImperativeHandle(ref, () => ({ focus: () => moveFocus(keys.getMember(0)) }));
  return (
    <Labelled {...frame}>
      <View role="group" aria-label={name} {...control} style={inColumns && styles.inline}>
        {options.map(({ value, label, hint }, index) => (
          <Choice
            key={String(value)}
            role="checkbox"
            label={label}
            hint={hint}
            checked={values.includes(value)}
            style={inColumns && styles.column}
            disabled={props.disabled}
            {...keys.item(index)}
            onPress={() => props.onChange(toggled(values, value))}
          />
        ))}
      </View>
    </Labelled>
  );
}

function OnOrOff({
  role,
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  ref,
}: ControlProps<boolean> & { role: 'checkbox' | 'switch' }) {
  const { frame, control } = useLabelling({ label, error, labelHidden: true });
  const choice = useFocusHandle(ref);
  return (
    <Labelled {...frame}>
      <Choice
        ref={choice}
        role={role}
        label={label}
        hint={hint}
        {...control}
        checked={value === true}
        disabled={disabled}
        onPress={() => onChange(!value)}
      />
    </Labelled>
  );
}

export const CheckboxControl = (props: ControlProps<boolean>) => <OnOrOff role="checkbox" {...props} />;

/** For a setting that takes effect at once. */
export const SwitchControl = (props: ControlProps<boolean>) => <OnOrOff role="switch" {...props} />;

const useStyles = makeStyles((theme) => ({
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
  column: { width: scaled(190) },
  choice: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    flexShrink: 1,
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 8,
    marginHorizontal: -8,
    borderRadius: sizes.corner,
  },
  words: { flexShrink: 1 },
  mark: {
    width: markSize,
    height: markSize,
    borderWidth: 2,
    borderColor: theme.edge,
    backgroundColor: theme.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: 12 },
  radioOn: { borderWidth: 7, borderColor: theme.accent },
  checkbox: { borderRadius: 4 },
  checkboxOn: { borderColor: theme.accent, backgroundColor: theme.accent },
  switch: { width: 44, borderRadius: 12, paddingHorizontal: 2, alignItems: 'flex-start' },
  switchOn: { borderColor: theme.accent, backgroundColor: theme.accent, alignItems: 'flex-end' },
  knob: { width: 16, height: 16, borderRadius: 8, backgroundColor: theme.edge },
  knobOn: { backgroundColor: theme.onAccent },
}));
