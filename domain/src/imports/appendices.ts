import { consequences, likelihoods } from '../risks/rating';
import type { SheetRow } from './import';
import { normaliseText } from './text';

/** Starts a legend or a summary table below the records. */
const appendixPattern =
  /^((colour )?key|legend|notes?|summary|definitions|likelihood|consequence|(risk )?rating|(\S+ ){0,3}matrix|totals? by \w+)( (scale|key|table|guide|ratings?|definitions|descriptors))?:?$/i;

const matrixAxes = [likelihoods, consequences].map((names) => Object.values(names).map(normaliseText));
const matrixSize = 5;

/** A matrix is searched for in this many rows at the end of a sheet. */
const maxAppendixRowCount = 100;

const normaliseStep = (text: string) => normaliseText(text).replace(/^[1-5a-e]( |$)| [1-5]$/, '');

/** Whether a row names the steps of likelihood or of consequence. A sheet may word one of them differently. */
function isMatrixHeader(cells: readonly string[]): boolean {
  const texts = cells.map(normaliseStep);
  return matrixAxes.some((names) => names.filter((name) => texts.includes(name)).length >= matrixSize - 1);
}

/** Whether a row starts with a step's name, after its code if it has one: "4 | Likely | Most months". */
function isScaleEntry(cells: readonly string[]): boolean {
  const firstName = cells.map(normaliseStep).find(Boolean) ?? '';
  return matrixAxes.some((names) => names.includes(firstName));
}

/** The lines of each block after a blank row that is a risk matrix, or that starts with a word such as "Legend". */
export function findAppendixLines(rows: readonly SheetRow[], isShort: (cells: string[]) => boolean): Set<number> {
  const lines = new Set<number>();
  let matrixEndLine = 0;
  rows.forEach(({ line, cells }, index) => {
    const followsGap = line > (rows[index - 1]?.line ?? line) + 1;
    const isInBlock = lines.has(line - 1) || (followsGap && appendixPattern.test(cells.find(Boolean) ?? ''));
    const mayStartMatrix = (followsGap || isInBlock) && index >= rows.length - maxAppendixRowCount;
    if (mayStartMatrix && isMatrixHeader(cells)) matrixEndLine = line + matrixSize;
    if (line <= matrixEndLine || (isInBlock && (isShort(cells) || isScaleEntry(cells)))) lines.add(line);
  });
  return lines;
}
