import type { ShownCheck } from '@compliance/domain/integrity/check';
import { formatInstant } from '@compliance/domain/time/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { hrefOf, useRoute, useRouter } from '../navigation';
import { usePeople } from '../records';
import { useList, useSend, useSignedIn } from '../sync';
import { Button, Empty, Failed, ListItem, Loading, RuledList, Screen, Section, Text } from '../ui';
import { CheckResult, wordResult } from './CheckResult';

export function Integrity() {
  const [send, router, { query }, { nameOf }] = [useSend(), useRouter(), useRoute(), usePeople()];
  const { timeZone } = useSignedIn().organisation;
  const checks = useList<Omit<ShownCheck, 'findings'>>('/integrity-checks', { limit: 10 });
  const shownId = query.check ?? checks.items[0]?.id;
  const others = checks.items.filter(({ id }) => id !== shownId);

  async function start() {
    const { id } = await send<ShownCheck>('POST', '/integrity-checks');
    router.setQuery({ check: id });
  }

  function result() {
    if (shownId) return <CheckResult key={shownId} id={shownId} />;
    if (checks.loading) return <Loading />;
    if (checks.error) return <Failed error={checks.error} onRetry={checks.refetch} />;
    return (
      <Empty
        icon={ShieldCheck}
        title="Not checked yet"
        message="A check reads everything and changes nothing. People can keep working while it runs."
      />
    );
  }

  return (
    <Screen
      title="Integrity"
      subtitle="Finds changes that were made outside the app."
      width="form"
      actions={<Button label="Check integrity" kind="primary" needsConnection onPress={start} />}
    >
      {result()}
      <Section title="What a check cannot show">
        <Text>
          It cannot show that what was entered is true. Nor can it catch someone with full control of the server who
          rewrites the records and the whole log together. An audit pack that is kept elsewhere does catch that, for
          everything up to the day it was made.
        </Text>
      </Section>
      {others.length > 0 && (
        <Section title="Other checks">
          <RuledList label="Other checks">
            {others.map((check) => (
              <ListItem
                key={check.id}
                to={hrefOf('/integrity', { check: check.id })}
                title={wordResult(check)}
                detail={`${nameOf(check.userId)}, ${formatInstant(check.requestedAt, timeZone)}`}
              />
            ))}
          </RuledList>
          {checks.hasMore && (
            <Button label="Show more" kind="plain" busy={checks.loadingMore} onPress={checks.loadMore} />
          )}
        </Section>
      )}
    </Screen>
  );
}
