import { planReminders, type RemindedTask, type Reminder } from '@compliance/domain/reminders/plan';
import { momentAt } from '@compliance/domain/time/dates';
import { useEffect, useRef, useState } from 'react';
import type { Device } from '../device';
import { useRouter } from '../navigation';
import { useDevice, useList, useSession, useSignedIn } from '../sync';

/** How soon an app that stays open learns of a task that someone else has changed. */
const refreshMs = 15 * 60_000;

const schedule = ({ reminders, exclusively, crashReports }: Device, plan: () => Promise<Reminder[]>) =>
  exclusively('reminders', async () => reminders.replaceAll(await plan())).catch(crashReports.record);

/** All the user's open tasks that are not yet past, or nothing until the server has given every one. */
function useComingTasks() {
  const { user, organisation } = useSignedIn();
  const [{ today }] = useState(() => momentAt(new Date().toISOString(), organisation.timeZone));
  const { items, loading, refreshing, saved, error, hasMore, loadMore, refetch } = useList<RemindedTask>('/tasks', {
    assigneeId: user.id,
    status: 'open',
    dueDateFrom: today,
    limit: 200,
  });

  useEffect(() => {
    if (hasMore && !saved) loadMore();
  }, [hasMore, saved, loadMore]);

  useEffect(() => {
    const timer = setInterval(refetch, refreshMs);
    return () => clearInterval(timer);
  }, [refetch]);

  return loading || refreshing || saved || error || hasMore ? undefined : items;
}

function Planner() {
  const device = useDevice();
  const { user, organisation } = useSignedIn();
  const tasks = useComingTasks();
  const asked = useRef(false);

  useEffect(() => {
    // Without a whole, fresh list the device keeps the reminders that it has.
    if (!tasks) return;
    void schedule(device, async () => {
      const plan = () => planReminders(tasks, user, momentAt(new Date().toISOString(), organisation.timeZone));
      // A phone asks when there is first something to remind of. A browser may ask only on a press.
      if (device.reminders.whileClosed && !asked.current && plan().length > 0) {
        asked.current = true;
        await device.reminders.permitted(true);
      }
      return plan();
    });
  }, [device, tasks, user, organisation.timeZone]);

  return null;
}

/** Keeps the device's reminders in step with the signed-in user's tasks, and opens the task of one that is tapped. */
export function Reminders() {
  const device = useDevice();
  const router = useRouter();
  const { status, user } = useSession();
  const hasTasks = status === 'signedIn' && user.role !== 'auditor';

  useEffect(() => device.reminders.onOpen((id) => router.go(`/tasks/${encodeURIComponent(id)}`)), [device, router]);

  useEffect(() => {
    if (!hasTasks) void schedule(device, async () => []);
  }, [device, hasTasks]);

  return hasTasks ? <Planner /> : null;
}
