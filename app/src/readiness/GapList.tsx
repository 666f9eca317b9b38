import { obligations } from '@compliance/domain/obligations/obligation';
import { type Gap, type GapKind, wordGap } from '@compliance/domain/readiness/gaps';
import { useRoute } from '../navigation';
import { useCan, useRecordPath } from '../records';
import { Link, Row, Text } from '../ui';

/** These are mended in the record's form, and the rest on its own screen. */
const mendedInForm: readonly GapKind[] = ['no_owner', 'review_overdue'];

/** Each gap, as a link to the place that mends it. */
export function GapList({ gaps }: { gaps: readonly Gap[] }) {
  const [can, pathOf, { path: here }] = [useCan(obligations), useRecordPath(), useRoute()];
  const distinct = new Map(gaps.map((gap) => [gap.recordId + wordGap(gap), gap]));
  return (
    <Row wrap gap={16} style={{ rowGap: 0 }}>
      {[...distinct].map(([key, gap]) => {
        const record = pathOf({ name: gap.register }, gap.recordId);
        const to = can('update') && mendedInForm.includes(gap.kind) ? `${record}/edit` : record;
        return to.split('?')[0] === here ? (
          <Text key={key} size="small" style={{ paddingVertical: 12 }}>
            {wordGap(gap)}
          </Text>
        ) : (
          <Link key={key} size="small" label={wordGap(gap)} to={to} />
        );
      })}
    </Row>
  );
}
