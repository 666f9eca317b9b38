import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

/** A status: always a word, with its tone. */
export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const boxStyle = [styles.badge, useBackgroundStyles()[tone]];
  const text = (
    <Text size="caption" bold colour={tone} style={!icon && boxStyle}>
      {label}
    </Text>
  );
  return (
    <View style={styles.badgePlace}>
      {icon ? (
        <View style={[boxStyle, styles.badgeWithIcon]}>
          <Icon icon={icon} colour={tone} size={14} />
          {text}
        </View>
      ) : (
        text
      )}
    </View>
  );
});

const useBackgroundStyles = makeStyles(({ tones }) => ({
  danger: { backgroundColor: tones.danger.wash },
  warning: { backgroundColor: tones.warning.wash },
  success: { backgroundColor: tones.success.wash },
  info: { backgroundColor: tones.info.wash },
  neutral: { backgroundColor: tones.neutral.wash },
}));

const styles = StyleSheet.create({
  badgePlace: { flexDirection: 'row', maxWidth: '100%' },
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 4 },
  badgeWithIcon: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
});
