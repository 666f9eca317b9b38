import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { useDevice } from '../sync';
import { Button, Notice, Row, Text } from '../ui';

/** Says whether this device will show reminders, and offers to allow them. */
export function ReminderPermission() {
  const { reminders } = useDevice();
  const [permitted, setPermitted] = useState<boolean>();
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    const check = () => void reminders.permitted(false).then(setPermitted);
    check();
    // The user may come back from the phone's settings.
    const returns = AppState.addEventListener('change', check);
    return () => returns.remove();
  }, [reminders]);

  async function ask() {
    const answer = await reminders.permitted(true);
    setPermitted(answer);
    setRefused(!answer);
  }

  const place = reminders.whileClosed ? 'phone' : 'browser';
  return (
    <>
      {!reminders.whileClosed && (
        <Text size="small" colour="quiet">
          A browser shows reminders only while this app is open in a tab. The phone app shows them at any time.
        </Text>
      )}
      {permitted === false && (
        <Notice tone="warning">
          <Text>
            {refused
              ? `This ${place} blocks notifications from this app. Allow them in its settings to get reminders.`
              : `This ${place} is not allowed to show your reminders yet.`}
          </Text>
          <Row>
            {!refused && <Button label="Allow notifications" onPress={ask} />}
            {refused && reminders.whileClosed && (
              <Button label="Open settings" onPress={() => Linking.openSettings()} />
            )}
          </Row>
        </Notice>
      )}
    </>
  );
}
