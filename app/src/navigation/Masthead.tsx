import BookCheck from 'lucide-react-native/icons/book-check';
import { Icon, makeStyles, Row, Text, useGutter } from '../ui';
import { productName } from './catalogue';

/** Names the product on the screens before signing in. */
export function Masthead() {
  return (
    <Row role="banner" style={[useStyles().masthead, { paddingHorizontal: useGutter() }]}>
      <Icon icon={BookCheck} colour="accent" size={24} />
      <Text bold>{productName}</Text>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  masthead: { paddingVertical: 16, borderBottomWidth: 1, borderColor: theme.rule },
}));
