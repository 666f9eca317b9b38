import SquarePen from 'lucide-react-native/icons/square-pen';
import { useOutbox } from '../sync';
import { Button, Notice, Rule, Stack, Text } from '../ui';
import { reportsAre } from './words';

/** For the Sign-in screen. A report needs an author, so it draws nothing on a device that nobody has signed in on. */
export function WriteReportPrompt() {
  const { authors } = useOutbox();
  if (authors.length === 0) return null;
  const waiting = authors.reduce((sum, author) => sum + author.waiting, 0);
  return (
    <Stack>
      <Rule />
      {waiting > 0 && (
        <Notice tone="warning" title={`${reportsAre(waiting)} waiting to send`}>
          A report goes when the person who wrote it signs in on this device.
        </Notice>
      )}
      <Stack gap={8}>
        <Button label="Write a report" icon={SquarePen} large to="/write-report" />
        <Text size="small" colour="quiet">
          Works with no signal, and without signing in.
        </Text>
      </Stack>
    </Stack>
  );
}
