import type { ChainHead } from '@compliance/domain/audit-log/chain';
import {
  type FileProblem,
  fileFaults,
  fileNoun,
  packFileName,
  wordPeriod,
  wordScope,
} from '@compliance/domain/exports/export';
import { counted, formatCount } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { roleNames } from '@compliance/domain/users/roles';
import { aside, type Block, type Content, facts, heading, newPage, notice, paragraph, table } from '../../pdf/blocks';
import { renderPdf } from '../../pdf/render';
import { writePage } from './html';
import { paths } from './layout';
import type { Pack } from './pack';
import type { Written } from './registers';

// The index and the report, which are written last because they speak of everything else.

export interface Contents {
  registers: Written[];
  standards: { index: Content[]; chapter: Block[] };
  problems: FileProblem[];
  log: { count: number; head: ChainHead };
}

const disclaimer =
  'Made with NDIS Provider Compliance, a record-keeping tool. It gives no advice, does not decide whether a provider ' +
  'complies, and is not affiliated with the NDIA or the NDIS Commission.';

const madeBy = ({ maker, reading }: Pack) =>
  `${maker.name}, ${roleNames[maker.role]}, on ${formatInstant(reading.now, reading.timeZone)}`;

const scopeInWords = ({ order }: Pack) => wordScope({ ...order, chosenRecords: order.recordIds.length });

function scope(pack: Pack): Content[] {
  const { order, organisation, reading } = pack;
  const bearing = order.standardIds.length > 0 ? 'that bear on these standards and' : 'of these modules that';
  const which =
    order.recordIds.length > 0
      ? 'only the chosen records'
      : `the records ${bearing} were created, changed or in force in the period`;
  return [
    facts([
      ['Provider', organisation.name],
      ['Period', wordPeriod(order)],
      ['Covers', scopeInWords(pack)],
      ['Made by', madeBy(pack)],
      ['Time zone', reading.timeZone],
    ]),
    paragraph(
      `The pack holds ${which}. Each is as it stood when the pack was made, with its whole history and its files. ` +
        'Deleted records are marked. The pack holds what its maker may see: an incident or complaint that concerns an admin is hidden from them, and nothing is hidden from auditors.',
    ),
  ];
}

function fileProblems({ faults }: Pack, { problems }: Contents): Content[] {
  if (faults.size === 0) return [];
  const rest =
    faults.size > problems.length ? `The first ${problems.length} follow, and ${paths.fileIndex} names them all.` : '';
  return [
    notice('danger', `${counted(faults.size, fileNoun)} could not be included as recorded. ${rest}`.trim()),
    table(
      ['File', 'Problem'],
      problems.map(({ fileName, fault }) => [fileName, fileFaults[fault]]),
    ),
  ];
}

const checking = ({ order }: Pack, { log }: Contents): Content[] => [
  facts([
    [
      'Is this the pack that was made?',
      [
        'Compare its SHA-256 with the fingerprint under Audit export in the app. On Windows:',
        `certutil -hashfile ${packFileName(order)} SHA256`,
      ],
    ],
    [
      'Are its files unchanged?',
      [
        'It is a BagIt bag (RFC 8493). Use any validator, or run this in its folder:',
        `sha256sum -c ${paths.manifest} ${paths.tagManifest}`,
      ],
    ],
    [
      'Has history been rewritten since?',
      [
        'Keep this pack. At any later time, whoever runs the server can hold it against the log:',
        `npm run admin -- verify ${packFileName(order)}`,
      ],
    ],
    ['End of the log', [`Entry ${formatCount(log.head.seq)}, whose link is`, log.head.link]],
    ['Pack ID', order.id],
  ]),
  aside(
    'These checks show that nothing has changed since the pack was made. They cannot show that what was entered is true.',
  ),
];

export function writeIndex(pack: Pack, contents: Contents): Promise<void> {
  const { registers, standards, log } = contents;
  const jumps = [
    { text: 'Report (PDF)', href: paths.report },
    ...(standards.index.length > 0 ? [{ text: 'Evidence by Practice Standard', href: '#standards' }] : []),
    { text: 'Scope, and how to check this pack', href: '#scope' },
  ];
  return writePage(pack, paths.index, `Audit pack for ${pack.organisation.name}`, [
    aside(`${wordPeriod(pack.order)} · ${scopeInWords(pack)}`),
    paragraph(jumps),
    aside('If the links do not open, extract the whole ZIP first: on Windows, right-click it and choose Extract All.'),
    ...fileProblems(pack, contents),
    heading(2, 'By register'),
    table(
      ['Register', 'Number', 'Spreadsheets'],
      [
        ...registers.map(({ title, count, spreadsheets }) => [title, formatCount(count), spreadsheets]),
        [
          { text: 'Files', href: paths.page('files') },
          formatCount(pack.survey.documentIds.length),
          { text: 'File index (CSV)', href: paths.fileIndex },
        ],
        ['Audit log entries', formatCount(log.count), { text: 'Audit log (CSV)', href: paths.log }],
      ],
    ),
    ...standards.index,
    heading(2, 'Scope', 'scope'),
    ...scope(pack),
    heading(2, 'Checking this pack'),
    ...checking(pack, contents),
    aside(disclaimer),
  ]);
}

export async function writeReport(pack: Pack, contents: Contents): Promise<void> {
  const { registers, standards, log } = contents;
  const [{ name }, period] = [pack.organisation, wordPeriod(pack.order)];
  const about = {
    title: `Audit report, ${period}`,
    author: name,
    madeAt: pack.reading.now,
    footer: `${name} · Audit report · ${period}`,
  };
  const foot = [
    `Made by ${madeBy(pack)}.`,
    'Confidential: it may hold personal information about participants and workers.',
    disclaimer,
  ];
  const pdf = await renderPdf(about, [
    { kind: 'cover', above: name, title: 'Audit report', below: period, foot },
    { kind: 'contents' },
    heading(1, 'Scope'),
    ...scope(pack),
    table(
      ['In the pack', 'Number'],
      [
        ...registers.map(({ title, count }) => [title, formatCount(count)]),
        ['Files', formatCount(pack.survey.documentIds.length)],
        ['Audit log entries', formatCount(log.count)],
      ],
    ),
    ...fileProblems(pack, contents),
    ...standards.chapter,
    newPage,
    ...registers.flatMap(({ chapter }) => chapter),
    heading(1, 'Checking this pack'),
    ...checking(pack, contents),
  ]);
  await pack.bag.addFile(paths.report, pdf);
}
