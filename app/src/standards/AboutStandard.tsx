import { counted } from '@compliance/domain/records/wording';
import { standardsSource, standardWithId } from '@compliance/domain/standards/standards';
import { Facts, Section, Text } from '../ui';

export const SourceNote = () => (
  <Text size="small" colour="quiet">
    {`Titles and references are from the ${standardsSource}. Summaries, notes and examples were written by an AI model, and are neither legal text nor advice. Later amendments are not included.`}
  </Text>
);

/** Where a loaded obligation comes from. */
export function AboutStandard({ id }: { id: string | null }) {
  const standard = standardWithId(id);
  if (!standard) return null;
  const { ref, indicatorSection, indicatorCount, onlyWhen, typicalEvidence } = standard;
  return (
    <Section title="About this standard">
      <Facts
        items={[
          { label: 'In the Rules', value: ref },
          {
            label: 'In the Guidelines',
            value: `Section ${indicatorSection}, with ${counted(indicatorCount, { one: 'quality indicator', many: 'quality indicators' })}`,
          },
          onlyWhen !== undefined && { label: 'Applies only when', value: onlyWhen },
          { label: 'Examples of evidence', value: typicalEvidence.join('\n') },
        ]}
      />
      <SourceNote />
    </Section>
  );
}
