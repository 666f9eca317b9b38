import { obligations } from '@compliance/domain/obligations/obligation';
import { counted } from '@compliance/domain/records/wording';
import type { Answers } from '@compliance/domain/standards/registration';
import { auditTypeOf, type LoadedStandards, outcomeOfLoading, scopeOf } from '@compliance/domain/standards/scope';
import { useGet } from '../sync';
import { Loaded, Notice, Row, Rule, Section, Stack, scaled, Text } from '../ui';
import { SourceNote } from './AboutStandard';

const marks = { present: ' (already added)', deleted: ' (deleted)' };

/** The standards that follow from the answers so far, and what adding them would change. */
export function Preview({ answers }: { answers: Answers }) {
  const auditType = auditTypeOf(answers);
  return (
    <Loaded query={useGet<LoadedStandards>('/standards/loaded')}>
      {(loaded) => (
        <>
          <Rule />
          <Section title="Standards that follow" hint={`The Rules give these answers a ${auditType} audit.`}>
            <Stack gap={24}>
              {scopeOf(answers).map(({ id, title, because, standards, appliesWhen }) => (
                <Section
                  key={id}
                  title={title}
                  level={3}
                  hint={`Because of ${because.join('; ')}.${id === 'verification' && auditType === 'certification' ? ` ${appliesWhen}` : ''}`}
                >
                  <Stack gap={4}>
                    {standards.map((standard) => {
                      const state = loaded[standard.id];
                      return (
                        <Row key={standard.id} align="flex-start">
                          <Text size="small" colour="quiet" style={{ width: scaled(48), flexShrink: 0 }}>
                            {standard.commonNumber}
                          </Text>
                          <Text size="small" colour={state ? 'quiet' : 'ink'}>
                            {standard.title + (state ? marks[state] : '')}
                          </Text>
                        </Row>
                      );
                    })}
                  </Stack>
                </Section>
              ))}
            </Stack>
          </Section>
          <SourceNote />
          <Outcome answers={answers} loaded={loaded} />
        </>
      )}
    </Loaded>
  );
}

function Outcome({ answers, loaded }: { answers: Answers; loaded: LoadedStandards }) {
  const { added, present, deleted } = outcomeOfLoading(answers, loaded);
  const beyond = Object.values(loaded).filter((state) => state === 'present').length - present;
  const notes = [
    present > 0 && `Already added, and left unchanged: ${present}.`,
    deleted > 0 && `Deleted, and not brought back: ${deleted}. Restore any from the deleted obligations.`,
    beyond > 0 && `Added earlier, but no longer following: ${beyond}. These stay until you delete them.`,
  ];
  return (
    <Notice title={added > 0 ? `${counted(added, obligations.noun)} will be added` : 'There is nothing to add'}>
      {notes.filter(Boolean).join('\n')}
    </Notice>
  );
}
