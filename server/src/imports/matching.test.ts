import { previewFile, previewRow, readFixture } from '../../test/imports';

const buildIncidentsCsv = (dates) =>
  ['Date,Description,Reportable', ...dates.map((date) => `${date},A fall,No`)].join('\n');

test.each([
  ['incidents', 'Reportable', '✓', { reportable: true }],
  ['incidents', 'Reportable', 'Not reportable', { reportable: false }],
  [
    'incidents',
    'Reportable',
    'Yes - notified 6/3',
    { reportable: true, otherColumns: 'Reportable: Yes - notified 6/3' },
  ],
  ['incidents', 'Status', 'Under investigaton', { status: 'under_investigation' }],
  ['incidents', 'Loaction', 'Unit 2', { location: 'Unit 2' }],
  ['incidents', 'Weather', 'Wet', { otherColumns: 'Weather: Wet' }],
  ['complaints', 'Channel', 'Verbal (phone)', { channel: 'phone' }],
  ['complaints', 'Status', 'Open - in progress', { status: 'investigating' }],
  ['complaints', 'Channel', 'By phone', { channel: 'phone' }],
  ['risks', 'Likelihood', 'A - Almost Certain', { likelihood: 5 }],
  ['risks', 'Likelihood', 'Likely (4)', { likelihood: 4 }],
  ['risks', 'Likelihood', 'Very unlikely', { likelihood: 1 }],
  ['risks', 'Owner', 'Sam Okoro', { ownerId: null, otherColumns: 'Owner: Sam Okoro' }],
  ['obligations', 'Status', 'Partially compliant', { status: 'in_progress' }],
  ['risks', 'Treatment status', 'Completed', { status: 'open' }],
  ['workers', 'WWCC required?', 'Yes', { credentials: [] }],
  ['incidents', 'Status', 'Awaiting police report', { status: 'under_investigation' }],
  ['incidents', 'Timestamp', '2026/03/06 9:12:44 AM GMT+11', { reportedAt: '2026-03-05T22:12:44.000Z' }],
  ['incidents', 'Corrective action completion date', '9/3/2026', { status: 'reported' }],
  ['complaints', 'Acknowledged?', 'Yes - 6/3/26', { acknowledgedAt: '2026-03-05T13:00:00.000Z' }],
  ['complaints', 'Users it concerns', 'Dana Whitlock; Sam Okoro', { concernsUserIds: ['dana', 'sam'] }],
  ['complaints', 'Complaint against', 'Dana Whitlock (CEO)', { concernsUserIds: ['dana'] }],
  [
    'workers',
    'W.W.C.C.',
    'Exp 12/3/28',
    { credentials: [{ kind: 'Working with Children Check', expiresAt: '2028-03-12' }] },
  ],
  ['incidents', 'Time', '2:30pm - 3pm', { occurredAt: '2026-03-05T03:30:00.000Z' }],
  ['incidents', 'Date closed', '0/01/1900', { status: 'reported', closedAt: null }],
  ['incidents', 'Created (UTC)', '2026-03-06 01:00', { reportedAt: '2026-03-06T01:00:00.000Z' }],
  ['incidents', 'Date reported (UTC+10)', '2026-03-06 11:00', { reportedAt: '2026-03-06T01:00:00.000Z' }],
  ['incidents', '24 hr report date', '6/3/2026', { otherColumns: '24 hr report date: 6/3/2026' }],
  ['tasks', 'Status', 'Closed', { status: 'done' }],
  ['incidents', 'Injury', 'x', { otherColumns: 'Injury: x' }],
  ['complaints', 'Date acknowledged', '6/3/26 (by phone)', { acknowledgedAt: '2026-03-05T13:00:00.000Z' }],
  ['complaints', 'Acknowledged?', 'Y', { status: 'acknowledged' }],
  ['complaints', 'Type', 'Billing', { complainantKind: 'Not recorded' }],
  ['risks', 'Owner', 'CEO - Dana Whitlock', { ownerId: 'dana' }],
  ['risks', 'Owner', 'Voss, Dana', { ownerId: null }],
  ['risks', 'Bucket', 'finance', { category: 'Finance' }],
  ['tasks', 'Revised due', '9/4/2027', { dueDate: '2027-04-09', otherColumns: 'Due: 5/3/2027' }],
  ['tasks', 'Reminder', '2 weeks', { reminderDays: 14 }],
])('%s: %s "%s" is read without a problem', async (register, heading, text, record) => {
  expect(await previewRow(register, { [heading]: text })).toMatchObject({ record, problems: [] });
});

test.each([
  ['incidents', 'Reportable', '', 'The cell is blank'],
  ['incidents', 'Reportable', 'N/A', 'gives no value'],
  ['incidents', 'Reportable', 'No?', 'is neither yes nor no'],
  ['incidents', 'Reportable', 'No idea', 'is neither yes nor no'],
  ['incidents', 'Status', 'Not closed', 'is not one of'],
  ['incidents', 'Incident date', '5/3/2028', 'is in the future'],
  ['incidents', 'Date closed', '4/3/2026', 'is earlier than'],
  ['incidents', 'Incident no.', '26-Jan', 'Excel has turned into a date'],
  ['complaints', 'Channel', 'Phone / email', 'could mean E-mail or Phone'],
  ['risks', 'Likelihood', '1 - Almost certain', 'could mean 1 Rare or 5 Almost certain'],
  ['risks', 'Likelihood', '2.5', 'is not one of'],
  ['risks', 'Review date', '#######', 'is an error'],
  ['risks', 'Review date', '5/3/27 (TBC)', 'is not a date'],
  ['incidents', 'Incident time', '2:30 - 3pm', 'is not a time of day'],
  ['obligations', 'Status', 'Largely compliant', 'is not one of'],
  ['tasks', 'Frequency', 'Bi-monthly', 'is not one of'],
  ['workers', 'WWCC number', '1.23457E+11', 'its digits are lost'],
])('%s: %s "%s" is a problem', async (register, heading, text, cause) => {
  const { problems } = await previewRow(register, { [heading]: text });
  expect(problems).toMatchObject([
    { column: heading, message: expect.stringMatching(`^Row 2, ${heading}: .*${cause}`) },
  ]);
});

test.each(['Reportable to WorkSafe', 'Family notification required'])(
  '"%s" does not give reportable',
  async (heading) => {
    const { rows } = await previewFile('incidents', `Date,Description,${heading}\n5/3/2026,A fall,No`);
    expect(rows[0].problems).toMatchObject([{ field: 'reportable' }]);
  },
);

test('an unused column that fits a required field is pointed out', async () => {
  const { notices } = await previewFile('risks', 'Risk,Likelihood,Consequence,Residual likelihood\nFire,3,2,1');
  expect(notices).toContainEqual(expect.stringContaining('"Likelihood" (column B), not "Residual likelihood"'));
});

test('a column that is only the closest fit is marked as uncertain', async () => {
  const { columns } = await previewFile('tasks', 'Task,Due,Actioned by\nFire drill,5/3/2027,Dana');
  expect(columns.map(({ isUncertain }) => isUncertain)).toEqual([false, false, true]);
});

test('a time column without a readable value is pointed out', async () => {
  const { notices } = await previewFile('incidents', 'Date,Time,Description,Reportable\n5/3/2026,Morning,A fall,No');
  expect(notices).toContainEqual(expect.stringContaining('The values in "Time" cannot be read'));
});

test('a separate time column is read in the zone that its heading states', async () => {
  const { record } = await previewRow('incidents', { 'Time (UTC)': '01:00' });
  expect(record.occurredAt).toBe('2026-03-05T01:00:00.000Z');
});

test('"Notes" gives the description if no other column does', async () => {
  const { rows } = await previewFile('incidents', 'Date,Notes,Reportable\n5/3/2026,A fall,No');
  expect(rows[0].record).toMatchObject({ description: 'A fall', notes: [] });
});

test('future dates under "Completion date" are due dates', async () => {
  const { rows } = await previewFile('tasks', 'Task,Completion date\nFire drill,5/3/2027');
  expect(rows[0].record).toMatchObject({ dueDate: '2027-03-05', status: 'open' });
});

test('the participant is not taken for the complainant if another column names one', async () => {
  const { record } = await previewRow('complaints', { 'Complaint from': 'Ana Voss', 'Participant name': 'Lee Voss' });
  expect(record.complainantName).toBe('Ana Voss');
});

test('a compliment among complaints gets a notice', async () => {
  const { notices } = await previewRow('complaints', { Type: 'Compliment' });
  expect(notices).toMatchObject([{ column: 'Type', message: expect.stringContaining('saved as a complaint') }]);
});

test('a legend below the records is left out', async () => {
  const record = 'Fire,1,2,Alarms,Dana,Open';
  const csv = `Risk,Likelihood,Consequence,Controls,Owner,Status\n${record}\n\nLikelihood,1,Rare\n,2,Unlikely`;
  expect((await previewFile('risks', csv)).ignored).toMatchObject([{ line: 4 }, { line: 5 }]);
});

test('a row of a table beside the register is left out', async () => {
  const csv = 'Risk,Likelihood,Consequence,,Matrix,Minor,Major\nFire,1,2,,Likely,M,E\n,,,,Rare,L,M,H';
  expect((await previewFile('risks', csv)).ignored).toMatchObject([{ line: 3 }]);
});

describe('a blank category', () => {
  async function listCategories(categories) {
    const lines = categories.map((category, index) => `${category},Hazard ${index},1,2`);
    const { rows } = await previewFile('risks', ['Category,Risk,Likelihood,Consequence', ...lines].join('\n'));
    return rows.map(({ record }) => record.category);
  }

  test('is inherited if the sheet gives each category once', async () => {
    expect(await listCategories(['Sites', '', 'Money'])).toEqual(['Sites', 'Sites', 'Money']);
  });

  test('gets a notice if it is inherited', async () => {
    const { notices } = await previewFile('risks', 'Category,Risk,Likelihood,Consequence\nSites,Fire,1,2\n,Flood,1,2');
    expect(notices).toContain('A blank "Category" takes the value from the row above.');
  });

  test('is not inherited if the sheet repeats categories', async () => {
    expect(await listCategories(['Sites', 'Sites', ''])).toEqual(['Sites', 'Sites', 'Not recorded']);
  });
});

test('an unknown name among the users whom a report concerns cannot be cleared in bulk', async () => {
  const row = await previewRow('complaints', { 'Users it concerns': 'Lee Voss' }, { clearInvalidValues: true });
  expect(row.problems).toMatchObject([{ field: 'concernsUserIds' }]);
});

describe('a column with month-first dates', () => {
  const listStatuses = async (dates) =>
    (await previewFile('incidents', buildIncidentsCsv(dates))).rows.map(({ status }) => status);

  test('has a problem only at that date if the rest are day first', async () => {
    expect(await listStatuses(['25/3/2026', '3/4/2026', '4/25/2026'])).toEqual(['ready', 'ready', 'invalid']);
  });

  test('has a problem at each ambiguous date if none is day first', async () => {
    expect(await listStatuses(['3/25/2026', '3/4/2026', '4/25/2026'])).toEqual(['invalid', 'invalid', 'invalid']);
  });

  test('puts the ambiguous dates of another column in doubt', async () => {
    const { rows } = await previewFile('workers', 'Name,CPR expiry,WWCC expiry\nLee Voss,3/25/2027,3/4/2028');
    expect(rows[0].problems).toContainEqual(expect.objectContaining({ column: 'WWCC expiry' }));
  });

  test('has a problem at each date cell that Excel may have swapped', async () => {
    const csv = buildIncidentsCsv(['3/25/2026', '2026-04-03', '4/25/2026']);
    const { rows } = await previewFile('incidents', csv, { monthFirstColumns: [0] });
    expect(rows.map(({ status }) => status)).toEqual(['ready', 'invalid', 'ready']);
  });

  test('can be read month first', async () => {
    const { rows } = await previewFile('incidents', buildIncidentsCsv(['6/2/2026 10:00']), { monthFirstColumns: [0] });
    expect(rows[0].record.occurredAt).toBe('2026-06-02T00:00:00.000Z');
  });
});

test('a number shorter than its zero-padded column is a problem', async () => {
  const { rows } = await previewFile('workers', 'Name,Staff ID\nLee Voss,0041\nRui Tanaka,0042\nAna Petrakis,43');
  expect(rows[2].problems).toMatchObject([{ field: 'staffId', message: expect.stringContaining('leading zeros') }]);
});

test('a row with more cells than headings is a problem', async () => {
  const { rows } = await previewFile('tasks', 'Due,Task\n1/3/27,Drill\n2/3/27,Audit\n3/3/27,Test, then tag');
  expect(rows.map(({ status }) => status)).toEqual(['ready', 'ready', 'invalid']);
});

test('a record that begins with the word "Total" is not taken for a total', async () => {
  expect(await previewRow('risks', { Risk: 'Total loss of power' })).toMatchObject({ status: 'ready' });
});

test('open reportable incidents are counted', async () => {
  expect(await previewFile('incidents', readFixture('incidents-office-register.csv'))).toMatchObject({
    openReportableCount: 2,
  });
});

test('one staff ID under two names is a problem', async () => {
  const { rows } = await previewFile('workers', 'Name,Staff ID\nLee Voss,41\nRui Tanaka,41');
  expect(rows[1].problems).toMatchObject([{ field: 'staffId' }]);
});

describe('settings', () => {
  test('a column can be mapped to another field', async () => {
    const { record } = await previewRow('risks', { Bucket: 'Sites' }, { columns: [{ index: 3, field: 'category' }] });
    expect(record).toMatchObject({ category: 'Sites', otherColumns: null });
  });

  test('blank cells can be given a value', async () => {
    const row = await previewRow(
      'incidents',
      { Reportable: '' },
      { values: [{ field: 'reportable', text: '', value: false }] },
    );
    expect(row).toMatchObject({ status: 'ready', record: { reportable: false } });
  });

  test('a cleared value keeps its text', async () => {
    const row = await previewRow('risks', { 'Review date': 'TBC' }, { clearInvalidValues: true });
    expect(row).toMatchObject({ status: 'ready', record: { reviewDate: null, otherColumns: 'Review date: TBC' } });
  });

  test.each([
    { 'NDIS check no.': '0091', 'NDIS check expiry': 'TBC' },
    { 'NDIS check status': 'Suspended', 'NDIS check expiry': '1/1/2030' },
  ])('clearing a value of %j records no credential', async (columns) =>
    expect((await previewRow('workers', columns, { clearInvalidValues: true })).record.credentials).toEqual([]),
  );

  test('an ignored line can be included', async () => {
    const { rowCount } = await previewFile('risks', 'Risk,Likelihood,Consequence\nFire,1,2\nFlood', {
      includedLines: [3],
    });
    expect(rowCount).toBe(2);
  });
});
