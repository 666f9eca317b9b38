import { wordRole } from '@compliance/domain/positions/wording';
import { type Cell, cellStates, type Standing } from '@compliance/domain/screening/standing';
import type { ScreeningRow } from '@compliance/domain/screening/views';
import { describeStanding } from '@compliance/domain/screening/wording';
import { formatDay } from '@compliance/domain/time/format';
import { kindKeyOf } from '@compliance/domain/workers/kinds';
import { hrefOf } from '../navigation';
import { Badge, type ListItemProps, Stack, Text, Touch, Unseen } from '../ui';
import { WaitingBadge } from '../workers/WorkerBadges';
import { dotted } from '../workers/words';
import { StandingBadge, StateBadge } from './badges';

const wordPosition = ({ position, positionAssessed, riskAssessed }: Standing) =>
  dotted(position || 'No position', wordRole(positionAssessed ? riskAssessed : null));

function wordAmendment(row: Standing, amended: Standing): string {
  if (!amended.employed) return 'Employment dates changed';
  const moved = amended.riskAssessed !== row.riskAssessed;
  return dotted(moved && wordRole(amended.riskAssessed), describeStanding(amended).label);
}

/** The clearance, with whatever qualifies the row. */
const Marks = ({ row }: { row: ScreeningRow }) => (
  <>
    <StandingBadge standing={row} />
    {row.enteredLater && <Badge label="Entered later" tone="info" />}
    {row.amended && <Badge label={`Entered later: ${wordAmendment(row, row.amended)}`} tone="info" />}
    {row.handInWaits && <WaitingBadge />}
  </>
);

export const WorkerCell = ({ row }: { row: ScreeningRow }) => (
  <>
    <Text bold colour="accent">
      {row.name}
    </Text>
    <Text size="caption" colour="quiet">
      {wordPosition(row)}
    </Text>
  </>
);

export function ClearanceCell({ row }: { row: ScreeningRow }) {
  const [clearance] = row.cells;
  const expiring = clearance?.state === 'expiring';
  return (
    <Stack gap={4}>
      <Marks row={row} />
      {clearance?.expiresAt && clearance.state !== 'barred' && (
        <Text size="caption" bold={expiring} colour={expiring ? 'warning' : 'quiet'}>
          {`${clearance.state === 'current' ? 'Until' : cellStates[clearance.state]} ${formatDay(clearance.expiresAt)}`}
        </Text>
      )}
    </Stack>
  );
}

const wordBlank = ({ enteredLater }: ScreeningRow) => (enteredLater ? 'Not recorded' : cellStates.not_required);

const needsAttention = ({ state }: Cell) => state !== 'current' && state !== 'not_required';

/** For someone who can mend it, a gap is a link to the form that does. */
export function KindCell({ row, kind, mendable }: { row: ScreeningRow; kind: string; mendable: boolean }) {
  const key = kindKeyOf(kind);
  const cell = row.cells.find((each) => kindKeyOf(each.kind) === key);
  if (!cell || cell.state === 'not_required') {
    return (
      <Text size="caption" colour="quiet">
        {wordBlank(row)}
      </Text>
    );
  }
  const content = (
    <Stack gap={4}>
      <StateBadge state={cell.state} />
      {cell.expiresAt !== null && (
        <Text size="caption" colour="quiet">
          {formatDay(cell.expiresAt)}
        </Text>
      )}
    </Stack>
  );
  if (!mendable || !needsAttention(cell)) return content;
  return (
    <Touch label={null} to={hrefOf(`/workers/${row.id}/credentials/new`, { kind })}>
      {content}
      <Unseen>{`Add ${kind} for ${row.name}`}</Unseen>
    </Touch>
  );
}

/** A row on a phone: badges for what needs attention, and a line each for the rest. */
export function gridItem(row: ScreeningRow, kinds: readonly string[]): ListItemProps {
  const [clearance, ...cells] = row.cells;
  const relevant = new Set(cells.flatMap(({ kind, state }) => (state === 'not_required' ? [] : kindKeyOf(kind))));
  const lines = [
    [cellStates.current, cells.flatMap(({ kind, state }) => (state === 'current' ? kind : []))],
    [wordBlank(row), kinds.filter((kind) => !relevant.has(kindKeyOf(kind)))],
  ] as const;
  return {
    title: row.name,
    detail: [
      wordPosition(row),
      ...lines.flatMap(([state, named]) => (named[0] ? `${state}: ${named.join(', ')}` : [])),
    ].join('\n'),
    badges: (
      <>
        <Marks row={row} />
        {clearance?.state === 'expiring' && <StateBadge kind="Clearance" state="expiring" />}
        {cells.filter(needsAttention).map(({ kind, state }) => (
          <StateBadge key={kind} kind={kind} state={state} />
        ))}
      </>
    ),
  };
}
