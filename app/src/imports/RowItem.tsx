import { type PreviewRow, type RowStatus, rowStatuses, wholeRowTarget } from '@compliance/domain/imports/import';
import { formatRowTitle } from '@compliance/domain/imports/locations';
import type { ImportSettings, SettingsChanges } from '@compliance/domain/imports/settings';
import { StyleSheet } from 'react-native';
import { Badge, Button, Row, Stack, sizes, Text, type Tone } from '../ui';
import { type ImportEditor, removeRowPrefix, updatingMessage } from './editor';
import { useRowFacts } from './useRowFacts';

const statusTones: Record<RowStatus, Tone> = {
  ready: 'success',
  invalid: 'danger',
  duplicate: 'neutral',
  excluded: 'neutral',
  ignored: 'neutral',
};

/** Fields that are omitted from the row's summary, as they are long or usually repeat other text. */
const secondaryFields = ['oldReference', 'otherColumns', 'awareAt', 'reportedAt'];

function listRowActions(
  { line, status, problems }: PreviewRow,
  settings: ImportSettings,
): { label: string; changes: SettingsChanges }[] {
  const { excludedLines, includedLines } = settings;
  const include = { includedLines: [...includedLines, line] };
  if (excludedLines.includes(line))
    return [{ label: 'Put back', changes: { excludedLines: excludedLines.filter((other) => other !== line) } }];
  if (status === 'duplicate') return [];
  if (status === 'ignored') return [{ label: 'Treat as a record', changes: include }];
  if (status === 'excluded') return problems.length === 0 ? [{ label: 'Put back', changes: include }] : [];
  const leaveOut = { label: 'Leave out', changes: { excludedLines: [...excludedLines, line] } };
  return problems.some(({ target }) => target === wholeRowTarget)
    ? [{ label: 'Accept as it is', changes: include }, leaveOut]
    : [leaveOut];
}

export function RowItem({ editor, row, onOpen }: { editor: ImportEditor; row: PreviewRow; onOpen(): void }) {
  const { preview, isUpdating, updateSettings } = editor;
  const facts = useRowFacts(editor, row).filter(({ name }) => !secondaryFields.includes(name));
  const title = formatRowTitle(row);
  const hasRecord = row.status !== 'ignored';
  const isEditable = hasRecord && row.status !== 'duplicate';
  const isAboveTable = row.line < preview.headerLine || (preview.isTransposed && !row.columnLetter);
  const actions = isAboveTable ? [] : listRowActions(row, preview.settings);
  return (
    <Stack gap={4} style={styles.item}>
      <Row wrap justify="space-between" gap={0}>
        <Row wrap style={styles.title}>
          <Text bold>{title}</Text>
          {typeof row.record.oldReference === 'string' && <Text colour="quiet">{row.record.oldReference}</Text>}
          <Badge label={rowStatuses[row.status]} tone={statusTones[row.status]} />
        </Row>
        <Row wrap gap={0} style={styles.actions}>
          {isEditable && (
            <Button
              label={row.problems.some(({ target }) => target !== wholeRowTarget) ? 'Correct' : 'Details'}
              about={title}
              kind="plain"
              onPress={onOpen}
            />
          )}
          {actions.map(({ label, changes }) => (
            <Button
              key={label}
              label={label}
              about={title}
              kind="plain"
              needsConnection
              disabledBecause={isUpdating && updatingMessage}
              onPress={() => updateSettings(changes)}
            />
          ))}
        </Row>
      </Row>
      {row.reason !== undefined && <Text size="small">{row.reason}</Text>}
      {isEditable &&
        row.problems.map(({ message }) => (
          <Text key={message} size="small" bold colour="danger">
            {removeRowPrefix(message)}
          </Text>
        ))}
      {hasRecord ? (
        <Row wrap align="flex-start" style={styles.facts}>
          {facts.map(({ name, label, value }) => (
            <Stack key={name} gap={0} style={styles.fact}>
              <Text size="caption" colour="quiet">
                {label}
              </Text>
              <Text size="small" numberOfLines={12}>
                {value}
              </Text>
            </Stack>
          ))}
        </Row>
      ) : (
        <Text size="small" colour="quiet" numberOfLines={3}>
          {row.cells.filter(Boolean).join(' · ')}
        </Text>
      )}
      {isEditable &&
        row.notices.map(({ message }) => (
          <Text key={message} size="small" colour="warning">
            {removeRowPrefix(message)}
          </Text>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 4, paddingBottom: 12 },
  title: { minHeight: sizes.target, alignContent: 'center', flexShrink: 1 },
  actions: { marginLeft: 'auto' },
  facts: { columnGap: 24 },
  fact: { flexShrink: 1 },
});
