import type { DashboardCounts } from '@compliance/domain/dashboard/dashboard';
import { everyone, overseers, type Role } from '@compliance/domain/users/roles';
import { useWindowDimensions, View } from 'react-native';
import { useGet, useSignedIn } from '../sync';
import { browserProps, Loaded, makeStyles, scaled, Text, type Tone, Touch, useDesk, useRoom } from '../ui';

interface Count {
  key: keyof DashboardCounts;
  label: string;
  /** The list that it is the length of. */
  to: string;
  /** Its colour when it is above zero. */
  tone?: Tone;
  roles?: readonly Role[];
}

const counts: readonly Count[] = [
  { key: 'overdueTasks', label: 'Overdue tasks', to: '/tasks?view=overdue', tone: 'danger' },
  { key: 'openIncidents', label: 'Open incidents', to: '/incidents?view=open' },
  { key: 'openComplaints', label: 'Open complaints', to: '/complaints?view=open' },
  { key: 'lateComplaints', label: 'Late complaints', to: '/complaints?view=late', tone: 'danger', roles: overseers },
  { key: 'highRisks', label: 'High or extreme risks', to: '/risks?view=high', tone: 'warning', roles: overseers },
  {
    key: 'expiringCredentials',
    label: 'Credentials expiring in 30 days',
    to: '/credentials?view=expiring',
    tone: 'warning',
  },
  { key: 'expiredCredentials', label: 'Expired credentials', to: '/credentials?view=expired', tone: 'danger' },
  {
    key: 'unclearedWorkers',
    label: 'Workers without a clearance',
    to: '/screening?view=uncleared',
    tone: 'danger',
    roles: overseers,
  },
];

/** From this window width, each number sits beside its label. */
const inlineLayoutMinWidth = 1100;
const maxCountsPerRow = 5;

export function Counts() {
  const [styles, { user }, { fontScale }] = [useStyles(), useSignedIn(), useWindowDimensions()];
  const shown = counts.filter(({ roles = everyone }) => roles.includes(user.role));
  const isInline = useRoom() >= inlineLayoutMinWidth;
  const columnCount = Math.ceil(shown.length / Math.ceil(shown.length / maxCountsPerRow));
  const flexBasis = useDesk() ? (`${100 / columnCount}%` as const) : scaled(132 * fontScale);
  return (
    <Loaded query={useGet<DashboardCounts>('/dashboard')}>
      {(values) => (
        <View role="list" aria-label="Counts" style={styles.table}>
          {shown.map(({ key, label, to, tone }) => (
            <View key={key} {...browserProps({ role: 'listitem' })} style={[styles.cell, { flexBasis }]}>
              <Touch label={`${values[key]} ${label}`} to={to} style={[styles.count, isInline && styles.inline]}>
                <Text size="count" bold colour={values[key] ? (tone ?? 'ink') : 'quiet'} style={styles.number}>
                  {(values[key] ?? 0).toLocaleString('en-AU')}
                </Text>
                <Text size="small">{label}</Text>
              </Touch>
            </View>
          ))}
        </View>
      )}
    </Loaded>
  );
}

const useStyles = makeStyles((theme) => ({
  table: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1, borderColor: theme.rule },
  cell: { flexGrow: 1, flexShrink: 1, borderRightWidth: 1, borderBottomWidth: 1, borderColor: theme.rule },
  count: { flexGrow: 1, justifyContent: 'flex-start', gap: 4, padding: 12 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  number: { flexShrink: 0, minWidth: scaled(22) },
}));
