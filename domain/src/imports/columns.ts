import { extractDateText, parseInteger, parseTimeCell } from './cells';
import { isDateText, isFormattedDate, parseDefaultDateTime, resemblesDate } from './dates';
import { type HeadingMatch, type HeadingMatcher, hasExcludedWord, maxHeadingScore } from './headings';
import type { Column } from './profile';
import type { Target } from './targets';
import { getFraction, hasFraction, isPlaceholder, normaliseText } from './text';

const minScore = 35;
/** Above this, the heading is a synonym with no unknown word. */
const wholeHeadingScore = 90;
const dynamicScore = 85;
const exportScore = 100;
/** The weight of a heading's score where the column has no values to confirm it. */
const emptyColumnWeight = 0.7;
const valuesOnlyScore = 36;
/** Values that name a field's choices are stronger evidence than a keyword or a last-resort match in a heading. */
const choiceValuesScore = 47;
const respondentScore = 37;
const tieBreakScore = 0.01;
/** An unused column that reaches this fraction of the used column's score is pointed out to the user. */
const minAlternativeRatio = 0.85;

const isYesOrNo = (text: string) => /^(y|n|yes|no|true|false|x|✓|✔)$/i.test(text);

function fitsDateTarget({ hints, latestDay, isRequired }: Target, cell: string): boolean {
  const text = extractDateText(cell, hints);
  const day = parseDefaultDateTime(text).value?.day;
  if (day) return isRequired || !latestDay || day <= latestDay;
  return resemblesDate(text) && !/^\d\d?\.\d\d?$/.test(text);
}

function fitsTarget(target: Target, text: string): boolean {
  if (target.hints.blankPattern?.test(text)) return true;
  if (target.hints.unlikelyPattern?.test(text)) return false;
  switch (target.type) {
    case 'date':
    case 'instant':
      return fitsDateTarget(target, text);
    case 'time':
      return !parseTimeCell(text).error;
    case 'integer':
      return parseInteger(text) !== undefined;
    default:
      if (['choice', 'boolean', 'integer'].includes(target.definition.kind))
        return Boolean(target.matchOption?.(text).length);
      if (target.hints.isIdentifier) return !isYesOrNo(text);
      return !isYesOrNo(text) && !/^[\d.]+$/.test(text) && !isDateText(text);
  }
}

/** Weights a heading's score by how well the column's values fit the target. */
function weightByValues(target: Target, { heading, samples }: Column, { score, isCertain }: HeadingMatch): number {
  const values = samples.filter((text) => !isPlaceholder(text));
  if (values.length === 0) return score * emptyColumnWeight;
  // A "Yes" under "Non-reportable" means the opposite.
  if (!isCertain && /^(non|not)\b/i.test(heading) && values.some(isYesOrNo)) return 0;
  const fit = getFraction(values, (text) => fitsTarget(target, text));
  if (fit < 0.3 && !isCertain) return 0;
  const { pattern, requiresPattern } = target.hints;
  const patternFit = pattern && getFraction(values, (text) => pattern.test(text.slice(0, 200)));
  if (target.key === 'sourceId' && patternFit !== 1) return 0;
  if (requiresPattern && !isCertain && (patternFit ?? 0) < 0.3) return 0;
  // Any text fits a text field, so a typed field that fits equally well wins.
  let specificity = target.definition.kind === 'text' || target.definition.kind === 'user' ? 0.92 : 1;
  if (patternFit !== undefined) specificity = 0.84 + 0.14 * patternFit;
  return score * (0.55 + 0.45 * Math.min(1, fit / 0.8)) * specificity;
}

/** Prose such as "Quiet room opened" can contain a status word, but seldom starts with one. */
function isDistinctiveChoice(target: Target, text: string): boolean {
  if (isYesOrNo(text) || /^(\d+|low|medium|high)$/i.test(text) || !fitsTarget(target, text)) return false;
  const words = text.split(' ', 3);
  return target.key !== 'status' || words.length < 3 || fitsTarget(target, words.slice(0, 2).join(' '));
}

/** A heading that names a user who is not responsible for the record: "Raised by", "Approver". */
const otherRolePattern =
  /\b(by|from|author|creator|originator|reporter|request[eo]r|approv|review|verif|audit|assess|sign|witness|consult|inform|cc|support|backup|deputy|escalat|attend|present|mov|second|affect|harm|source|contact|participant|client|resident)/i;

const isUserName = ({ matchOption }: Target, text: string) => text.length > 2 && Boolean(matchOption?.(text).length);

/** Recognises a column by its values alone, such as a choice with distinctive values or the date that every record needs. */
function isRecognisedByValues(target: Target, column: Column): boolean {
  const { key, type, isRequired, definition, hints, spellings } = target;
  if (column.samples.length === 0) return false;
  const isMostly = (predicate: (text: string) => boolean) => hasFraction(column.samples, 0.6, predicate);
  if (hasExcludedWord(column.heading, target)) return false;
  if (
    type === 'text' &&
    spellings.size > 0 &&
    isMostly((text) => text.length < 80 && spellings.has(normaliseText(text)))
  )
    return true;
  if (hints.recogniseColumn) return hints.recogniseColumn(column);
  if (isRequired && (type === 'instant' || type === 'date')) return isMostly(isFormattedDate);
  if (hints.isResponsibleUser)
    return !otherRolePattern.test(column.heading) && isMostly((text) => isUserName(target, text));
  const hasNamedValues =
    key === 'status' || (isRequired && (definition.kind === 'choice' || definition.kind === 'integer'));
  return hasNamedValues && isMostly((text) => isDistinctiveChoice(target, text));
}

export interface ColumnMatcher {
  targets: readonly Target[];
  matchHeading: HeadingMatcher;
  clarifyHeadings(columns: readonly Column[]): readonly Column[];
  proposeDynamicKeys(columns: readonly Column[]): Map<number, string>;
}

interface Candidate {
  index: number;
  key: string;
  score: number;
  isShared?: boolean;
  isWeak?: boolean;
  isInferred?: boolean;
}

function listCandidates(column: Column, { targets, matchHeading }: ColumnMatcher, dynamicKey?: string): Candidate[] {
  const { index } = column;
  return [
    ...[...matchHeading(column)].map(([target, match]) => ({
      index,
      key: target.key,
      score: weightByValues(target, column, match),
      isShared: target.hints.acceptsManyColumns && match.score > wholeHeadingScore,
      isWeak: match.isWeak,
    })),
    ...(dynamicKey
      ? [{ index, key: dynamicKey, score: column.samples.length > 0 ? dynamicScore : dynamicScore * emptyColumnWeight }]
      : []),
    ...targets
      .filter((target) => isRecognisedByValues(target, column))
      .map(({ key, type, hints }) => ({
        index,
        key,
        score: type === 'option' && !hints.isResponsibleUser ? choiceValuesScore : valuesOnlyScore,
        isInferred: true,
      })),
  ];
}

/** Microsoft Forms starts each export with these columns, which describe the response and not its subject. */
const formMetadataHeadings = ['Start time', 'Completion time', 'Email', 'Name'];

function listFormMetadataCandidates(column: Column, matcher: ColumnMatcher): Candidate[] {
  if (column.heading === 'Start time') return [];
  if (column.heading === 'Completion time') return listCandidates({ ...column, heading: 'Timestamp' }, matcher);
  return listCandidates(column, matcher).map(({ index, key, score }) => ({
    index,
    key,
    score: Math.min(score, respondentScore),
    isWeak: true,
  }));
}

function findFormMetadata(columns: readonly Column[]): readonly Column[] {
  const start = columns.findIndex(({ heading }) => heading === formMetadataHeadings[0]);
  const isForm = start >= 0 && formMetadataHeadings.every((text, offset) => columns[start + offset]?.heading === text);
  return isForm ? columns.slice(start, start + formMetadataHeadings.length) : [];
}

/** Sorts by descending score, breaking ties by each target's `followsKey` and then by column order. */
function rankCandidates(candidates: readonly Candidate[], targets: readonly Target[]): Candidate[] {
  const ranked = [...candidates].sort((a, b) => b.score - a.score);
  const getRankScore = ({ key, index, score }: Candidate) => {
    const followsKey = targets.find((target) => target.key === key)?.hints.followsKey;
    const preceding = ranked.find((candidate) => candidate.key === followsKey);
    return preceding && index > preceding.index ? score + tieBreakScore : score;
  };
  return [...ranked].sort((a, b) => getRankScore(b) - getRankScore(a));
}

const exportIdHeading = 'Record ID';

/** The product's own CSVs use each field's label as its heading, so they need no synonyms. */
function listExportCandidates(columns: readonly Column[], { targets }: ColumnMatcher): Candidate[] | undefined {
  const hasHeading = (text: string) => columns.some(({ heading }) => heading === text);
  const isChildFile = targets.some(({ label }) => label === 'Row ID');
  if (!hasHeading(exportIdHeading) || !(isChildFile || hasHeading('Last changed'))) return undefined;
  return columns.flatMap(({ index, heading }) => {
    const key = heading === 'Reference' ? 'oldReference' : targets.find(({ label }) => label === heading)?.key;
    return key ? { index, key, score: exportScore } : [];
  });
}

/** An upper bound on the `score` that `proposeColumns` gives to columns with these headings and no samples. */
export function getMaxProposalScore(headings: readonly string[]): number {
  const maxColumnScore = headings.includes(exportIdHeading) ? exportScore : maxHeadingScore * emptyColumnWeight;
  return headings.filter(Boolean).length * maxColumnScore;
}

export interface ColumnProposal {
  /** Target keys by column index. */
  keys: Map<number, string>;
  /** The indexes of the columns that were matched by their values alone. */
  inferredIndexes: number[];
  /** The indexes of the columns that were matched by a weak synonym. */
  weakIndexes: number[];
  /** For a column that gives a required target, the index of an unused column that fits it almost as well. */
  alternativeIndexes?: Map<number, number>;
  /** For an unused column, the key of the unused date, time or choice target that its heading names but its values do not fit. */
  unreadableKeys?: Map<number, string>;
  score: number;
}

/** Assigns greedily. `candidates` are in descending order of score. */
function assignCandidates(candidates: readonly Candidate[]): ColumnProposal {
  const proposal: ColumnProposal = { keys: new Map(), inferredIndexes: [], weakIndexes: [], score: 0 };
  const usedKeys = new Set<string>();
  for (const { index, key, score, isShared, isWeak, isInferred } of candidates) {
    if (proposal.keys.has(index) || (usedKeys.has(key) && !isShared)) continue;
    proposal.keys.set(index, key);
    if (isWeak) proposal.weakIndexes.push(index);
    if (isInferred) proposal.inferredIndexes.push(index);
    else if (!usedKeys.has(key)) proposal.score += score;
    usedKeys.add(key);
  }
  return proposal;
}

/** Assigns again without each target whose `requiresOneOf` is unmet, which releases its column. */
function assignWithRequirements(candidates: readonly Candidate[], targets: readonly Target[]): ColumnProposal {
  const proposal = assignCandidates(candidates);
  const keys = new Set(proposal.keys.values());
  const unmet = targets.find(
    ({ key, hints }) => keys.has(key) && hints.requiresOneOf?.every((required) => !keys.has(required)),
  );
  return unmet
    ? assignWithRequirements(
        candidates.filter(({ key }) => key !== unmet.key),
        targets,
      )
    : proposal;
}

function findAlternatives(candidates: readonly Candidate[], { keys }: ColumnProposal, targets: readonly Target[]) {
  const alternativeIndexes = new Map<number, number>();
  const typedKeys = targets.filter(({ isRequired, type }) => isRequired && type !== 'text').map(({ key }) => key);
  for (const used of candidates.filter(({ index, key }) => keys.get(index) === key && typedKeys.includes(key))) {
    const alternative = candidates.find(
      ({ index, key, score }) => key === used.key && !keys.has(index) && score >= used.score * minAlternativeRatio,
    );
    if (alternative && !used.isInferred) alternativeIndexes.set(used.index, alternative.index);
  }
  return alternativeIndexes;
}

const isTypedTarget = ({ type, definition }: Target) =>
  ['date', 'instant', 'time'].includes(type) || definition.kind === 'choice';

function findUnreadableKeys(columns: readonly Column[], { keys }: ColumnProposal, { matchHeading }: ColumnMatcher) {
  const usedKeys = new Set(keys.values());
  const unreadableKeys = new Map<number, string>();
  for (const column of columns) {
    if (keys.has(column.index) || column.samples.every(isYesOrNo)) continue;
    for (const [target, match] of matchHeading(column)) {
      const isNamed = isTypedTarget(target) && match.score > wholeHeadingScore;
      if (isNamed && !usedKeys.has(target.key) && weightByValues(target, column, match) === 0)
        unreadableKeys.set(column.index, target.key);
    }
  }
  return unreadableKeys;
}

export function proposeColumns(sheetColumns: readonly Column[], matcher: ColumnMatcher): ColumnProposal {
  const exportCandidates = listExportCandidates(sheetColumns, matcher);
  if (exportCandidates) return assignCandidates(exportCandidates);
  const columns = matcher.clarifyHeadings(sheetColumns);
  const dynamicKeys = matcher.proposeDynamicKeys(columns);
  const formMetadata = findFormMetadata(columns);
  const candidates = columns
    .flatMap((column) =>
      formMetadata.includes(column)
        ? listFormMetadataCandidates(column, matcher)
        : listCandidates(column, matcher, dynamicKeys.get(column.index)),
    )
    .filter(({ score }) => score >= minScore);
  const ranked = rankCandidates(candidates, matcher.targets);
  const proposal = assignWithRequirements(ranked, matcher.targets);
  return {
    ...proposal,
    alternativeIndexes: findAlternatives(ranked, proposal, matcher.targets),
    unreadableKeys: findUnreadableKeys(columns, proposal, matcher),
  };
}
