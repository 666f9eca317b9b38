import type { ImportResponse } from '@compliance/domain/imports/import';
import { counted } from '@compliance/domain/records/wording';
import { useRoute, useRouter } from '../navigation';
import { SelectControl, Stack, Tabs } from '../ui';
import { ColumnMatches } from './ColumnMatches';
import { rowNoun, useImportEditor } from './editor';
import { Overview } from './Overview';
import { RowList } from './RowList';
import { ValueMatches } from './ValueMatches';

export function Preview({ preview }: { preview: ImportResponse }) {
  const editor = useImportEditor(preview);
  const router = useRouter();
  const { query } = useRoute();
  const unresolvedCount = preview.values.filter(({ isResolved }) => !isResolved).length;
  const uncertainCount = preview.columns.filter(({ isUncertain }) => isUncertain).length;
  const tabs = [
    { value: 'rows', label: 'Rows' },
    { value: 'columns', label: uncertainCount > 0 ? `Columns (${uncertainCount} to check)` : 'Columns' },
    {
      value: 'values',
      label: unresolvedCount > 0 && preview.counts.invalid > 0 ? `Values (${unresolvedCount} unmatched)` : 'Values',
    },
  ];
  const tab = tabs.find(({ value }) => value === query.tab)?.value ?? 'rows';
  return (
    <>
      {preview.sheets.length > 1 && (
        <SelectControl
          label="Sheet"
          hint="One sheet is imported at a time. Choosing another discards your changes to this one."
          options={preview.sheets.map(({ name, rowCount }) => ({
            value: name,
            label: name,
            hint: counted(rowCount, rowNoun),
          }))}
          value={preview.sheet}
          onChange={(sheet) => editor.tryUpdateSettings({ sheet })}
          disabled={editor.isUpdating}
        />
      )}
      <Overview editor={editor} />
      <Stack>
        <Tabs label="Preview" options={tabs} value={tab} onChange={(value) => router.setQuery({ tab: value })} />
        {tab === 'rows' && <RowList editor={editor} />}
        {tab === 'columns' && <ColumnMatches editor={editor} />}
        {tab === 'values' && <ValueMatches editor={editor} />}
      </Stack>
    </>
  );
}
