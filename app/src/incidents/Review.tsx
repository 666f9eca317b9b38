import { stillBlank } from '@compliance/domain/incidents/blanks';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import { parts, reviewFields } from '@compliance/domain/incidents/review';
import { counted } from '@compliance/domain/records/wording';
import { RecordFacts, useCan, useWords } from '../records';
import { Button, Notice, Row, Section, Text } from '../ui';

export const wordBlanks = ({ length }: string[]) =>
  counted(length, { one: 'answer is still blank', many: 'answers are still blank' });

const questions = ['category', ...(Object.keys(reviewFields) as (keyof typeof reviewFields)[])] as const;

/** A manager's review as it stands: what it says, and what it has yet to. */
export function Review({ incident }: { incident: Incident }) {
  const [can, word] = [useCan(incidents, incident), useWords(incidents)];
  const blanks = stillBlank(incident);
  const people = incident.contacts.length > 0 && {
    label: reviewFields.contacts.label,
    value: incident.contacts.map(({ id, name, part, contact }) => (
      <Text key={id} selectable>
        <Text bold>{name}</Text>
        {` · ${[parts[part], contact].filter(Boolean).join(' · ')}`}
      </Text>
    )),
  };
  const answers = questions.map((name) =>
    name === 'contacts' ? people : incident[name] !== incidents.own[name].blank && name,
  );
  return (
    <Section
      title="Manager's review"
      hint={
        incident.reviewedAt
          ? `Begun by ${word(incident, 'reviewedBy')} on ${word(incident, 'reviewedAt')}. Staff cannot see it.`
          : 'Not begun. Staff cannot see it.'
      }
    >
      {!incident.reviewedAt && can('update') && (
        <Row>
          <Button label="Begin the review" to={`/incidents/${incident.id}/review`} needsConnection />
        </Row>
      )}
      {incident.reviewedAt !== null && blanks.length > 0 && (
        <Notice
          tone="neutral"
          title={wordBlanks(blanks)}
          actions={
            can('update') && (
              <Button label="Fill in the blanks" to={`/incidents/${incident.id}/review`} needsConnection />
            )
          }
        >
          <Text size="small">{blanks.join(' · ')}</Text>
        </Notice>
      )}
      <RecordFacts register={incidents} record={incident} items={['awareAt', ...answers]} />
    </Section>
  );
}
