import { getBoardReportFileName } from '@compliance/domain/board-report/file-name';
import { parseDateRange } from '@compliance/domain/trends/date-range';
import { overseers } from '@compliance/domain/users/roles';
import { logEvent } from '../audit-log/log';
import { offerPdf } from '../exports/pdf-offers';
import type { Feature } from '../feature';
import { dateRangeParams } from '../trends/routes';
import { renderBoardReport } from './document';
import { loadBoardReport } from './report';

export const boardReportFeature: Feature = {
  routes: offerPdf({
    path: '/board-report',
    summary: 'Download the board report for a date range, as a PDF',
    roles: overseers,
    query: dateRangeParams,
    check: (ctx, { query }) => parseDateRange(query, ctx.today),
    async renderFile({ asUser, query, services }) {
      const { ctx, range } = await asUser(async (ctx) => {
        const range = parseDateRange(query, ctx.today);
        await logEvent(ctx, 'export', 'exports', ctx.tx.orgId, { format: 'Board report', ...range });
        return { ctx, range };
      });
      // One database snapshot, so that the report's figures agree with each other.
      const report = await services.store.snapshot(ctx.tx.orgId, (tx) => loadBoardReport({ ...ctx, tx }, range));
      const pdf = await renderBoardReport(report, ctx);
      return { fileName: getBoardReportFileName(range), pdf };
    },
  }),
};
