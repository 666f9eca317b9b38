import { countBusinessDays } from '../deadlines/calendar';
import type { Place } from '../deadlines/deadlines';
import type { Organisation } from '../organisation/organisation';
import { isImported } from '../records/report';
import { dayOf } from '../time/dates';
import { type Complaint, unresolvedStatuses } from './complaint';

type Targets = Pick<Organisation, 'complaintAcknowledgeDays' | 'complaintResolveDays'>;

/** Sets the target date of each step not yet taken. An imported complaint has no targets. */
export function applyTargets(complaint: Complaint, targets: Targets, place: Place): Complaint {
  if (isImported(complaint) || !unresolvedStatuses.includes(complaint.status)) return complaint;
  const receivedOn = dayOf(complaint.receivedAt, place.timeZone);
  const getTargetDate = (days: number | null) =>
    days === null ? null : countBusinessDays(receivedOn, days, place).last;
  return {
    ...complaint,
    acknowledgeBy:
      complaint.status === 'received' ? getTargetDate(targets.complaintAcknowledgeDays) : complaint.acknowledgeBy,
    resolveBy: getTargetDate(targets.complaintResolveDays),
  };
}
