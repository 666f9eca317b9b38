import type { BaseRecord } from '@compliance/domain/records/register';
import { useLinkedImprovementsRead } from '../improvements/LinkedImprovements';
import { useRouteId } from '../navigation';
import { Prefetch, type PrefetchedReads } from '../sync';
import { useLinkedTasksRead } from '../tasks/LinkedTasks';
import { useHasSideColumn } from '../ui';
import { useHistoryRead } from './History';
import { WithRecord, type WithRecordProps } from './WithRecord';

/**
 * `WithRecord` for a `RecordLayout`. Reads that need only the record's id are requested together with the record:
 * `gets`, `lists`, and the side column's tasks, improvements and history.
 */
export function WithRecordDetail<R extends BaseRecord>({
  register,
  gets,
  lists = [],
  children,
}: WithRecordProps<R> & PrefetchedReads) {
  const id = useRouteId();
  const sideLists = [useLinkedTasksRead(register, id), useLinkedImprovementsRead(register, id), useHistoryRead(id)];
  // Without a side column these lists are below the record, and their responses would only delay its first render.
  const prefetchedLists = useHasSideColumn() ? [...lists, ...sideLists] : lists;
  return (
    <Prefetch gets={gets} lists={prefetchedLists}>
      <WithRecord register={register}>{children}</WithRecord>
    </Prefetch>
  );
}
