import Send from 'lucide-react-native/icons/send';
import { stageOf, useOutbox } from '../sync';
import { Empty, Loading, Screen, Section } from '../ui';
import { ReportList } from './ReportList';

export function Outbox() {
  const { ready, reports, unsent } = useOutbox();
  const sent = reports.filter((report) => stageOf(report) === 'sent').reverse();
  return (
    <Screen title="Outbox" subtitle="Incidents and complaints that you wrote on this device." width="form">
      {!ready && <Loading />}
      {ready && unsent.length === 0 && (
        <Empty
          icon={Send}
          title="Nothing is waiting to send"
          message="A report written with no signal waits here, and goes by itself when the signal is back."
        />
      )}
      {unsent.length > 0 && (
        <Section title="Waiting to send">
          <ReportList reports={unsent} />
        </Section>
      )}
      {sent.length > 0 && (
        <Section title="Recently sent">
          <ReportList reports={sent} />
        </Section>
      )}
    </Screen>
  );
}
