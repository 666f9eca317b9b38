import { obligations } from '@compliance/domain/obligations/obligation';
import { type Gap, type GapKind, gapKinds, wordGap } from '@compliance/domain/readiness/gaps';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useRoute } from '../navigation';
import { useCan, useRecordPath } from '../records';
import { Icon, makeStyles, Row, Stack, sizes, Text, Touch, useDesk } from '../ui';

/** These are fixed in the record's form, and the rest on its own screen. */
const kindsFixedInForm: readonly GapKind[] = ['no_owner', 'review_overdue'];

const actionLabels: Readonly<Record<GapKind, string>> = {
  no_owner: 'Choose an owner',
  no_evidence: 'Add evidence',
  evidence_expired: 'Replace it',
  review_overdue: 'Review it',
  policy_unapproved: 'Open the policy',
  policy_overdue: 'Open the policy',
  policy_unread: 'See who',
  finding_open: 'Open the finding',
};

export function GapList({ gaps }: { gaps: readonly Gap[] }) {
  const distinctGaps = new Map(gaps.map((gap) => [gap.recordId + wordGap(gap), gap]));
  return (
    <Stack gap={4}>
      {[...distinctGaps].map(([key, gap]) => (
        <GapRow key={key} gap={gap} />
      ))}
    </Stack>
  );
}

/** Links to the screen where `gap` is fixed, unless that is the current screen. */
function GapRow({ gap }: { gap: Gap }) {
  const styles = useStyles();
  const isDesk = useDesk();
  const canFix = useCan(obligations)('update');
  const recordPath = useRecordPath()({ name: gap.register }, gap.recordId);
  const href = canFix && kindsFixedInForm.includes(gap.kind) ? `${recordPath}/edit` : recordPath;
  const isLink = useRoute().path !== href.split('?')[0];
  const content = (
    <Row gap={12}>
      <Icon icon={TriangleAlert} colour="warning" size={18} />
      <Stack gap={0} grow>
        <Text size="small" bold>
          {gapKinds[gap.kind]}
        </Text>
        {gap.detail !== '' && (
          <Text size="small" colour="quiet">
            {gap.detail}
          </Text>
        )}
      </Stack>
      {isLink && (
        <Row gap={4}>
          {canFix && isDesk && (
            <Text size="small" bold colour="accent">
              {actionLabels[gap.kind]}
            </Text>
          )}
          <Icon icon={ChevronRight} colour="accent" size={18} />
        </Row>
      )}
    </Row>
  );
  if (!isLink) return <View style={styles.row}>{content}</View>;
  return (
    <Touch label={null} to={href} style={styles.row} activeStyle={styles.active}>
      {content}
    </Touch>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: sizes.corner, backgroundColor: theme.panel },
  active: { backgroundColor: theme.accentWash },
}));
