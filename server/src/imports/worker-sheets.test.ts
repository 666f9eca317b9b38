import { formatRowTitle } from '@compliance/domain/imports/locations';
import { previewFile, previewRow } from '../../test/imports';

const formatCredentials = ({ record }) =>
  record.credentials.map(({ kind, number, issuedAt, expiresAt }) => [kind, number, issuedAt, expiresAt].join('|'));

test.each([
  [{ 'Police check': 'P4471 exp 12/02/2028' }, ['Police check|P4471||2028-02-12']],
  [{ 'Police check no. / expiry': '4471/2 9/9/2028' }, ['Police check|4471/2||2028-09-09']],
  [{ 'Police check': 'Done 03/02/2026' }, ['Police check||2026-02-03|']],
  [{ CPR: '1/3/26 - 1/3/27' }, ['CPR||2026-03-01|2027-03-01']],
  [{ 'CPR expiry': 'Current - 5/3/2027' }, ['CPR|||2027-03-05']],
  [{ 'CPR expiry': '30/12/1900' }, []],
  [{ 'NDIS clearance': 'Yes', 'NDIS clr exp': '20/2/27' }, ['NDIS Worker Screening Check|||2027-02-20']],
  [{ 'CPR expiry': '31-Dec-9999' }, ['CPR|||']],
  [{ 'CPR status': 'Due in 30 days', 'CPR expiry': '1/2/27' }, ['CPR|||2027-02-01']],
  [
    { Check: 'Police check', 'Clearance number': '4410', Outcome: 'Cleared', 'End date': '1/3/28' },
    ['Police check|4410||2028-03-01'],
  ],
  [{ 'Record type': 'Safety', 'Record name': 'CPR', Expiry: '1/3/27' }, ['CPR|||2027-03-01']],
  [{ Qualification: 'CPR', 'Start date': '1/3/26', Expiry: '1/3/27' }, ['CPR||2026-03-01|2027-03-01']],
  [{ 'Screening exp': '4/3/28', Notes: 'Chasing WWCC' }, ['NDIS Worker Screening Check|||2028-03-04']],
  [{ 'WWCC number': 'No' }, []],
  [{ 'Reminder date': '5/3/2027' }, []],
  [{ 'Quality, Safety and You': '12/03/2020' }, ['NDIS Worker Orientation Module||2020-03-12|']],
  [{ 'AHPRA no.': 'PHY0001', 'Registration renewal': '30/11/2027' }, ['AHPRA registration|PHY0001||2027-11-30']],
  [{ 'CPR expiry': '1/3/27', Epilepsy: 'Yes', Expiry: '1/4/28' }, ['CPR|||2027-03-01', 'Epilepsy|||2028-04-01']],
  [{ 'Certification type': 'Training', 'Certification name': 'CPR', Expiry: '1/3/27' }, ['CPR|||2027-03-01']],
  [{ 'Learning item': 'CPR', 'Enrolment status': 'Not started', 'Compliant until': '' }, []],
  [
    { 'Check 1 type': 'CPR', 'Check 1 expiry': '1/3/27', 'Check 2 type': 'First aid', 'Check 2 expiry': '1/4/28' },
    ['CPR|||2027-03-01', 'First aid|||2028-04-01'],
  ],
])('%j gives the credentials %j', async (columns, expected) => {
  const row = await previewRow('workers', columns);
  expect({ credentials: formatCredentials(row), problems: row.problems }).toEqual({
    credentials: expected,
    problems: [],
  });
});

test.each([
  [{ 'Police check': 'P4471 3/2/2026' }, 'which date is the issue date'],
  [{ 'Police check': 'Applied 3/12/2026' }, 'does not say clearly'],
  [{ 'CPR expiry': 'Booked 20/1/27' }, 'is not a date'],
  [{ 'NDIS screening expiry': '12/3/2028 (suspended)' }, 'is not a date'],
  [{ 'NDIS screening expiry': '12/3/2028 - interim bar' }, 'is not a date'],
  [{ 'Licence no.': 'Overseas' }, 'is not a number'],
  [{ Credential: 'Police check', Expiry: '' }, 'nothing else shows that Police check is held'],
  [{ Comments: 'Clearance suspended in May' }, 'may mean that this worker is barred'],
  [{ 'Any interim bar?': 'Yes' }, 'may mean that this worker is barred'],
])('%j is a problem', async (columns, cause) => {
  expect((await previewRow('workers', columns)).problems).toMatchObject([{ message: expect.stringContaining(cause) }]);
});

test.each([{ 'Any interim bar?': 'No' }, { Comments: 'Not excluded' }])('%j suggests no bar', async (columns) => {
  expect(await previewRow('workers', columns)).toMatchObject({ status: 'ready' });
});

test('a row that suggests a bar can be accepted', async () => {
  const row = await previewRow('workers', { Comments: 'Excluded from night shifts' }, { includedLines: [2] });
  expect(row.status).toBe('ready');
});

test('a title that asks for completion dates makes bare headings issue dates', async () => {
  const { rows } = await previewFile('workers', 'Enter the date completed\nName,Role,CPR\nLee Voss,Driver,3/4/26');
  expect(formatCredentials(rows[0])).toEqual(['CPR||2026-04-03|']);
});

test('a title and a version above repeated headings are not groups', async () => {
  const csv = 'Staff register,,,Version 7\nName,WWCC no.,Expiry,CPR done,Expiry\nLee Voss,4410,1/3/28,1/3/26,1/3/27';
  expect(formatCredentials((await previewFile('workers', csv)).rows[0])).toEqual([
    'Working with Children Check|4410||2028-03-01',
    'CPR||2026-03-01|2027-03-01',
  ]);
});

test('a group above bare headings says which date they hold', async () => {
  const { rows } = await previewFile(
    'workers',
    ',,Expiry,Completed\nName,Role,CPR,Police check\nLee Voss,Driver,3/4/26,3/4/26',
  );
  expect(formatCredentials(rows[0])).toEqual(['Police check||2026-04-03|', 'CPR|||2026-04-03']);
});

test('a row whose values resemble headings is not taken for the header', async () => {
  const csv =
    'First aid register\nName,Area,Certificate no.,Provider,Date completed,Expires\nLee Voss,Office,FA-5520,Coastal Training,2025-03-03,2028-03-03';
  expect((await previewFile('workers', csv)).rows.map(formatCredentials)).toEqual([
    ['First aid|FA-5520|2025-03-03|2028-03-03'],
  ]);
});

test('a heading that names two kinds is marked as uncertain', async () => {
  const { columns } = await previewFile('workers', 'Name,First aid / CPR expiry\nLee Voss,3/4/28');
  expect(columns[1]).toMatchObject({ field: 'credentials[First aid].expiresAt', isUncertain: true });
});

test.each([',Renewal period,,3 years,,1 year,', ',% compliant,,100%,,50%,', 'S03,,,,-46394,,-46394'])(
  'the line "%s" is not a record',
  async (line) => {
    const csv = `Staff no.,Name,Role,First aid,Days left,CPR,Days left\nS01,Lee Voss,Driver,1/3/28,419,1/3/27,53\n${line}`;
    expect(await previewFile('workers', csv)).toMatchObject({ rowCount: 1, ignored: [{ line: 3 }] });
  },
);

test("a new worker's row that breaks one of the register's rules needs attention", async () => {
  const { problems } = await previewRow('workers', { 'Exception start': '5/3/2026', 'Exception end': '1/3/2026' });
  expect(problems).toMatchObject([{ field: 'exceptionEnd' }]);
});

describe('a sheet with workers across the top', () => {
  const buildCsv = (corner) =>
    `Training matrix\n${corner},Lee Voss,Kim Ng\nRole,Driver,Nurse\nFirst Aid,1/3/28,2/4/28\nPolice Check,N/A,TBC`;

  test.each(['', 'Name', 'Check / Certificate'])(
    'gives a worker for each column, with "%s" in its corner',
    async (corner) => {
      const { rows } = await previewFile('workers', buildCsv(corner));
      expect(rows.map((row) => [row.record.name, row.record.position, formatCredentials(row)])).toEqual([
        ['Lee Voss', 'Driver', ['First aid|||2028-03-01']],
        ['Kim Ng', 'Nurse', ['First aid|||2028-04-02']],
      ]);
    },
  );

  test("names a problem by the worker's column", async () => {
    const { rows } = await previewFile('workers', buildCsv(''));
    expect(rows[1]).toMatchObject({
      columnLetter: 'C',
      problems: [{ message: 'Column C, Police Check: "TBC" is not a date.' }],
    });
  });

  test('lists its title as left out', async () => {
    const { ignored } = await previewFile('workers', buildCsv(''));
    expect(ignored.map((row) => [formatRowTitle(row), row.cells[0]])).toEqual([['Row 1', 'Training matrix']]);
  });

  test('names a cell without a heading by its row in the file', async () => {
    const { rows } = await previewFile('workers', `${buildCsv('')}\n\n,Blue team,Red team`);
    expect(rows[0].record.otherColumns).toBe('Row 7: Blue team');
  });

  test('is refused with its cause if each worker has several columns', async () => {
    const csv =
      'Training,Lee Voss,,Kim Ng,\n,Completed,Expiry,Completed,Expiry\nFirst Aid,1/3/25,1/3/28,2/4/25,2/4/28\nPolice Check,1/3/25,1/3/28,,';
    await expect(previewFile('workers', csv)).rejects.toThrow('workers across the top');
  });

  test("is not assumed of a sheet whose first column names each row's credential", async () => {
    const { rows } = await previewFile(
      'workers',
      'Credential,Staff Name,Expiry Date\nCPR,Lee Voss,1/3/27\nFirst aid,Kim Ng,2/4/28',
    );
    expect(rows.map(({ record }) => record.name)).toEqual(['Lee Voss', 'Kim Ng']);
  });
});

test('joined columns are named by the field that they fill', async () => {
  const { notices } = await previewFile('workers', 'Name,Role,Street,Suburb\nLee Voss,Driver,1 High St,Preston');
  expect(notices).toContain('Columns C, D are read together as Address.');
});

test('a credential name that is stored verbatim is not repeated in otherColumns', async () => {
  const csv = 'Name,Qualification Name,Expiry Date\nIsolde Karavan,NDIS Worker Screening Check,6/4/2028';
  const { rows } = await previewFile('workers', csv);
  expect(rows[0].record).toMatchObject({ credentials: [{ kind: 'NDIS Worker Screening Check' }], otherColumns: null });
});
