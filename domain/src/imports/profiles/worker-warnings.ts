import type { Draft } from '../profile';
import { quoteCell } from '../text';
import { isExport } from './shared';

const barWords =
  /(?<!\b(no|not|never|nil) )\b(barred|interim bar|excluded|exclusion|suspended|suspension|revoked|negative notice|not cleared|banning order)\b/i;

/** Text that says that a worker has left: "Resigned", "Ex-staff", "Left in March", but not "Left a message". */
export const departurePattern =
  /^(resigned|quit\b|terminated|dismissed|exited|offboarded|inactive|archived|(former|ex|past)\W?(staff|employee|worker|$)|no longer (employed|work|with us|here)|left(\W*(y|yes|true)?$|( in| on)?( [a-z]{3,9})? \d| in | the (company|organisation)))/i;

/** Lets an ordinary cell pass with one test. */
const warningPattern = new RegExp(`${barWords.source}|${departurePattern.source}`, 'i');

function getWarning(draft: Draft, statement: string): string | undefined {
  if (!warningPattern.test(statement)) return undefined;
  if (barWords.test(statement))
    return 'may mean that this worker is barred, which an import does not record. If so, record the bar on the worker afterwards.';
  const isSettled = draft.values.endDate || draft.values.isCurrent || draft.hasProblem('endDate');
  return isSettled ? undefined : 'may mean that this worker has left. If so, give an end date.';
}

/**
 * A barred or former worker would be saved as cleared and current, so the user must accept each row that suggests one in
 * an unmapped cell. An export has its own file of bars.
 */
export function checkUnmappedCells(draft: Draft): void {
  if (isExport(draft)) return;
  for (const { index, heading, text } of draft.listUnmappedCells()) {
    const warning = getWarning(draft, /^(y|yes|true)\b/i.test(text) ? `${heading} ${text}` : text);
    if (warning) draft.requireAcceptance(`${quoteCell(text)} ${warning}`, index);
  }
}
