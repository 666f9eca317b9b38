import type { ListedSignIn } from '@compliance/domain/accounts/sign-in';
import { formatNearInstant } from '@compliance/domain/time/format';
import type { ReactNode } from 'react';
import { useMoment } from '../records';
import { useGet } from '../sync';
import { Badge, ListItem, Loaded, RuledList, Text } from '../ui';

interface SignInListProps {
  path: string;
  actionFor?(signIn: ListedSignIn): ReactNode;
  /** Shown under the list, unless it is empty. */
  children?: ReactNode;
}

export function SignInList({ path, actionFor, children }: SignInListProps) {
  const moment = useMoment();
  const query = useGet<{ items: ListedSignIn[] }>(path, {}, { save: false });
  if (query.data?.items.length === 0) return <Text colour="quiet">Not signed in anywhere.</Text>;
  return (
    <Loaded query={query}>
      {({ items }) => (
        <>
          <RuledList label="Sign-ins">
            {items.map((signIn) => (
              <ListItem
                key={signIn.id}
                title={signIn.device}
                detail={`Signed in ${formatNearInstant(signIn.startedAt, moment)}\nLast active ${formatNearInstant(signIn.renewedAt, moment)}`}
                aside={signIn.current && <Badge label="This device" tone="success" />}
                action={actionFor?.(signIn)}
              />
            ))}
          </RuledList>
          {children}
        </>
      )}
    </Loaded>
  );
}
