import { SignInList } from '../accounts/SignInList';
import { SensitiveButton } from '../accounts/sensitive';
import { Screen } from '../ui';

export const SignIns = () => (
  <Screen
    title="Your sign-ins"
    subtitle="If you do not recognise one, end it and change your password."
    back="/settings"
    width="form"
  >
    <SignInList
      path="/me/sign-ins"
      actionFor={({ id, device, current }) =>
        !current && (
          <SensitiveButton
            label="End"
            about={device}
            title="End this sign-in?"
            destructive
            request={['DELETE', `/me/sign-ins/${id}`]}
            done="Sign-in ended."
          >
            {`${device} is signed out at once. Its unsent reports wait there until you sign in on it again.`}
          </SensitiveButton>
        )
      }
    />
  </Screen>
);
