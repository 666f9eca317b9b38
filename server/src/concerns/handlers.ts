import {
  type Concerns,
  listExcludedUserIds,
  reportExclusions,
  selectConcernedHandlerId,
} from '@compliance/domain/records/concerns';
import { and, is, isNot, oneOf, or, related } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import { isImported, type Report } from '@compliance/domain/records/report';
import { responsibilities } from '@compliance/domain/users/responsibilities';
import { users } from '@compliance/domain/users/user';
import type { Work } from '../context';
import { getReportHandler, loadOffice, type Office } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';
import { inBatches } from '../records/list';
import { save, withReason } from '../records/save';
import { reportRegisters } from './exclusions';
import { reassignImprovementWork } from './improvements';
import { reassignTasksToHandlers } from './tasks';

/**
 * Serialises changes to `concernsUserIds`, task assignees and users' access, which together determine a report's
 * handler. Acquire it before `lockDeadlines` and before any row lock.
 */
export const lockHandlers = ({ tx }: Pick<Work, 'tx'>) => tx.lock(users.name);

/** Removes duplicates from `concernsUserIds` and sets `concernedHandlerId` for the managers in `office`. */
export function normaliseConcerns<R extends Concerns>(report: R, office: Office): R {
  const activeManagers = office.managers.filter(({ joinedAt }) => joinedAt);
  return {
    ...report,
    concernsUserIds: [...new Set(report.concernsUserIds)],
    concernedHandlerId: selectConcernedHandlerId(report, activeManagers),
  };
}

async function reassignExcludedUsersWork(work: Work, report: Report): Promise<void> {
  const userIds = listExcludedUserIds(report);
  await reassignTasksToHandlers(work, and(is('linkedId', report.id), oneOf('assigneeId', userIds)));
  const where = or(is('incidentId', report.id), is('complaintId', report.id));
  await reassignImprovementWork(work, { where, userIds, responsibilities });
}

async function mailNewHandler(work: Work, office: Office, { name, noun }: Register, report: Report): Promise<void> {
  if (report.status === 'closed' || isImported(report)) return;
  await queueMail(work, {
    userId: getReportHandler(office, report).id,
    subject: `Now yours to handle: ${report.reference}`,
    text: `The ${noun.one} ${report.reference} has been handed over to you.`,
    path: `/${name}/${report.id}`,
  });
}

/** Saves an edit that changes `concernsUserIds`, and reassigns the work. The caller holds `lockHandlers`. */
export async function saveConcerns<R extends Report>(
  work: Work,
  register: Register<R>,
  before: NoInfer<R>,
  edited: NoInfer<R>,
  reason?: string,
): Promise<R> {
  const office = await loadOffice(work);
  const after = await save<R>(work, register, before, normaliseConcerns(edited, office), withReason(reason));
  await reassignExcludedUsersWork(work, after);
  if (getReportHandler(office, before).id !== getReportHandler(office, after).id) {
    await mailNewHandler(work, office, register, after);
  }
  return after;
}

const concernedReportFilters = [isNot('concernedHandlerId', null), related('id', reportExclusions, 'recordId')];

/** Recomputes every `concernedHandlerId` after the set of managers changes. The caller holds `lockHandlers`. */
export async function updateConcernedHandlers(work: Work): Promise<void> {
  const office = await loadOffice(work);
  for (const register of reportRegisters) {
    for (const where of concernedReportFilters) {
      for await (const reports of inBatches(work.tx, register, { where, lock: true })) {
        for (const report of reports) await updateConcernedHandler(work, office, register, report);
      }
    }
  }
}

async function updateConcernedHandler(work: Work, office: Office, register: Register<Report>, before: Report) {
  const edited = normaliseConcerns(before, office);
  if (edited.concernedHandlerId === before.concernedHandlerId) return;
  const reason = edited.concernedHandlerId ? 'No other manager is left' : 'Another manager can now handle it';
  const after = await save(work, register, before, edited, withReason(reason));
  await reassignExcludedUsersWork(work, after);
  await mailNewHandler(work, office, register, after);
}
