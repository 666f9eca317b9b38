import { roleNames } from '@compliance/domain/users/roles';
import { SignOutButton } from '../reports/SignOutButton';
import { useSignedIn } from '../sync';
import { Button, Row, Screen, Text } from '../ui';
import { paths } from './href';

const Home = () => <Button label="Go to the dashboard" to={paths.home} />;

export function NotFound() {
  return (
    <Screen title="Page not found" width="form">
      <Text>There is nothing at this address. If you pasted it, check that you copied all of it.</Text>
      <Home />
    </Screen>
  );
}

export function NotForYourRole() {
  const { user } = useSignedIn();
  return (
    <Screen title="Not for your role" width="form">
      <Text>{`Your role, ${roleNames[user.role]}, cannot open this screen. If you need it, ask your director.`}</Text>
      <Home />
    </Screen>
  );
}

/** An invitation or reset link, opened on a device where someone is already signed in. */
export function SignOutFirst() {
  const { user } = useSignedIn();
  return (
    <Screen title="You are already signed in" width="form">
      <Text>{`You are signed in as ${user.name}. Sign out to use this link.`}</Text>
      <Row wrap>
        <SignOutButton kind="primary" />
        <Home />
      </Row>
    </Screen>
  );
}
