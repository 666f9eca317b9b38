import type { PreviewRow, TargetSummary } from '@compliance/domain/imports/import';
import { useState } from 'react';
import { Button, Facts, LongTextControl, Section, SelectControl, TextControl } from '../ui';
import { type ImportEditor, removeRowPrefix } from './editor';
import { useRowFacts } from './useRowFacts';

const formatHints: Partial<Record<TargetSummary['type'], string>> = {
  date: 'Day first, such as 30/11/2026.',
  instant: 'Day first, such as 30/11/2026.',
  time: 'Such as 2:15 pm.',
};

interface CorrectionControlProps {
  target: TargetSummary;
  text: string;
  error?: string;
  onChange(text: string): void;
}

/** A correction is text that the server parses in place of the cell. For a choice, that is its stored value. */
function CorrectionControl({
  target: { label, type, options, isRequired },
  text,
  error,
  onChange,
}: CorrectionControlProps) {
  const labelling = { label, error, optional: !isRequired };
  if (options) {
    const textOptions = options.map((option) => ({ value: String(option.value), label: option.label }));
    return (
      <SelectControl {...labelling} options={textOptions} value={text} onChange={(value) => onChange(value ?? '')} />
    );
  }
  if (type === 'text') return <LongTextControl {...labelling} lines={2} value={text} onChange={onChange} />;
  return <TextControl {...labelling} hint={formatHints[type]} autoCorrect={false} value={text} onChange={onChange} />;
}

export function RowCorrection({ editor, row, onClose }: { editor: ImportEditor; row: PreviewRow; onClose(): void }) {
  const { targets, columns, settings } = editor.preview;
  const facts = useRowFacts(editor, row);
  const savedCorrections = settings.corrections.filter(({ line }) => line === row.line);
  const [visibleKeys, setVisibleKeys] = useState([
    ...row.problems.map(({ target }) => target),
    ...savedCorrections.map(({ field }) => field),
  ]);
  const [texts, setTexts] = useState(() =>
    Object.fromEntries(savedCorrections.map(({ field, text = '' }) => [field, text])),
  );

  function getCurrentText({ key, options }: TargetSummary): string {
    if (options) return String(row.record[key] ?? '');
    return columns.flatMap(({ field, index }) => (field === key && row.cells[index]) || []).join('\n');
  }

  function getError(key: string): string | undefined {
    const isEdited = texts[key] !== savedCorrections.find(({ field }) => field === key)?.text;
    const problem = row.problems.find(({ target }) => target === key);
    return problem && !isEdited ? removeRowPrefix(problem.message) : undefined;
  }

  async function saveCorrections() {
    const otherRows = settings.corrections.filter(({ line }) => line !== row.line);
    const thisRow = Object.entries(texts).map(([field, text]) => ({ line: row.line, field, text }));
    await editor.updateSettings({ corrections: [...otherRows, ...thisRow] });
    onClose();
  }

  const visibleTargets = targets.filter(({ key }) => visibleKeys.includes(key));
  return (
    <>
      {visibleTargets.map((target) => (
        <CorrectionControl
          key={target.key}
          target={target}
          text={texts[target.key] ?? getCurrentText(target)}
          error={getError(target.key)}
          onChange={(text) => setTexts({ ...texts, [target.key]: text })}
        />
      ))}
      <SelectControl
        label={visibleTargets.length > 0 ? 'Correct another field' : 'Correct a field'}
        options={targets
          .filter(({ key }) => !visibleKeys.includes(key))
          .map(({ key, label }) => ({ value: key, label }))}
        value={null}
        onChange={(key) => key && setVisibleKeys([...visibleKeys, key])}
      />
      {visibleTargets.length > 0 && (
        <Button label="Save correction" kind="primary" needsConnection onPress={saveCorrections} />
      )}
      <Section title="As it will be saved" level={3}>
        <Facts items={facts} />
      </Section>
    </>
  );
}
