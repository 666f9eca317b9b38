import { countdown, escalationHours, timeBetween } from '@compliance/domain/deadlines/countdown';
import type { Task } from '@compliance/domain/tasks/task';
import { addHours, type Instant } from '@compliance/domain/time/dates';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useMoment } from '../records/moment';
import { Badge, type Tone } from '../ui';

const warningHours = 48;

export function getDeadlineTone(dueAt: Instant, now: Instant): Tone {
  if (dueAt <= addHours(now, escalationHours.deadlineNear)) return 'danger';
  return dueAt <= addHours(now, warningHours) ? 'warning' : 'info';
}

/** The time left on a regulator's task or, once its notice is given, whether that was on time. */
export function Countdown({ task: { dueAt, noticeGivenAt, noticeLate } }: { task: Task }) {
  const { now } = useMoment();
  if (!dueAt) return null;
  if (noticeGivenAt && noticeLate) {
    return <Badge label={`Late by ${timeBetween(dueAt, noticeGivenAt).toLowerCase()}`} tone="danger" />;
  }
  if (noticeGivenAt) return <Badge label="On time" tone="success" />;
  return <Badge label={countdown(dueAt, now)} tone={getDeadlineTone(dueAt, now)} icon={AlarmClock} />;
}
