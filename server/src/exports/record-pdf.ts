import { getRecordPdfFileName } from '@compliance/domain/exports/file-name';
import { modules } from '@compliance/domain/modules';
import { visibleFields } from '@compliance/domain/records/access';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { findEntries } from '../audit-log/histories';
import { logEvent } from '../audit-log/log';
import { type Context, loadOrganisation, type Reading } from '../context';
import { aside, heading, notice, paragraph } from '../pdf/blocks';
import { renderPdf } from '../pdf/render';
import { asAtParam, load, readingAsAt } from '../records/load';
import { describeRecord } from './describe';
import { buildDossier } from './dossiers';
import { createNamer, fullTitleOf } from './names';
import { offerPdf } from './pdf-offers';
import { addScreening, loadRelatedRows } from './related-rows';

async function compose(ctx: Context, reading: Reading, register: Register, record: BaseRecord) {
  const [{ name }, namer] = await Promise.all([loadOrganisation(ctx), createNamer(reading)]);
  const { naming, getEntries, getParts } = await loadRelatedRows(reading, namer, register, [record], (ids) =>
    findEntries(reading.tx, ids),
  );
  const [screenedRecord = record] = await addScreening(reading, register, [record]);
  const source = { record: screenedRecord, entries: getEntries(record.id), partsByRegister: getParts(record.id) };
  const dossier = buildDossier(register, source, naming);
  const title = fullTitleOf(register, record);
  const saved = `Saved by ${naming.nameOf(ctx.viewer.id)} on ${formatInstant(ctx.now, ctx.timeZone)}`;
  return {
    fileName: getRecordPdfFileName(register, record),
    about: { title, author: name, madeAt: ctx.now, footer: `${name} · ${capitalised(register.noun.one)} record` },
    blocks: [
      heading(1, title),
      paragraph(name, { size: 11, bold: true, colour: 'accent' }),
      aside(`${saved}. Times are those of ${ctx.timeZone}.`),
      ...(reading.asAt ? [notice('info', `As it was recorded on ${formatInstant(reading.now, ctx.timeZone)}.`)] : []),
      ...describeRecord(visibleFields(register.own, ctx.viewer), dossier, naming),
    ],
  };
}

export const recordPdfRoutes = modules.flatMap((register) =>
  offerPdf({
    path: `/${register.name}/:id/pdf`,
    summary: `Download one ${register.noun.one} as a PDF`,
    roles: register.permissions.read,
    query: asAtParam,
    check: (ctx, { params, query }) => load(readingAsAt(ctx, query.asAt), register, params.id),
    async renderFile({ asUser, params, query }) {
      const { fileName, about, blocks } = await asUser(async (ctx) => {
        const reading = readingAsAt(ctx, query.asAt);
        const record = await load(reading, register, params.id);
        await logEvent(ctx, 'export', register.name, record.id, { format: 'PDF' });
        return compose(ctx, reading, register, record);
      });
      return { fileName, pdf: await renderPdf(about, blocks) };
    },
  }),
);
