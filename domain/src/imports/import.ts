import type { Scalar } from '../records/filter';
import type { FieldProblem } from '../records/problem';
import type { Encoding, ImportSettings } from './settings';

const megabyte = 1024 * 1024;

export const importLimits = {
  maxFileBytes: 50 * megabyte,
  maxUnpackedBytes: 250 * megabyte,
  maxRowCount: 150_000,
  maxColumnCount: 300,
} as const;

export const limitMessages = {
  fileSize: 'File too large (max 50 MB). Split it, and import each part.',
  unpackedSize: 'This workbook is too large once unpacked (max 250 MB). Save the sheet as CSV, or split it.',
  rowCount: 'This file has too many rows (max 150,000). Split it, and import each part.',
  columnCount: 'This file has too many columns (max 300). Remove those that you do not need.',
} as const;

/** A non-blank row. `line` is its row number in a spreadsheet program, starting at 1. */
export interface SheetRow {
  line: number;
  cells: string[];
  /** The columns whose value is repeated from a cell that is merged with a row above. */
  mergedIndexes?: number[];
  /** The heading of the row's section, if it says that its records are finished. */
  closedSection?: string;
}

export interface Sheet {
  name: string;
  isHidden: boolean;
  /** Set if each of `rows` is a column of the file. Its `line` is then that column's number. */
  transposition?: {
    /** The file's row number for each cell index. */
    sourceLines: number[];
    /** The file's rows above the table, which are not transposed. */
    titleRows: SheetRow[];
  };
  rows: SheetRow[];
}

export const rowStatuses = {
  ready: 'Ready',
  invalid: 'Needs attention',
  duplicate: 'Already here',
  excluded: 'Left out',
  ignored: 'Not a record',
} as const;

export type RowStatus = keyof typeof rowStatuses;
export type RowCounts = Record<RowStatus, number>;

export const createRowCounts = (): RowCounts => ({ ready: 0, invalid: 0, duplicate: 0, excluded: 0, ignored: 0 });

export interface RowMessage extends FieldProblem {
  /** The key of the target to correct. It differs from `field` where several columns make up one field. */
  target: string;
  /** The heading of the source column, if there is one. */
  column: string | null;
}

/** The `target` of a problem that no correction resolves, and that the setting `includedLines` accepts. */
export const wholeRowTarget = 'cells';

export interface PreviewRow {
  line: number;
  /** Set if the row is a column of a transposed sheet. */
  columnLetter?: string;
  status: RowStatus;
  record: Record<string, unknown>;
  /** Each blocks the commit until it is corrected or the row is excluded. */
  problems: RowMessage[];
  /** Assumptions and warnings that do not block the commit. */
  notices: RowMessage[];
  cells: string[];
  /** Why the row will not be saved. */
  reason?: string;
}

/** Whether a row will be saved, once any problem is corrected. */
export const isPending = (status: RowStatus) => status === 'ready' || status === 'invalid';

export const isOpenReportable = ({ reportable, status }: Record<string, unknown>) =>
  reportable === true && status !== 'closed';

/** The filters of `GET /imports/:id/rows?view=`. */
export const rowViews = {
  records: ({ status }) => status !== 'ignored',
  problems: ({ status }) => status === 'invalid',
  notices: ({ status, notices }) => isPending(status) && notices.length > 0,
  openReportable: ({ status, record }) => isPending(status) && isOpenReportable(record),
  leftOut: ({ status }) => status === 'ignored' || status === 'excluded' || status === 'duplicate',
} satisfies Record<string, (row: PreviewRow) => boolean>;

export type RowView = keyof typeof rowViews;

export interface ColumnMatch {
  index: number;
  heading: string;
  /** A target's key. Null for a column that is stored in `otherColumns`. */
  field: string | null;
  /** `field` is only the closest fit, so the user should check it. */
  isUncertain: boolean;
  samples: string[];
  /** Some date in it is valid only month first, or one in another column is and this column does not contradict it. */
  hasMonthFirstDates: boolean;
}

export interface ValueOption {
  value: Scalar;
  label: string;
}

/** Something that a column can be mapped to: a field, or part of one. */
export interface TargetSummary {
  key: string;
  label: string;
  type: 'text' | 'date' | 'instant' | 'time' | 'integer' | 'option';
  isRequired: boolean;
  options?: readonly ValueOption[];
}

export interface ValueMatch {
  field: string;
  /** Empty for blank cells, and for a required field that has no column. */
  text: string;
  value: Scalar | null;
  isResolved: boolean;
  rowCount: number;
}

export interface PreviewSummary {
  sheets: { name: string; rowCount: number }[];
  sheet: string;
  /** Null for a workbook. */
  encoding: Encoding | null;
  headerLine: number;
  /** The sheet has a column for each record, and `headerLine` is a column's number. */
  isTransposed: boolean;
  /** Set if the rows are appended to this field of existing records. */
  childField?: string;
  columns: ColumnMatch[];
  targets: TargetSummary[];
  values: ValueMatch[];
  /** Assumptions that apply to the whole file. */
  notices: string[];
  /** Data rows of any status. Titles, totals and blank rows do not count. */
  rowCount: number;
  counts: RowCounts;
  /** Records that the commit will create or update. Several rows can make up one worker. */
  recordCount: number;
  /** Problems that the setting `clearInvalidValues` would resolve. */
  clearableCount: number;
  openReportableCount: number;
}

export interface RowPage {
  rows: PreviewRow[];
  total: number;
  nextCursor: string | null;
}

export interface ImportState {
  id: string;
  register: string;
  fileName: string;
  status: 'preview' | 'saving' | 'saved';
  /** Per cent. */
  progress: number;
  savedCount: number | null;
  /** Why the last commit saved nothing. */
  failure: string | null;
}

export interface ImportResponse extends ImportState, PreviewSummary, Omit<RowPage, 'total'> {
  settings: ImportSettings;
  viewCounts: Record<RowView, number>;
  /** The first page of the view `leftOut`. */
  leftOut: Pick<PreviewRow, 'line' | 'columnLetter' | 'reason' | 'cells'>[];
}
