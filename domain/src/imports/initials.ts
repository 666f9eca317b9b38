import type { Scalar } from '../records/filter';
import type { ParseResult } from './dates';
import type { ValueOption } from './import';
import type { Target } from './targets';
import { splitWords } from './text';

const getInitials = (name: string) =>
  splitWords(name)
    .map((word) => word[0])
    .join('');

/** The options that `heading` lists: both of "Open / Closed". */
function listHeadingOptions({ matchOption }: Target, heading: string): ValueOption[] {
  const labels = heading.split(/[/,;:=()\n]| or /i).map((label) => label.trim());
  const options = labels.flatMap((label) => (matchOption?.(label) ?? []).map((value) => ({ value, label })));
  return options.length > 1 ? options : [];
}

/** Parses `text` that matches no option, but is the initials of exactly one user or one option that `heading` lists. */
export function parseInitials(target: Target, text: string, heading = ''): ParseResult<Scalar> | undefined {
  const { definition, options = [], matchOption } = target;
  if (!/^([a-z]\.?){1,2}$/i.test(text) || matchOption?.(text).length) return undefined;
  const initials = splitWords(text).join('');
  const candidates = definition.kind === 'user' ? options : listHeadingOptions(target, heading);
  const [match, ...otherMatches] = candidates.filter(({ label }) => getInitials(label) === initials);
  if (!match || otherMatches.length > 0) return undefined;
  return { value: match.value, notice: `is read as short for "${match.label}"` };
}
