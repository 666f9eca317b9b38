import { countdown, escalationHours, timeBetween } from '@compliance/domain/deadlines/countdown';
import type { Task } from '@compliance/domain/tasks/task';
import { addHours } from '@compliance/domain/time/dates';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useMoment } from '../records/moment';
import { Badge } from '../ui';

/** The time left on a regulator's task or, once its notice is given, whether that was on time. */
export function Countdown({ task: { dueAt, noticeGivenAt, noticeLate } }: { task: Task }) {
  const { now } = useMoment();
  if (!dueAt) return null;
  if (noticeGivenAt && noticeLate) {
    return <Badge label={`Late by ${timeBetween(dueAt, noticeGivenAt).toLowerCase()}`} tone="danger" />;
  }
  if (noticeGivenAt) return <Badge label="On time" tone="success" />;
  const within = (hours: number) => addHours(now, hours) >= dueAt;
  const tone = within(escalationHours.deadlineNear) ? 'danger' : within(48) ? 'warning' : 'info';
  return <Badge label={countdown(dueAt, now)} tone={tone} icon={AlarmClock} />;
}
