import type { Instant, Moment, Period } from '../time/dates';
import type { Role, Viewer } from '../users/roles';
import { type Fields, id, instant, optional, type ValuesOf } from './fields';
import type { Filter } from './filter';

/** What every stored row has. */
export interface Row {
  id: string;
  orgId: string;
}

/** What every record of a register has. The save path alone sets the times. */
export interface BaseRecord extends Row {
  createdAt: Instant;
  /** Rises strictly with each change, and so names a version. */
  updatedAt: Instant;
  deletedAt: Instant | null;
}

/** Rows of type `R` that a store can read. */
export interface Collection<R extends Row = Row> {
  /** As in its route and in the log: `deletion-requests`. */
  name: string;
  fields: Fields;
  /** Carries the row type. Never set. */
  readonly row?: R;
}

export type RowOf<C extends Collection> = NonNullable<C['row']>;

/** Working rows that have no history and stay out of the log, such as sign-ins and waiting mail. */
export interface Table<R extends Row = Row> extends Collection<R> {
  logged: false;
}

/** Rows worked out from a record so that they can be listed or counted. The save path keeps them true. */
export interface Derived<R> {
  table: Table<Row & { recordId: string }>;
  rowsOf(record: R): (Row & { recordId: string })[];
}

/** Says that a register's records are parts of another's, with which they are exported and shown. */
export interface PartOf {
  /** The other register's name, and the field that holds its record's id. */
  whole: string;
  field: string;
  /** Where only some of the records are parts. */
  only?: Filter;
  /** What the parts are called there, and the fields that are shown. */
  heading: string;
  columns: readonly string[];
}

export type Action = 'read' | 'create' | 'update' | 'delete';

export interface RegisterRules<R, A extends string> {
  name: string;
  /** In lower case, as in the middle of a sentence. */
  noun: { one: string; many: string };
  /** For a register whose records have a `reference`: the `INC` of `INC-0042`. */
  referencePrefix?: string;
  /** The roles that may take each action. */
  permissions: Readonly<Record<Action | A, readonly Role[]>>;
  /** Narrows `read` to particular records. Without it, a role that may read sees them all. */
  visibleTo?(viewer: Viewer): Filter;
  /** Named lists (`?view=`). A count and the list that it opens use the same one. */
  views?: Readonly<Record<string, (moment: Moment, viewer: Viewer) => Filter>>;
  /** A field's name, with `-` in front for descending. */
  defaultSort: string;
  /** What the record is called in a list or link. Uses nothing restricted. */
  titleOf(record: R): string;
  derived?: readonly Derived<R>[];
  /** The date fields that show among the dashboard's key dates, for the records that fit `where`. */
  keyDates?: readonly {
    field: string;
    what: string;
    where?: Filter;
    /** Omitted for staff, who can see the record but have no part in this date. */
    restricted?: boolean;
  }[];
  /**
   * The records that an audit of the period needs although they did not change in it. It is asked of each record as it
   * stood at the period's end, and as it stands today. Without it, a record is in force from the time it is created.
   */
  inForce?(period: Period): Filter;
  partOf?: PartOf;
  /** The fields that go beside the title where an export gives each record a line. Without it, some sortable ones do. */
  summary?: readonly string[];
  /** The title for an export, where `titleOf` alone would not tell two records apart. */
  fullTitleOf?(record: R): string;
  /** An audit report gives each record whole, with its timeline, where other registers get a line each. */
  reportedInFull?: boolean;
}

/** Records with history: every change to one goes through the save path and into the log. */
export interface Register<R extends BaseRecord = BaseRecord, F extends Fields = Fields, A extends string = never>
  extends Collection<R>,
    RegisterRules<R, A> {
  logged: true;
  /** The fields as declared, without those that every record has. */
  own: F;
}

const rowFields = { id: id('Id', { internal: true }), orgId: id('Organisation', { internal: true }) };

const recordFields = {
  createdAt: instant('Created', { internal: true, sort: true }),
  updatedAt: instant('Last changed', { internal: true, sort: true }),
  deletedAt: optional(instant('Deleted')),
};

export function defineTable<F extends Fields>(name: string, fields: F): Table<Row & ValuesOf<F>> {
  return { name, logged: false, fields: { ...rowFields, ...fields } };
}

export function defineRegister<F extends Fields, A extends string = never>(
  own: F,
  rules: RegisterRules<BaseRecord & ValuesOf<F>, A>,
): Register<BaseRecord & ValuesOf<F>, F, A> {
  return { ...rules, logged: true, own, fields: { ...rowFields, ...own, ...recordFields } };
}

/** Reads a field whose name is only known at run time. */
export const valueAt = (row: object, name: string): unknown => (row as Record<string, unknown>)[name];

/** `INC-0042` */
export const formatReference = (prefix: string, number: number) => `${prefix}-${String(number).padStart(4, '0')}`;
