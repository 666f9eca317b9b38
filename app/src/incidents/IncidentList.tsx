import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import { formatExcerpt } from '@compliance/domain/records/excerpt';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Siren from 'lucide-react-native/icons/siren';
import { RegisterList, textFilter } from '../records';
import { StatusBadge } from '../records/report/steps';
import { UnsentReports } from '../reports/UnsentReports';
import { useSignedIn } from '../sync';
import { Button, optionsOf } from '../ui';
import { ReportableBadge } from './ReportableBadge';

const status = (incident: Incident) => <StatusBadge register={incidents} report={incident} />;

const viewFilter = {
  param: 'view',
  label: 'Show',
  anyLabel: 'All',
  options: optionsOf({ open: 'Open', toReview: 'Reportable, not reviewed', counted: 'Not duplicate or spam' }),
};

export function IncidentList() {
  const { user, organisation } = useSignedIn();
  const staff = user.role === 'staff';
  return (
    <RegisterList
      register={incidents}
      title="Incidents"
      subtitle={staff ? 'The incidents that you have reported.' : undefined}
      newWorksOffline
      actions={!staff && <Button label="Deadlines" icon={AlarmClock} to="/tasks?view=regulator" />}
      above={<UnsentReports register="incidents" />}
      filters={[
        staff ? { ...viewFilter, options: optionsOf({ open: 'Open' }) } : viewFilter,
        'status',
        'reportable',
        textFilter('type', 'Type', organisation.incidentTypes),
        organisation.sites.length > 0 && textFilter('location', 'Location', organisation.sites),
        'occurredAt',
      ]}
      columns={[
        { key: 'reference', width: 120 },
        { key: 'type' },
        { key: 'location' },
        { key: 'occurredAt', width: 184 },
        {
          key: 'reportable',
          flex: 1.1,
          cell: (incident) => (incident.reportable ? <ReportableBadge incident={incident} /> : 'No'),
        },
        { key: 'status', flex: 1.2, cell: status },
      ]}
      item={(incident, word) => ({
        title: incidents.titleOf(incident),
        excerpt: formatExcerpt(incident.description),
        detail: `${incident.location} · ${word('occurredAt')}`,
        badges: (
          <>
            {status(incident)}
            <ReportableBadge incident={incident} />
          </>
        ),
      })}
      empty={{
        icon: Siren,
        title: 'No incidents yet',
        message: 'Report anything that harmed someone, or could have. It takes a minute, with or without a signal.',
      }}
    />
  );
}
