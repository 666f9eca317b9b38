import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { ZipFile } from 'yazl';
import { buildWorkbook, previewFile, readFixture } from '../../test/imports';
import { files } from '../../test/samples';

const headings = ['Risk', 'Likelihood', 'Consequence'];
const title = 'Zoë’s café – “hot” urn';

const listRecords = async (register, content, settings) =>
  (await previewFile(register, content, settings)).rows.map(({ record }) => record);

function buildZip(fileName) {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from('<a/>'.repeat(100)), fileName);
  zip.end();
  return buffer(zip.outputStream);
}

/** An archive whose central directory declares `sizeBytes` for its only entry. */
async function buildZipWithDeclaredSize(sizeBytes) {
  const bytes = await buildZip('xl/workbook.xml');
  bytes.writeUInt32LE(sizeBytes, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('CSV', () => {
  test.each([
    ['utf-8', ',', '\n'],
    ['utf-16', '\t', '\r\n'],
    ['windows-1252', ';', '\r\n'],
    ['macintosh', ',', '\r'],
  ])('is read from %s with delimiter %j and line ending %j', async (encoding, delimiter, lineEnding) => {
    const text = [['Risks, all sites'], headings, [title, 1, 2]].map((cells) => cells.join(delimiter)).join(lineEnding);
    expect(await listRecords('risks', iconv.encode(text, encoding))).toMatchObject([{ title, score: 2 }]);
  });

  test('in a detected legacy encoding shows a word to check', async () => {
    const { notices } = await previewFile('risks', iconv.encode(`${headings}\n${title},1,2`, 'macintosh'));
    expect(notices).toContainEqual(expect.stringContaining('Excel on Mac. If "Zoë’s" looks wrong'));
  });

  test('numbers its rows as a spreadsheet program does', async () => {
    const { rows } = await previewFile('risks', `Risks\n\n${headings}\n"Fire\nor smoke",1,2\n\n \nFlood,2,2`);
    expect(rows.map(({ line }) => line)).toEqual([4, 7]);
  });

  test('can be given its encoding', async () => {
    const bytes = iconv.encode(`${headings}\nCafé,1,2`, 'cp850');
    expect(await listRecords('risks', bytes, { encoding: 'cp850' })).toMatchObject([{ title: 'Café' }]);
  });
});

describe('a workbook', () => {
  const sheets = {
    Instructions: { rows: [['Add one risk to each row.']] },
    Matrix: {
      rows: [
        ['Likelihood', 'Description'],
        ['Rare', 'Once in ten years'],
      ],
    },
    Register: { rows: [headings, ['Fire', 1, 2]] },
    Archive: { rows: [headings, ['Flood', 2, 2]] },
  };

  test.each(['xlsx', 'biff8'])('of type %s opens at the sheet that holds the register', async (bookType) => {
    expect(await listRecords('risks', buildWorkbook(sheets, { bookType }))).toMatchObject([{ title: 'Fire' }]);
  });

  test('can be given another sheet', async () => {
    expect(await listRecords('risks', buildWorkbook(sheets), { sheet: 'Archive' })).toMatchObject([{ title: 'Flood' }]);
  });

  test('repeats a merged cell in each of its rows', async () => {
    const rows = [
      ['Category', 'Risk', 'Assessment'],
      [null, null, 'Likelihood', 'Consequence'],
      ['Sites', 'Fire', 1, 2],
      [null, 'Flood', 2, 2],
    ];
    const bytes = buildWorkbook({ Risks: { rows, merges: ['A1:A2', 'B1:B2', 'C1:D1', 'A3:A4'] } });
    expect(await listRecords('risks', bytes)).toMatchObject([
      { category: 'Sites', score: 2 },
      { category: 'Sites', score: 4 },
    ]);
  });

  test('joins the rows of one merged record', async () => {
    const rows = [
      [...headings, 'Controls'],
      ['Fire', 1, 2, 'Alarms'],
      [null, null, null, 'Drills'],
    ];
    const bytes = buildWorkbook({ Risks: { rows, merges: ['A2:A3', 'B2:B3', 'C2:C3'] } });
    expect(await listRecords('risks', bytes)).toMatchObject([{ controls: 'Alarms\nDrills' }]);
  });

  test.each([
    ['in the 1904 date system', { v: 44985, z: 'dd/mm/yyyy' }, true, '2027-03-01'],
    ['shown month first', { v: 46447, z: 'mm/dd/yyyy' }, false, '2027-03-01'],
    ['that holds only a month', { v: 46447, z: 'mmm-yy' }, false, null],
  ])('reads a date cell %s', async (_description, cell, date1904, reviewDate) => {
    const rows = [
      [...headings, 'Review date'],
      ['Fire', 1, 2, { t: 'n', ...cell }],
    ];
    expect(await listRecords('risks', buildWorkbook({ Risks: { rows } }, { date1904 }))).toMatchObject([
      { reviewDate },
    ]);
  });
});

test.each([
  ['an empty file', () => '', 'This file is empty.'],
  ['a PDF', () => files.pdf.bytes, 'not a spreadsheet'],
  ['an archive that is no workbook', () => buildZip('word/document.xml'), 'not a spreadsheet'],
  ['a truncated workbook', () => buildWorkbook({ Risks: { rows: [headings] } }).subarray(0, 900), 'not a spreadsheet'],
  ['an archive that understates its size', () => buildZipWithDeclaredSize(10), 'not a spreadsheet'],
  [
    'an archive over the unpacked limit',
    () => buildZipWithDeclaredSize(251 * 1024 * 1024),
    'once unpacked (max 250 MB)',
  ],
  ['a table that is no register', () => 'Product,Price\nMilk,3', 'does not look like a register of risks'],
  ['another register', () => readFixture('complaints.csv'), 'looks like a register of complaints'],
  ['headings alone', () => headings.join(), 'has headings, but no risks'],
  ['an unclosed quotation mark', () => `${headings}\n\n"Fire,1,2\nFlood,2,2`, 'Row 3 has a quotation mark'],
  ['too many rows', () => 'a\n'.repeat(150_001), 'too many rows'],
  ['too many columns', () => 'a,'.repeat(301), 'too many columns'],
])('%s is rejected', async (_description, buildContent, message) => {
  await expect(previewFile('risks', await buildContent())).rejects.toThrow(message);
});
