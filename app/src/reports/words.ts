import { formatExcerpt } from '@compliance/domain/records/excerpt';
import { type QueuedReport, type ReportRegister, stageOf } from '../sync';
import type { Tone } from '../ui';

interface Words {
  name: string;
  formTitle: string;
  sendLabel: string;
  sentTitle: string;
  /** The field whose first words stand for the report in a list. */
  story: string;
}

export const reportWords: Readonly<Record<ReportRegister, Words>> = {
  incidents: {
    name: 'Incident',
    formTitle: 'Report an incident',
    sendLabel: 'Send report',
    sentTitle: 'Incident reported',
    story: 'description',
  },
  complaints: {
    name: 'Complaint',
    formTitle: 'Log a complaint',
    sendLabel: 'Send complaint',
    sentTitle: 'Complaint logged',
    story: 'summary',
  },
};

export function badgeOf(report: QueuedReport): { label: string; tone: Tone } {
  const stage = stageOf(report);
  if (stage === 'queued') return { label: 'Queued', tone: 'warning' };
  if (stage === 'refused') return { label: 'Not accepted', tone: 'danger' };
  if (stage === 'sent') return { label: 'Sent', tone: 'success' };
  return report.files.some(({ failure }) => failure)
    ? { label: 'Upload failed', tone: 'danger' }
    : { label: 'Sending files', tone: 'info' };
}

export const getReportExcerpt = ({ register, values }: QueuedReport) =>
  formatExcerpt(String(values[reportWords[register].story] ?? ''));

/** A reportable incident of which the organisation knows nothing yet. */
export const isUntold = ({ values, receipt }: Pick<QueuedReport, 'values' | 'receipt'>) =>
  values.reportable === true && !receipt;

/** `1 report is`, `2 reports are` */
export const reportsAre = (count: number) => (count === 1 ? '1 report is' : `${count} reports are`);
