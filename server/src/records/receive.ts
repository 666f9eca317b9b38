import { escalationHours } from '@compliance/domain/deadlines/countdown';
import type { Register } from '@compliance/domain/records/register';
import { correctedReportedAt, type Report, type Sending } from '@compliance/domain/records/report';
import { addHours } from '@compliance/domain/time/dates';
import { formatInstant } from '@compliance/domain/time/format';
import type { Work } from '../context';
import { setAlarm } from '../deadlines/alarms';
import { handlerIn, loadOffice, type Office, officeFor } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';
import { nextReference, save } from './save';

type Receipt = Pick<Report, 'reference' | 'source' | 'reporterId' | 'reportedAt'>;

/**
 * What every new report goes through: it is numbered, dated, saved and set to escalate. Answers it with the
 * managers who can see it. Old records come in through `saveAll` instead, and so raise nothing.
 */
export async function receive<R extends Report>(
  work: Work,
  register: Register<R>,
  sending: Sending,
  recordFrom: (receipt: Receipt) => R,
): Promise<{ report: R; office: Office }> {
  const [reference, wholeOffice] = await Promise.all([nextReference(work, register), loadOffice(work)]);
  const record = recordFrom({
    reference,
    source: work.source,
    reporterId: work.viewer?.id ?? null,
    reportedAt: correctedReportedAt(sending, work.now),
  });
  const [report] = await Promise.all([
    save<R>(work, register, null, record),
    setAlarm(work, register, record.id, addHours(work.now, escalationHours.unattended)),
  ]);
  return { report, office: await officeFor(work, wholeOffice, register, report) };
}

export const announce = (work: Work, office: Office, { name, noun }: Register, report: Report) =>
  queueMail(work, {
    userId: handlerIn(office).id,
    subject: `New ${noun.one}: ${report.reference}`,
    text: `The ${noun.one} ${report.reference}, reported ${formatInstant(report.reportedAt, work.timeZone)}, is waiting for you.`,
    path: `/${name}/${report.id}`,
  });
