import { type ShownExport, wordPeriod, wordScope } from '@compliance/domain/exports/export';
import { formatInstant } from '@compliance/domain/time/format';
import { usePeople } from '../records';
import { useList, useSignedIn } from '../sync';
import { Button, Columns, Failed, ListItem, Loading, RuledList, Screen, Section, Text } from '../ui';
import { ExportForm } from './ExportForm';
import { ExportStatus } from './ExportStatus';

function PastExports() {
  const [list, { nameOf }] = [useList<ShownExport>('/exports', { limit: 10 }), usePeople()];
  const { timeZone } = useSignedIn().organisation;
  if (list.loading) return <Loading />;
  if (list.error) return <Failed error={list.error} onRetry={list.refetch} />;
  if (list.items.length === 0)
    return <Text colour="quiet">No exports yet. Each one will be listed here with its fingerprint.</Text>;
  return (
    <>
      <RuledList label="Past exports">
        {list.items.map((made) => (
          <ListItem
            key={made.id}
            to={`/exports/${made.id}`}
            title={wordPeriod(made)}
            detail={[
              wordScope(made),
              `${nameOf(made.userId)}, ${formatInstant(made.requestedAt, timeZone)}`,
              ...(made.fingerprint ? [`Fingerprint ${made.fingerprint.slice(0, 16)}…`] : []),
            ].join('\n')}
            badges={<ExportStatus made={made} />}
          />
        ))}
      </RuledList>
      {list.hasMore && <Button label="Show more" kind="plain" busy={list.loadingMore} onPress={list.loadMore} />}
    </>
  );
}

export function AuditExport() {
  return (
    <Screen
      title="Audit export"
      subtitle="One ZIP for an auditor: an index, a PDF report, spreadsheets, the history and every file."
    >
      <Columns
        side={
          <Section title="Past exports">
            <PastExports />
          </Section>
        }
      >
        <ExportForm />
      </Columns>
    </Screen>
  );
}
