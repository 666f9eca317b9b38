import { addHours, addMinutes } from '@compliance/domain/time/dates';
import type { ApiClient, ApiRecord } from './api-client';
import type { DemoContext } from './context';
import incidents from './data/incidents.json';
import { uploadSamplePdf } from './files';

interface IncidentData {
  report: object;
  /** The title of a file that the reporter attaches. */
  attachment?: string;
  /** The fields of the manager's review, for a reportable incident. */
  review?: object;
  /** Hours from the report to the first notice to the Commission. */
  noticeHours?: number;
  /** The investigation note. Without one, the incident stays under investigation. */
  note?: string;
}

/** Completes the earliest open task of the incident, if there is one. */
async function completeNextNotice({ clients, timeline }: DemoContext, incidentId: string): Promise<void> {
  const [task] = await clients.manager.listRecords(`/tasks?linkedId=${incidentId}&status=open&sort=dueDate`);
  if (!task) return;
  await clients.manager.updateRecord(`/tasks/${task.id}`, {
    status: 'done',
    noticeGivenAt: timeline.clock.now(),
    noticeGivenBy: clients.manager.userId,
    commissionReference: `RI-${incidentId.slice(-6).toUpperCase()}`,
  });
}

async function reportIncident(context: DemoContext, reporter: ApiClient, data: IncidentData): Promise<ApiRecord> {
  return reporter.post('/incidents', {
    occurredAt: addMinutes(context.timeline.clock.now(), -25),
    reportable: Boolean(data.review),
    documentIds: data.attachment ? [await uploadSamplePdf(reporter, data.attachment)] : [],
    ...data.report,
  });
}

function scheduleHandling(context: DemoContext, id: string, data: IncidentData, daysToClose: number): void {
  const { timeline, clients } = context;
  const path = `/incidents/${id}`;
  const startInvestigation = () =>
    clients.manager.updateRecord(path, { status: 'under_investigation', awareAtConfirmed: true, ...data.review });

  if (data.review) {
    timeline.scheduleAfterHours(1.5, startInvestigation);
    timeline.scheduleAfterHours(data.noticeHours ?? 5, () => completeNextNotice(context, id));
    timeline.scheduleAfterDays(5, () => completeNextNotice(context, id));
  } else {
    timeline.scheduleAfterDays(1, startInvestigation);
  }
  if (data.note) {
    timeline.scheduleAfterDays(2, () => clients.manager.post(`${path}/notes`, { text: data.note }));
    timeline.scheduleAfterDays(daysToClose, () => clients.manager.updateRecord(path, { status: 'closed' }));
  }
}

export function scheduleIncidents(context: DemoContext): void {
  const { timeline, clients } = context;

  for (const [index, { dayOffset, time, ...data }] of incidents.entries()) {
    timeline.scheduleOnDay(dayOffset, time, async () => {
      const { id } = await reportIncident(context, index % 3 === 0 ? clients.staff : clients.teamLeader, data);
      scheduleHandling(context, id, data, 6 + (index % 5) * 3);
    });
  }

  timeline.scheduleAt(addHours(timeline.endsAt, -5), () =>
    reportIncident(context, clients.staff, {
      report: {
        location: 'Wattle House',
        type: 'Injury',
        description: 'Found a large bruise on M.K.’s upper arm while helping her dress. She could not say how it came.',
        peopleInvolved: 'M.K.',
        immediateActions: 'Checked for other marks, filled in a body chart and rang the on-call manager.',
        reportable: true,
        reportableUnsure: true,
      },
      attachment: 'Body chart',
    }),
  );
}
