import { memoise } from '../records/memoise';
import { invalid, Problem } from '../records/problem';
import type { Register } from '../records/register';
import { type CellParser, createCellParser } from './cells';
import { findChildProfile } from './child-rows';
import { type ColumnMatcher, type ColumnProposal, proposeColumns } from './columns';
import { findHeadingOffset, isMonthFirstDate, resemblesDate } from './dates';
import { findHeader, getColumnName, type Header } from './header';
import { createHeadingMatcher, maxHeadingScore } from './headings';
import type { Sheet, SheetRow } from './import';
import type { Column, ImportContext, ImportProfile } from './profile';
import { getProfile } from './profiles';
import { importableRegisters } from './registers';
import { convertCodes, findScale, type Scale } from './scales';
import { findSections, type Sections } from './sections';
import type { ImportSettings } from './settings';
import { joinSplitColumns } from './split-columns';
import { createTarget, isDateTarget, listTargets, type Target } from './targets';
import { hasFraction } from './text';

/** A target with the columns that supply it, which may be none. */
export interface Binding {
  target: Target;
  columnIndexes: number[];
  parseCell: CellParser;
  /** A correction is explicit, so it is not checked against the rest of its column. */
  parseCorrection: CellParser;
  /** Set if the file defines its own codes for the target's steps. */
  scale?: Scale;
}

/** How one sheet maps to one register: the importer's proposal with the user's overrides applied. */
export interface Mapping {
  register: Register;
  profile: ImportProfile;
  context: ImportContext;
  settings: ImportSettings;
  sheet: Sheet;
  header: Header;
  dataRows: SheetRow[];
  columnNames: Map<number, string>;
  keysByColumn: Map<number, string>;
  bindings: Map<string, Binding>;
  sections?: Sections;
  proposal: ColumnProposal;
}

interface SheetMatch {
  sheet: Sheet;
  header: Header;
  dataRows: SheetRow[];
  proposal: ColumnProposal;
}

function createColumnMatcher(
  register: Register,
  context: ImportContext,
  profile = getProfile(register),
): ColumnMatcher {
  const targets = listTargets(register, profile, context);
  return {
    targets,
    matchHeading: createHeadingMatcher(targets, profile.subjectWords),
    clarifyHeadings: (columns) => profile.clarifyHeadings?.(columns, context) ?? columns,
    proposeDynamicKeys: (columns) => profile.dynamicFields?.proposeKeys(columns, context) ?? new Map(),
  };
}

function matchSheet(sheet: Sheet, matcher: ColumnMatcher, headerLine: number | null): SheetMatch {
  const sourceHeader = findHeader(sheet.rows, matcher, headerLine);
  const lastHeaderLine = sourceHeader.rows.at(-1)?.line ?? Number.POSITIVE_INFINITY;
  const sourceRows = sheet.rows.filter(({ line }) => line > lastHeaderLine);
  const { header, dataRows } = joinSplitColumns(sourceHeader, sourceRows, matcher);
  return { sheet, header, dataRows, proposal: proposeColumns(header.columns, matcher) };
}

function selectSheet(sheets: readonly Sheet[], register: Register, matcher: ColumnMatcher, name: string | null): Sheet {
  if (name !== null) {
    const requestedSheet = sheets.find((sheet) => sheet.name === name);
    if (!requestedSheet) throw invalid('sheet', 'This file has no sheet of that name.');
    return requestedSheet;
  }
  const scoreSheet = (sheet: Sheet) => {
    const { proposal, dataRows } = matchSheet(sheet, matcher, null);
    const isAuxiliary =
      sheet.isHidden || dataRows.length === 0 || /example|sample|template|instruction/i.test(sheet.name);
    const isNamedForRegister = sheet.name.toLowerCase().includes(register.name.slice(0, -1));
    return proposal.score * (isAuxiliary ? 0.3 : 1) * (isNamedForRegister ? 1.5 : 1);
  };
  const scores = sheets.length > 1 ? sheets.map(scoreSheet) : [0];
  const best = sheets[scores.indexOf(Math.max(...scores))];
  if (!best) throw new Problem(422, 'This file is empty.');
  return best;
}

/** Another register that the sheet's headings fit clearly better. */
function findBetterRegister({ sheet, proposal }: SheetMatch, register: Register, context: ImportContext) {
  const excerpt = { ...sheet, rows: sheet.rows.slice(0, 20) };
  const [best] = importableRegisters
    .filter((other) => other !== register)
    .map((other) => ({ other, score: matchSheet(excerpt, createColumnMatcher(other, context), null).proposal.score }))
    .sort((a, b) => b.score - a.score);
  const ownScore = proposal.score + proposal.inferredIndexes.length * maxHeadingScore;
  return best && best.score > Math.max(3 * maxHeadingScore, ownScore * 1.5) ? best.other : undefined;
}

/** Throws unless the headings name four fields, or fewer if a column identifies a record. */
function requireRegister(match: SheetMatch, register: Register, matcher: ColumnMatcher, context: ImportContext): void {
  const { keys, inferredIndexes } = match.proposal;
  const { identity } = getProfile(register);
  const namedKeys = [...keys].flatMap(([index, key]) => (inferredIndexes.includes(index) ? [] : key));
  const required = matcher.targets.filter(({ isRequired }) => isRequired);
  const isMostlyMatched = namedKeys.length >= match.header.columns.length * 0.7;
  const better = isMostlyMatched ? undefined : findBetterRegister(match, register, context);
  const { many } = register.noun;
  if (better) {
    throw new Problem(
      422,
      `This file looks like a register of ${better.noun.many}, not of ${many}. Import it as ${better.noun.many}.`,
    );
  }
  const isIdentity = (key: string) => key !== 'oldReference' && identity.includes(key);
  const evidenceCount =
    namedKeys.length + Number(namedKeys.some(isIdentity)) + Number([...keys.values()].some(isIdentity));
  if (evidenceCount < 4) {
    const examples = required.slice(0, 3).map(({ label }) => `"${label}"`);
    throw new Problem(
      422,
      `This file does not look like a register of ${many}. It needs a row of headings, such as ${examples.join(', ')}, with one record in each row below.`,
    );
  }
  if (match.dataRows.length === 0) throw new Problem(422, `This file has headings, but no ${many} below them.`);
}

function applyColumnOverrides({ header, proposal }: SheetMatch, targets: readonly Target[], settings: ImportSettings) {
  const keysByColumn = new Map(proposal.keys);
  for (const { index, field: key } of settings.columns) {
    if (!header.columns.some((column) => column.index === index))
      throw invalid('columns', 'This sheet has no such column.');
    keysByColumn.delete(index);
    if (!key) continue;
    const target = targets.find((candidate) => candidate.key === key);
    if (!target) throw invalid('columns', 'A column is matched to a field that cannot be imported.');
    // Only prose can be concatenated, so any other target releases its previous column.
    if (target.type !== 'text' || target.hints.isIdentifier) {
      for (const [otherIndex, otherKey] of keysByColumn) if (otherKey === key) keysByColumn.delete(otherIndex);
    }
    keysByColumn.set(index, key);
  }
  return keysByColumn;
}

/** Such a column puts the sheet's ambiguous dates in doubt, even if it is mapped to no field. */
export const hasMonthFirstSamples = ({ samples }: Column) =>
  samples.some(isMonthFirstDate) && hasFraction(samples, 0.7, resemblesDate);

function createBinding(
  target: Target,
  columns: readonly Column[],
  { dataRows, settings, context }: Pick<Mapping, 'dataRows' | 'settings' | 'context'>,
  { sheets, sheetDates }: { sheets: readonly Sheet[]; sheetDates: readonly string[] },
): Binding {
  const columnIndexes = columns.map((column) => column.index);
  const [index] = columnIndexes;
  const defaultOffset = findHeadingOffset(columns[0]?.heading ?? '');
  const listTexts = () => (index === undefined ? [] : dataRows.map(({ cells }) => cells[index] ?? ''));
  const monthFirst = index !== undefined && settings.monthFirstColumns.includes(index);
  const evidence = { listTexts, samples: columns[0]?.samples, sheetDates, monthFirst, defaultOffset };
  const parseValue = createCellParser(target, evidence, context);
  const { scaleEnds } = target.hints;
  const scale = scaleEnds && columns[0] && findScale(scaleEnds, columns[0], sheets);
  const parseCell = scale ? memoise((text) => parseValue(convertCodes(text, scale))) : parseValue;
  const overrides = new Map(
    settings.values.filter(({ field }) => field === target.key).map(({ text = '', value = null }) => [text, { value }]),
  );
  for (const { value } of overrides.values()) {
    if (value !== null && !target.options?.some((option) => option.value === value)) {
      throw invalid('values', `A value is matched to something that ${target.label} cannot be.`);
    }
  }
  return {
    target,
    columnIndexes,
    parseCell: overrides.size === 0 ? parseCell : (text) => overrides.get(text) ?? parseCell(text),
    parseCorrection: createCellParser(target, { listTexts: () => [], monthFirst: false }, context),
    scale,
  };
}

export function createMapping(
  sheets: readonly Sheet[],
  register: Register,
  settings: ImportSettings,
  context: ImportContext,
): Mapping {
  const ownMatcher = createColumnMatcher(register, context);
  const sheet = selectSheet(sheets, register, ownMatcher, settings.sheet);
  const profile = findChildProfile(register, getProfile(register), sheet) ?? getProfile(register);
  const matcher = profile.childField ? createColumnMatcher(register, context, profile) : ownMatcher;
  const match = matchSheet(sheet, matcher, settings.headerLine);
  const { header, dataRows, proposal } = match;
  // A user who selects the sheet or header can map its columns manually.
  const isAutomatic = settings.sheet === null && settings.headerLine === null;
  if (isAutomatic && !profile.childField) requireRegister(match, register, matcher, context);
  if (header.rows.length === 0) throw invalid('headerLine', 'This sheet ends before that row.');

  const dynamicFields = profile.dynamicFields?.list(matcher.clarifyHeadings(header.columns), context) ?? [];
  const targets = [...matcher.targets, ...dynamicFields.map((source) => createTarget(source, context))];
  const keysByColumn = applyColumnOverrides(match, targets, settings);
  const listColumns = ({ key }: Target) => header.columns.filter(({ index }) => keysByColumn.get(index) === key);
  const dateColumns = new Set([
    ...targets.filter(isDateTarget).flatMap(listColumns),
    ...header.columns.filter(hasMonthFirstSamples),
  ]);
  const sheetDates = [...dateColumns].flatMap(({ samples }) => samples);
  const bindings = new Map(
    targets.map((target) => [
      target.key,
      createBinding(target, listColumns(target), { dataRows, settings, context }, { sheets, sheetDates }),
    ]),
  );
  const columnNames = new Map(header.columns.map((column) => [column.index, getColumnName(column)]));
  const { sectionKey } = profile;
  const needsSections = sectionKey && ![...keysByColumn.values()].includes(sectionKey);
  return {
    register,
    profile,
    context,
    settings,
    sheet,
    header,
    dataRows,
    columnNames,
    keysByColumn,
    bindings,
    sections: needsSections ? findSections(dataRows, sectionKey) : undefined,
    proposal,
  };
}
