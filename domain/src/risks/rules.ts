import type { Instant } from '../time/dates';
import type { RiskChanges } from './inputs';
import { ratingOf } from './rating';
import type { Risk } from './risk';

/** The risk after an edit, rated afresh. A closed risk can be reopened, since a danger can return. */
export function changeRisk(before: Risk, changes: RiskChanges, now: Instant): Risk {
  const after = { ...before, ...changes };
  const closedAt = before.status === 'closed' ? before.closedAt : now;
  return { ...after, ...ratingOf(after), closedAt: after.status === 'closed' ? closedAt : null };
}
