import Copy from 'lucide-react-native/icons/copy';
import { useDevice } from '../sync';
import { Button, Row, Stack, Text, useAnnouncer } from '../ui';

/** A hash in groups that the eye can compare. */
export function Fingerprint({ label, value }: { label: string; value: string }) {
  const [{ sharing }, { toast }] = [useDevice(), useAnnouncer()];
  const copy = () => sharing.copyText(value).then(() => toast('Copied.'));
  return (
    <Row align="flex-start">
      <Stack grow>
        <Text selectable>{value.match(/.{8}/g)?.join(' ')}</Text>
      </Stack>
      <Button label="Copy" about={label} kind="plain" icon={Copy} iconOnly onPress={copy} />
    </Row>
  );
}
