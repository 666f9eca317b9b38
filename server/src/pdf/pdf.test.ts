import PDFDocument from 'pdfkit';
import { pagesOf, textOf } from '../../test/pdf';
import { heading, newPage, paragraph, table } from './blocks';
import { Fonts } from './fonts';
import { linesOf } from './lines';
import { renderPdf } from './render';

const about = {
  title: 'Report',
  author: 'Banksia Supports',
  madeAt: '2027-01-07T01:00:00.000Z',
  footer: 'Banksia Supports',
};
const fonts = new Fonts(new PDFDocument());
const set = (text, width = 400) => linesOf(fonts, text, { size: 10 }, width);
const runsOf = (text) =>
  set(text)[0]
    .runs.map((run) => run.text.trim())
    .filter(Boolean);

test.each([
  ['Nguyễn Thị Hường', 'NotoSans'],
  ['Ελένη Παπαδοπούλου', 'NotoSans'],
  ['Людмила', 'NotoSans'],
  ['王秀英陳麗華', 'NotoSansSC'],
  ['佐藤さくら', 'NotoSansSC'],
  ['김민준', 'NotoSansKR'],
  ['محمد', 'NotoSansArabic'],
  ['שרה', 'NotoSansHebrew'],
  ['प्रिया', 'NotoSansDevanagari'],
  ['ਹਰਪ੍ਰੀਤ', 'NotoSansGurmukhi'],
  ['கார்த்திக்', 'NotoSansTamil'],
])('%s is shaped as one run, and only %s is embedded for it', async (name, font) => {
  expect(runsOf(name)).toEqual([name]);
  const pdf = await renderPdf({ ...about, footer: undefined }, [paragraph(name)]);
  expect(pdf.toString('latin1').match(/(?<=\/FontName \/\w+\+)\w+/g)).toEqual([font]);
});

test('right-to-left words are ordered within their sentence, with brackets and numbers the right way round', () => {
  expect(runsOf('Spoke with محمد علي today')).toEqual(['Spoke with', 'علي', 'محمد', 'today']);
  expect(runsOf('محمد slipped on the floor.')).toEqual(['محمد', 'slipped on the floor.']);
  expect(runsOf('שרה (כהן) 15')).toEqual(['15', '(', 'כהן', ')', 'שרה']);
});

test('lines keep within their width and lose nothing, with or without spaces', () => {
  for (const text of ['x'.repeat(300), '参与者在厨房滑倒，没有受伤。'.repeat(9), 'प्रिया and Hường '.repeat(20)]) {
    const lines = set(text, 90);
    expect(Math.max(...lines.map(({ width }) => width))).toBeLessThanOrEqual(90.5);
    expect(
      lines
        .flatMap(({ runs }) => runs.map((run) => run.text))
        .join('')
        .replaceAll(' ', ''),
    ).toBe(text.replaceAll(' ', ''));
  }
});

test('a character that no font has is spelt out', async () => {
  expect(await textOf(await renderPdf(about, [paragraph('Name: ᚠ')]))).toContain('Name: [U+16A0]');
});

test('long text runs across pages under its head, and the contents give the pages that chapters fell on', async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  const blocks = [
    { kind: 'contents' },
    heading(1, 'First'),
    table(['Note'], [[words.join(' ')]]),
    newPage,
    heading(1, 'Second'),
  ];
  const pages = await pagesOf(await renderPdf(about, blocks));
  expect(pages.length).toBeGreaterThan(4);
  expect(pages[0]).toContain(`First 2 Second ${pages.length}`);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length} Second`);
  for (const page of pages.slice(1, -1)) expect(page).toContain('Note');
  expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
});

test('a drawing is made once, in a box of its own, and is described for screen readers', async () => {
  const draw = jest.fn((doc, { x, y, width, height }) => doc.rect(x, y, width, height).fill());
  const pdf = await renderPdf(about, [{ kind: 'drawing', height: 200, alt: 'A chart', draw }]);
  expect(draw.mock.calls).toMatchObject([[{}, { height: 200 }]]);
  expect(pdf.toString('latin1')).toContain('/Alt (A chart)');
});

test('a table row of ten lines is not split between pages', async () => {
  const cell = ['Start', ...Array(8).fill('Middle'), 'End'];
  const pages = await pagesOf(await renderPdf(about, [table(['Credentials'], Array(12).fill([cell]))]));
  const countWord = (word) => pages.map((page) => page.split(word).length - 1);
  expect(countWord('End')).toEqual(countWord('Start'));
});
