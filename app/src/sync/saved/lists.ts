import { visibleFields } from '@compliance/domain/records/access';
import type { Filter } from '@compliance/domain/records/filter';
import { type Page, readListParams } from '@compliance/domain/records/listing';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import { Problem } from '@compliance/domain/records/problem';
import type { BaseRecord } from '@compliance/domain/records/register';
import { registerNamed } from '@compliance/domain/registers';
import type { Moment } from '@compliance/domain/time/dates';
import type { Viewer } from '@compliance/domain/users/roles';
import type { Params } from '../http';
import { type Answer, pathOf } from './state';

export const isPage = (body: unknown): body is Page<BaseRecord> =>
  Array.isArray((body as Partial<Page<unknown>> | null)?.items);

export const notSaved = () =>
  new Problem(0, 'This has not been saved on this device. It will load when you are back online.');

/** The newest saved version of each record that a list or its own screen has shown. */
function savedRows(answers: readonly Answer[], path: string): BaseRecord[] {
  const rows = new Map<string, BaseRecord>();
  for (const { url, body } of answers) {
    const record = body as BaseRecord | null;
    const listed = pathOf(url) === path && isPage(body) ? body.items : [];
    for (const row of record && url === `${path}/${record.id}` ? [record] : listed) {
      const other = rows.get(row.id);
      // A list and a record's screen may each hold fields that the other leaves out.
      rows.set(row.id, other && other.updatedAt < row.updatedAt ? { ...other, ...row } : { ...row, ...other });
    }
  }
  return [...rows.values()].filter((row) => !row.deletedAt);
}

function fieldsIn(filter: Filter): string[] {
  if ('parts' in filter) return filter.parts.flatMap(fieldsIn);
  if ('part' in filter) return fieldsIn(filter.part);
  return 'field' in filter ? [filter.field] : [];
}

/**
 * Searches, filters and sorts a register's saved records by the server's own rules. Answers nothing where the
 * device cannot tell: no list of the register is saved, or the question needs data that only the server has.
 */
export function listFromSaved(
  answers: readonly Answer[],
  path: string,
  { limit: _limit, count: _count, fields, ...params }: Params,
  viewer: Viewer,
  moment: Moment,
): Page<BaseRecord> | undefined {
  const register = registerNamed(path.slice(1));
  if (!register || !answers.some(({ url }) => pathOf(url) === path)) return undefined;
  const texts = Object.entries(params).map(([name, value]) => [name, [value ?? []].flat().map(String)] as const);
  const otherRegisters = () => {
    throw notSaved();
  };
  try {
    const given = Object.fromEntries(texts.filter(([, values]) => values.some(Boolean)));
    const { where, sort } = readListParams(register, given, viewer, moment);
    const shown = fields ? String(fields).split(',') : Object.keys(register.own);
    const known = visibleFields(register.fields, viewer);
    const needed = [...shown, ...fieldsIn(where), sort.field].filter((name) => name in known);
    const items = savedRows(answers, path)
      // A row saved from a list of fewer columns cannot be judged.
      .filter((row) => needed.every((name) => name in row))
      .filter((row) => matches(register, row, where, otherRegisters))
      .sort((a, b) => comparePositions(register, sort, positionOf(a, sort), positionOf(b, sort)));
    return { items, nextCursor: null, total: items.length };
  } catch (error) {
    if (error instanceof Problem) return undefined;
    throw error;
  }
}
