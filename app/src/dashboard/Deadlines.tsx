import { countdown } from '@compliance/domain/deadlines/countdown';
import { incidents } from '@compliance/domain/incidents/incident';
import type { Page } from '@compliance/domain/records/listing';
import type { Task } from '@compliance/domain/tasks/task';
import { addDays, endOfDay } from '@compliance/domain/time/dates';
import { formatNearInstant } from '@compliance/domain/time/format';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { getDeadlineTone } from '../deadlines/Countdown';
import { useDutyIncident } from '../deadlines/useDutyIncident';
import { hrefOf } from '../navigation';
import { useMoment } from '../records/moment';
import { usePeople } from '../records/people';
import { useGet } from '../sync';
import { browserProps, Failed, Icon, Link, Row, Section, Stack, scaled, Text, Touch, useTheme } from '../ui';

const title = 'Due to the NDIS Commission';
const filter = { view: 'regulator', status: 'open' };
const maxDeadlineCount = 3;
const daysAhead = 14;

/** The soonest open regulator tasks within `daysAhead`, whoever they are assigned to. `total` counts later ones too. */
export function useDeadlines() {
  const lastDay = addDays(useMoment().today, daysAhead);
  const { data, error, refetch } = useGet<Page<Task>>('/tasks', { ...filter, limit: maxDeadlineCount, count: true });
  const { items = [], total = 0 } = data ?? {};
  return { items: items.filter(({ dueDate }) => dueDate <= lastDay), total, error, refetch };
}

export function Deadlines({ items, total, error, refetch }: ReturnType<typeof useDeadlines>) {
  if (error && items.length === 0)
    return (
      <Section title={title}>
        <Failed error={error} onRetry={refetch} />
      </Section>
    );
  if (items.length === 0) return null;
  return (
    <Section
      title={title}
      action={total > items.length && <Link label={`See all ${total} deadlines`} to={hrefOf('/tasks', filter)} />}
    >
      <Stack gap={4} role="list" aria-label={title}>
        {items.map((task) => (
          <View key={task.id} {...browserProps({ role: 'listitem' })}>
            <Deadline task={task} />
          </View>
        ))}
      </Stack>
    </Section>
  );
}

function Deadline({ task }: { task: Task }) {
  const moment = useMoment();
  const incident = useDutyIncident(task);
  const assigneeName = usePeople().nameOf(task.assigneeId);
  const dueAt = task.dueAt ?? endOfDay(task.dueDate, moment.timeZone);
  const tone = getDeadlineTone(dueAt, moment.now);
  const colours = useTheme().tones[tone];
  const details = [`Due ${formatNearInstant(dueAt, moment)}`, incident?.location, assigneeName];
  return (
    <Touch
      label={null}
      to={`/tasks/${task.id}`}
      style={[styles.deadline, { backgroundColor: colours.wash, borderColor: colours.text }]}
      activeStyle={styles.active}
    >
      <Row gap={12}>
        <Icon icon={AlarmClock} colour={tone} size={24} />
        <Row grow wrap gap={4}>
          <View style={styles.description}>
            <Text bold>{incident ? `${task.title}: ${incidents.titleOf(incident)}` : task.title}</Text>
            <Text size="small">{details.filter(Boolean).join(' · ')}</Text>
          </View>
          <Text size="section" bold colour={tone}>
            {countdown(dueAt, moment.now)}
          </Text>
        </Row>
        <Icon icon={ChevronRight} colour={tone} />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  deadline: { padding: 12, borderLeftWidth: 4 },
  active: { opacity: 0.85 },
  description: { flexBasis: scaled(280), flexGrow: 1, flexShrink: 1, paddingRight: 12 },
});
