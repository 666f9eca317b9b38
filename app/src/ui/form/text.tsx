import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useContext, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { browserProps, inBrowser } from '../access';
import { Button } from '../Button';
import { Icon, type IconShape } from '../Icon';
import { scaled, typeScale, useTheme } from '../theme';
import { type ControlProps, Labelled, useBoxStyles, useLabelling } from './Labelled';
import { SubmitContext } from './submit';

type Typing = Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'children'>;

export interface TextControlProps extends ControlProps<string>, Typing {
  icon?: IconShape;
  /** An icon button inside the box, at its end. */
  button?: ReactNode;
  /** Shown between the label and the box. */
  above?: ReactNode;
}

export function TextControl(props: TextControlProps) {
  const {
    label,
    hint,
    error,
    optional,
    labelHidden,
    value,
    onChange,
    disabled,
    ref,
    icon,
    button,
    above,
    style,
    ...typing
  } = props;
  const [box, theme, submit] = [useBoxStyles(), useTheme(), useContext(SubmitContext)];
  const { name, frame, control } = useLabelling({ label, hint, error, optional, labelHidden });
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  return (
    <Labelled {...frame}>
      {above}
      <View style={styles.block}>
        <TextInput
          ref={input}
          aria-label={name}
          {...control}
          {...browserProps({ 'aria-invalid': Boolean(error) })}
          value={value ?? ''}
          onChangeText={onChange}
          readOnly={disabled}
          placeholderTextColor={theme.quiet}
          // On a phone the return key only puts the keyboard away, so that it cannot send half a report.
          onSubmitEditing={inBrowser && !typing.multiline ? submit : undefined}
          {...typing}
          style={[
            styles.block,
            box.box,
            box.typed,
            Boolean(error) && box.invalid,
            disabled && box.disabled,
            icon && styles.afterIcon,
            Boolean(button) && styles.beforeButton,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} colour="quiet" />
          </View>
        )}
        {button ? <View style={styles.button}>{button}</View> : null}
      </View>
    </Labelled>
  );
}

export function LongTextControl({ lines = 4, ...props }: TextControlProps & { lines?: number }) {
  const minHeight = scaled(lines * 24 + 18);
  return (
    <TextControl multiline {...props} style={[styles.long, { minHeight }, browserProps({ fieldSizing: 'content' })]} />
  );
}

export function PasswordControl(props: TextControlProps & { autoComplete: 'current-password' | 'new-password' }) {
  const [shown, setShown] = useState(false);
  return (
    <TextControl
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      button={
        <Button
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          kind="plain"
          icon={shown ? EyeOff : Eye}
          iconOnly
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export const EmailControl = (props: TextControlProps) => (
  <TextControl inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

/** A whole number. Anything else is passed on as it was typed, for the form's rules to refuse. */
export function NumberControl({ value, onChange, ...props }: ControlProps<number | string, number | string | null>) {
  const read = (typed: string) => (/^\d{1,15}$/.test(typed.trim()) ? Number(typed) : typed || null);
  return (
    <TextControl
      inputMode="numeric"
      {...props}
      value={String(value ?? '')}
      onChange={(typed) => onChange(read(typed))}
      style={styles.number}
    />
  );
}

export const SearchControl = (props: TextControlProps) => (
  <TextControl
    role="searchbox"
    icon={Search}
    labelHidden
    placeholder={props.label}
    enterKeyHint="search"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    onSubmitEditing={undefined}
    {...props}
  />
);

const styles = StyleSheet.create({
  // If the input were a flex item, a browser would lay out all its ancestors for each key.
  block: browserProps({ display: 'block', width: '100%' }),
  long: { lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
  number: { width: 112 },
  afterIcon: { paddingLeft: 40 },
  beforeButton: { paddingRight: 48 },
  icon: {
    position: 'absolute',
    left: 12,
    top: 0,
    bottom: 0,
    zIndex: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  button: { position: 'absolute', right: 0, top: 0, bottom: 0, zIndex: 2, justifyContent: 'center' },
});
