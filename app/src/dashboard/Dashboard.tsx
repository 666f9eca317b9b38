import type { KeyDates, OverdueList } from '@compliance/domain/dashboard/dashboard';
import { disclaimer } from '@compliance/domain/disclaimer';
import { incidents } from '@compliance/domain/incidents/incident';
import { may } from '@compliance/domain/records/access';
import type { Task } from '@compliance/domain/tasks/task';
import { formatWeekday } from '@compliance/domain/time/format';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { FirstSteps, useUnfinishedFirstSteps } from '../readiness/FirstSteps';
import { useMoment } from '../records/moment';
import { UnsentReports } from '../reports/UnsentReports';
import { type Got, useGet, useSignedIn } from '../sync';
import { Button, Deferred, Grid, Notice, Screen, sizes, Text, useDesk, useRoom } from '../ui';
import { Counts } from './Counts';
import { Deadlines, useDeadlines } from './Deadlines';
import { KeyDateList } from './KeyDateList';
import { Overdue } from './Overdue';
import { PinnedDisclaimer } from './PinnedDisclaimer';
import { useQueues, Waiting } from './Waiting';

export function Dashboard() {
  const [{ user, organisation }, { today }] = [useSignedIn(), useMoment()];
  const [isStaff, worksHere] = [user.role === 'staff', may(user, 'create', incidents)];
  const isDesk = useDesk();
  const large = !isDesk || isStaff;
  const canPinDisclaimer = useRoom() >= sizes.desk;
  const deadlines = useDeadlines();
  const firstStepsDone = useUnfinishedFirstSteps();
  const areQueuesInViewport = isStaff || (isDesk && !firstStepsDone);
  // A response that release 0.1.0 saved on the device has no `overdue`.
  const keyDates = useGet<KeyDates & { overdue?: OverdueList[] }>('/dashboard/key-dates');
  const reporting = [
    <Button
      key="incident"
      label="Report an incident"
      to="/incidents/new"
      icon={TriangleAlert}
      kind="primary"
      large={large}
    />,
    <Button key="complaint" label="Log a complaint" to="/complaints/new" icon={MessageSquare} large={large} />,
  ];
  return (
    <>
      <Screen
        title="Dashboard"
        subtitle={`${organisation.name} · ${formatWeekday(today)}`}
        actions={worksHere && !large && reporting}
      >
        {worksHere && large && (
          <Grid min={260} gap={12}>
            {reporting}
          </Grid>
        )}
        <UnsentReports />
        {(!isStaff || deadlines.items.length > 0) && <Deadlines {...deadlines} />}
        {firstStepsDone && <FirstSteps done={firstStepsDone} />}
        {!isStaff && <Counts />}
        <Overdue lists={keyDates.data?.overdue ?? []} />
        <Deferred isUrgent={areQueuesInViewport}>
          <QueuesAndKeyDates hasQueues={worksHere} keyDates={keyDates} deadlines={deadlines.items} />
        </Deferred>
        {isStaff && <Counts />}
        {!canPinDisclaimer && (
          <Notice tone="neutral">
            <Text size="small">{disclaimer}</Text>
          </Notice>
        )}
      </Screen>
      {canPinDisclaimer && <PinnedDisclaimer />}
    </>
  );
}

interface QueuesAndKeyDatesProps {
  hasQueues: boolean;
  keyDates: Got<KeyDates>;
  /** The tasks that are already shown above. */
  deadlines: readonly Task[];
}

/** A separate component, so that the queues' many reads neither delay the top of the dashboard nor render it again. */
function QueuesAndKeyDates({ hasQueues, keyDates, deadlines }: QueuesAndKeyDatesProps) {
  const queues = useQueues();
  const shownTaskPaths = [
    ...deadlines.map(({ id }) => `/tasks/${id}`),
    ...queues.flatMap(({ rows }) => rows.map(({ to }) => to)).filter((path) => path.startsWith('/tasks/')),
  ];
  return (
    <Grid min={340} gap={32}>
      {hasQueues && <Waiting queues={queues} />}
      <KeyDateList query={keyDates} omittedPaths={shownTaskPaths} />
    </Grid>
  );
}
