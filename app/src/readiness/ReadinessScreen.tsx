import { obligations } from '@compliance/domain/obligations/obligation';
import { organisations } from '@compliance/domain/organisation/organisation';
import { gapKinds } from '@compliance/domain/readiness/gaps';
import type { ObligationReadiness, Readiness } from '@compliance/domain/readiness/readiness';
import { counted, formatCount } from '@compliance/domain/records/wording';
import { groupsOf } from '@compliance/domain/standards/groups';
import Gauge from 'lucide-react-native/icons/gauge';
import { useRoute, useRouter } from '../navigation';
import { PastDayButton, PastDayNotice, useAsAt, useCan } from '../records';
import { RegistrationDates } from '../standards/RegistrationDates';
import { StandardsButton } from '../standards/StandardsButton';
import { useGet, useSignedIn } from '../sync';
import {
  Button,
  Columns,
  Deferred,
  Empty,
  Grid,
  Loaded,
  Notice,
  optionsOf,
  Progress,
  Row,
  Screen,
  Section,
  SelectControl,
  Stack,
  scaled,
  Text,
} from '../ui';
import { AssignOwner } from './AssignOwner';
import { ModuleSection } from './ModuleSection';

const gapChoices = optionsOf({ any: 'Any gap', flagged: 'Marked met, but has gaps', ...gapKinds });

const fits =
  (choice: string | undefined) =>
  ({ gaps, flagged }: ObligationReadiness) =>
    choice === 'flagged' ? flagged : !choice || gaps.some(({ kind }) => choice === 'any' || kind === choice);

export function ReadinessScreen() {
  const asAt = useAsAt();
  return (
    <Screen
      title="Audit readiness"
      subtitle="Gaps worked out from your records. Having none does not mean that you comply."
      mainAction={<PastDayButton />}
    >
      <PastDayNotice />
      <Columns side={!asAt && <Registration />}>
        <Loaded query={useGet<Readiness>('/readiness', { asAt })}>
          {(readiness) => <Assessment readiness={readiness} />}
        </Loaded>
      </Columns>
    </Screen>
  );
}

function Assessment({ readiness }: { readiness: Readiness }) {
  const [{ query }, router] = [useRoute(), useRouter()];
  const { total, withGaps, flagged, missingStandards } = readiness;
  if (total === 0) {
    return (
      <Empty
        icon={Gauge}
        title="No obligations recorded"
        message="Once a director has added your Practice Standards, each appears here with what its records lack."
        action={<StandardsButton label="Add Practice Standards" kind="primary" />}
      />
    );
  }
  const modules = readiness.modules.filter(({ module }) => !query.module || module === query.module);
  const inView = modules.flatMap((module) => module.obligations);
  const countOf = (choice?: string) => inView.filter(fits(choice)).length;
  return (
    <>
      <Stack>
        <Progress
          label={`${formatCount(total - withGaps)} of ${counted(total, obligations.noun)} with no gaps`}
          fraction={(total - withGaps) / total}
        />
        {flagged > 0 && query.gap !== 'flagged' && (
          <Notice
            tone="warning"
            title={`${counted(flagged, { one: 'obligation is marked met but has', many: 'obligations are marked met but have' })} gaps`}
            actions={
              <Button label="Show only these" onPress={() => router.setQuery({ gap: 'flagged', module: null })} />
            }
          />
        )}
        {missingStandards.length > 0 && (
          <Notice
            tone="warning"
            title={`No obligation for ${counted(missingStandards.length, { one: 'standard that follows', many: 'standards that follow' })} from your registration`}
            actions={
              <>
                <StandardsButton label="Review Practice Standards" />
                <Button label="Deleted obligations" to="/obligations?deleted=true" />
              </>
            }
          >
            {missingStandards.map(({ commonNumber, title }) => `${commonNumber} ${title}`).join('\n')}
          </Notice>
        )}
        <Grid min={240}>
          <SelectControl
            label="Module"
            noneLabel="All modules"
            options={readiness.modules.map(({ module }) => ({ value: module, label: module }))}
            value={query.module}
            onChange={(module) => router.setQuery({ module })}
          />
          <SelectControl<string>
            label="Show"
            noneLabel="All obligations"
            options={gapChoices.map(({ value, label }) => ({
              value,
              label: `${label} (${formatCount(countOf(value))})`,
            }))}
            value={query.gap}
            onChange={(gap) => router.setQuery({ gap })}
          />
        </Grid>
        <AssignOwner unowned={inView.filter(fits(query.gap)).flatMap(({ id, ownerId }) => (ownerId ? [] : id))} />
      </Stack>
      {modules.map((module, index) => (
        <Deferred key={module.module} isUrgent={index === 0}>
          <ModuleSection module={module} shown={module.obligations.filter(fits(query.gap))} isFirst={index === 0} />
        </Deferred>
      ))}
      {countOf(query.gap) === 0 && (
        <Empty
          title="No obligations match"
          action={<Button label="Clear filters" onPress={() => router.setQuery({ gap: null, module: null })} />}
        />
      )}
    </>
  );
}

function Registration() {
  const [{ organisation }, can] = [useSignedIn(), useCan(organisations)];
  const groups = groupsOf(organisation);
  return (
    <Section title="Registration">
      {groups.length === 0 && <Text size="small">No registration groups are recorded.</Text>}
      {groups.map(({ code, name }) => (
        <Row key={code} align="flex-start">
          <Text size="small" bold style={{ flexShrink: 0, minWidth: scaled(36) }}>
            {code}
          </Text>
          <Text size="small">{name}</Text>
        </Row>
      ))}
      <RegistrationDates registration={organisation} />
      {!(organisation.registrationStartsOn && organisation.registrationEndsOn) && (
        <Text size="small" colour="quiet">
          The mid-term audit and renewal window need the start and end dates of your registration.
        </Text>
      )}
      {can('update') && (
        <Row wrap>
          <StandardsButton label="Edit groups" />
          <Button label="Edit dates" to="/standards/dates" needsConnection />
        </Row>
      )}
    </Section>
  );
}
