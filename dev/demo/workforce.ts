import type { AccountKey } from './accounts';
import type { ApiRecord } from './api-client';
import { type DemoContext, findRecordId } from './context';
import positions from './data/positions.json';
import workers from './data/workers.json';
import { uploadSamplePdf } from './files';

interface WorkerData {
  name: string;
  position: string;
  startDayOffset: number;
  endDayOffset?: number;
  account?: string;
  /** By credential kind. Null leaves the credential out; a kind that is not listed is current. */
  expiryDayOffsets?: Record<string, number | null | undefined>;
}

const firstEntryDayOffset = -362;

async function buildCredentials(context: DemoContext, worker: WorkerData, workerIndex: number) {
  const requiredKinds = positions.find(({ title }) => title === worker.position)?.requiredCredentials ?? [];
  const credentials = [];
  for (const [kindIndex, kind] of requiredKinds.entries()) {
    const expiryDayOffset = worker.expiryDayOffsets?.[kind];
    if (expiryDayOffset === null) continue;
    credentials.push({
      kind,
      number: String(40_210_000 + workerIndex * 7919 + kindIndex * 104_729),
      issuedAt: context.timeline.getDay(Math.max(worker.startDayOffset, firstEntryDayOffset) - 20),
      expiresAt: context.timeline.getDay(expiryDayOffset ?? 900 - kindIndex * 270 + workerIndex * 9),
      documentId: await uploadSamplePdf(context.clients.manager, kind),
    });
  }
  return credentials;
}

async function addWorker(context: DemoContext, worker: WorkerData, workerIndex: number): Promise<void> {
  const { timeline, clients } = context;
  const { name, position, startDayOffset, endDayOffset, account } = worker;
  const { id, checklist } = await clients.manager.post<ApiRecord & { checklist: { id: string }[] }>('/workers', {
    name,
    position,
    staffId: String(workerIndex + 101).padStart(4, '0'),
    startDate: timeline.getDay(startDayOffset),
    userId: account ? clients[account as AccountKey].userId : null,
    credentials: await buildCredentials(context, worker, workerIndex),
  });
  const path = `/workers/${id}`;

  if (startDayOffset < firstEntryDayOffset) {
    await clients.manager.updateRecord(path, { checklist: checklist.map((item) => ({ ...item, done: true })) });
  } else {
    for (const [index, item] of checklist.entries()) {
      const completeItem = () => clients.manager.send('PUT', `${path}/checklist/${item.id}`, { done: true });
      timeline.scheduleAfterDays(1 + index * 3, completeItem);
    }
  }
  if (endDayOffset) {
    const endDate = timeline.getDay(endDayOffset);
    timeline.scheduleOnDay(endDayOffset, '16:00', () => clients.manager.updateRecord(path, { endDate }));
  }
}

function scheduleScreeningEvents(context: DemoContext): void {
  const { timeline, clients } = context;
  const findWorkerId = (name: string) => findRecordId(context, '/workers', { name });

  timeline.scheduleOnDay(-70, '11:15', async () =>
    clients.manager.post(`/workers/${await findWorkerId('Eleni Papadakis')}/credentials`, {
      kind: 'First aid',
      issuedAt: timeline.getDay(-71),
      expiresAt: timeline.getDay(1024),
      documentId: await uploadSamplePdf(clients.manager, 'First aid renewal'),
    }),
  );
  timeline.scheduleOnDay(-16, '12:00', async () =>
    clients.manager.updateRecord(`/workers/${await findWorkerId('Tariq Mansour')}`, {
      applicationNumber: 'APP-771204',
      appliedOn: timeline.getDay(-24),
      applicationOutcome: 'pending',
      exception: 'pending_application',
      exceptionStart: timeline.getDay(-16),
      supervisorId: await findWorkerId('Nguyễn Thị Lan'),
      riskPlanId: await uploadSamplePdf(clients.manager, 'Supervision risk management plan'),
      stateLawPermits: true,
    }),
  );
  timeline.scheduleOnDay(-11, '08:40', async () =>
    clients.manager.post(`/workers/${await findWorkerId('Corey Blackwood')}/bars`, {
      kind: 'suspended',
      imposedOn: timeline.getDay(-11),
      response: 'Taken off the roster the same morning.',
    }),
  );
  timeline.scheduleOnDay(-1, '18:05', async () =>
    clients.teamLeader.post(`/workers/${await findWorkerId('Nguyễn Thị Lan')}/hand-ins`, {
      kind: 'CPR',
      issuedAt: timeline.getDay(-2),
      expiresAt: timeline.getDay(363),
      documentId: await uploadSamplePdf(clients.teamLeader, 'CPR renewal'),
    }),
  );
}

export function scheduleWorkforce(context: DemoContext): void {
  const { timeline, clients } = context;
  const assessment = { assessedOn: timeline.getDay(-363), assessorName: 'Dana Whitlock', assessorTitle: 'Director' };
  for (const position of positions) {
    timeline.scheduleOnDay(-363, '10:00', () => clients.director.post('/positions', { ...position, ...assessment }));
  }
  for (const [index, worker] of workers.entries()) {
    const entryDayOffset = Math.max(worker.startDayOffset, firstEntryDayOffset);
    timeline.scheduleOnDay(entryDayOffset, '09:00', () => addWorker(context, worker, index));
  }
  scheduleScreeningEvents(context);
}
