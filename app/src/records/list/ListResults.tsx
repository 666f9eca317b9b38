import { countCap } from '@compliance/domain/records/listing';
import type { Collection, Row as StoredRow } from '@compliance/domain/records/register';
import { counted } from '@compliance/domain/records/wording';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import type { Query } from '../../navigation';
import { type Listed, useList } from '../../sync';
import { Button, Failed, Loading, Row, Rule, Stack, Text, useAnnouncer, useDesk } from '../../ui';
import { EndlessList } from './EndlessList';
import { type Groups, groupRows } from './groups';
import type { EstimatedHeights } from './scrollState';

export type ListedRegister<R extends StoredRow> = Collection<R> & {
  defaultSort: string;
  noun: { one: string; many: string };
};

interface ListResultsProps<R extends StoredRow> {
  register: ListedRegister<R>;
  params: Query;
  /** Whether `params` has a search or a filter of the user's. */
  isFiltered: boolean;
  /** Everything above the filters. */
  top: ReactNode;
  filterBar: ReactNode;
  filterChips: readonly ReactNode[];
  /** Beside the total. `exportButton` is shown only if there are rows. */
  exportButton: ReactNode;
  tools: ReactNode;
  table: { label: string; head: ReactNode } | undefined;
  renderRow(row: R, loadedRows: readonly R[], ariaRowIndex: number | undefined): ReactElement;
  estimatedHeights: EstimatedHeights | undefined;
  groups: Groups<R> | undefined;
  empty: ReactNode;
}

function ListFooter({ list, empty }: { list: Listed<unknown>; empty: ReactNode }) {
  if (list.loading || list.loadingMore) return <Loading />;
  if (list.error) return <Failed error={list.error} onRetry={list.refetch} />;
  if (list.hasMore) return <Button label="Show more" kind="plain" onPress={list.loadMore} />;
  return list.items.length > 0 ? null : empty;
}

/** Reads a list and lays out its screen. The other parts arrive as elements, so a response does not render them again. */
export function ListResults<R extends StoredRow>({ register, renderRow, filterChips, ...props }: ListResultsProps<R>) {
  const isDesk = useDesk();
  const { announce } = useAnnouncer();

  // An exact count of a common word's matches would read every one of them.
  const params: Query = { ...(props.params.q && { count: 'capped' }), ...props.params };
  const list = useList<R>(`/${register.name}`, params);
  const hasRows = list.items.length > 0;
  const unknownTotal = params.count === 'capped' && hasRows ? `More than ${counted(countCap, register.noun)}` : '';
  const total = list.total === undefined ? unknownTotal : counted(list.total, register.noun);
  const announcement = props.isFiltered && total ? `${total} found` : '';
  useEffect(() => announce(announcement), [announce, announcement]);

  // A row is rendered again only when it or `renderRow` changes, and not each time a page arrives.
  const loadedRows = useRef(list.items);
  loadedRows.current = list.items;
  const render = useCallback(
    (row: R, ariaRowIndex: number | undefined) => renderRow(row, loadedRows.current, ariaRowIndex),
    [renderRow],
  );
  const { rows, headingsByIndex } = groupRows(list.items, props.groups);
  const table = hasRows ? props.table : undefined;

  const header = (
    <Stack gap={isDesk ? 16 : 12}>
      {props.top}
      <Stack gap={4}>
        {props.filterBar}
        {!isDesk && filterChips.length > 0 && (
          <Row wrap style={{ rowGap: 0 }}>
            {filterChips}
          </Row>
        )}
        <Row wrap={!isDesk} gap={0} justify="space-between" align="flex-start">
          <Row wrap style={{ minHeight: 44, rowGap: 0, alignContent: 'center' }}>
            <Text size="small" colour="quiet">
              {total}
            </Text>
            {isDesk && filterChips}
          </Row>
          <Row wrap={!isDesk} gap={0}>
            {hasRows && props.exportButton}
            {props.tools}
          </Row>
        </Row>
        {!table && <Rule />}
      </Stack>
    </Stack>
  );

  return (
    <EndlessList<R>
      header={header}
      table={table}
      items={rows}
      render={render}
      headingsByIndex={headingsByIndex}
      estimatedHeights={props.estimatedHeights}
      isIncomplete={list.loading || list.refreshing || list.hasMore}
      // After a page has failed to load, only "Show more" tries again.
      onEndReached={list.saved ? undefined : list.loadMore}
      footer={<ListFooter list={list} empty={props.empty} />}
    />
  );
}
