import * as field from '../records/fields';
import type { Register } from '../records/register';

export const maxOtherColumnsLength = 30_000;

/** A register that has these fields can be imported. Its migration calls `make_importable`. */
export const importedFields = {
  oldReference: field.optional(field.text('Old reference', { search: true })),
  /** One line for each cell that is mapped to no field. Its content is arbitrary, so it is hidden from staff. */
  otherColumns: field.optional(
    field.longText('Other columns', { max: maxOtherColumnsLength, search: true, restricted: true }),
  ),
  /** Identifies the source row, for deduplication when the row is imported again. */
  importKey: field.optional(field.text('Import key', { internal: true, restricted: true })),
};

export type ImportedValues = field.ValuesOf<typeof importedFields>;

export const isImportable = ({ own }: Pick<Register, 'own'>) => 'importKey' in own;

/** Removes the fields that only an import may set. */
export function omitImportedFields<F extends typeof importedFields>(fields: F) {
  const { oldReference: _oldReference, otherColumns: _otherColumns, importKey: _importKey, ...rest } = fields;
  return rest;
}
