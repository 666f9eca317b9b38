import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListItem, Row, scaled, Text, Touch, useDesk } from '../ui';

export interface DashboardRowProps {
  title: string;
  detail: string;
  to: string;
  badge?: ReactNode;
  /** A date in words, in place of `badge`. */
  date?: string;
}

/** A row of the dashboard's lists: a `ListItem` on a phone, and two compact lines at a desk. */
export function DashboardRow({ title, detail, to, badge, date }: DashboardRowProps) {
  const isDesk = useDesk();
  if (!isDesk) return <ListItem title={title} detail={detail} badges={badge} aside={date} to={to} />;
  return (
    <Touch label={null} to={to} style={styles.row}>
      <Row wrap gap={4} style={styles.content}>
        <View style={styles.description}>
          <Text size="small" bold colour="accent" numberOfLines={2}>
            {title}
          </Text>
          <Text size="small" colour="quiet">
            {detail}
          </Text>
        </View>
        {badge ?? <Text size="small">{date}</Text>}
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  content: { columnGap: 16 },
  description: { flexBasis: scaled(180), flexGrow: 1, flexShrink: 1 },
});
