import { invalid, Problem } from '../records/problem';
import type { Register } from '../records/register';
import { type Binding, createBinding } from './bindings';
import { findChildProfile } from './child-rows';
import { type ColumnMatcher, type ColumnProposal, proposeColumns } from './columns';
import { isMonthFirstDate, resemblesDate } from './dates';
import { findHeader, getColumnName, type Header } from './header';
import { createHeadingMatcher, maxHeadingScore } from './headings';
import type { Sheet, SheetRow } from './import';
import type { Column, ImportContext, ImportProfile } from './profile';
import { getProfile } from './profiles';
import { importableRegisters } from './registers';
import { findSections, type Sections } from './sections';
import type { ImportSettings } from './settings';
import {
  joinSplitColumns,
  listSourceColumns,
  listSplitColumns,
  regroupParts,
  type SplitColumn,
  type Table,
} from './split-columns';
import { createTarget, isDateTarget, listTargets, type Target } from './targets';
import { hasFraction } from './text';
import { orientSheet } from './transposed';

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

interface SheetMatch extends Table {
  sheet: Sheet;
  /** The table before `splits` are joined. */
  source: Table;
  splits: SplitColumn[];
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
  const source = { header: sourceHeader, dataRows: sheet.rows.filter(({ line }) => line > lastHeaderLine) };
  const splits = listSplitColumns(sourceHeader.columns, matcher);
  const { header, dataRows } = joinSplitColumns(source, splits);
  return { sheet, source, splits, header, dataRows, proposal: proposeColumns(header.columns, matcher) };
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

const listSourceIndexes = (column: Column) => listSourceColumns(column).map(({ index }) => index);

/** Returns target keys by column index. Each part of a joined column has its own entry. */
function applyColumnOverrides({ header, proposal }: SheetMatch, targets: readonly Target[], settings: ImportSettings) {
  const keysByColumn = new Map<number, string>();
  for (const column of header.columns) {
    const key = proposal.keys.get(column.index);
    if (key) for (const index of listSourceIndexes(column)) keysByColumn.set(index, key);
  }
  const indexGroups = header.columns.map(listSourceIndexes);
  for (const { index, field: key } of settings.columns) {
    const joinedIndexes = indexGroups.find((indexes) => indexes.includes(index));
    if (!joinedIndexes) throw invalid('columns', 'This sheet has no such column.');
    keysByColumn.delete(index);
    if (!key) continue;
    const target = targets.find((candidate) => candidate.key === key);
    if (!target) throw invalid('columns', 'A column is matched to a field that cannot be imported.');
    // Only prose can be concatenated, so any other target releases its previous column.
    if (target.type !== 'text' || target.hints.isIdentifier) {
      for (const [otherIndex, otherKey] of keysByColumn) {
        if (otherKey === key && !joinedIndexes.includes(otherIndex)) keysByColumn.delete(otherIndex);
      }
    }
    keysByColumn.set(index, key);
  }
  return keysByColumn;
}

function rejoinColumns({ source, splits, proposal }: SheetMatch, keysByColumn: ReadonlyMap<number, string>): Table {
  const getProposedKey = ({ parts }: SplitColumn) => proposal.keys.get(parts[0]?.index ?? -1);
  const regrouped = splits.flatMap((split) => regroupParts(split, keysByColumn, getProposedKey(split)));
  return joinSplitColumns(source, regrouped);
}

/** Such a column puts the sheet's ambiguous dates in doubt, even if it is mapped to no field. */
export const hasMonthFirstSamples = ({ samples }: Column) =>
  samples.some(isMonthFirstDate) && hasFraction(samples, 0.7, resemblesDate);

export function createMapping(
  sheets: readonly Sheet[],
  register: Register,
  settings: ImportSettings,
  context: ImportContext,
): Mapping {
  const ownMatcher = createColumnMatcher(register, context);
  const sourceSheet = selectSheet(sheets, register, ownMatcher, settings.sheet);
  // A user who selects the header's row reads the sheet as it is.
  const sheet =
    settings.headerLine === null ? orientSheet(sourceSheet, getProfile(register), ownMatcher, context) : sourceSheet;
  const profile = findChildProfile(register, getProfile(register), sheet) ?? getProfile(register);
  const matcher = profile.childField ? createColumnMatcher(register, context, profile) : ownMatcher;
  const match = matchSheet(sheet, matcher, settings.headerLine);
  // A user who selects the sheet or header can map its columns manually.
  const isAutomatic = settings.sheet === null && settings.headerLine === null;
  if (isAutomatic && !profile.childField) requireRegister(match, register, matcher, context);
  if (match.header.rows.length === 0) throw invalid('headerLine', 'This sheet ends before that row.');

  const dynamicFields = profile.dynamicFields?.list(matcher.clarifyHeadings(match.header.columns), context) ?? [];
  const targets = [...matcher.targets, ...dynamicFields.map((source) => createTarget(source, context))];
  const keysByColumn = applyColumnOverrides(match, targets, settings);
  const { header, dataRows } = settings.columns.length > 0 ? rejoinColumns(match, keysByColumn) : match;
  const listColumns = (key: string) => header.columns.filter(({ index }) => keysByColumn.get(index) === key);
  const dateColumns = new Set([
    ...targets.filter(isDateTarget).flatMap(({ key }) => listColumns(key)),
    ...header.columns.filter(hasMonthFirstSamples),
  ]);
  const sheetDates = [...dateColumns].flatMap(({ samples }) => samples);
  const bindingInputs = { listColumns, dataRows, sheets, sheetDates, settings, context };
  const bindings = new Map(targets.map((target) => [target.key, createBinding(target, bindingInputs)]));
  const columnNames = new Map(header.columns.map((column) => [column.index, getColumnName(sheet, column)]));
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
    proposal: match.proposal,
  };
}
