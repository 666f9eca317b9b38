import type { Draft } from '../profile';
import { quoteCell } from '../text';
import { isExport } from './shared';

const barWords =
  /(?<!\b(no|not|never|nil) )\b(barred|interim bar|excluded|exclusion|suspended|suspension|revoked|negative notice|not cleared|banning order)\b/i;

/**
 * An import records no bar, so a barred worker with an unexpired clearance would count as cleared. The user must
 * accept each row that suggests one in an unmapped cell. An export has its own file of bars.
 */
export function checkForBars(draft: Draft): void {
  if (isExport(draft)) return;
  for (const { index, heading, text } of draft.listUnmappedCells()) {
    if (!barWords.test(/^(y|yes|true)\b/i.test(text) ? `${heading} ${text}` : text)) continue;
    draft.requireAcceptance(
      `${quoteCell(text)} may mean that this worker is barred, which an import does not record. If so, record the bar on the worker afterwards.`,
      index,
    );
  }
}
