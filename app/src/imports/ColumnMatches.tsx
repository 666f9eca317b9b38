import type { ColumnMatch } from '@compliance/domain/imports/import';
import { encodings } from '@compliance/domain/imports/settings';
import { getColumnLetter } from '@compliance/domain/imports/text';
import {
  Badge,
  Button,
  CheckboxControl,
  Grid,
  optionsOf,
  Row,
  RuledList,
  Section,
  SelectControl,
  Text,
  toggled,
} from '../ui';
import { type ImportEditor, updatingMessage } from './editor';
import { MatchRow } from './MatchRow';

const selectableHeaderLineCount = 30;

function ColumnControl({ editor, column }: { editor: ImportEditor; column: ColumnMatch }) {
  const { preview, isUpdating, tryUpdateSettings } = editor;
  const { columns, monthFirstColumns } = preview.settings;
  const { index } = column;
  const samples = column.samples.join(' · ').replace(/\s+/g, ' ');
  const isMonthFirst = monthFirstColumns.includes(index);
  const selectField = (field: string | null) =>
    tryUpdateSettings({ columns: [...columns.filter((other) => other.index !== index), { index, field }] });
  return (
    <MatchRow source={column.heading} detail={samples || 'No values'}>
      <SelectControl
        label={column.heading}
        labelHidden
        noneLabel="Keep as text"
        options={preview.targets.map(({ key, label }) => ({ value: key, label }))}
        value={column.field}
        onChange={selectField}
        disabled={isUpdating}
      />
      {column.isUncertain && (
        <Row wrap justify="space-between">
          <Badge label="Closest fit" tone="warning" />
          <Button
            label="Keep this match"
            about={column.heading}
            kind="plain"
            needsConnection
            disabledBecause={isUpdating && updatingMessage}
            onPress={() => selectField(column.field)}
          />
        </Row>
      )}
      {(column.hasMonthFirstDates || isMonthFirst) && (
        <CheckboxControl
          label={`Read "${column.heading}" with the month first`}
          value={isMonthFirst}
          onChange={() => tryUpdateSettings({ monthFirstColumns: toggled(monthFirstColumns, index) })}
          disabled={isUpdating}
        />
      )}
    </MatchRow>
  );
}

/** Selecting no row restores automatic detection, which is the only way to read a sheet transposed. */
function HeaderControl({ editor: { preview, isUpdating, tryUpdateSettings } }: { editor: ImportEditor }) {
  const headerOptions = Array.from(
    { length: Math.max(selectableHeaderLineCount, Math.min(500, preview.headerLine)) },
    (_, index) => ({
      value: index + 1,
      label: `Row ${index + 1}`,
    }),
  );
  return (
    <SelectControl
      label="Headings are in"
      noneLabel={preview.isTransposed ? `Column ${getColumnLetter(preview.headerLine - 1)}` : 'Find them for me'}
      options={headerOptions}
      value={preview.isTransposed ? null : preview.headerLine}
      onChange={(headerLine) => tryUpdateSettings({ headerLine, columns: [] })}
      disabled={isUpdating}
    />
  );
}

export function ColumnMatches({ editor }: { editor: ImportEditor }) {
  const { preview, isUpdating, tryUpdateSettings } = editor;
  return (
    <>
      <Text colour="quiet">
        Each column of your file, and the field that it fills. The rest are kept with the record as text.
      </Text>
      <RuledList label="Columns">
        {preview.columns.map((column) => (
          <ColumnControl key={column.index} editor={editor} column={column} />
        ))}
      </RuledList>
      <Section title="How the file is read">
        <Grid min={280} gap={24}>
          <HeaderControl editor={editor} />
          {preview.encoding !== null && (
            <SelectControl
              label="Saved by"
              options={optionsOf(encodings)}
              value={preview.encoding}
              onChange={(encoding) => tryUpdateSettings({ encoding })}
              disabled={isUpdating}
            />
          )}
        </Grid>
      </Section>
    </>
  );
}
