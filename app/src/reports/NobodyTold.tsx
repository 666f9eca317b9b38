import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { Button, Notice } from '../ui';

/** A queued report starts nothing at the office, and a phone call may get through where data does not. */
export function NobodyTold({ onCallPhone }: { onCallPhone: string }) {
  const call = () => Linking.openURL(`tel:${/\+?[\d\s().-]{3,}/.exec(onCallPhone)?.[0].replace(/[^\d+]/g, '') ?? ''}`);
  return (
    <Notice
      urgent
      tone="danger"
      title="Nobody has been told yet"
      actions={onCallPhone && <Button label={`Call ${onCallPhone}`} kind="primary" icon={Phone} onPress={call} />}
    >
      This incident may be reportable, and the report is still on this device.{' '}
      {onCallPhone ? 'Ring the on-call number now.' : 'Tell a manager now, by phone or in person.'}
    </Notice>
  );
}
