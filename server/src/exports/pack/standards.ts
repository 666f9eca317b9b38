import { documents } from '@compliance/domain/documents/document';
import { type Obligation, obligationStatuses, obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import { gapKinds, wordGap } from '@compliance/domain/readiness/gaps';
import type { ObligationReadiness } from '@compliance/domain/readiness/readiness';
import { oneOf } from '@compliance/domain/records/filter';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised, counted, formatCount } from '@compliance/domain/records/wording';
import { risks } from '@compliance/domain/risks/risk';
import { standardWithId } from '@compliance/domain/standards/standards';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import {
  aside,
  type Block,
  type Cell,
  type Content,
  facts,
  heading,
  newPage,
  notice,
  type Phrase,
  paragraph,
  table,
} from '../../pdf/blocks';
import { readinessOf } from '../../readiness/readiness';
import { buildSummaryRow, summaryHead } from '../describe';
import { buildFileLink } from './file-index';
import { writePage } from './html';
import { paths } from './layout';
import { registersServing } from './narrowing';
import { type Pack, recordsWithIds } from './pack';

const statusTones = { not_started: 'neutral', in_progress: 'info', met: 'success', not_met: 'danger' } as const;

const statusOf = ({ status, flagged }: ObligationReadiness): Phrase =>
  flagged
    ? { text: 'Met, with gaps', colour: 'warning' }
    : { text: obligationStatuses[status], colour: statusTones[status] };

/** A gap in a record outside the pack is given without that record's name. */
const gapsIn = ({ hrefOf }: Pack, { gaps }: ObligationReadiness): Cell =>
  gaps.length > 0
    ? gaps.map((gap) => (hrefOf(gap.recordId) ? wordGap(gap) : gapKinds[gap.kind]))
    : { text: 'None', colour: 'quiet' };

async function linkedRecords(pack: Pack, register: Register, all: readonly BaseRecord[]): Promise<Content[]> {
  const records = all.filter(({ id }) => pack.hrefOf(id));
  if (records.length === 0) return [];
  const linking = { ...(await pack.namer.loadNaming({ fields: register.own, rows: records })), hrefOf: pack.hrefOf };
  return [
    heading(2, capitalised(register.noun.many)),
    table(
      summaryHead(register),
      records.map((record) => buildSummaryRow(register, record, linking)),
    ),
  ];
}

/** One standard's page, from which each piece of its evidence is one click away. */
async function evidenceFor(pack: Pack, obligation: Obligation, assessed: ObligationReadiness): Promise<Content[]> {
  const { tx, timeZone } = pack.reading;
  const [evidence, versions, linkedRisks, { nameOf }] = await Promise.all([
    recordsWithIds(pack, documents, obligation.evidenceIds),
    tx.find(policies, { where: oneOf('seriesId', obligation.policyIds), sort: { field: 'title' } }),
    recordsWithIds(pack, risks, obligation.riskIds),
    pack.namer.loadNaming(),
  ]);
  const files = evidence.map((document) => [
    buildFileLink(pack, document),
    document.uploadedAt ? formatInstant(document.uploadedAt, timeZone) : '',
    document.expiresAt ? formatDay(document.expiresAt) : 'None',
  ]);
  const serving = pack.survey.sections
    .filter(({ register }) => registersServing(obligation.standardId).includes(register.name))
    .map(({ register, count }) => ({ text: counted(count, register.noun), href: paths.page(register.name) }));
  return [
    aside([obligation.module, standardWithId(obligation.standardId)?.ref].filter(Boolean).join(' · ')),
    paragraph(obligation.requirement),
    facts([
      ['Status', statusOf(assessed)],
      ['Gaps', gapsIn(pack, assessed)],
      ['Owner', nameOf(obligation.ownerId ?? '') ?? 'None'],
      ['Record', { text: 'The obligation, with its timeline', href: pack.hrefOf(obligation.id) }],
    ]),
    heading(2, 'Evidence'),
    files.length > 0
      ? table(['File', 'Uploaded', 'Expiry date'], files)
      : aside('No file is attached to this obligation.'),
    ...(await linkedRecords(pack, policies, versions)),
    ...(await linkedRecords(pack, risks, linkedRisks)),
    ...(serving.length > 0 ? [heading(2, 'Registers that usually hold evidence'), paragraph(serving)] : []),
  ];
}

/** Writes a page for each standard, and answers the standards' part of the index and the report's chapter on readiness. */
export async function writeStandards(pack: Pack): Promise<{ index: Content[]; chapter: Block[] }> {
  const { reading, order, survey } = pack;
  if (!survey.sections.some(({ register }) => register.name === obligations.name)) return { index: [], chapter: [] };
  const readiness = await readinessOf(reading);
  const [tables, held]: [Content[], ObligationReadiness[]] = [[], []];

  for (const { module, obligations: all } of readiness.modules) {
    const rows: Cell[][] = [];
    for (const assessed of all.filter(({ id }) => survey.pageOf.has(id))) {
      const href = paths.page(`standard-${held.push(assessed)}`);
      for (const obligation of await recordsWithIds(pack, obligations, [assessed.id])) {
        await writePage(pack, href, assessed.title, await evidenceFor(pack, obligation, assessed));
      }
      rows.push([
        { text: assessed.title, href },
        statusOf(assessed),
        formatCount(assessed.evidenceIds.length),
        gapsIn(pack, assessed),
      ]);
    }
    if (rows.length > 0) tables.push(heading(3, module), table(['Standard', 'Status', 'Files', 'Gaps'], rows));
  }

  const missing = readiness.missingStandards
    .filter(
      ({ id }) => order.recordIds.length === 0 && (order.standardIds.length === 0 || order.standardIds.includes(id)),
    )
    .map(({ commonNumber, title }) => `${commonNumber} ${title}`);
  if (missing.length > 0) {
    tables.unshift(
      notice(
        'warning',
        `These standards follow from the provider's registration but have no obligation: ${missing.join('; ')}.`,
      ),
    );
  }
  if (held.length === 0) tables.push(aside('No obligations were recorded for this period.'));

  const meaning = aside(
    `A status is the provider's own assessment. Gaps are what its records showed on ${formatDay(reading.today)}.`,
  );
  const figure = (label: string, counts: (one: ObligationReadiness) => boolean) => ({
    label,
    value: formatCount(held.filter(counts).length),
  });
  const figures = [
    figure('Obligations', () => true),
    figure('Marked met', ({ status }) => status === 'met'),
    figure('With gaps', ({ gaps }) => gaps.length > 0),
    figure('Marked met, with gaps', ({ flagged }) => flagged),
  ];
  return {
    index: [heading(2, 'By Practice Standard', 'standards'), meaning, ...tables],
    chapter: [newPage, heading(1, 'Readiness'), meaning, { kind: 'figures', figures }, ...tables],
  };
}
