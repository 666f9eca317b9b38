import type { Scalar } from '../records/filter';
import { memoise } from '../records/memoise';
import { formatCount } from '../records/wording';
import { createInstantConverter, type DateTimeParts, findHeadingOffset } from './dates';
import { RowDraft } from './draft';
import { maxOtherColumnsLength } from './fields';
import type { SheetRow } from './import';
import type { Binding, Mapping } from './mapping';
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
const hasRemark = (text: string) => /[,;:(\n]|\s[-–]\s|(\S+\s+){3}/.test(text.slice(0, 200));

function validateDates(draft: RowDraft, dateTargets: readonly Target[], { context, bindings }: Mapping): void {
  const getDay = (key: string) => (draft.values[key] as DateTimeParts | null | undefined)?.day;
  for (const { key, hints } of dateTargets) {
    const day = getDay(key);
    if (day && hints.isPast && day > context.today) draft.rejectValue(key, 'is in the future');
  }
  for (const {
    key,
    hints: { notBefore = '' },
  } of dateTargets) {
    const [day, earliest] = [getDay(key), getDay(notBefore)];
    if (day && earliest && day < earliest) {
      draft.rejectValue(
        key,
        `is earlier than ${bindings.get(notBefore)?.target.label}, ${quoteCell(draft.getText(notBefore))}`,
      );
    }
  }
}

/** A date without a time is stored as midnight, which would precede an earlier step on the same day. */
function clampToEarlierInstant({ values }: RowDraft, { key, hints: { notBefore = '' } }: Target): void {
  const [value, earliest] = [values[key], values[notBefore]];
  if (value && earliest && value < earliest) values[key] = earliest;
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

/** The index from which cells have no heading, if so few rows reach it that they are probably shifted by a stray delimiter. */
function findOverflowIndex({ header, dataRows }: Mapping): number {
  const width = Math.max(...header.rows.map(({ cells }) => cells.length));
  const overflowFraction = getFraction(
    dataRows,
    ({ cells }) => cells.length > width && cells.slice(width).some(Boolean),
  );
  return overflowFraction < 0.5 ? width : Number.POSITIVE_INFINITY;
}

export interface ParsedRow {
  draft: RowDraft;
  record: Record<string, unknown>;
}

/** Returns a function that converts a row, with the user's corrections to it, to a record. */
export function createRowParser(mapping: Mapping, { isDelimited }: { isDelimited: boolean }) {
  const { register, profile, context, settings } = mapping;
  const toInstant = createInstantConverter(context.timeZone);
  const overriddenKeys = new Set([...settings.corrections, ...settings.values].map(({ field }) => field));
  const bindings = [...mapping.bindings.values()].filter(
    ({ target, columnIndexes }) => columnIndexes.length > 0 || target.isRequired || overriddenKeys.has(target.key),
  );
  const targets = bindings.map(({ target }) => target);
  const dateTargets = targets.filter(isDateTarget);
  const optionTargets = targets.filter(({ type }) => type === 'option');
  const requiredTargets = targets.filter(({ isRequired }) => isRequired);
  const overflowIndex = isDelimited ? findOverflowIndex(mapping) : Number.POSITIVE_INFINITY;
  const getHeadingOffset = memoise((key) => {
    const [index = -1] = mapping.bindings.get(key)?.columnIndexes ?? [];
    return findHeadingOffset(mapping.columnNames.get(index) ?? '');
  });

  function convertDate(draft: RowDraft, { key, type }: Target): void {
    const parts = draft.values[key] as DateTimeParts | null;
    if (!parts) return;
    const timeKey = key + timeSuffix;
    const time = draft.values[timeKey] as string | null | undefined;
    if (!time && !parts.time && draft.hasColumn(timeKey) && !draft.isRejected(timeKey)) {
      draft.addNotice(timeKey, 'No time is given, so it is saved at the start of the day.');
    }
    const offset = getHeadingOffset(timeKey) ?? getHeadingOffset(key);
    draft.values[key] = type === 'date' ? parts.day : toInstant(time ? { day: parts.day, time, offset } : parts);
  }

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
    const draft = new RowDraft(mapping, row, corrections);
    if (row.cells.slice(overflowIndex).some(Boolean)) {
      draft.requireAcceptance(
        'This row has more cells than there are headings, so its values may be in the wrong columns.',
      );
    }
    for (const binding of bindings) parseCell(draft, binding);
    for (const { key } of optionTargets) if (hasRemark(draft.getText(key))) draft.keepSource(key);
    validateDates(draft, dateTargets, mapping);
    for (const target of dateTargets) convertDate(draft, target);
    for (const target of dateTargets) clampToEarlierInstant(draft, target);
    profile.deriveValues?.(draft, context);
    for (const target of requiredTargets) applyFallback(draft, target, mapping);
    return { draft, record: buildRecord(draft) };
  };
}
