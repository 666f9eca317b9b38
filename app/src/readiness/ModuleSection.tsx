import { obligations } from '@compliance/domain/obligations/obligation';
import type { ModuleReadiness, ObligationReadiness } from '@compliance/domain/readiness/readiness';
import { formatCount } from '@compliance/domain/records/wording';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { ObligationStatus } from '../obligations/ObligationStatus';
import { useRecordPath } from '../records';
import {
  Badge,
  Button,
  Row,
  RuledList,
  Section,
  Stack,
  Text,
  Touch,
  useDeferredPaintedValue,
  useIsNarrow,
} from '../ui';
import { GapList } from './GapList';

/** More than the largest module of the Practice Standards, so only a provider's own long lists are cut short. */
const pageLength = 30;

/** An obligation or a gap is at least 44 points high, so this many of them fill the viewport under the summary. */
const viewportLineCount = 14;

/** Returns how many of `rows`, with their gaps, are needed to fill the viewport. */
function countViewportRows(rows: readonly ObligationReadiness[]): number {
  let lineCount = 0;
  for (const [index, { gaps }] of rows.entries()) {
    if (lineCount >= viewportLineCount) return index;
    lineCount += 1 + gaps.length;
  }
  return rows.length;
}

interface ModuleSectionProps {
  module: ModuleReadiness;
  shown: ObligationReadiness[];
  /** The first module renders its rows below the viewport later. The others are deferred whole. */
  isFirst: boolean;
}

export function ModuleSection({ module, shown, isFirst }: ModuleSectionProps) {
  const pathOf = useRecordPath();
  const isNarrow = useIsNarrow();
  const [length, setLength] = useState(pageLength);
  const isComplete = useDeferredPaintedValue(true, !isFirst);
  if (shown.length === 0) return null;
  const rowCount = isComplete ? length : countViewportRows(shown);
  const { total, withGaps, met } = module;
  return (
    <Section
      title={module.module}
      hint={`${formatCount(total - withGaps)} of ${formatCount(total)} with no gaps · ${formatCount(met)} marked met`}
    >
      <RuledList label={module.module}>
        {shown.slice(0, rowCount).map(({ id, title, status, flagged, gaps }) => (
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
      {!isComplete && shown.length > rowCount && <View aria-busy />}
      {isComplete && shown.length > length && (
        <Button label="Show more" about={module.module} kind="plain" onPress={() => setLength(length + pageLength)} />
      )}
    </Section>
  );
}
