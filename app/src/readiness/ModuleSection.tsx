import { obligations } from '@compliance/domain/obligations/obligation';
import type { ModuleReadiness, ObligationReadiness } from '@compliance/domain/readiness/readiness';
import { formatCount } from '@compliance/domain/records/wording';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ObligationStatus } from '../obligations/ObligationStatus';
import { useRecordPath } from '../records';
import { Badge, Button, Row, RuledList, Section, Stack, Text, Touch, useIsNarrow } from '../ui';
import { GapList } from './GapList';

/** More than the largest module of the Practice Standards, so only a provider's own long lists are cut short. */
const pageLength = 30;

export function ModuleSection({ module, shown }: { module: ModuleReadiness; shown: ObligationReadiness[] }) {
  const pathOf = useRecordPath();
  const isNarrow = useIsNarrow();
  const [length, setLength] = useState(pageLength);
  if (shown.length === 0) return null;
  const { total, withGaps, met } = module;
  return (
    <Section
      title={module.module}
      hint={`${formatCount(total - withGaps)} of ${formatCount(total)} with no gaps · ${formatCount(met)} marked met`}
    >
      <RuledList label={module.module}>
        {shown.slice(0, length).map(({ id, title, status, flagged, gaps }) => (
          <Stack key={id} gap={0} style={gaps.length > 0 && { paddingBottom: 12 }}>
            <Touch label={null} to={pathOf(obligations, id)} style={{ paddingVertical: 8 }}>
              <Row wrap={isNarrow} justify="space-between">
                <Text bold style={isNarrow ? { width: '100%' } : { flex: 1 }}>
                  {title}
                </Text>
                <Row wrap gap={4} justify="flex-end" style={!isNarrow && { maxWidth: '40%' }}>
                  {gaps.length === 0 && <Badge label="No gaps" tone="success" icon={Check} />}
                  <ObligationStatus status={status} flagged={flagged} />
                </Row>
              </Row>
            </Touch>
            <GapList gaps={gaps} />
          </Stack>
        ))}
      </RuledList>
      {shown.length > length && (
        <Button label="Show more" about={module.module} kind="plain" onPress={() => setLength(length + pageLength)} />
      )}
    </Section>
  );
}
