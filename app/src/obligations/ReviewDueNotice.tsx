import { keyDateDays } from '@compliance/domain/dashboard/dashboard';
import { addDays, type Day } from '@compliance/domain/time/dates';
import { formatNearDay } from '@compliance/domain/time/format';
import { useMoment } from '../records/moment';
import { Notice } from '../ui';

/** Shown for as long as the dashboard lists the review. `children` says how to record it. */
export function ReviewDueNotice({ day, children }: { day: Day | null; children: string }) {
  const { today } = useMoment();
  if (day === null || day > addDays(today, keyDateDays)) return null;
  const isOverdue = day < today;
  return (
    <Notice
      tone={isOverdue ? 'warning' : 'info'}
      title={`Its review ${isOverdue ? 'was' : 'is'} due ${formatNearDay(day, today)}`}
    >
      {children}
    </Notice>
  );
}
