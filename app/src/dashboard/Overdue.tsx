import type { OverdueList } from '@compliance/domain/dashboard/dashboard';
import { Link, Notice, Row } from '../ui';

export function Overdue({ lists }: { lists: readonly OverdueList[] }) {
  if (lists.length === 0) return null;
  return (
    <Notice tone="danger" title="Overdue">
      <Row wrap style={{ columnGap: 24, rowGap: 0 }}>
        {lists.map(({ title, path }) => (
          <Link key={path} label={title} to={path} />
        ))}
      </Row>
    </Notice>
  );
}
