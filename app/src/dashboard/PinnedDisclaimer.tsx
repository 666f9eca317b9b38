import { disclaimer } from '@compliance/domain/disclaimer';
import Info from 'lucide-react-native/icons/info';
import { Icon, makeStyles, Row, sizes, Text, useGutter } from '../ui';

/** A banner that stays in view under the dashboard's scrolling content. */
export function PinnedDisclaimer() {
  return (
    <Row gap={12} style={[useStyles().banner, { paddingHorizontal: useGutter() }]}>
      <Icon icon={Info} colour="quiet" />
      <Text size="caption" colour="quiet">
        {disclaimer}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  banner: {
    minHeight: sizes.footer,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: theme.rule,
    backgroundColor: theme.panel,
  },
}));
