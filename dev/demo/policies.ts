import type { ApiRecord } from './api-client';
import { type DemoContext, findRecordId } from './context';
import { uploadSamplePdf } from './files';

const approvedPolicies = [
  { title: 'Participant rights and choice', standard: '1.1', reviewDayOffset: 140 },
  { title: 'Privacy and dignity', standard: '1.3', reviewDayOffset: 18 },
  { title: 'Preventing abuse and neglect', standard: '1.5', reviewDayOffset: 95 },
  { title: 'Governance and delegations', standard: '2.1', reviewDayOffset: 200 },
  { title: 'Risk management', standard: '2.2', reviewDayOffset: -12 },
  { title: 'Feedback and complaints', standard: '2.5', reviewDayOffset: 75 },
  { title: 'Incident management', standard: '2.6', reviewDayOffset: 60 },
  { title: 'Medication management', standard: '4.3', reviewDayOffset: 40 },
];

async function approvePolicy({ clients }: DemoContext, { id }: ApiRecord): Promise<void> {
  await clients.manager.updateRecord(`/policies/${id}`, { status: 'pending_approval' });
  await clients.director.updateRecord(`/policies/${id}`, { status: 'approved' });
}

function scheduleAcknowledgements({ clients, timeline }: DemoContext, { id }: ApiRecord): void {
  const readers = [clients.director, clients.manager, clients.teamLeader, clients.coordinator, clients.staff];
  for (const [index, reader] of readers.entries()) {
    timeline.scheduleAfterDays(index + 1, () => reader.post(`/policies/${id}/acknowledgements`));
  }
}

async function draftNextVersion(context: DemoContext, title: string, whatChanged: string): Promise<ApiRecord> {
  const id = await findRecordId(context, '/policies', { title, status: 'approved' });
  return context.clients.manager.post(`/policies/${id}/versions`, {
    documentId: await uploadSamplePdf(context.clients.manager, `${title} policy, version 2`),
    nextReviewDate: context.timeline.getDay(350),
    whatChanged,
  });
}

export function schedulePolicies(context: DemoContext): void {
  const { timeline, clients } = context;
  const { manager, director } = clients;

  for (const [index, { title, standard, reviewDayOffset }] of approvedPolicies.entries()) {
    timeline.scheduleOnDay(-360 + index, '11:00', async () => {
      const documentId = await uploadSamplePdf(manager, `${title} policy`);
      const nextReviewDate = timeline.getDay(reviewDayOffset);
      const policy = await manager.post('/policies', { title, documentId, nextReviewDate });
      await approvePolicy(context, policy);
      scheduleAcknowledgements(context, policy);
      const obligationId = await findRecordId(context, '/obligations', { number: standard });
      await manager.updateRecord(`/obligations/${obligationId}`, { policyIds: [policy.id] });
    });
  }

  timeline.scheduleOnDay(-9, '14:10', async () => {
    const { id } = await draftNextVersion(context, 'Privacy and dignity', 'Adds rules for photos on shared phones.');
    await manager.updateRecord(`/policies/${id}`, { status: 'pending_approval' });
    await director.updateRecord(`/policies/${id}`, { status: 'draft', comment: 'Please cover video calls as well.' });
  });
  timeline.scheduleOnDay(-3, '09:30', async () => {
    const policy = await draftNextVersion(context, 'Incident management', 'Staff now report from their phones.');
    await approvePolicy(context, policy);
    scheduleAcknowledgements(context, policy);
  });
  timeline.scheduleOnDay(-2, '15:45', async () => {
    const { id } = await draftNextVersion(context, 'Medication management', 'Two workers check packs at handover.');
    await manager.updateRecord(`/policies/${id}`, { status: 'pending_approval' });
  });
}
