import {
  checkResults,
  findingRatings,
  type Improvement,
  improvementStatuses,
} from '@compliance/domain/improvements/improvement';
import { getNextDueDate } from '@compliance/domain/improvements/rules';
import type { Day } from '@compliance/domain/time/dates';
import { Badge } from '../ui';

const resultTones = { worked: 'success', partly: 'warning', failed: 'danger' } as const;
const ratingTones = { major: 'danger', minor: 'warning', observation: 'neutral' } as const;

/** Shows the check's result if there is one, else whether the next step is overdue, else the status. */
export function ProgressBadge({ improvement, today }: { improvement: Improvement; today: Day }) {
  const { status, result } = improvement;
  const dueDate = getNextDueDate(improvement);
  if (result) return <Badge label={checkResults[result]} tone={resultTones[result]} />;
  if (dueDate && dueDate < today)
    return <Badge label={status === 'open' ? 'Overdue' : 'Check overdue'} tone="danger" />;
  return <Badge label={improvementStatuses[status]} tone={status === 'closed' ? 'neutral' : 'info'} />;
}

export const FindingBadge = ({ rating }: Pick<Improvement, 'rating'>) =>
  rating && <Badge label={findingRatings[rating]} tone={ratingTones[rating]} />;
