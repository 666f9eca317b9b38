import { visibleFields } from '@compliance/domain/records/access';
import type { Fields } from '@compliance/domain/records/fields';
import type { Row as StoredRow } from '@compliance/domain/records/register';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useMemo } from 'react';
import { ExportCsv } from '../../exports/downloads';
import { type Query, useRoute, useRouter } from '../../navigation';
import { useSignedIn } from '../../sync';
import {
  Button,
  Chip,
  type Column,
  Empty,
  ListItem,
  type ListItemProps,
  leastWidthOf,
  Rule,
  ScreenHeader,
  TableHead,
  TableRow,
} from '../../ui';
import { usePeople } from '../people';
import { useWording, useWords } from '../wording';
import { useRoomForTable } from './EndlessList';
import { FilterBar } from './FilterBar';
import type { Filtering } from './FilterControls';
import { filterOn, type ListFilter, wordFilter } from './filters';
import type { Groups } from './groups';
import { type ListedRegister, ListResults } from './ListResults';
import type { EstimatedHeights } from './scrollState';
import { sortOptions, useColumnSorts } from './sorting';

/** A column whose key names a field takes its title, words and sorting from that field, unless it gives its own. */
export type ListColumn<R> = Partial<Omit<Column<R>, 'cell'>> & {
  key: string;
  cell?(row: R, loaded: readonly R[]): ReactNode;
};

export interface ListScreenProps<R extends StoredRow> {
  register: ListedRegister<R>;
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
  /** For a list whose header or rows are much taller than usual. */
  estimatedHeights?: EstimatedHeights;
  /** Shown when there is nothing, and nothing was asked for. */
  empty: ReactNode;
}

interface SortingHeadProps<R> {
  columns: readonly Column<R>[];
  fields: Fields;
  sort: string;
  onSort(sort: string): void;
}

function SortingHead<R>({ columns, fields, sort, onSort }: SortingHeadProps<R>) {
  return <TableHead columns={columns} sortOf={useColumnSorts(fields, sort, onSort)} />;
}

/** A searched, filtered and sorted list, all of whose state is in its address. */
export function ListScreen<R extends StoredRow>({ register, own = {}, linkOf, groups, ...props }: ListScreenProps<R>) {
  const [router, route] = [useRouter(), useRoute()];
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

  const getColumns = useCallback(
    (loadedRows: readonly R[]) =>
      props.columns
        .filter((column) => column !== false)
        .map((column) => ({
          title: fields[column.key]?.label ?? '',
          ...column,
          cell: (row: R) => (column.cell ? column.cell(row, loadedRows) : word(row, column.key as keyof R & string)),
        })),
    [props.columns, fields, word],
  );
  const headColumns = getColumns([]);
  const isTable = useRoomForTable(leastWidthOf(headColumns));
  const { item } = props;
  const renderRow = useCallback(
    (row: R, loadedRows: readonly R[], ariaRowIndex: number | undefined) =>
      isTable ? (
        <TableRow columns={getColumns(loadedRows)} row={row} to={linkOf?.(row)} ariaRowIndex={ariaRowIndex} />
      ) : (
        <>
          <ListItem to={linkOf?.(row)} {...item(row, (name) => word(row, name), loadedRows)} />
          <Rule />
        </>
      ),
    [isTable, getColumns, item, linkOf, word],
  );

  const filterChips = narrowing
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

  const noMatches = (
    <Empty
      icon={SearchX}
      title={`No ${register.noun.many} match`}
      message="Try other words, or fewer filters."
      action={<Button label="Clear filters" onPress={clear} />}
    />
  );

  const head = (
    <SortingHead columns={headColumns} fields={fields} sort={sort} onSort={(next) => setQuery({ sort: next })} />
  );
  const params = { ...props.params, ...query };
  return (
    <ListResults
      register={register}
      params={params}
      isFiltered={narrowing.length > 0}
      top={
        <>
          <ScreenHeader
            title={props.title}
            subtitle={props.subtitle}
            back={props.back}
            actions={props.actions}
            mainAction={props.mainAction}
          />
          {props.above}
        </>
      }
      filterBar={
        <FilterBar
          searchLabel={Object.values(fields).some((field) => field.search) ? `Search ${register.noun.many}` : undefined}
          filters={filters}
          sorts={sortOptions(fields)}
          sort={sort}
          query={query}
          setQuery={setQuery}
        />
      }
      filterChips={filterChips}
      exportButton={<ExportCsv register={register} asked={params} />}
      tools={props.tools}
      table={isTable ? { label: props.title, head } : undefined}
      renderRow={renderRow}
      groups={groups}
      estimatedHeights={props.estimatedHeights}
      empty={narrowing.length > 0 ? noMatches : props.empty}
    />
  );
}
