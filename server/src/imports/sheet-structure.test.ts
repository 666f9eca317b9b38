import { buildWorkbook, previewFile, previewRow } from '../../test/imports';

async function listValues(register, lines, field) {
  const { rows } = await previewFile(register, lines.join('\n'));
  return rows.map(({ record }) => record[field]);
}

const listNotices = async (register, lines) => (await previewFile(register, lines.join('\n'))).notices;

const splitLines = (lines) => ({ rows: lines.map((line) => line.split(',')) });

const riskHeader = 'Risk,Likelihood,Consequence,Controls';

describe('split columns', () => {
  test('day, month and year give a date', async () => {
    expect(await listValues('tasks', ['Task,Day,Month,Year', 'Fire drill,5,March,2027'], 'dueDate')).toEqual([
      '2027-03-05',
    ]);
  });

  test('a tick under "No" means no', async () => {
    const lines = ['Date,Description,Reportable,', ',,No,Yes', '5/3/2026,A fall,x,'];
    expect(await listValues('incidents', lines, 'reportable')).toEqual([false]);
  });

  test('a tick gives a choice', async () => {
    const lines = ['Date,Summary,How received,,', ',,Phone,Email,In person', '5/3/2026,A late shift,,,✓'];
    expect(await listValues('complaints', lines, 'channel')).toEqual(['verbal']);
  });

  test("ticks give an incident's type", async () => {
    const lines = ['Date,Description,Incident type,,', ',,Injury,Medication,Other', '5/3/2026,A fall,x,x,'];
    expect(await listValues('incidents', lines, 'type')).toEqual(['Injury, Medication']);
  });

  test('a PM shift does not change the time', async () => {
    const { record } = await previewRow('incidents', { Time: '1:00', 'Shift (AM/PM)': 'PM' });
    expect(record.occurredAt).toBe('2026-03-04T14:00:00.000Z');
  });

  test("a credential's state is not part of the address", async () => {
    const { record } = await previewRow('workers', { Address: '1 Gum St', 'WWCC state': 'NSW' });
    expect(record.address).toBe('1 Gum St');
  });
});

describe('the parts of a joined column', () => {
  const addressCsv = 'Name,Role,Street,Suburb,State\nLee Voss,Driver,1 Gum St,Dubbo,NSW';
  const dateCsv = 'Task,Day,Month,Year,Status\nFire drill,5,3,2026,Done';

  async function previewRecord(register, csv, fieldsByIndex) {
    const columns = Object.entries(fieldsByIndex).map(([index, field]) => ({ index: Number(index), field }));
    return (await previewFile(register, csv, { columns })).rows[0].record;
  }

  test('are each listed with its field', async () => {
    const { columns } = await previewFile('workers', addressCsv);
    expect(columns.slice(2)).toMatchObject(
      ['Street', 'Suburb', 'State'].map((heading) => ({ heading, field: 'address' })),
    );
  });

  test('can each be kept as text', async () => {
    expect(await previewRecord('workers', addressCsv, { 4: null })).toMatchObject({
      address: '1 Gum St, Dubbo',
      otherColumns: 'State: NSW',
    });
  });

  test('can each be mapped to another field', async () => {
    expect(await previewRecord('workers', addressCsv, { 2: 'suppliedBy' })).toMatchObject({
      suppliedBy: '1 Gum St',
      address: 'Dubbo, NSW',
    });
  });

  test('stay joined when one is mapped to the field that it had', async () => {
    expect(await previewRecord('tasks', dateCsv, { 2: 'dueDate' })).toMatchObject({ dueDate: '2026-03-05' });
  });

  test('stay joined when all are mapped to another field', async () => {
    const record = await previewRecord('tasks', dateCsv, { 1: 'doneAt', 2: 'doneAt', 3: 'doneAt' });
    expect(record.doneAt).toBe('2026-03-04T13:00:00.000Z');
  });

  test('give their own ticks when mapped apart', async () => {
    const csv = 'Date,Description,Incident type,,\n,,Injury,Medication,Other\n5/3/2026,A fall,x,x,';
    expect(await previewRecord('incidents', csv, { 2: 'harm' })).toMatchObject({ harm: true, type: 'Medication' });
  });
});

describe('likelihood and consequence in one cell', () => {
  const previewRating = (heading, text, settings) =>
    previewFile('risks', `Risk,${heading},Controls\nFire,"${text}",Alarms`, settings);

  test.each([
    ['Likelihood / Consequence', 'Likely / Minor'],
    ['Likelihood / Impact', 'High / Low'],
    ['Risk rating', 'Likely (4) x Minor (2)'],
    ['Risk rating', 'Minor, likely'],
    ['Risk rating', 'Likely - Minor'],
    ['Rating', '4 x 2'],
    ['Score', '4×2 = 8'],
    ['Residual risk level', 'Medium (4x2)'],
    ['L/C', '4/2'],
    ['Rating (CxL)', '2 x 4'],
    ['Consequence x Likelihood', '2 x 4'],
    ['Matrix position', 'L4 C2'],
    ['Rating', 'C2/L4'],
  ])('%s "%s" is likely and minor', async (heading, text) => {
    const { rows } = await previewRating(heading, text);
    expect(rows[0]).toMatchObject({ record: { likelihood: 4, consequence: 2 }, problems: [] });
  });

  test('a notice shows which number is the likelihood', async () => {
    expect((await previewRating('Rating', '4 x 2')).notices).toContain(
      'Likelihood is read from "Rating": "4 x 2" gives "4".',
    );
  });

  test.each([
    ['High', ['likelihood', 'consequence']],
    ['Likely / TBC', ['consequence']],
    ['7 x 2', ['likelihood']],
  ])('"%s" has a problem in %j', async (text, expectedFields) => {
    const { rows } = await previewRating('Likelihood / Consequence', text);
    expect(rows[0].problems.map(({ field }) => field)).toEqual(expectedFields);
  });

  test('a value can be matched by the user', async () => {
    const { rows } = await previewRating('Rating', '4 x 2', {
      values: [{ field: 'likelihood', text: '4 x 2', value: 5 }],
    });
    expect(rows[0].record).toMatchObject({ likelihood: 5, consequence: 2 });
  });

  test('the residual rating is used before the inherent one', async () => {
    const lines = ['Risk,Inherent (L x C),Residual (L x C),Controls', 'Fire,4 x 5,2 x 4,Alarms'];
    expect(await listValues('risks', lines, 'likelihood')).toEqual([2]);
  });

  test('separate columns take precedence', async () => {
    expect((await previewRow('risks', { 'Inherent rating': '5 x 5' })).record).toMatchObject({
      likelihood: 1,
      otherColumns: 'Inherent rating: 5 x 5',
    });
  });
});

describe("a file's own scale", () => {
  test('is read from a legend below the records', async () => {
    const lines = [
      riskHeader,
      'Fire,E,1,Alarms',
      'Flood,B,2,Drains',
      'Theft,A,2,Locks',
      '',
      'A = Almost certain,E = Rare',
    ];
    expect(await listValues('risks', lines, 'likelihood')).toEqual([1, 4, 5]);
  });

  test('is read from another sheet', async () => {
    const workbook = buildWorkbook({
      Risks: splitLines([riskHeader, 'Fire,2,1,Alarms']),
      Key: splitLines(['1,Catastrophic', '5,Insignificant']),
    });
    expect((await previewFile('risks', workbook)).rows[0].record).toMatchObject({ likelihood: 2, consequence: 5 });
  });

  test("is not inferred from a likelihood beside a consequence's name", async () => {
    const lines = ['Risk,Likelihood,Impact,Consequence', 'Fire,1,Catastrophic,5', 'Paper jam,5,Insignificant,1'];
    expect(await listValues('risks', lines, 'consequence')).toEqual([5, 1]);
  });

  test('gets a notice if it does not have five steps', async () => {
    expect(await listNotices('risks', ['Risk,Likelihood (1-3),Consequence', 'Fire,3,2'])).toContainEqual(
      expect.stringContaining('Likelihood from 1 to 3'),
    );
  });
});

describe('a section heading', () => {
  test('gives the category of the risks below it', async () => {
    const lines = [riskHeader, 'Sites', 'Fire,1,2,Alarms', 'Money', 'Fraud,1,2,Audits'];
    expect(await listValues('risks', lines, 'category')).toEqual(['Sites', 'Money']);
  });

  test('marks the rows up to the next heading as finished', async () => {
    const lines = ['Task,Owner,Due', 'Completed actions', 'Audit,Dana,5/3/2026', 'New actions', 'Drill,Dana,5/3/2027'];
    expect(await listValues('tasks', lines, 'status')).toEqual(['done', 'open']);
  });

  test("does not override a row's own status", async () => {
    const lines = ['Task,Due,Status', 'Completed actions', 'Audit,5/3/2026,Open'];
    expect(await listValues('tasks', lines, 'status')).toEqual(['open']);
  });
});

test('a sheet named "Closed" holds closed records', async () => {
  const { rows } = await previewFile('risks', buildWorkbook({ Closed: splitLines([riskHeader, 'Fire,2,1,Alarms']) }));
  expect(rows[0].record.status).toBe('closed');
});

describe('a second table with its columns in another order', () => {
  const lines = [riskHeader, 'Fire,1,5,Alarms', '', 'Risk,Consequence,Likelihood,Controls', 'Lease,4,1,Signed'];

  test('is left out until the first header is repeated', async () => {
    expect(await listValues('risks', [...lines, '', riskHeader, 'Flood,2,3,Drains'], 'title')).toEqual([
      'Fire',
      'Flood',
    ]);
  });

  test('gets a notice', async () => {
    expect(await listNotices('risks', lines)).toContainEqual(expect.stringContaining('Row 4 starts another table'));
  });

  test('gets a notice if it is above the header', async () => {
    const { notices } = await previewFile('risks', lines.join('\n'), { headerLine: 4 });
    expect(notices).toContainEqual(expect.stringContaining('Row 1 starts another table'));
  });
});

test('a legend as wide as the records is left out', async () => {
  const lines = [riskHeader, 'Fire,1,5,Alarms', '', 'Rating guide', 'B,Likely,2,Minor'];
  expect(await listValues('risks', lines, 'title')).toEqual(['Fire']);
});

test('"Yes" under a negated heading is not read as yes', async () => {
  const lines = ['Date,Description,Non-reportable', '5/3/2026,A fall,Yes'];
  expect(await listValues('incidents', lines, 'reportable')).toEqual([null]);
});

test('a time without am or pm among times with them gets a notice', async () => {
  const csv = 'Date,Time,Description,Reportable\n5/3/2026,4:15 pm,A fall,No\n6/3/2026,2:30,A cut,No';
  const { rows } = await previewFile('incidents', csv);
  expect(rows[1].notices).toMatchObject([{ column: 'Time', message: expect.stringContaining('no am or pm') }]);
});

test('month-first dates in an unmatched column let a matched column be read month first', async () => {
  const { columns } = await previewFile('tasks', 'Task,Due,Created\nFire drill,3/4/2027,12/22/2026');
  expect(columns[1].hasMonthFirstDates).toBe(true);
});
