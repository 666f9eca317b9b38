import { escalationHours } from '@compliance/domain/deadlines/countdown';
import type { Register } from '@compliance/domain/records/register';
import { correctedReportedAt, type Report, type Sending } from '@compliance/domain/records/report';
import { addHours } from '@compliance/domain/time/dates';
import { formatInstant } from '@compliance/domain/time/format';
import { lockHandlers, normaliseConcerns } from '../concerns/handlers';
import type { Work } from '../context';
import { setAlarm } from '../deadlines/alarms';
import { getReportHandler, loadOffice, type Office } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';
import { nextReference, save } from './save';

type Receipt = Pick<Report, 'reference' | 'source' | 'reporterId' | 'reportedAt'>;

type ReportInput = Sending & Partial<Pick<Report, 'concernsUserIds'>>;

/** Returns the office for `receive`. If the report concerns users, its managers stay locked until the commit. */
export async function loadReceivingOffice(work: Work, { concernsUserIds }: ReportInput): Promise<Office> {
  if (concernsUserIds?.length) await lockHandlers(work);
  return loadOffice(work);
}

/**
 * Numbers, dates and saves a new report, and sets its escalation alarm. Imported records use `saveAll` instead, so
 * they trigger nothing.
 */
export async function receive<R extends Report>(
  work: Work,
  office: Office,
  register: Register<R>,
  input: ReportInput,
  buildRecord: (receipt: Receipt) => R,
): Promise<R> {
  const receipt = {
    reference: await nextReference(work, register),
    source: work.source,
    reporterId: work.viewer?.id ?? null,
    reportedAt: correctedReportedAt(input, work.now),
  };
  const record = normaliseConcerns(buildRecord(receipt), office);
  const [report] = await Promise.all([
    save<R>(work, register, null, record),
    setAlarm(work, register, record.id, addHours(work.now, escalationHours.unattended)),
  ]);
  return report;
}

export const announce = (work: Work, office: Office, { name, noun }: Register, report: Report) =>
  queueMail(work, {
    userId: getReportHandler(office, report).id,
    subject: `New ${noun.one}: ${report.reference}`,
    text: `The ${noun.one} ${report.reference}, reported ${formatInstant(report.reportedAt, work.timeZone)}, is waiting for you.`,
    path: `/${name}/${report.id}`,
  });
