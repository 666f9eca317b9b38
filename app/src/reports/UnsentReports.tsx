import { type ReportRegister, useOutbox } from '../sync';
import { Link, Section } from '../ui';
import { ReportList } from './ReportList';
import { UnfinishedDrafts } from './UnfinishedDrafts';
import { isUntold } from './words';

/** It sits above a screen's own content, which a long queue must not push out of sight. */
const mostShown = 3;

/** The user's drafts and queued reports, for a list or the dashboard. Renders nothing when there are none. */
export function UnsentReports({ register }: { register?: ReportRegister }) {
  return (
    <>
      <QueuedReports register={register} />
      <UnfinishedDrafts register={register} />
    </>
  );
}

function QueuedReports({ register }: { register?: ReportRegister }) {
  const reports = useOutbox().unsent.filter((report) => !register || report.register === register);
  if (reports.length === 0) return null;
  const urgentFirst = reports.reverse().sort((a, b) => Number(isUntold(b)) - Number(isUntold(a)));
  return (
    <Section
      title="Waiting to send"
      action={reports.length > mostShown && <Link label={`See all ${reports.length}`} to="/outbox" />}
    >
      <ReportList reports={urgentFirst.slice(0, mostShown)} />
    </Section>
  );
}
