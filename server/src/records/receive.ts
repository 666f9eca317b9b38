import { escalationHours } from '@compliance/domain/deadlines/countdown';
import type { Organisation } from '@compliance/domain/organisation/organisation';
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

/**
 * Numbers, dates and saves a new report, and sets its escalation alarm. Imported records use `saveAll` instead, so
 * they trigger nothing. `preloadedOffice` saves a round trip, unless the office must be read under `lockHandlers`.
 */
export async function receive<R extends Report>(
  work: Work,
  register: Register<R>,
  input: Sending & Partial<Pick<Report, 'concernsUserIds'>>,
  buildRecord: (receipt: Receipt, organisation: Organisation) => R,
  preloadedOffice?: Office,
): Promise<{ report: R; office: Office }> {
  const hasConcerns = Boolean(input.concernsUserIds?.length);
  if (hasConcerns) await lockHandlers(work);
  const [reference, office] = await Promise.all([
    nextReference(work, register),
    preloadedOffice && !hasConcerns ? preloadedOffice : loadOffice(work),
  ]);
  const receipt = {
    reference,
    source: work.source,
    reporterId: work.viewer?.id ?? null,
    reportedAt: correctedReportedAt(input, work.now),
  };
  const record = normaliseConcerns(buildRecord(receipt, office.organisation), office);
  const [report] = await Promise.all([
    save<R>(work, register, null, record),
    setAlarm(work, register, record.id, addHours(work.now, escalationHours.unattended)),
  ]);
  return { report, office };
}

export const announce = (work: Work, office: Office, { name, noun }: Register, report: Report) =>
  queueMail(work, {
    userId: getReportHandler(office, report).id,
    subject: `New ${noun.one}: ${report.reference}`,
    text: `The ${noun.one} ${report.reference}, reported ${formatInstant(report.reportedAt, work.timeZone)}, is waiting for you.`,
    path: `/${name}/${report.id}`,
  });
