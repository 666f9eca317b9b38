import type { Day } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { Badge, Row, Text } from '../ui';

interface ReviewProps {
  day: Day | null;
  today: Day;
  /** False for a record that is no longer reviewed, and so is never overdue. */
  live?: boolean;
}

const isOverdue = ({ day, today, live = true }: ReviewProps) => live && day !== null && day < today;

export const OverdueBadge = (review: ReviewProps) =>
  isOverdue(review) && <Badge label="Review overdue" tone="danger" />;

/** A review date in a table. */
export const ReviewDate = (review: ReviewProps) =>
  review.day !== null && (
    <Row wrap style={{ rowGap: 0 }}>
      <Text>{formatDay(review.day)}</Text>
      {isOverdue(review) && <Badge label="Overdue" tone="danger" />}
    </Row>
  );
