import { type DemoContext, findRecordId } from './context';
import conflicts from './data/conflicts.json';
import improvements from './data/improvements.json';
import { uploadSamplePdf } from './files';

export function scheduleImprovements(context: DemoContext): void {
  const { timeline, clients } = context;
  const { manager } = clients;

  for (const { dayOffset, link, doneDayOffset, check, ...values } of improvements) {
    timeline.scheduleOnDay(dayOffset, '15:00', async () => {
      const { id } = await manager.post('/improvements', {
        ...values,
        [link.field]: await findRecordId(context, link.path, { q: link.search }),
        ownerId: manager.userId,
        dueDate: timeline.getDay(dayOffset + 45),
      });
      if (!doneDayOffset) return;
      const checkDate = timeline.getDay(doneDayOffset + 60);
      timeline.scheduleOnDay(doneDayOffset, '15:00', async () =>
        manager.updateRecord(`/improvements/${id}`, {
          status: 'implemented',
          checkDate,
          evidenceIds: [await uploadSamplePdf(manager, 'Team meeting minutes')],
        }),
      );
      timeline.scheduleOnDay(doneDayOffset + 60, '15:00', () =>
        manager.updateRecord(`/improvements/${id}`, { status: 'closed', ...check }),
      );
    });
  }
}

export function scheduleConflicts({ timeline, clients }: DemoContext): void {
  for (const { dayOffset, reviewDayOffset, endDayOffset, ...values } of conflicts) {
    timeline.scheduleOnDay(dayOffset, '12:15', async () => {
      const dates = { declaredOn: timeline.getDay(dayOffset), reviewDate: timeline.getDay(reviewDayOffset) };
      const { id } = await clients.director.post('/conflicts', { ...values, ...dates });
      if (!endDayOffset) return;
      timeline.scheduleOnDay(endDayOffset, '12:15', () =>
        clients.director.updateRecord(`/conflicts/${id}`, { endedOn: timeline.getDay(endDayOffset) }),
      );
    });
  }
}
