import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row, Stack } from './layout';
import { useTextScale } from './room';
import { asText } from './Text';
import { scaled, type Tone, useDesk, useTheme } from './theme';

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
  // A notice of one sentence has its actions beside it, where they fit.
  const hasInlineActions = useDesk() && Boolean(actions) && !(title && children);
  const firstLineHeight = 24 * useTextScale();
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      style={[styles.notice, hasInlineActions && styles.inlineNotice, { backgroundColor: wash, borderColor: text }]}
    >
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon icon={icon ?? toneIcons[tone]} colour={tone} />
      </View>
      <Stack gap={8} grow style={hasInlineActions && styles.inlineBody}>
        <Stack gap={4} style={hasInlineActions && styles.inlineText}>
          {asText(title, { bold: true })}
          {asText(children)}
        </Stack>
        {actions ? <Row wrap>{actions}</Row> : null}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderLeftWidth: 4 },
  icon: { justifyContent: 'center' },
  inlineNotice: { alignItems: 'center', paddingVertical: 8 },
  inlineBody: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inlineText: { flexBasis: scaled(280), flexGrow: 1, flexShrink: 1 },
});
