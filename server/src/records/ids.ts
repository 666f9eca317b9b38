import { v5, v7 } from 'uuid';

/** Ids rise with time, which keeps indexes compact and gives ties in a sort a natural order. */
export const newId = (): string => v7();

/** The same id for the same `scope` (itself an id) and name, for things that must exist only once. */
export const idFor = (scope: string, name: string): string => v5(name, scope);
