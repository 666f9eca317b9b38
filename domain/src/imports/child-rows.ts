import * as field from '../records/fields';
import { invalid } from '../records/problem';
import type { Register } from '../records/register';
import { isId } from '../records/schemas';
import type { Deduplicator, ExistingRecord } from './duplicates';
import type { Sheet } from './import';
import type { FieldHints, ImportProfile } from './profile';

// An audit export has a further CSV for each kind of child row, such as an incident's notes. Its rows are appended to
// the records that "Record ID" refers to.

/** Whether `sheet` starts with the headings that an export writes for these child fields. */
function hasChildHeadings({ rows: [header] }: Sheet, fields: field.Fields): boolean {
  const labels = Object.values(fields).flatMap(({ internal, label }) => (internal ? [] : label));
  return [...labels, 'Record ID', 'Row ID'].every((label) => header?.cells.includes(label));
}

function createChildProfile(register: Register, childField: string, fields: field.Fields): ImportProfile {
  const getKey = (name: string) => `${childField}.${name}`;
  const definitions = Object.entries<field.Field>({ ...fields, id: field.text('Row ID') });
  const getHints = (definition: field.Field): FieldHints => ({ isPast: !('blank' in definition) });
  return {
    childField,
    identity: [getKey('id')],
    omittedFields: Object.keys(register.own),
    virtualFields: Object.fromEntries(definitions.map(([name, definition]) => [getKey(name), definition])),
    hints: Object.fromEntries(definitions.map(([name, definition]) => [getKey(name), getHints(definition)])),
    deriveValues(draft) {
      const { values } = draft;
      if (!isId(values[getKey('id')])) draft.rejectValue(getKey('id'), 'is not an ID from an export');
      values[childField] = [
        Object.fromEntries(definitions.map(([name, { blank = null }]) => [name, values[getKey(name)] ?? blank])),
      ];
    },
  };
}

/** The profile for a CSV of child rows, unless `sheet` is not one or the register's own profile reads it. */
export function findChildProfile(
  register: Register,
  ownProfile: ImportProfile,
  sheet: Sheet,
): ImportProfile | undefined {
  const ownKeys = Object.keys(ownProfile.virtualFields ?? {});
  for (const [name, definition] of Object.entries(register.own)) {
    if (definition.kind !== 'rows' || definition.internal || ownKeys.some((key) => key.startsWith(`${name}.`)))
      continue;
    if (hasChildHeadings(sheet, definition.fields)) return createChildProfile(register, name, definition.fields);
  }
  return undefined;
}

/** A row's `importKey` is the id of the record to append it to. The commit skips rows that the record already has. */
export function createChildDeduplicator({ noun }: Register, existing: readonly ExistingRecord[]): Deduplicator {
  const parentIds = new Map(
    existing.flatMap(
      ({ id, importKey }) =>
        [
          [importKey, id],
          [id, id],
        ] as const,
    ),
  );
  const changedIds = new Set<unknown>();
  return {
    createKey: ({ draft }) => parentIds.get(draft.getText('sourceId')) ?? null,
    // In the organisation that made the export, the record is the original.
    isImported: (parentId, { draft }) => parentId === draft.getText('sourceId'),
    addRow({ record: { importKey } }) {
      if (!importKey)
        throw invalid('sourceId', `Its ${noun.one} is not here. Import the export's file of ${noun.many} first.`);
      changedIds.add(importKey);
      return true;
    },
    countRecords: () => changedIds.size,
  };
}
