import type { ReportConfirmation } from '@compliance/domain/incidents/duties';
import type { FieldProblem } from '@compliance/domain/records/problem';
import type { Report } from '@compliance/domain/records/report';
import type { Instant } from '@compliance/domain/time/dates';
import type { KeptFile } from '../files';

// These types are a stored format: devices hold reports in this shape, and every later release must send them.

export type ReportRegister = 'incidents' | 'complaints';

export interface QueuedFile extends KeptFile {
  /** The server holds its bytes, and the record names it. */
  confirmed: boolean;
  /** Why its last upload failed. A `final` failure is tried again only when the author asks. */
  failure: { message: string; final: boolean } | null;
}

/** What the server answered when it took the report. */
export type Receipt = Pick<Report, 'id' | 'reference' | 'documentIds'> & ReportConfirmation;

export interface QueuedReport {
  clientId: string;
  register: ReportRegister;
  /** When the author pressed Send, by the device's clock. */
  reportedAt: Instant;
  /** The request's body, without the attachments and what is added in sending. */
  values: Readonly<Record<string, unknown>>;
  files: QueuedFile[];
  refusal: { message: string; errors: FieldProblem[] } | null;
  receipt: Receipt | null;
}

/** `uploading`: the report has arrived, and some of its files have not. */
export type Stage = 'queued' | 'refused' | 'uploading' | 'sent';

export function stageOf({ receipt, refusal, files }: QueuedReport): Stage {
  if (!receipt) return refusal ? 'refused' : 'queued';
  return files.every((file) => file.confirmed) ? 'sent' : 'uploading';
}

export const withFile = (report: QueuedReport, fileId: string, changes: Partial<QueuedFile>): QueuedReport => ({
  ...report,
  files: report.files.map((file) => (file.clientId === fileId ? { ...file, ...changes } : file)),
});
