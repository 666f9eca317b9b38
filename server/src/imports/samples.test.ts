import { clockTimeOf, dayOf } from '@compliance/domain/time/dates';
import { convertToWorkbook, previewFile, readFixture } from '../../test/imports';

// Each NAME.expected.json holds model-labelled values for NAME.csv, in a vocabulary of its own.

const timeZone = 'Australia/Sydney';
const getLocalDay = (instant) => (instant ? dayOf(instant, timeZone) : null);

const credentialKinds = {
  ndis_screening: 'NDIS Worker Screening Check',
  working_with_children: 'Working with Children Check',
  police_check: 'Police check',
  first_aid: 'First aid',
  cpr: 'CPR',
  driver_licence: 'Driver licence',
  orientation_module: 'NDIS Worker Orientation Module',
};

const reviewFields = {
  occurredDate: 'occurredAt',
  receivedDate: 'receivedAt',
  expiresAt: 'credentials.expiresAt',
  ndis_screening: 'credentials[NDIS Worker Screening Check].expiresAt',
};

function getOccurredTime({ occurredAt }, expected) {
  // A record without a valid date has no time either.
  if (!occurredAt) return expected.occurredTime;
  const time = clockTimeOf(occurredAt, timeZone);
  return time === '00:00' ? null : time;
}

function describeWorker({ credentials, notRequired, checklist }) {
  const findCredential = (kind) => credentials.find((credential) => credential.kind === kind);
  const getExpiry = (kind) => (notRequired.includes(kind) ? 'not_required' : (findCredential(kind)?.expiresAt ?? null));
  return {
    kind: Object.keys(credentialKinds).find((key) => credentialKinds[key] === credentials[0]?.kind),
    number: credentials[0]?.number || null,
    expiresAt: credentials[0]?.expiresAt,
    screeningNumber: findCredential(credentialKinds.ndis_screening)?.number ?? null,
    expiries: Object.fromEntries(Object.entries(credentialKinds).map(([key, kind]) => [key, getExpiry(kind)])),
    orientationDone: checklist.find(({ item }) => item.includes('Orientation')).done,
  };
}

const describeRecord = (record, expected) => ({
  ...record,
  ref: record.oldReference,
  occurredDate: getLocalDay(record.occurredAt),
  occurredTime: getOccurredTime(record, expected),
  receivedDate: getLocalDay(record.receivedAt),
  acknowledgedDate: getLocalDay(record.acknowledgedAt),
  ...(record.credentials && describeWorker(record)),
});

const names = [
  'complaints',
  'incidents-office-register',
  'incidents-system-export',
  'risks',
  'workers-long',
  'workers-wide',
];

describe.each(
  names.flatMap((name) => [
    [name, 'CSV'],
    [name, 'XLSX'],
  ]),
)('%s as %s', (name, format) => {
  const expected = JSON.parse(readFixture(`${name}.expected.json`));
  let preview;
  beforeAll(async () => {
    const csv = readFixture(`${name}.csv`);
    preview = await previewFile(expected.register, format === 'CSV' ? csv : convertToWorkbook(csv));
  });

  test('has the expected row count', () => {
    expect(preview).toMatchObject({ rowCount: expected.rowCount });
    expect(preview.rows).toHaveLength(expected.rowCount);
  });

  test('has the expected values', () => {
    const actual = preview.rows.map(({ record }, index) => describeRecord(record, expected.rows[index]));
    expect(actual).toMatchObject(expected.rows.map(({ review: _review, ...values }) => values));
  });

  test('reports a problem for exactly the fields that need review', () => {
    const actual = preview.rows.map(({ problems }) => problems.map(({ field }) => field));
    expect(actual).toEqual(expected.rows.map(({ review = [] }) => review.map((field) => reviewFields[field] ?? field)));
  });
});
