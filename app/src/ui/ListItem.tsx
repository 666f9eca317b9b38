import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row, Stack } from './layout';
import { useIsNarrow } from './room';
import { asText, SmallText, Text } from './Text';
import { Touch } from './Touch';
import { sizes } from './theme';

export interface ListItemProps {
  title: string;
  /** Free text under the title, truncated to two lines. */
  excerpt?: string;
  /** A quieter line under the title. */
  detail?: ReactNode;
  /** Badges, under the words. */
  badges?: ReactNode;
  icon?: IconShape;
  /** Replaces `icon`. */
  thumbnailUri?: string;
  /** A short value or badge at the end of the line. */
  aside?: ReactNode;
  /** A button of its own, outside the area that opens the item. */
  action?: ReactNode;
  to?: string;
  onPress?(): void;
}

/** One line of a `RuledList`. */
export function ListItem({
  title,
  excerpt,
  detail,
  badges,
  icon,
  thumbnailUri,
  aside,
  action,
  to,
  onPress,
}: ListItemProps) {
  const isNarrow = useIsNarrow();
  const asideContent = aside ? asText(aside, { size: 'small', colour: 'quiet' }) : null;
  const content = (
    <>
      {thumbnailUri ? (
        <Image aria-hidden source={{ uri: thumbnailUri }} resizeMethod="resize" style={styles.thumbnail} />
      ) : (
        icon && <Icon icon={icon} colour="quiet" />
      )}
      <Stack gap={4} grow>
        <Stack gap={0}>
          <Text bold>{title}</Text>
          {excerpt ? (
            <Text size="small" numberOfLines={2}>
              {excerpt}
            </Text>
          ) : null}
          <SmallText>{asText(detail, { colour: 'quiet' })}</SmallText>
        </Stack>
        {isNarrow && asideContent}
        {badges ? (
          <Row wrap gap={4}>
            {badges}
          </Row>
        ) : null}
      </Stack>
      {!isNarrow && asideContent && <Stack style={styles.aside}>{asideContent}</Stack>}
      {to !== undefined && !action && <Icon icon={ChevronRight} colour="quiet" />}
    </>
  );
  const item =
    to !== undefined || onPress ? (
      <Touch label={null} to={to} onPress={onPress} style={styles.item}>
        {content}
      </Touch>
    ) : (
      <View style={styles.item}>{content}</View>
    );
  return (
    <Row>
      {item}
      {action ? <Row gap={4}>{action}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  thumbnail: { width: 56, height: 56, borderRadius: sizes.corner },
  aside: { maxWidth: '45%' },
});
