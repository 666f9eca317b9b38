import { capitalised } from '../records/wording';
import { type RowMessage, type SheetRow, wholeRowTarget } from './import';
import { formatLine } from './locations';
import type { Mapping } from './mapping';
import type { Draft, UnmappedCell } from './profile';
import { statusKeys } from './status-dates';
import { getFieldName } from './targets';
import { quoteCell } from './text';

export class RowDraft implements Draft {
  readonly values: Record<string, unknown> = {};
  readonly problems: RowMessage[] = [];
  readonly notices: RowMessage[] = [];
  sourceLabel?: string;
  /** The number of `problems` that are in optional fields. */
  clearableCount = 0;
  // Most rows need neither set, so each is created on first use.
  private rejectedKeys?: Set<string>;
  private keptKeys?: Set<string>;

  constructor(
    private readonly mapping: Mapping,
    readonly parsedKeys: readonly string[],
    private readonly row: SheetRow,
    private readonly corrections?: ReadonlyMap<string, string>,
  ) {}

  getClosedSection(): string | undefined {
    return this.row.closedSection;
  }

  hasColumn(key: string): boolean {
    return this.getColumnIndexes(key).length > 0;
  }

  getText(key: string): string {
    return this.corrections?.get(key) ?? this.getSourceText(key);
  }

  isCorrected(key: string): boolean {
    return this.corrections?.has(key) ?? false;
  }

  listUnmappedCells(): UnmappedCell[] {
    const { keysByColumn, columnNames } = this.mapping;
    const unmappedCells: UnmappedCell[] = [];
    this.row.cells.forEach((text, index) => {
      if (text && !keysByColumn.has(index)) unmappedCells.push({ index, heading: columnNames.get(index) ?? '', text });
    });
    return unmappedCells;
  }

  isRejected(key: string): boolean {
    return this.rejectedKeys?.has(key) ?? false;
  }

  hasProblem(key: string): boolean {
    return this.problems.some(({ target }) => target === key);
  }

  rejectValue(key: string, cause: string): void {
    const target = this.mapping.bindings.get(key)?.target;
    const text = this.getText(key);
    const sentence = `${text ? quoteCell(text) : 'The cell'} ${cause}.`;
    this.values[key] = null;
    this.rejectedKeys ??= new Set();
    this.rejectedKeys.add(key);
    this.keepSource(key);
    if (target?.isRequired || statusKeys.includes(key)) {
      this.addProblem(key, sentence);
    } else if (this.mapping.settings.clearInvalidValues) {
      this.addNotice(key, `${sentence} It is left blank, and kept under Other columns.`);
    } else {
      this.clearableCount += 1;
      this.addProblem(key, sentence);
    }
  }

  addProblem(key: string, message: string): void {
    this.problems.push(this.createMessage(key, message));
  }

  requireAcceptance(message: string, columnIndex?: number): void {
    if (this.mapping.settings.includedLines.includes(this.row.line)) return;
    this.problems.push(this.createMessage(wholeRowTarget, message, columnIndex));
  }

  addNotice(key: string, message: string): void {
    this.notices.push(this.createMessage(key, message));
  }

  keepSource(key: string): void {
    if (!this.hasColumn(key)) return;
    this.keptKeys ??= new Set();
    this.keptKeys.add(key);
  }

  formatLine(line: number): string {
    return formatLine(this.mapping.sheet, line);
  }

  /** The text of `otherColumns`: each unmapped cell, and each whose value was not stored verbatim. */
  formatOtherColumns(): string {
    const { keysByColumn, columnNames } = this.mapping;
    const prefix = this.sourceLabel ? `${this.sourceLabel}, ` : '';
    const lines = this.values.otherColumns ? [this.values.otherColumns] : [];
    this.row.cells.forEach((text, index) => {
      const key = keysByColumn.get(index);
      if (text && (key === undefined || this.keptKeys?.has(key)))
        lines.push(`${prefix}${columnNames.get(index)}: ${text}`);
    });
    return lines.join('\n');
  }

  private getColumnIndexes(key: string): number[] {
    return this.mapping.bindings.get(key)?.columnIndexes ?? [];
  }

  /** Where several columns have text for one field, each is prefixed with its heading. */
  private getSourceText(key: string): string {
    const { cells } = this.row;
    const columnIndexes = this.getColumnIndexes(key);
    if (columnIndexes.length === 1) return cells[columnIndexes[0] as number] ?? '';
    const indexes = columnIndexes.filter((index) => cells[index]);
    if (indexes.length > 1)
      return indexes.map((index) => `${this.mapping.columnNames.get(index)}: ${cells[index]}`).join('\n');
    return indexes[0] === undefined ? '' : (cells[indexes[0]] ?? '');
  }

  private createMessage(key: string, sentence: string, index = this.getColumnIndexes(key)[0] ?? -1): RowMessage {
    const column = this.mapping.columnNames.get(index) ?? null;
    const rowTitle = capitalised(this.formatLine(this.row.line));
    const location = [rowTitle, column ?? this.mapping.bindings.get(key)?.target.label].filter(Boolean);
    return { field: getFieldName(key), target: key, column, message: `${location.join(', ')}: ${sentence}` };
  }
}
