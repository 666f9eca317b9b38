import { type DemoContext, findRecordId } from './context';
import risks from './data/risks.json';

export function scheduleRisks(context: DemoContext): void {
  const { timeline, clients } = context;
  const { manager, director } = clients;

  for (const [index, { standard, reviewDayOffset, laterChanges, ...values }] of risks.entries()) {
    timeline.scheduleOnDay(-345 + index * 12, '13:30', async () => {
      const { id } = await manager.post('/risks', {
        ...values,
        ownerId: values.category === 'Participant safety' ? manager.userId : director.userId,
        reviewDate: timeline.getDay(reviewDayOffset),
      });
      if (standard) {
        const obligationId = await findRecordId(context, '/obligations', { number: standard });
        await manager.updateRecord(`/obligations/${obligationId}`, { riskIds: [id] });
      }
      if (laterChanges) timeline.scheduleAfterDays(150, () => manager.updateRecord(`/risks/${id}`, laterChanges));
    });
  }
}
