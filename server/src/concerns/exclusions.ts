import { complaints } from '@compliance/domain/complaints/complaint';
import { improvements, matchHiddenImprovements } from '@compliance/domain/improvements/improvement';
import { incidents } from '@compliance/domain/incidents/incident';
import { visible } from '@compliance/domain/records/access';
import { isExcluded, reportExclusions } from '@compliance/domain/records/concerns';
import { and, is, not } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import type { Report } from '@compliance/domain/records/report';
import type { Instant } from '@compliance/domain/time/dates';
import type { Context, Reading } from '../context';
import type { Reader } from '../ports/store';
import { findByClientId } from '../records/client-ids';

export const reportRegisters: readonly Register<Report>[] = [complaints, incidents];

/** Whether `recordId` is a report that excludes `userId`, or an improvement linked to one. */
export async function hasExclusion(tx: Reader, recordId: string, userId: string): Promise<boolean> {
  const [reportCount, improvementCount] = await Promise.all([
    tx.count(reportExclusions, { where: and(is('recordId', recordId), is('userId', userId)) }),
    tx.count(improvements, { where: and(is('id', recordId), matchHiddenImprovements(userId)) }),
  ]);
  return reportCount + improvementCount > 0;
}

/** Whether a report that the viewer could see at `since` is hidden from them now. */
export async function hasLostReportAccess({ tx, viewer }: Reading, since: Instant): Promise<boolean> {
  for (const register of reportRegisters) {
    const pastVersions = await tx.find(register, { where: not(visible(register, viewer)), asAt: since });
    if (pastVersions.some((version) => !isExcluded(version, viewer.id))) return true;
  }
  return false;
}

/** The report that the viewer already sent under `clientId`. An excluded reporter gets only the version they sent. */
export async function findSentReport<R extends Report>(
  ctx: Context,
  register: Register<R>,
  clientId: string | null | undefined,
): Promise<R | undefined> {
  const report = await findByClientId(ctx, register, 'reporterId', clientId);
  if (!report || !isExcluded(report, ctx.viewer.id)) return report;
  const [firstVersion] = await ctx.tx.find(register, { where: is('id', report.id), asAt: report.createdAt });
  return firstVersion;
}
