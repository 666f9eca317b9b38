import { counted, formatCount } from '@compliance/domain/records/wording';
import type { ScreeningSummary } from '@compliance/domain/screening/views';
import { formatDay } from '@compliance/domain/time/format';
import { useRoute, useRouter } from '../navigation';
import { useAsAt } from '../records';
import { Button, Notice } from '../ui';

const inRoles = { one: 'worker in a risk-assessed role', many: 'workers in risk-assessed roles' };

/** The answer to "is everyone cleared?", which the grid then breaks down. */
export function Verdict({ summary: { counts } }: { summary: ScreeningSummary }) {
  const [router, { query }, asAt] = [useRouter(), useRoute(), useAsAt()];
  const { riskAssessed, uncleared } = counts;
  if (riskAssessed === 0) return null;
  const words = (count: number, what: string) =>
    `${formatCount(count)} of ${counted(riskAssessed, inRoles)} ${
      asAt ? `had ${what} on ${formatDay(asAt)}` : `${count === 1 ? 'has' : 'have'} ${what} today`
    }.`;
  if (uncleared === 0) {
    return <Notice tone="success" title={words(riskAssessed, 'a recorded clearance')} />;
  }
  return (
    <Notice
      tone="danger"
      title={words(uncleared, 'no recorded clearance')}
      actions={
        query.view !== 'uncleared' && (
          <Button
            label="Show them"
            onPress={() => router.setQuery({ view: 'uncleared', q: null, positionKey: null })}
          />
        )
      }
    />
  );
}
