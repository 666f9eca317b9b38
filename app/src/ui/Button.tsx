import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { browserProps } from './access';
import { useAnnouncer } from './announcements';
import { offlineReason, useExplain, useHost } from './host';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { colourOf, makeStyles, sizes, useDesk, useTheme } from './theme';

const colours = { primary: 'onAccent', secondary: 'ink', danger: 'danger', plain: 'accent' } as const;

export interface ButtonProps {
  label: string;
  /** Tells it from others with the same label, for screen readers: "Remove: photo.jpg". */
  about?: string;
  kind?: keyof typeof colours;
  icon?: IconShape;
  iconOnly?: boolean;
  /** Omits `icon` on a phone, so that several buttons fit in one row. */
  compact?: boolean;
  /** Fills its width, and is taller. */
  large?: boolean;
  /** Makes it a link. */
  to?: string;
  /** While a promise that it returns is pending the button is busy. A failure is shown as a toast. */
  onPress?(): unknown;
  busy?: boolean;
  /** Why it cannot be used just now. Pressing it says so. */
  disabledBecause?: string | false | null;
  /** Disables it while offline. */
  needsConnection?: boolean;
}

export function Button({
  label,
  about,
  kind = 'secondary',
  icon,
  iconOnly,
  compact,
  large,
  to,
  onPress,
  ...state
}: ButtonProps) {
  const [styles, theme] = [useStyles(), useTheme()];
  const isDesk = useDesk();
  const { offline } = useHost();
  const { toast } = useAnnouncer();
  const [run, running] = useAction(onPress);
  const busy = running || state.busy;
  const reason = state.disabledBecause || (state.needsConnection && offline && offlineReason) || undefined;
  const colour = reason ? 'quiet' : colours[kind];
  return (
    <Touch
      label={about ? `${label}: ${about}` : iconOnly ? label : null}
      to={reason ? undefined : to}
      onPress={reason ? () => toast(reason, 'warning') : onPress && (() => busy || run())}
      aria-disabled={reason ? true : undefined}
      aria-busy={busy}
      accessibilityHint={reason}
      {...browserProps({ title: reason ?? (iconOnly ? label : undefined) })}
      style={[
        styles.button,
        styles[kind],
        iconOnly && styles.iconOnly,
        large && styles.large,
        reason !== undefined && kind !== 'plain' && styles.disabled,
      ]}
      activeStyle={reason === undefined && styles[`${kind}Active`]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colourOf(theme, colour)} />
      ) : (
        icon && (isDesk || !compact) && <Icon icon={icon} colour={colour} />
      )}
      {!iconOnly && (
        <Text bold colour={colour} style={styles.label}>
          {label}
        </Text>
      )}
    </Touch>
  );
}

/** Runs work once at a time, and shows its failure as a toast. Answers the way to start it and whether it is running. */
export function useAction<A extends unknown[]>(work: ((...given: A) => unknown) | undefined) {
  const { toast } = useAnnouncer();
  const explain = useExplain();
  const [running, setRunning] = useState(false);
  const started = useRef(false);
  async function run(...given: A) {
    if (started.current) return;
    started.current = true;
    try {
      const result = work?.(...given);
      if (result instanceof Promise) {
        setRunning(true);
        await result;
      }
    } catch (error) {
      toast(explain(error), 'danger');
    } finally {
      started.current = false;
      setRunning(false);
    }
  }
  return [run, running] as const;
}

const useStyles = makeStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
  label: { textAlign: 'center' },
  iconOnly: { paddingHorizontal: 0 },
  large: { alignSelf: 'stretch', minHeight: 56 },
  primary: { backgroundColor: theme.accent, borderColor: theme.accent },
  primaryActive: { opacity: 0.9 },
  secondary: { backgroundColor: theme.page, borderColor: theme.edge },
  secondaryActive: { backgroundColor: theme.panel },
  danger: { backgroundColor: theme.page, borderColor: theme.tones.danger.text },
  dangerActive: { backgroundColor: theme.tones.danger.wash },
  plain: { borderColor: 'transparent', paddingHorizontal: 8 },
  plainActive: { backgroundColor: theme.accentWash },
  disabled: { backgroundColor: theme.panel, borderColor: theme.rule },
}));
