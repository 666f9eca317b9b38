import { auditExports, exportInput, packFileName } from '@compliance/domain/exports/export';
import { examiners, shownRunFields } from '@compliance/domain/exports/run';
import { everything } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import { logEvent } from '../audit-log/log';
import type { Feature } from '../feature';
import { asUrlHolder, sendFile, signedUrl } from '../http/downloads';
import { rawRoute, route } from '../http/route';
import { describeListParams, listPage } from '../records/list';
import { loadRun } from '../runs';
import { loadToDownload, presentExport, requestExport } from './commands';
import { exportJobs, getPackKey } from './jobs';
import { listCsvRoutes } from './list-csv';
import { recordPdfRoutes } from './record-pdf';

const listing = {
  name: auditExports.name,
  fields: pick(auditExports.fields, [
    ...shownRunFields,
    'from',
    'to',
    'modules',
    'fingerprint',
    'contentsFingerprint',
    'expiresAt',
  ]),
  defaultSort: '-requestedAt',
};

const downloadPath = (id: string) => `/downloads/exports/${id}`;

export const exportsFeature: Feature = {
  jobs: exportJobs,
  routes: [
    route({
      method: 'POST',
      path: '/exports',
      summary: 'Start an audit export',
      roles: examiners,
      body: exportInput,
      status: 201,
      answers: { one: listing },
      handle: async (ctx, { body }) => presentExport(ctx, await requestExport(ctx, body)),
    }),
    route({
      method: 'GET',
      path: '/exports',
      summary: 'List audit exports, newest first',
      roles: examiners,
      query: describeListParams(listing),
      answers: { page: listing },
      async handle(ctx, { query: { fields: _, ...params } }) {
        const page = await listPage(ctx, auditExports, params, everything, listing);
        return { ...page, items: page.items.map((made) => presentExport(ctx, made)) };
      },
    }),
    route({
      method: 'GET',
      path: '/exports/:id',
      summary: 'Read one audit export. Once it is ready, its maker also gets a signed url',
      roles: examiners,
      answers: { one: listing },
      async handle(ctx, { params, services }) {
        const shown = presentExport(ctx, await loadRun(ctx, auditExports, params.id));
        const offered = shown.status === 'ready' && shown.userId === ctx.viewer.id;
        return offered ? { ...shown, url: signedUrl(services, ctx, downloadPath(shown.id)) } : shown;
      },
    }),
    route({
      method: 'GET',
      path: '/exports/:id/url',
      summary: 'Get a signed address for your own export, or the reason why it cannot be downloaded',
      roles: examiners,
      async handle(ctx, { params, services }) {
        return { url: signedUrl(services, ctx, downloadPath((await loadToDownload(ctx, params.id)).id)) };
      },
    }),
    rawRoute({
      method: 'GET',
      path: '/downloads/exports/:id',
      summary: 'Download an audit export from its signed address',
      roles: 'anyone',
      query: { signature: 'From GET /exports/{id}.' },
      async handle(exchange) {
        const made = await asUrlHolder(exchange, async (ctx) => {
          const found = await loadToDownload(ctx, exchange.params.id);
          await logEvent(ctx, 'download', auditExports.name, found.id, { file: packFileName(found) });
          return found;
        });
        const file = await exchange.services.files.open(getPackKey(made));
        if (!file) throw new Problem(410, 'This export is no longer in storage. Create a new one.');
        return sendFile(
          exchange.reply,
          { ...file, fileName: packFileName(made), mimeType: 'application/zip' },
          'attachment',
        );
      },
    }),
    ...listCsvRoutes,
    ...recordPdfRoutes,
  ],
};
