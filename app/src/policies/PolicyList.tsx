import { type Policy, policies, policyStatuses } from '@compliance/domain/policies/policy';
import { type Readership, wordReadership } from '@compliance/domain/policies/readership';
import { seesRestricted } from '@compliance/domain/users/roles';
import BookText from 'lucide-react-native/icons/book-text';
import Files from 'lucide-react-native/icons/files';
import { OverdueBadge, ReviewDate } from '../obligations/ReviewDate';
import { RegisterList, useAsAt, useCan, useMoment } from '../records';
import { useGet, useSignedIn } from '../sync';
import { Button, optionsOf } from '../ui';
import { OwnReading, PolicyStatus } from './badges';
import { ConfirmPrompt, EnteredLater } from './notices';

const statusFilter = {
  param: 'status',
  label: 'Status',
  anyLabel: 'Not archived',
  multiple: true,
  options: optionsOf(policyStatuses),
};

const views = optionsOf({
  toRead: 'For me to read',
  inForce: 'In force',
  toApprove: 'Waiting for approval',
  sentBack: 'Sent back',
  reviewOverdue: 'Review overdue',
});

export function PolicyList() {
  const [{ user }, { today }, asAt, can] = [useSignedIn(), useMoment(), useAsAt(), useCan(policies)];
  const oversees = seesRestricted(user);
  const readership = useGet<Record<string, Readership>>(oversees ? '/policies/readership' : null, { asAt }).data;
  function acknowledgedBy({ id }: Policy) {
    const counts = readership?.[id];
    return counts && counts.required > 0 ? wordReadership(counts) : '';
  }
  const review = ({ nextReviewDate, status }: Policy) => ({
    day: nextReviewDate,
    today,
    live: oversees && status === 'approved',
  });
  const ownViews = views.filter(({ value }) => (value === 'toRead' ? can('acknowledge') : oversees));
  return (
    <RegisterList
      register={policies}
      title="Policies"
      actions={
        can('create') && <Button label="Add from files" icon={Files} to="/policies/from-files" needsConnection />
      }
      above={asAt ? <EnteredLater day={asAt} /> : can('approve') && <ConfirmPrompt />}
      params={{ status: 'draft,pending_approval,approved' }}
      filters={[
        { param: 'view', label: 'Show', anyLabel: 'All', options: ownViews },
        oversees && statusFilter,
        oversees && 'nextReviewDate',
      ]}
      columns={[
        { key: 'title', flex: 2.6 },
        { key: 'version', width: 100 },
        oversees && { key: 'status', width: 148, cell: (policy) => <PolicyStatus policy={policy} /> },
        { key: 'nextReviewDate', flex: 1.6, cell: (policy) => <ReviewDate {...review(policy)} /> },
        oversees && { key: 'readership', title: 'Acknowledged by', flex: 1.6, cell: acknowledgedBy },
        can('acknowledge') && {
          key: 'own',
          title: 'You',
          width: 156,
          cell: (policy) => <OwnReading policy={policy} />,
        },
      ]}
      item={(policy) => ({
        title: policy.title,
        detail: `Version ${policy.version}${acknowledgedBy(policy) && ` · Acknowledged by ${acknowledgedBy(policy)}`}`,
        badges: (
          <>
            {oversees && <PolicyStatus policy={policy} />}
            <OverdueBadge {...review(policy)} />
            <OwnReading policy={policy} />
          </>
        ),
      })}
      empty={{
        icon: BookText,
        title: 'No policies yet',
        message: can('create')
          ? 'Add a policy, or use "Add from files" to bring in all that you have at once.'
          : 'Policies appear here once your organisation has added and approved them.',
      }}
    />
  );
}
