import type { Field, Fields } from '@compliance/domain/records/fields';
import { functionalUpdate, rowSortingFeature, tableFeatures, useTable } from '@tanstack/react-table';
import { useMemo } from 'react';
import type { ColumnSort, Option } from '../../ui';

const features = tableFeatures({ rowSortingFeature });

// The server sorts, since a table holds only some pages of its register. So the library is given no rows to model.
const noRows: Record<string, unknown>[] = [];

const sortable = (fields: Fields) => Object.entries(fields).filter(([, field]) => field.sort);

/** Gives the state of each field's column head, for a `sort` such as `-dueDate`. */
export function useColumnSorts(fields: Fields, sort: string, onSort: (sort: string) => void) {
  const columns = useMemo(
    () =>
      sortable(fields).map(([name, { kind }]) => ({
        accessorKey: name,
        sortDescFirst: kind === 'instant' || kind === 'integer',
      })),
    [fields],
  );
  const sorting = useMemo(() => [{ id: sort.replace(/^-/, ''), desc: sort.startsWith('-') }], [sort]);
  const table = useTable({
    features,
    columns,
    data: noRows,
    manualSorting: true,
    enableMultiSort: false,
    enableSortingRemoval: false,
    state: { sorting },
    onSortingChange(update) {
      const [next] = functionalUpdate(update, sorting);
      if (next) onSort(`${next.desc ? '-' : ''}${next.id}`);
    },
  });
  return (name: string): ColumnSort | undefined => {
    const column = table.getAllColumns().find(({ id }) => id === name);
    if (!column) return undefined;
    const sorted = column.getIsSorted();
    return { direction: sorted ? `${sorted}ending` : 'none', toggle: () => column.toggleSorting() };
  };
}

function directionsOf({ kind }: Field): [string, string] {
  if (kind === 'date' || kind === 'instant') return ['earliest first', 'latest first'];
  return kind === 'integer' ? ['lowest first', 'highest first'] : ['A to Z', 'Z to A'];
}

export const sortOptions = (fields: Fields): Option[] =>
  sortable(fields).flatMap(([name, field]) =>
    directionsOf(field).map((direction, descending) => ({
      value: `${descending ? '-' : ''}${name}`,
      label: `${field.label}, ${direction}`,
    })),
  );
