import { mostPositions, type Position, type UnlistedPosition } from '@compliance/domain/positions/position';
import type { Page } from '@compliance/domain/records/listing';
import { keyOf } from '@compliance/domain/workers/kinds';
import { type ListFilter, useAsAt } from '../records';
import { useGet } from '../sync';

export const useUnlistedPositions = () =>
  useGet<{ items: UnlistedPosition[] }>('/unlisted-positions', { asAt: useAsAt() }).data?.items ?? [];

/** The organisation's own list, and then any other position that a worker holds. For managers and auditors. */
export function usePositionTitles(): string[] {
  const listed = useGet<Page<Position>>('/positions', { fields: 'title', limit: mostPositions, asAt: useAsAt() });
  return [...(listed.data?.items ?? []), ...useUnlistedPositions()].map(({ title }) => title);
}

/** Finds workers by their position, however each record spells it. */
export const positionFilter = (titles: readonly string[]): ListFilter => ({
  param: 'positionKey',
  label: 'Position',
  options: titles.map((title) => ({ value: keyOf(title), label: title })),
});
