import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row, Stack } from './layout';
import { asText, Text } from './Text';
import { type Tone, useTheme } from './theme';

export const toneIcons: Readonly<Record<Tone, IconShape>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
  info: Info,
  neutral: Info,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  icon?: IconShape;
  /** Screen readers say it as soon as it appears. */
  urgent?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, icon, urgent, actions, children }: NoticeProps) {
  const { text, wash } = useTheme().tones[tone];
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: wash, borderColor: text }]}
    >
      <View style={styles.icon}>
        <Icon icon={icon ?? toneIcons[tone]} colour={tone} />
      </View>
      <Stack gap={4} grow>
        {asText(title, { bold: true })}
        {asText(children)}
        {actions ? (
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Stack>
    </View>
  );
}

/** A status: always a word, with its tone. */
export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconShape }) {
  return (
    <View style={styles.badgePlace}>
      <View style={[styles.badge, { backgroundColor: useTheme().tones[tone].wash }]}>
        {icon && <Icon icon={icon} colour={tone} size={14} />}
        <Text size="caption" bold colour={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderLeftWidth: 4 },
  icon: { paddingTop: 2 },
  actions: { marginTop: 4 },
  badgePlace: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 4,
  },
});
