import type { TargetSummary, ValueMatch } from '@compliance/domain/imports/import';
import { counted } from '@compliance/domain/records/wording';
import { useState } from 'react';
import { RuledList, Section, SelectControl, Text } from '../ui';
import { type ImportEditor, rowNoun } from './editor';
import { MatchRow } from './MatchRow';

function ValueControl({ editor, target, match }: { editor: ImportEditor; target: TargetSummary; match: ValueMatch }) {
  const { preview, isUpdating, tryUpdateSettings } = editor;
  const { options = [] } = target;
  const { field, text } = match;
  const hasColumn = preview.columns.some((column) => column.field === field);
  const label = text || (hasColumn ? 'Blank cells' : 'Every row');
  const noneLabel = field === 'status' ? 'As the other columns show' : 'No value';

  function selectValue(selected: string | null) {
    const value = options.find((option) => String(option.value) === selected)?.value ?? null;
    const others = preview.settings.values.filter((other) => other.field !== field || other.text !== text);
    tryUpdateSettings({ values: [...others, { field, text, value }] });
  }

  return (
    <MatchRow source={label} detail={counted(match.rowCount, rowNoun)}>
      <SelectControl
        label={label}
        labelHidden
        error={
          match.isResolved || preview.counts.invalid === 0 ? undefined : 'Choose what this means, or correct each row.'
        }
        noneLabel={target.isRequired ? undefined : noneLabel}
        options={options.map(({ value, label }) => ({ value: String(value), label }))}
        value={match.value === null ? null : String(match.value)}
        summary={
          match.value === null
            ? undefined
            : (options.find(({ value }) => value === match.value)?.label ?? String(match.value))
        }
        onChange={selectValue}
        disabled={isUpdating}
      />
    </MatchRow>
  );
}

const getMatchKey = ({ field, text }: ValueMatch) => `${field}:${text}`;

/** Lists first the values that were unmatched on mount, so that a row does not move when the user matches it. */
function useUnmatchedFirst(values: readonly ValueMatch[]): ValueMatch[] {
  const [unmatchedKeys] = useState(() => new Set(values.filter(({ isResolved }) => !isResolved).map(getMatchKey)));
  const wasUnmatched = (match: ValueMatch) => unmatchedKeys.has(getMatchKey(match));
  return [...values.filter(wasUnmatched), ...values.filter((match) => !wasUnmatched(match))];
}

export function ValueMatches({ editor }: { editor: ImportEditor }) {
  const values = useUnmatchedFirst(editor.preview.values);
  const fields = [...new Set(values.map(({ field }) => field))];
  const targets = fields.flatMap((field) => editor.preview.targets.find(({ key }) => key === field) ?? []);
  if (values.length === 0) return <Text colour="quiet">No column of this file holds a choice.</Text>;
  return (
    <>
      <Text colour="quiet">
        Each value in your file, and what it is saved as. A change applies to every row that has the value.
      </Text>
      {targets.map((target) => (
        <Section key={target.key} title={target.label}>
          <RuledList label={target.label}>
            {values
              .filter(({ field }) => field === target.key)
              .map((match) => (
                <ValueControl key={match.text} editor={editor} target={target} match={match} />
              ))}
          </RuledList>
        </Section>
      ))}
    </>
  );
}
