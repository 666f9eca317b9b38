import { visibleFields } from '@compliance/domain/records/access';
import { countCap } from '@compliance/domain/records/listing';
import type { Collection, Row as StoredRow } from '@compliance/domain/records/register';
import { counted } from '@compliance/domain/records/wording';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { ExportCsv } from '../../exports/downloads';
import { type Query, useRoute, useRouter } from '../../navigation';
import { useList, useSignedIn } from '../../sync';
import {
  Button,
  Chip,
  type Column,
  Empty,
  Failed,
  ListItem,
  type ListItemProps,
  Loading,
  leastWidthOf,
  PendingContent,
  Row,
  Rule,
  ScreenHeader,
  Stack,
  TableHead,
  TableRow,
  Text,
  useAnnouncer,
  useDesk,
} from '../../ui';
import { usePeople } from '../people';
import { useWording, useWords } from '../wording';
import { EndlessList, useRoomForTable } from './EndlessList';
import { FilterBar } from './FilterBar';
import type { Filtering } from './FilterControls';
import { filterOn, type ListFilter, wordFilter } from './filters';
import { type Groups, inGroups } from './groups';
import { sortOptions, useColumnSorts } from './sorting';
import { useIsListOpening } from './useScrollState';

/** A column whose key names a field takes its title, words and sorting from that field, unless it gives its own. */
export type ListColumn<R> = Partial<Omit<Column<R>, 'cell'>> & {
  key: string;
  cell?(row: R, loaded: readonly R[]): ReactNode;
};

export interface ListScreenProps<R extends StoredRow> {
  register: Collection<R> & { defaultSort: string; noun: { one: string; many: string } };
  title: string;
  subtitle?: string;
  back?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  mainAction?: ReactNode;
  /** Between the title and the filters: tabs, a notice, a chart. */
  above?: ReactNode;
  /** Beside the total. */
  tools?: ReactNode;
  /** The table at a desk. Its first column is the link. */
  columns: readonly (ListColumn<R> | false)[];
  /** A row on a phone. `word('ownerId')` gives one of its fields in words. */
  item(row: R, word: (name: keyof R & string) => string, loaded: readonly R[]): ListItemProps;
  linkOf?(row: R): string | undefined;
  /** Puts the rows under headings, in the order of `names`. */
  groups?: Groups<R>;
  /** Fields by name, or filters with options of their own. */
  filters?: readonly ((keyof R & string) | ListFilter | false)[];
  /** Sent with every request, unless the address gives another value: `{ fields: 'title,status' }`. */
  params?: Query;
  /** Values in the address that are the screen's own, and no filter: `{ tab }`. */
  own?: Query;
  /** Shown when there is nothing, and nothing was asked for. */
  empty: ReactNode;
}

/** A searched, filtered and sorted list, all of whose state is in its address. */
export function ListScreen<R extends StoredRow>({ register, own = {}, linkOf, groups, ...props }: ListScreenProps<R>) {
  const [desk, router, route, { announce }] = [useDesk(), useRouter(), useRoute(), useAnnouncer()];
  const [{ user }, { people }, wording, word] = [useSignedIn(), usePeople(), useWording(), useWords(register)];
  const fields = useMemo(() => visibleFields(register.fields, user), [register.fields, user]);

  const query = Object.fromEntries(Object.entries(route.query).filter(([name, value]) => value && !(name in own)));
  const setQuery: Filtering['setQuery'] = (changes) => router.setQuery({ ...own, ...changes });
  const narrowing = Object.keys(query).filter((name) => name !== 'sort');
  const clear = () => setQuery(Object.fromEntries(narrowing.map((name) => [name, null])));
  const filters = (props.filters ?? []).flatMap((filter) =>
    typeof filter === 'string' ? (filter in fields ? filterOn(filter, fields, people) : []) : filter || [],
  );
  const sort = query.sort ?? props.params?.sort ?? register.defaultSort;
  const sortOf = useColumnSorts(fields, sort, (next) => setQuery({ sort: next }));

  // An exact count of a common word's matches would read every one of them.
  const params: Query = { ...(query.q && { count: 'capped' }), ...props.params, ...query };
  const list = useList<R>(`/${register.name}`, params);
  const exceedsCap = params.count === 'capped' && list.items.length > 0;
  const unknownTotal = exceedsCap ? `More than ${counted(countCap, register.noun)}` : '';
  const total = list.total === undefined ? unknownTotal : counted(list.total, register.noun);
  const found = narrowing.length > 0 && total && `${total} found`;
  useEffect(() => announce(found || ''), [announce, found]);

  // A row is drawn again only when it or the screen's own parts change, and not each time a page arrives.
  const loaded = useRef(list.items);
  loaded.current = list.items;
  const columns = useMemo(
    () =>
      props.columns
        .filter((column) => column !== false)
        .map((column) => ({
          title: fields[column.key]?.label ?? '',
          ...column,
          cell: (row: R) =>
            column.cell ? column.cell(row, loaded.current) : word(row, column.key as keyof R & string),
        })),
    [props.columns, fields, word],
  );
  const tabular = useRoomForTable(leastWidthOf(columns));
  const { item } = props;
  const render = useCallback(
    (row: R) =>
      tabular ? (
        <TableRow columns={columns} row={row} to={linkOf?.(row)} />
      ) : (
        <>
          <ListItem to={linkOf?.(row)} {...item(row, (name) => word(row, name), loaded.current)} />
          <Rule />
        </>
      ),
    [tabular, columns, item, linkOf, word],
  );
  const { rows, headings } = inGroups(list.items, groups);

  const chosen = narrowing
    .filter((name) => name !== 'q')
    .map((name) => (
      <Chip
        key={name}
        does="Remove filter"
        label={wordFilter(name, query[name] ?? '', filters, fields, wording)}
        icon={X}
        selected
        onPress={() => setQuery({ [name]: null })}
      />
    ));

  const controls = (
    <>
      {props.above}
      <Stack gap={4}>
        <FilterBar
          searchLabel={Object.values(fields).some((field) => field.search) ? `Search ${register.noun.many}` : undefined}
          filters={filters}
          sorts={sortOptions(fields)}
          sort={sort}
          query={query}
          setQuery={setQuery}
        />
        {!desk && chosen.length > 0 && (
          <Row wrap style={{ rowGap: 0 }}>
            {chosen}
          </Row>
        )}
        <Row wrap={!desk} gap={0} justify="space-between" align="flex-start">
          <Row wrap style={{ minHeight: 44, rowGap: 0, alignContent: 'center' }}>
            <Text size="small" colour="quiet">
              {total}
            </Text>
            {desk && chosen}
          </Row>
          <Row wrap={!desk} gap={0}>
            {list.items.length > 0 && <ExportCsv register={register} asked={{ ...props.params, ...query }} />}
            {props.tools}
          </Row>
        </Row>
        {(!tabular || list.items.length === 0) && <Rule />}
      </Stack>
    </>
  );

  const isOpening = useIsListOpening();
  const header = (
    <Stack gap={desk ? 16 : 12}>
      <ScreenHeader
        title={props.title}
        subtitle={props.subtitle}
        back={props.back}
        actions={props.actions}
        mainAction={props.mainAction}
      />
      {isOpening ? <PendingContent /> : controls}
    </Stack>
  );
  if (isOpening) return <EndlessList<R> header={header} items={[]} render={render} />;

  function footer() {
    if (list.loading || list.loadingMore) return <Loading />;
    if (list.error) return <Failed error={list.error} onRetry={list.refetch} />;
    if (list.hasMore) return <Button label="Show more" kind="plain" onPress={list.loadMore} />;
    if (list.items.length > 0) return null;
    if (narrowing.length === 0) return props.empty;
    return (
      <Empty
        icon={SearchX}
        title={`No ${register.noun.many} match`}
        message="Try other words, or fewer filters."
        action={<Button label="Clear filters" onPress={clear} />}
      />
    );
  }

  return (
    <EndlessList<R>
      header={header}
      table={
        tabular && list.items.length > 0
          ? { label: props.title, head: <TableHead columns={columns} sortOf={sortOf} /> }
          : undefined
      }
      items={rows}
      render={render}
      headingOf={(row) => headings.get(row)}
      // The end is reported once, so not while a refresh would keep the next page from being asked for.
      onEndReached={list.refreshing ? undefined : list.loadMore}
      footer={footer()}
    />
  );
}
