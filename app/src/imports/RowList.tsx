import type { PreviewRow, RowPage, RowView } from '@compliance/domain/imports/import';
import { formatRowTitle } from '@compliance/domain/imports/locations';
import { formatCount } from '@compliance/domain/records/wording';
import { useState } from 'react';
import { useRoute, useRouter } from '../navigation';
import { useGet } from '../sync';
import { Button, Loaded, optionsOf, RadiosControl, Row, RuledList, Sheet, Text } from '../ui';
import type { ImportEditor } from './editor';
import { RowCorrection } from './RowCorrection';
import { RowItem } from './RowItem';

const pageSize = 20;

const viewLabels: Record<RowView, string> = {
  problems: 'Need attention',
  records: 'All rows',
  notices: 'With notes',
  openReportable: 'Reportable and open',
  leftOut: 'Left out',
};

function Pagination({ offset, total, onChange }: { offset: number; total: number; onChange(offset: number): void }) {
  if (total <= pageSize) return null;
  const end = Math.min(total, offset + pageSize);
  return (
    <Row wrap>
      <Button
        label="Previous"
        disabledBecause={offset === 0 && 'This is the first page.'}
        onPress={() => onChange(offset - pageSize)}
      />
      <Button label="Next" disabledBecause={end === total && 'This is the last page.'} onPress={() => onChange(end)} />
      <Text colour="quiet">{`${formatCount(offset + 1)} to ${formatCount(end)} of ${formatCount(total)}`}</Text>
    </Row>
  );
}

export function RowList({ editor }: { editor: ImportEditor }) {
  const { id, viewCounts } = editor.preview;
  const router = useRouter();
  const { query } = useRoute();
  const [selectedRow, setSelectedRow] = useState<PreviewRow>();

  const views = optionsOf(viewLabels)
    .filter(({ value }) => value === 'records' || viewCounts[value] > 0)
    .map(({ value, label }) => ({ value, label: `${label} (${formatCount(viewCounts[value])})` }));
  const view = (views.find(({ value }) => value === query.view) ?? views[0])?.value ?? 'records';
  // A correction can shorten the view, leaving the requested page past its end.
  const requestedOffset = Number(query.cursor);
  const offset = requestedOffset > 0 && requestedOffset < viewCounts[view] ? requestedOffset : 0;
  const page = useGet<RowPage>(`/imports/${id}/rows`, { view, cursor: offset, limit: pageSize }, { save: false });

  return (
    <>
      <RadiosControl
        label="Show"
        labelHidden
        inline
        options={views}
        value={view}
        onChange={(value) => router.setQuery({ view: value, cursor: null })}
      />
      <Pagination
        offset={offset}
        total={viewCounts[view]}
        onChange={(value) => router.setQuery({ view, cursor: String(value) })}
      />
      <Loaded query={page}>
        {({ rows }) => (
          <RuledList label="Rows">
            {rows.map((row) => (
              <RowItem key={formatRowTitle(row)} editor={editor} row={row} onOpen={() => setSelectedRow(row)} />
            ))}
          </RuledList>
        )}
      </Loaded>
      <Sheet
        title={selectedRow ? formatRowTitle(selectedRow) : ''}
        open={selectedRow !== undefined}
        onClose={() => setSelectedRow(undefined)}
      >
        {selectedRow && <RowCorrection editor={editor} row={selectedRow} onClose={() => setSelectedRow(undefined)} />}
      </Sheet>
    </>
  );
}
