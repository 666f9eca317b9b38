import type { ApiRecord } from './api-client';
import type { DemoContext } from './context';
import { uploadSamplePdf } from './files';

/** By standard number. Every other obligation is met. */
const unmetStatuses: Record<string, string> = {
  '2.3': 'in_progress',
  '2.8': 'not_started',
  '2.9': 'not_met',
  '3.5': 'in_progress',
  '4.4': 'in_progress',
};

const evidenceExpiryDayOffsets: Record<string, number> = { '2.2': -6, '4.1': 21 };

export function scheduleObligations({ timeline, clients }: DemoContext): void {
  const { manager, director } = clients;

  timeline.scheduleOnDay(-350, '09:00', async () => {
    const obligations = await manager.listRecords<ApiRecord & { number: string; title: string }>('/obligations');
    for (const [index, { id, number, title }] of obligations.entries()) {
      const status = unmetStatuses[number] ?? 'met';
      if (status === 'not_started') continue;
      const expiryDayOffset = evidenceExpiryDayOffsets[number];
      const expiresAt = expiryDayOffset === undefined ? undefined : timeline.getDay(expiryDayOffset);
      timeline.scheduleAfterDays(1 + index * 4, async () =>
        manager.updateRecord(`/obligations/${id}`, {
          status,
          ownerId: number.startsWith('2.') ? director.userId : manager.userId,
          reviewDate: timeline.getDay(24 + index * 9),
          evidenceIds: status === 'met' ? [await uploadSamplePdf(manager, `${title} self-assessment`, expiresAt)] : [],
        }),
      );
    }
  });
}
