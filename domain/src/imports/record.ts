import type { Scalar } from '../records/filter';
import { formatCount } from '../records/wording';
import type { Day, Instant } from '../time/dates';
import type { Binding } from './bindings';
import { createInstantConverter, type DateTimeParts, findHeadingOffset } from './dates';
import { RowDraft } from './draft';
import { maxOtherColumnsLength } from './fields';
import type { SheetRow } from './import';
import type { Mapping } from './mapping';
import type { Sections } from './sections';
import { isDateTarget, type Target, timeSuffix } from './targets';
import { getFraction, quoteCell } from './text';

/** The value of a required field that a row does not give. Undefined if the user must supply it. */
export function getFallback({ key, type, hints }: Target, { profile, context }: Mapping): Scalar | undefined {
  if (hints.getFallback) return hints.getFallback(context);
  return type === 'text' && !profile.identity.includes(key) ? 'Not recorded' : undefined;
}

export const formatValue = ({ options }: Target, value: unknown) =>
  `"${options?.find((option) => option.value === value)?.label ?? value}"`;

function parseCell(draft: RowDraft, { target: { key }, parseCell, parseCorrection }: Binding): void {
  const text = draft.getText(key);
  const isCorrected = draft.isCorrected(key);
  const result = isCorrected ? parseCorrection(text) : parseCell(text);
  if (result.error !== undefined) {
    draft.rejectValue(key, result.error);
    return;
  }
  draft.values[key] = result.value;
  if (result.notice) draft.addNotice(key, `${quoteCell(text)} ${result.notice}.`);
  if (result.notice || isCorrected) draft.keepSource(key);
}

/** A choice such as "Yes - notified 3/7" holds more than its value. */
const hasRemark = (text: string) => /[,;:(\n]|\s[-–]\s|[a-z] \d|\S\s+\S+\s+\S+\s/i.test(text.slice(0, 200));

function keepRemark(draft: RowDraft, key: string): void {
  const text = draft.getText(key);
  if (text !== draft.values[key] && hasRemark(text)) draft.keepSource(key);
}

const getDay = ({ values }: RowDraft, key: string) => (values[key] as DateTimeParts | null | undefined)?.day;

function rejectFutureDate(draft: RowDraft, key: string, today: Day): void {
  const day = getDay(draft, key);
  if (day && day > today) draft.rejectValue(key, 'is in the future');
}

/** The date in `key` cannot precede the one in `earlier`. */
interface DateConstraint {
  key: string;
  earlier: Target;
}

function rejectEarlyDate(draft: RowDraft, { key, earlier }: DateConstraint): void {
  const day = getDay(draft, key);
  const earliestDay = getDay(draft, earlier.key);
  if (day && earliestDay && day < earliestDay)
    draft.rejectValue(key, `is earlier than ${earlier.label}, ${quoteCell(draft.getText(earlier.key))}`);
}

/** A date without a time is stored as midnight, which would precede an earlier step on the same day. */
function clampToEarlierInstant({ values }: RowDraft, { key, earlier }: DateConstraint): void {
  const value = values[key];
  const earliest = values[earlier.key];
  if (value && earliest && value < earliest) values[key] = earliest;
}

/** Returns a function that replaces the target's parsed date with a day or, with its time column, an instant. */
function createDateConverter(
  { key, type }: Target,
  { bindings, columnNames }: Mapping,
  toInstant: (parts: DateTimeParts) => Instant,
) {
  const getHeading = (targetKey: string) => columnNames.get(bindings.get(targetKey)?.columnIndexes[0] ?? -1) ?? '';
  const timeKey = bindings.get(key + timeSuffix)?.target.key;
  const offset = findHeadingOffset(getHeading(key + timeSuffix)) ?? findHeadingOffset(getHeading(key));

  return (draft: RowDraft): void => {
    const parts = draft.values[key] as DateTimeParts | null;
    if (!parts) return;
    const time = timeKey && (draft.values[timeKey] as string | null | undefined);
    if (timeKey && !time && !parts.time && draft.hasColumn(timeKey) && !draft.isRejected(timeKey)) {
      draft.addNotice(timeKey, 'No time is given, so it is saved at the start of the day.');
    }
    draft.values[key] = type === 'date' ? parts.day : toInstant(time ? { day: parts.day, time, offset } : parts);
  };
}

function applySectionHeading(
  draft: RowDraft,
  { line }: SheetRow,
  { key, headingsByLine }: Sections,
  { bindings }: Mapping,
): void {
  draft.values[key] ??= bindings.get(key)?.parseCell(headingsByLine.get(line) ?? '').value;
}

function applyFallback(draft: RowDraft, target: Target, mapping: Mapping): void {
  const { key, label } = target;
  if ((draft.values[key] ?? null) !== null || draft.isRejected(key)) return;
  const hasColumn = draft.hasColumn(key);
  const fallback = hasColumn && mapping.profile.identity.includes(key) ? undefined : getFallback(target, mapping);
  const text = draft.getText(key);
  const cause = text ? `${quoteCell(text)} gives no value` : 'The cell is blank';
  draft.values[key] = fallback ?? null;
  if (fallback === undefined)
    draft.addProblem(key, `${hasColumn ? cause : 'No column is matched to it'}, and ${label} is required.`);
  else if (hasColumn) draft.addNotice(key, `${cause}, so it is saved as ${formatValue(target, fallback)}.`);
}

const hasCellsFrom = ({ cells }: SheetRow, index: number) => cells.length > index && cells.slice(index).some(Boolean);

/** The index from which cells have no heading, if so few rows reach it that they are probably shifted by a stray delimiter. */
function findOverflowIndex({ header, dataRows }: Mapping): number {
  const width = Math.max(...header.rows.map(({ cells }) => cells.length));
  const overflowFraction = getFraction(dataRows, (row) => hasCellsFrom(row, width));
  return overflowFraction < 0.5 ? width : Number.POSITIVE_INFINITY;
}

export interface ParsedRow {
  draft: RowDraft;
  record: Record<string, unknown>;
}

/** Returns a function that converts a row, with the user's corrections to it, to a record. */
export function createRowParser(mapping: Mapping, { isDelimited }: { isDelimited: boolean }) {
  const { register, profile, context, settings, sections } = mapping;
  const toInstant = createInstantConverter(context.timeZone);
  const overriddenKeys = new Set([...settings.corrections, ...settings.values].map(({ field }) => field));
  const bindings = [...mapping.bindings.values()].filter(
    ({ target, columnIndexes }) => columnIndexes.length > 0 || target.isRequired || overriddenKeys.has(target.key),
  );
  const targets = bindings.map(({ target }) => target);
  const parsedKeys = targets.map(({ key }) => key);
  const dateTargets = targets.filter(isDateTarget);
  const pastDateKeys = dateTargets.filter(({ hints }) => hints.isPast).map(({ key }) => key);
  const dateConstraints = dateTargets.flatMap(({ key, hints }) => {
    const earlier = dateTargets.find((target) => target.key === hints.notBefore);
    return earlier ? { key, earlier } : [];
  });
  const dateConverters = dateTargets.map((target) => createDateConverter(target, mapping, toInstant));
  const optionKeys = targets.filter(({ type }) => type === 'option').map(({ key }) => key);
  const requiredTargets = targets.filter(({ isRequired }) => isRequired);
  const overflowIndex = isDelimited ? findOverflowIndex(mapping) : Number.POSITIVE_INFINITY;

  function buildRecord(draft: RowDraft): Record<string, unknown> {
    const record: Record<string, unknown> = {};
    for (const name in draft.values) {
      const definition = register.own[name];
      if (definition) record[name] = draft.values[name] ?? (draft.hasProblem(name) ? null : (definition.blank ?? null));
    }
    const otherColumns = draft.formatOtherColumns();
    if (otherColumns.length > maxOtherColumnsLength) {
      draft.addProblem(
        'otherColumns',
        `The unmatched cells hold more than ${formatCount(maxOtherColumnsLength)} characters.`,
      );
    }
    record.otherColumns = otherColumns || null;
    return record;
  }

  return (row: SheetRow, corrections?: ReadonlyMap<string, string>): ParsedRow => {
    const draft = new RowDraft(mapping, parsedKeys, row, corrections);
    if (hasCellsFrom(row, overflowIndex)) {
      draft.requireAcceptance(
        'This row has more cells than there are headings, so its values may be in the wrong columns.',
      );
    }
    for (const binding of bindings) parseCell(draft, binding);
    for (const key of optionKeys) keepRemark(draft, key);
    for (const key of pastDateKeys) rejectFutureDate(draft, key, context.today);
    for (const constraint of dateConstraints) rejectEarlyDate(draft, constraint);
    for (const convertDate of dateConverters) convertDate(draft);
    for (const constraint of dateConstraints) clampToEarlierInstant(draft, constraint);
    if (sections) applySectionHeading(draft, row, sections, mapping);
    profile.deriveValues?.(draft, context);
    for (const target of requiredTargets) applyFallback(draft, target, mapping);
    return { draft, record: buildRecord(draft) };
  };
}
