import { formatCount } from '@compliance/domain/records/wording';
import {
  gridListing,
  type ScreeningRow,
  type ScreeningSummary,
  screeningViewNames,
  screeningViews,
} from '@compliance/domain/screening/views';
import { workers } from '@compliance/domain/workers/worker';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserCheck from 'lucide-react-native/icons/user-check';
import { hrefOf, useRoute, useRouter } from '../navigation';
import { positionFilter, usePositionTitles } from '../positions/titles';
import { ListScreen, PastDayButton, PastDayNotice, useAsAt, useCan, useRecordPath } from '../records';
import { useGet } from '../sync';
import { Button, Empty, Failed, Row, sizes, useDesk, useRoom } from '../ui';
import { ClearanceCell, gridItem, KindCell, WorkerCell } from './GridCells';
import { Verdict } from './Verdict';

const grid = { ...gridListing, noun: workers.noun };

const widths = { sidebarAndGutters: 312, workerAndClearance: 350, kind: 102 };

const estimatedHeights = { desk: { header: 280, row: 61 }, phone: { header: 280, row: 115 } };

/** As many kinds as fit, with a button for the rest. Scrolling sideways would take the names out of sight. */
function useKindsInView(kinds: readonly string[]) {
  const [router, { query }, width, desk] = [useRouter(), useRoute(), useRoom(), useDesk()];
  const room = Math.min(width - widths.sidebarAndGutters, sizes.page) - widths.workerAndClearance;
  const fitting = Math.max(1, Math.floor(room / widths.kind));
  const pages = Math.ceil(kinds.length / fitting);
  const page = Math.max(1, Math.min(Math.trunc(Number(query.columns)) || 1, pages));
  const more = desk && pages > 1 && (
    <Button
      label={`More credentials (${page} of ${pages})`}
      kind="plain"
      icon={ChevronRight}
      onPress={() => router.setQuery({ columns: page < pages ? String(page + 1) : null })}
    />
  );
  return { shown: kinds.slice((page - 1) * fitting, page * fitting), more, columns: query.columns };
}

export function ScreeningGrid() {
  const [asAt, can, pathOf, titles] = [useAsAt(), useCan(workers), useRecordPath(), usePositionTitles()];
  const { data: summary, error, refetch } = useGet<ScreeningSummary>('/screening/summary', { asAt });
  const kinds = summary?.kinds.slice(1) ?? [];
  const { shown, more, columns } = useKindsInView(kinds);
  const views = screeningViewNames.flatMap((value) =>
    value === 'all'
      ? []
      : { value, label: screeningViews[value].label, hint: summary && formatCount(summary.counts[value]) },
  );
  return (
    <ListScreen<ScreeningRow>
      register={grid}
      title="Screening"
      estimatedHeights={estimatedHeights}
      mainAction={<Button label="Positions" to={hrefOf('/positions', { asAt })} />}
      above={
        <>
          <PastDayNotice>
            Later entries whose own dates reach back to that day are shown too, marked "Entered later".
          </PastDayNotice>
          {summary && <Verdict summary={summary} />}
          {error && <Failed error={error} onRetry={refetch} />}
        </>
      }
      tools={
        <Row>
          {more}
          <PastDayButton />
        </Row>
      }
      // Counting a past day reads every record, so the rows do not wait for it.
      params={{ asAt, count: asAt && 'false' }}
      own={{ asAt, columns }}
      filters={[
        { param: 'view', label: 'Show', anyLabel: screeningViews.all.label, options: views },
        positionFilter(titles),
      ]}
      linkOf={({ id, enteredLater }) => (enteredLater ? `/workers/${id}` : pathOf(workers, id))}
      columns={[
        { key: 'name', title: 'Worker', flex: 1.8, cell: (row) => <WorkerCell row={row} /> },
        { key: 'status', title: 'Clearance', flex: 1.6, cell: (row) => <ClearanceCell row={row} /> },
        ...shown.map((kind) => ({
          key: `kind ${kind}`,
          title: kind,
          cell: (row: ScreeningRow) => <KindCell row={row} kind={kind} mendable={can('update')} />,
        })),
      ]}
      item={(row) => gridItem(row, kinds)}
      empty={
        <Empty
          icon={UserCheck}
          title="No workers recorded"
          message={
            asAt
              ? 'No record, entered then or since, covers that day. That does not mean nobody worked.'
              : 'Each current worker appears here against the credentials that their position needs.'
          }
          action={can('create') && <Button label="New worker" to="/workers/new" needsConnection />}
        />
      }
    />
  );
}
