import { type Obligation, obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import type { ObligationReadiness } from '@compliance/domain/readiness/readiness';
import type { Page } from '@compliance/domain/records/listing';
import type { BaseRecord } from '@compliance/domain/records/register';
import { type Risk, risks } from '@compliance/domain/risks/risk';
import { PolicyStatus } from '../policies/badges';
import { useAsAt, useRecordsById } from '../records';
import { RatingBadge, RiskStatus } from '../risks/badges';
import { useGet } from '../sync';
import { Loaded } from '../ui';
import { type LinkField, LinkSection } from './LinkSection';
import { ObligationStatus } from './ObligationStatus';

export function LinkedPolicies({
  obligation,
  versions,
}: {
  obligation: Obligation;
  versions: ObligationReadiness['policies'];
}) {
  const linkTo = ({ seriesId }: { seriesId: string }) =>
    ({ obligationId: obligation.id, field: 'policyIds', id: seriesId }) as const;
  const linked = versions.map((policy) => ({
    id: policy.id,
    title: policy.title,
    detail: `Version ${policy.version}`,
    badges: <PolicyStatus policy={policy} />,
    link: linkTo(policy),
  }));
  return (
    <LinkSection register={policies} params={{ view: 'standing' }} from={obligation} linked={linked} linkTo={linkTo} />
  );
}

export function LinkedRisks({ obligation }: { obligation: Obligation }) {
  const found = useRecordsById(risks, obligation.riskIds);
  const linkTo = ({ id }: Risk) => ({ obligationId: obligation.id, field: 'riskIds', id }) as const;
  const section = (items: Risk[]) => (
    <LinkSection
      register={risks}
      params={{ view: 'open' }}
      from={obligation}
      linkTo={linkTo}
      linked={items.map((risk) => ({
        id: risk.id,
        title: risks.titleOf(risk),
        badges: risk.status === 'open' ? <RatingBadge {...risk} /> : <RiskStatus {...risk} />,
        link: linkTo(risk),
      }))}
    />
  );
  return obligation.riskIds.length === 0 ? section([]) : <Loaded query={found}>{({ items }) => section(items)}</Loaded>;
}

/** The obligations whose `field` holds this `id`: a risk's own, or a policy's `seriesId`. */
export function LinkedObligations({ from, field, id }: { from: BaseRecord; field: LinkField; id: string }) {
  const found = useGet<Page<Obligation>>('/obligations', { [field]: id, asAt: useAsAt(), limit: 500 });
  const linkTo = (obligation: Obligation) => ({ obligationId: obligation.id, field, id });
  const itemOf = (obligation: Obligation) => ({
    id: obligation.id,
    title: obligations.titleOf(obligation),
    detail: obligation.module,
    badges: <ObligationStatus status={obligation.status} />,
    link: linkTo(obligation),
  });
  return (
    <Loaded query={found}>
      {({ items }) => <LinkSection register={obligations} from={from} linkTo={linkTo} linked={items.map(itemOf)} />}
    </Loaded>
  );
}
