import { addMinutes } from '@compliance/domain/time/dates';
import type { DemoContext } from './context';
import complaints from './data/complaints.json';

const receiptTimes = ['09:55', '15:05', '11:20', '16:50', '13:15'];

export function scheduleComplaints({ timeline, clients }: DemoContext): void {
  for (const [index, { dayOffset, note, resolution, ...values }] of complaints.entries()) {
    timeline.scheduleOnDay(dayOffset, receiptTimes[index % receiptTimes.length] as string, async () => {
      const reporter = index % 2 === 0 ? clients.coordinator : clients.staff;
      const { id } = await reporter.post('/complaints', {
        ...values,
        receivedAt: addMinutes(timeline.clock.now(), -40),
      });
      const path = `/complaints/${id}`;
      const scheduleUpdate = (days: number, changes: object) =>
        timeline.scheduleAfterDays(days, () => clients.manager.updateRecord(path, changes));

      scheduleUpdate(1 + (index % 3), { status: 'acknowledged' });
      scheduleUpdate(6, { status: 'investigating' });
      timeline.scheduleAfterDays(8, () => clients.manager.post(`${path}/notes`, { text: note }));
      if (resolution) {
        scheduleUpdate(12 + (index % 4), { status: 'resolved', resolution });
        scheduleUpdate(24 + (index % 6), { status: 'closed' });
      }
    });
  }
}
