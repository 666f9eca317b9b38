import type { Scalar } from '../records/filter';
import { memoise } from '../records/memoise';
import { formatCount } from '../records/wording';
import {
  type DateTimeParts,
  getDateOrder,
  isDateText,
  isEmptyFormulaDate,
  isMonthFirstDate,
  type ParseResult,
  parseDateTime,
  parseDefaultDateTime,
  parseTime,
} from './dates';
import { parseInitials } from './initials';
import type { FieldHints, ImportContext } from './profile';
import type { Target } from './targets';
import { hasFraction, isBlank, isPlaceholder, isSpreadsheetError, normaliseText, truncate } from './text';

/** A null value means that the cell is blank. */
export type CellResult = ParseResult<Scalar | DateTimeParts | null>;
export type CellParser = (text: string) => CellResult;

/** What a parser needs to know of the whole column to detect a value that contradicts it. */
export interface ColumnEvidence {
  listTexts(): readonly string[];
  heading?: string;
  samples?: readonly string[];
  /** Samples of all the sheet's date columns, for a column whose own dates do not show their order. */
  sheetDates?: readonly string[];
  monthFirst: boolean;
  /** The UTC offset that the heading states. */
  defaultOffset?: string;
}

const blank = { value: null };

const daysPerUnit: Readonly<Record<string, number>> = { d: 1, day: 1, week: 7, fortnight: 14, month: 30 };

/** Parses a whole number, or a duration as a number of days. */
export function parseInteger(text: string): number | undefined {
  const [, digits, unit = 'day'] =
    /^(\d{1,9})(?:[.,]0+)? ?(?:(day|d|week|fortnight|month)s?)?(?: before| prior)?$/i.exec(text) ?? [];
  return digits === undefined ? undefined : Number(digits) * (daysPerUnit[unit.toLowerCase()] ?? 1);
}

const timeRange = /^(.{3,10}?) ?(?:-|–|to) ?(.{3,10})$/i;

/** A time cell can be a range, or carry a date such as the epoch that a spreadsheet library adds. */
export function parseTimeCell(text: string): ParseResult<string> {
  const result = parseTime(text.replace(/^\d{1,4}[-/]\d\d?[-/]\d{2,4}[ T]/, ''));
  const [, start = '', end = ''] = (result.error && timeRange.exec(text)) || [];
  const { value } = parseTime(start);
  // The start of "2:30 - 3pm" is not in the morning.
  const sharesMeridiem = /m/i.test(end) && !/m/i.test(start);
  return value && parseTime(end).value && !sharesMeridiem ? { value, notice: 'is saved as its start time' } : result;
}

/** Among times that mostly have am or pm, a bare "2:30" could be either. */
function createTimeParser({ samples = [] }: ColumnEvidence): CellParser {
  if (!hasFraction(samples, 0.5, (text) => /\d ?[ap]\.?m/i.test(text))) return parseTimeCell;
  return (text) => {
    const result = parseTimeCell(text);
    if (result.error !== undefined || !/^([1-9]|1[01])[:.]\d\d$/.test(text)) return result;
    return { ...result, notice: 'has no am or pm, unlike others in this column, so it is read as am' };
  };
}

const removeDatePrefix = (text: string, { datePrefix }: FieldHints) =>
  datePrefix ? text.replace(datePrefix, '') : text;

const dateWithRemark = /^(.{5,40}?\d) ?(\(\D{1,80}\)|[*✓✔]+| [-–] \D{1,80}| by \D{1,40})$/;
const doubtfulRemark = /\?|\b(tb[acd]|book|plan|expect|schedul|due|pend|await|confirm|check|not|or|[ap]m|night)/i;
const barRemark = /\b(bar\b|barred|bann|suspen|revo[kc]|exclu|cancel|withdr|negative)/i;

/** Removes the "(by phone)" of "6/3/26 (by phone)", unless the remark could change what the date means. */
function removeDateRemark(text: string): string {
  const [, date, remark = ''] = dateWithRemark.exec(text) ?? [];
  const changesMeaning = doubtfulRemark.test(remark) || barRemark.test(remark);
  return date && !changesMeaning && !isDateText(text) ? date : text;
}

/** The part of a cell that is parsed as a date. */
export const extractDateText = (cell: string, hints: FieldHints) => removeDateRemark(removeDatePrefix(cell, hints));

/** How strongly a column's unambiguous dates suggest that its ambiguous ones have the month first. */
function assessMonthFirstEvidence(texts: readonly string[]): 'none' | 'weak' | 'strong' {
  if (!texts.some(isMonthFirstDate)) return 'none';
  const orders = texts.filter((text) => !isBlank(text)).map(getDateOrder);
  const countOrder = (expected: string) => orders.filter((order) => order === expected).length;
  const monthFirstCount = countOrder('monthFirst');
  if (monthFirstCount <= countOrder('dayFirst')) return 'none';
  const hasOneFormat = hasFraction(orders, 0.7, Boolean);
  return monthFirstCount > 1 || hasOneFormat ? 'strong' : 'weak';
}

/** The month and day of a date in the form that a workbook's date cells are given in. */
const splitIsoDate = (text: string) => /^\d{4}-(\d\d)-(\d\d)/.exec(text)?.slice(1).map(Number) ?? [];

/**
 * When Excel opens month-first dates with day-first settings, it makes a wrong date cell of each whose day is at most
 * 12, and leaves the rest as text.
 */
const hasSwappedDateCells = (texts: readonly string[]) =>
  texts.filter(isMonthFirstDate).length > 1 && texts.every((text) => (splitIsoDate(text)[1] ?? 0) <= 12);

function isChangedBySwap(text: string): boolean {
  const [month, dayOfMonth] = splitIsoDate(text);
  return month !== dayOfMonth;
}

function createDateParser(
  { hints }: Target,
  { listTexts, sheetDates = [], monthFirst, defaultOffset }: ColumnEvidence,
  { today }: ImportContext,
): CellParser {
  const ownDates = listTexts().map((cell) => removeDatePrefix(cell, hints));
  const showsOrder = ownDates.some((text) => (getDateOrder(text) ?? 'ambiguous') !== 'ambiguous');
  const dates = showsOrder || ownDates.length === 0 ? ownDates : sheetDates;
  const suspicion = monthFirst ? 'none' : assessMonthFirstEvidence(dates);
  const mayBeSwapped = (monthFirst || suspicion === 'strong') && hasSwappedDateCells(dates);
  // A near-future year is more likely a typing error than a date a century ago, and must be reported as one.
  const maxYear = hints.isPast ? Number(today.slice(0, 4)) + 10 : undefined;
  const hasOptions = monthFirst || maxYear || defaultOffset;
  return (cell) => {
    if (isEmptyFormulaDate(cell)) return blank;
    const text = extractDateText(cell, hints);
    const result = hasOptions
      ? parseDateTime(text, { monthFirst, maxYear, defaultOffset })
      : parseDefaultDateTime(text);
    if (result.error !== undefined) return result;
    if (mayBeSwapped && isChangedBySwap(text))
      return { error: 'may have had its day and month swapped by Excel, as others in this sheet have the month first' };
    if (suspicion === 'none' || getDateOrder(text) !== 'ambiguous')
      return cell.endsWith(text) ? result : { ...result, notice: 'has a remark, which is kept under Other columns' };
    if (suspicion === 'strong')
      return { error: 'could be either of two dates, as others in this sheet have the month first' };
    return { ...result, notice: 'is read day first, although another date in this sheet has the month first' };
  };
}

/** The length of the column's zero-padded numbers, if they are the majority of its numbers and all equally long. */
function getPaddedLength(texts: readonly string[]): number {
  const numbers = texts.filter((text) => /^\d+$/.test(text));
  const padded = numbers.filter((text) => text.startsWith('0'));
  const lengths = new Set(padded.map(({ length }) => length));
  return lengths.size === 1 && padded.length * 2 > numbers.length ? (padded[0]?.length ?? 0) : 0;
}

const monthSource = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const autoConvertedDate = new RegExp(String.raw`^(\d\d?-${monthSource}(-\d{4})?|${monthSource}-\d\d(\d\d)?)$`);

function findIdentifierError(text: string, paddedLength: number): string | undefined {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) return 'is a number that Excel has shortened, so its digits are lost';
  if (autoConvertedDate.test(text)) return 'looks like a number that Excel has turned into a date';
  if (isPlaceholder(text)) return 'is not a number';
  if (text.length < paddedLength && /^\d+$/.test(text))
    return `may have lost its leading zeros, as others in this column have ${paddedLength} digits`;
  return undefined;
}

/** Any run of whitespace within a line, other than a single space. */
const irregularSpacing = /[^\S\n]{2,}|[^\S\n ]/g;

function createTextParser({ definition, hints, spellings }: Target, { listTexts }: ColumnEvidence): CellParser {
  const { max, long } = definition.kind === 'text' ? definition : { max: 0, long: false };
  const paddedLength = hints.isIdentifier ? getPaddedLength(listTexts()) : 0;
  const getSpelling = (text: string) => spellings.get(normaliseText(text)) ?? text;
  return (cell) => {
    const error = hints.isIdentifier ? findIdentifierError(cell, paddedLength) : undefined;
    if (error) return { error };
    const text = long ? cell : cell.replace(irregularSpacing, ' ');
    if (text.length <= max) return { value: spellings.size > 0 ? getSpelling(text) : text };
    return {
      value: truncate(text, max),
      notice: `is cut to ${formatCount(max)} characters, and kept whole under Other columns`,
    };
  };
}

function parseOption({ definition, options = [], matchOption, isRequired }: Target, text: string): CellResult {
  const [value, ...alternatives] = matchOption?.(text) ?? [];
  if (value !== undefined && alternatives.length === 0) return { value };
  if (value !== undefined) {
    const labels = options
      .filter((option) => [value, ...alternatives].includes(option.value))
      .map(({ label }) => label);
    return { error: `could mean ${labels.slice(0, 5).join(' or ')}` };
  }
  if (definition.kind === 'boolean') return { error: 'is neither yes nor no' };
  if (definition.kind !== 'user' && definition.kind !== 'link') {
    return { error: `is not one of: ${options.map(({ label }) => label).join(', ')}` };
  }
  const cause =
    definition.kind === 'user'
      ? `is not a user who can be the ${definition.label.toLowerCase()}`
      : 'matches none of your records';
  return isRequired || isPlaceholder(text)
    ? { error: cause }
    : { value: null, notice: `${cause}, so it is kept under Other columns` };
}

function parseBoundedInteger({ definition }: Target, text: string): CellResult {
  const value = parseInteger(text);
  if (value === undefined) return { error: 'is not a whole number' };
  return definition.getSchema().isValidSync(value) ? { value } : { error: 'is outside the allowed range' };
}

function createValueParser(target: Target, evidence: ColumnEvidence, context: ImportContext): CellParser {
  switch (target.type) {
    case 'date':
    case 'instant':
      return createDateParser(target, evidence, context);
    case 'time':
      return createTimeParser(evidence);
    case 'integer':
      return (text) => parseBoundedInteger(target, text);
    case 'option':
      return (text) => parseInitials(target, text, evidence.heading) ?? parseOption(target, text);
    case 'text':
      return createTextParser(target, evidence);
  }
}

export function createCellParser(target: Target, evidence: ColumnEvidence, context: ImportContext): CellParser {
  const parseValue = createValueParser(target, evidence, context);
  // In prose, "None" and "N/A" are answers.
  const isProse = target.type === 'text' && !target.hints.isIdentifier;
  const parseCell: CellParser = (text) => {
    if (
      text === '' ||
      text === 'NULL' ||
      text === '-' ||
      (!isProse && isBlank(text)) ||
      target.hints.blankPattern?.test(text)
    )
      return blank;
    return isSpreadsheetError(text)
      ? { error: 'is an error that the spreadsheet shows in place of a value' }
      : parseValue(text);
  };
  const hasRepeatedValues = target.type !== 'text' || target.spellings.size > 0;
  return hasRepeatedValues ? memoise(parseCell) : parseCell;
}
