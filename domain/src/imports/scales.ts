import type { Sheet } from './import';
import type { Column, ScaleEnds } from './profile';
import { hasFraction } from './text';

// A sheet can code a five-step scale in its own way, and define the codes in a heading or a legend.

export interface Scale {
  /** The code of each step, from the lowest to the highest. */
  codes: string;
  codePattern: RegExp;
}

const defaultScale: Scale = { codes: '12345', codePattern: /\b[1-5]\b/g };

const scales: readonly Scale[] = [
  defaultScale,
  { codes: '54321', codePattern: defaultScale.codePattern },
  { codes: 'ABCDE', codePattern: /^[A-E]$/gi },
  { codes: 'EDCBA', codePattern: /^[A-E]$/gi },
];

/** A legend is searched for in this many rows at each end of a sheet. */
const legendRowCount = 40;

/** Whether `text` has "1 = Rare" or "Rare (1)", or "1" and "Rare" in adjacent cells. */
function definesCode(text: string, code: string, names: string): boolean {
  const codeFirst = String.raw`(?<![\w.])${code}[ =:.)|–-]{1,3}(${names})(?! ?[a-z])`;
  const nameFirst = String.raw`\b(${names}) ?[=(|] ?${code}\b`;
  return new RegExp(`${codeFirst}|${nameFirst}`, 'i').test(text);
}

function countDefinedEnds(text: string, { codes }: Scale, { lowest, highest }: ScaleEnds): number {
  return Number(definesCode(text, codes.charAt(0), lowest)) + Number(definesCode(text, codes.charAt(4), highest));
}

const getLegendText = (sheets: readonly Sheet[]) =>
  sheets
    .flatMap(({ rows }) => [...rows.slice(0, legendRowCount), ...rows.slice(-legendRowCount)])
    .map(({ cells }) => cells.join('|'))
    .join('\n');

/**
 * Returns the file's own scale, unless it is the product's. Outside `heading` both ends must be defined, because one
 * code and name can be adjacent by chance.
 */
export function findScale(ends: ScaleEnds, { heading, samples }: Column, sheets: readonly Sheet[]): Scale | undefined {
  // In a column of names, the number beside "Severe" is a record's likelihood and not a code.
  const candidates = scales.filter(({ codePattern }) =>
    hasFraction(samples, 0.3, (text) => text.search(codePattern) >= 0),
  );
  if (candidates.length === 0) return undefined;
  const legendText = getLegendText(sheets);
  const scale =
    candidates.find((candidate) => countDefinedEnds(heading, candidate, ends) > 0) ??
    candidates.find((candidate) => countDefinedEnds(legendText, candidate, ends) === 2);
  return scale === defaultScale ? undefined : scale;
}

/** The range in a heading such as "Likelihood (1-3)", unless it is the product's. */
export function findOtherRange(heading: string): string | undefined {
  const [, min, max] = /\b([01]) ?(?:-|–|to) ?(\d\d?)\b/.exec(heading) ?? [];
  return min && (min !== '1' || max !== '5') ? `${min} to ${max}` : undefined;
}

/** Replaces each of the scale's codes in `text` with the product's number for that step. */
export const convertCodes = (text: string, { codes, codePattern }: Scale) =>
  text.replace(/^(\d)[.,]0+$/, '$1').replace(codePattern, (code) => String(codes.indexOf(code.toUpperCase()) + 1));
