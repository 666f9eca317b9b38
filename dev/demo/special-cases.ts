import { sendRequest } from './api-client';
import { type DemoContext, findRecordId } from './context';

async function submitPublicComplaint({ server, clients }: DemoContext, summary: string): Promise<void> {
  const { url } = await clients.director.send<{ url: string }>('GET', '/complaint-page');
  await sendRequest(server, {
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ summary }).toString(),
  });
}

/** The public complaint page, spam, a linked incident, a complaint about the manager, and a deletion request. */
export function scheduleSpecialCases(context: DemoContext): void {
  const { timeline, clients } = context;
  const { director, manager, coordinator } = clients;

  timeline.scheduleOnDay(-100, '10:00', () =>
    director.updateRecord('/organisation', {
      complaintPageEnabled: true,
      complaintAcknowledgeDays: 3,
      complaintResolveDays: 21,
    }),
  );

  timeline.scheduleOnDay(-82, '03:12', async () => {
    await submitPublicComplaint(context, 'Cheap solar panels for your business. Ring today.');
    const id = await findRecordId(context, '/complaints', { q: 'solar panels' });
    const dismissal = { closedAs: 'spam', reason: 'An advertisement.' };
    timeline.scheduleAfterDays(0, () => manager.post(`/complaints/${id}/dismiss`, dismissal));
  });

  timeline.scheduleOnDay(-12, '13:00', async () => {
    const { id } = await coordinator.post('/complaints', {
      receivedAt: timeline.clock.now(),
      channel: 'phone',
      complainantKind: 'Family member or carer',
      summary: 'The compliance manager was dismissive when I rang about the missing clothes.',
      concernsUserIds: [manager.userId],
    });
    timeline.scheduleAfterDays(1, () => director.updateRecord(`/complaints/${id}`, { status: 'acknowledged' }));
  });

  timeline.scheduleOnDay(-7, '19:40', async () => {
    const occurredAt = timeline.clock.now();
    await submitPublicComplaint(context, 'I saw your van drive off with a wheelchair that was not strapped down.');
    const path = `/complaints/${await findRecordId(context, '/complaints', { q: 'strapped' })}`;
    timeline.scheduleAfterDays(1, async () => {
      await manager.updateRecord(path, { status: 'acknowledged' });
      const { id } = await manager.post(`${path}/incidents`, {
        occurredAt,
        location: 'In the community',
        type: 'Near miss',
        description: 'A wheelchair was carried in the van without its rear straps.',
        reportable: false,
      });
      await manager.updateRecord(`/incidents/${id}`, { status: 'under_investigation' });
    });
  });

  timeline.scheduleOnDay(-2, '17:20', () => coordinator.post('/deletion-requests'));
}
