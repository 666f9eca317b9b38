import type { OverdueList } from '@compliance/domain/dashboard/dashboard';
import { useGet } from '../sync';
import { Link, Notice, Row } from '../ui';

/** `KeyDateList` shares this request, and shows its loading and error states. */
export function Overdue() {
  const lists = useGet<{ overdue?: OverdueList[] }>('/dashboard/key-dates').data?.overdue ?? [];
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
