import { type ImportedValues, importedFields } from '@compliance/domain/imports/fields';
import type { BaseRecord } from '@compliance/domain/records/register';
import { Facts, Section } from '../ui';

export function ImportedDetails({
  record: { oldReference, otherColumns },
}: {
  record: BaseRecord & Partial<ImportedValues>;
}) {
  if (!oldReference && !otherColumns) return null;
  return (
    <Section title="From the spreadsheet">
      <Facts
        items={[
          oldReference ? { label: importedFields.oldReference.label, value: oldReference } : null,
          otherColumns ? { label: importedFields.otherColumns.label, value: otherColumns } : null,
        ]}
      />
    </Section>
  );
}
