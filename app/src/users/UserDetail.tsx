import { type ManagedUser, managedUsers } from '@compliance/domain/users/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { PendingEmailNotice } from '../accounts/PendingEmailNotice';
import { SignInList } from '../accounts/SignInList';
import { SensitiveButton } from '../accounts/sensitive';
import { History, RecordFacts, usePeople, WithRecord } from '../records';
import { Button, Columns, Row, Screen, Section, Text } from '../ui';
import { HandoverButton } from './HandoverButton';
import { InvitationNotice } from './InvitationNotice';
import { StandingBadge } from './StandingBadge';

export const UserDetail = () => (
  <WithRecord register={managedUsers}>
    {(user) => (
      <Screen
        title={user.name}
        badges={<StandingBadge user={user} />}
        back="/users"
        actions={!user.anonymisedAt && <Actions user={user} />}
      >
        <Columns side={<History record={user} />}>
          {user.active && !user.joinedAt && <InvitationNotice user={user} />}
          {user.pendingEmail ? <PendingEmailNotice email={user.pendingEmail} /> : null}
          <RecordFacts
            register={managedUsers}
            record={user}
            items={[
              user.anonymisedAt ? 'anonymisedAt' : 'email',
              'role',
              user.accessEndsOn !== null && 'accessEndsOn',
              user.joinedAt !== null && 'joinedAt',
            ]}
          />
          {user.active && !user.joinedAt && (
            <Row>
              <Button label="Invite someone else" icon={UserPlus} to="/users/new" needsConnection />
            </Row>
          )}
          {user.active && user.joinedAt !== null && <Security user={user} />}
        </Columns>
      </Screen>
    )}
  </WithRecord>
);

function Actions({ user: { id, name, email, active, joinedAt, updatedAt } }: { user: ManagedUser }) {
  const path = `/users/${id}`;
  const { people } = usePeople();
  const hasOtherAdmin = people.some((person) => person.id !== id && person.role === 'admin' && person.active);
  const disableProps = { userId: id, path, changes: { active: false } };
  return (
    <>
      {!joinedAt && (
        <SensitiveButton
          label="Resend invitation"
          request={['POST', `${path}/invitation`]}
          done="A new invitation is on its way."
        >
          {`A new link goes to ${email}, and any earlier one stops working.`}
        </SensitiveButton>
      )}
      <Button label="Edit" icon={Pencil} to={`${path}/edit`} needsConnection />
      {active && !joinedAt && (
        <HandoverButton
          {...disableProps}
          label="Cancel invitation"
          title="Cancel this invitation?"
          done="Invitation cancelled."
        >
          <Text>Its link stops working. You can invite them again later.</Text>
        </HandoverButton>
      )}
      {active && joinedAt !== null && hasOtherAdmin && (
        <HandoverButton {...disableProps} label="Disable" title={`Disable ${name}?`} done="User disabled.">
          <Text>They are signed out everywhere at once. What they recorded stays, and you can enable them again.</Text>
        </HandoverButton>
      )}
      {!active && joinedAt !== null && (
        <SensitiveButton
          label="Enable"
          title={`Enable ${name}?`}
          request={['PATCH', path, { active: true, updatedAt }]}
          done="User enabled."
        >
          They can sign in again with their password. Work that was handed over stays where it is.
        </SensitiveButton>
      )}
    </>
  );
}

const Security = ({ user: { id, name, hasAuthenticator } }: { user: ManagedUser }) => (
  <>
    <Section title="Sign-ins">
      <SignInList path={`/users/${id}/sign-ins`}>
        <SensitiveButton
          label="End all sign-ins"
          destructive
          request={['DELETE', `/users/${id}/sign-ins`]}
          done="Sign-ins ended."
        >
          {`Use this when a phone is lost. ${name} is signed out on every device, and can sign in again with their password.`}
        </SensitiveButton>
      </SignInList>
    </Section>
    <Section title="Authenticator app">
      <Text colour={hasAuthenticator ? 'ink' : 'quiet'}>
        {hasAuthenticator ? 'Signing in takes a code from their app.' : 'Not set up.'}
      </Text>
      {hasAuthenticator && (
        <SensitiveButton
          label="Reset authenticator"
          destructive
          request={['DELETE', `/users/${id}/authenticator`]}
          done="Authenticator reset."
        >
          {`First make sure that it is really ${name} who is asking. Their app and recovery codes stop working, and they are signed out everywhere.`}
        </SensitiveButton>
      )}
    </Section>
  </>
);
