import { getBoardReportFileName } from '@compliance/domain/board-report/file-name';
import { wordPeriod } from '@compliance/domain/exports/export';
import { dayOf } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { getPresetRanges, getPreviousRange } from '@compliance/domain/trends/date-range';
import FileDown from 'lucide-react-native/icons/file-down';
import { useDownload } from '../exports/downloads';
import { useMoment } from '../records/moment';
import { useSignedIn } from '../sync';
import { PeriodPicker, useDateRange } from '../trends/PeriodPicker';
import { Button, ListItem, Notice, Row, RuledList, Screen, Section, Text } from '../ui';

const contents = [
  { title: 'What changed', detail: 'The main figures beside those of the period before.' },
  { title: 'Incidents and complaints', detail: 'By month and type, with times to respond and notices on time.' },
  { title: 'High risks and overdue items', detail: 'As they stood on the last day of the period.' },
  { title: 'Screening and readiness', detail: 'Workers without a clearance, and gaps by module.' },
  { title: 'Improvements', detail: 'What was raised, whether it worked, and open audit findings.' },
];

export function BoardReportScreen() {
  const download = useDownload();
  const { today, timeZone } = useMoment();
  const historyStart = dayOf(useSignedIn().organisation.createdAt, timeZone);
  const presets = getPresetRanges(today);
  const completedPreset = (['lastQuarter', 'lastMonth'] as const).find((name) => presets[name].to >= historyStart);
  const range = useDateRange(completedPreset ?? 'thisFinancialYear');
  const downloadReport = () =>
    download('/board-report', { ...range }, { fileName: getBoardReportFileName(range), mimeType: 'application/pdf' });

  return (
    <Screen title="Board report" subtitle="A PDF of a few pages that names no participant." width="form">
      <Section title="Period" hint={`It is compared with ${wordPeriod(getPreviousRange(range))}.`}>
        {range.to < historyStart && (
          <Notice tone="warning">
            {`Your records here begin on ${formatDay(historyStart)}. A report that ends earlier cannot show risks, overdue items, screening or readiness.`}
          </Notice>
        )}
        <Row wrap>
          <PeriodPicker range={range} />
          <Button label="Save as PDF" kind="primary" icon={FileDown} needsConnection onPress={downloadReport} />
        </Row>
      </Section>
      <Section title="What it holds">
        <RuledList label="Contents">
          {contents.map(({ title, detail }) => (
            <ListItem key={title} title={title} detail={detail} />
          ))}
        </RuledList>
        <Text size="small" colour="quiet">
          It prints counts, dates and references, and nothing that was typed into a record. In a small service a count
          alone can point to a person, so share it with care.
        </Text>
      </Section>
    </Screen>
  );
}
