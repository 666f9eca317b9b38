import { formatCount } from '@compliance/domain/records/wording';
import { type HeatMapCell, ratingOf, riskLevels } from '@compliance/domain/risks/rating';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoute, useRouter } from '../navigation';
import { useAsAt } from '../records';
import { useGet } from '../sync';
import { browserProps, Icon, inBrowser, Row, Stack, scaled, Text, Touch, useDesk, useTheme } from '../ui';
import { denseTargetHeight } from '../ui/pointer';
import { levelTones } from './badges';
import { consequenceSteps, likelihoodSteps } from './scales';

const axesCaption = 'Likelihood (rows) by consequence (columns)';

/** The open risks by likelihood and consequence. It starts folded on a phone, where it would hide the list. */
export function HeatMap() {
  const desk = useDesk();
  const [open, setOpen] = useState(desk);
  const cells = useGet<{ cells: HeatMapCell[] }>('/risks/heat-map', { asAt: useAsAt() }).data?.cells ?? [];
  if (cells.length === 0) return null;
  const countAt = (likelihood: number, consequence: number) =>
    cells.find((cell) => cell.likelihood === likelihood && cell.consequence === consequence)?.count ?? 0;
  const side = { width: scaled(desk ? 112 : 12) };
  const axis = { size: 'caption', colour: 'quiet' } as const;
  return (
    <View>
      <Row wrap gap={0} justify="space-between">
        <Touch label={null} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
          <Icon icon={open ? ChevronDown : ChevronRight} colour="accent" />
          <Text bold colour="accent">
            Heat map of open risks
          </Text>
        </Touch>
        {open && desk && <Text {...axis}>{axesCaption}</Text>}
      </Row>
      {open && (
        <Stack gap={4} role="group" aria-label="Heat map">
          {!desk && <Text {...axis}>{axesCaption}</Text>}
          {[...likelihoodSteps].reverse().map(({ value: likelihood, label }) => (
            <Row key={likelihood} gap={4} align="stretch">
              <Text {...axis} style={[side, styles.middle]}>
                {desk ? label : likelihood}
              </Text>
              {consequenceSteps.map(({ value }) => (
                <Square key={value} likelihood={likelihood} consequence={value} count={countAt(likelihood, value)} />
              ))}
            </Row>
          ))}
          <Row gap={4} align="flex-start">
            <View style={side} />
            {consequenceSteps.map(({ value, label }) => (
              <Text key={value} {...axis} style={styles.step}>
                {desk ? label : value}
              </Text>
            ))}
          </Row>
        </Stack>
      )}
    </View>
  );
}

function Square({ likelihood, consequence, count }: HeatMapCell) {
  const [theme, router, { query }] = [useTheme(), useRouter(), useRoute()];
  const { level } = ratingOf({ likelihood, consequence });
  const tone = levelTones[level];
  const filter = { view: 'open', likelihood: String(likelihood), consequence: String(consequence) };
  const chosen = query.likelihood === filter.likelihood && query.consequence === filter.consequence;
  const look = [styles.square, { backgroundColor: theme.tones[tone].wash }, chosen && { borderColor: theme.ink }];
  if (count === 0) return <View style={look} />;
  // Every other filter goes, so that the list is exactly what the square counts.
  const cleared = Object.fromEntries(Object.keys(query).map((name) => [name, null]));
  return (
    <Touch
      label={`${formatCount(count)} ${riskLevels[level]}: likelihood ${likelihoodSteps[likelihood - 1]?.label}, consequence ${consequenceSteps[consequence - 1]?.label}`}
      {...(inBrowser ? browserProps({ 'aria-pressed': chosen }) : { 'aria-selected': chosen })}
      onPress={() => router.setQuery({ ...cleared, asAt: query.asAt, sort: query.sort, ...(!chosen && filter) })}
      style={look}
      activeStyle={{ borderColor: theme.tones[tone].text }}
    >
      <Text bold colour={tone} size="small">
        {formatCount(count)}
      </Text>
      <Text size="caption" colour={tone} numberOfLines={1}>
        {riskLevels[level]}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 4, paddingRight: 8 },
  middle: { alignSelf: 'center' },
  step: { flex: 1, textAlign: 'center' },
  square: {
    flex: 1,
    minHeight: scaled(denseTargetHeight),
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
