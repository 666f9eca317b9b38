import { setTimeout } from 'node:timers/promises';
import {
  type ImportState,
  importLimits,
  limitMessages,
  type RowView,
  rowViews,
} from '@compliance/domain/imports/import';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import { settingsInput } from '@compliance/domain/imports/settings';
import * as field from '@compliance/domain/records/fields';
import { check, input } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import { choiceSchema, integerSchema } from '@compliance/domain/records/schemas';
import { managers } from '@compliance/domain/users/roles';
import type { Feature } from '../feature';
import { type Exchange, type QueryParams, rawRoute, route } from '../http/route';
import { withUpload } from '../http/uploads';
import type { PageRequest } from './batches';
import { commitJobs, getImportState, startCommit } from './commit';
import { startParser } from './parser-pool';
import { createImport, updateImport } from './previews';
import { defaultPageSize, getRowPage, presentImport } from './responses';
import { loadImport, removeExpiredImports } from './storage';

const maxPageSize = 500;
const commitWaitMs = 20_000;
const pollIntervalMs = 50;

const uploadQuery = input({ register: field.text('register'), fileName: field.text('fileName', { max: 255 }) });

const parsePageRequest = ({ view = 'records', cursor, limit }: QueryParams): PageRequest => ({
  view: check(choiceSchema('view', Object.keys(rowViews)), view) as RowView,
  offset: check(integerSchema('cursor', 0, importLimits.maxRowCount), Number(cursor ?? 0)),
  limit: check(integerSchema('limit', 1, maxPageSize), Number(limit ?? defaultPageSize)),
});

/** Any server may run the job, so its state is polled from the database. */
async function waitForCommit(asUser: Exchange['asUser'], id: string, timeoutMs: number): Promise<ImportState> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const state = await asUser(async (ctx) => getImportState(ctx, await loadImport(ctx, id)));
    if (state.status !== 'saving' || performance.now() >= deadline) return state;
    await setTimeout(pollIntervalMs);
  }
}

export const importsFeature: Feature = {
  jobs: [...commitJobs, removeExpiredImports],
  routes: [
    rawRoute({
      method: 'POST',
      path: '/imports',
      summary: 'Send the bytes of a CSV or XLSX file, and preview its rows as records. Saves no record',
      roles: managers,
      status: 201,
      takesBytes: true,
      query: {
        register: 'The register to import into, named as its route.',
        fileName: 'Recorded in the log entry of each record.',
      },
      async handle(exchange) {
        const { asUser, query, services } = exchange;
        // Authorises and validates before the body is read.
        const { register, fileName } = await asUser(async () =>
          check(uploadQuery, { register: query.register, fileName: query.fileName }),
        );
        const { name } = getImportableRegister(register);
        // The process starts while the body is received.
        void startParser(services, fileName);
        const limit = { maxBytes: importLimits.maxFileBytes, message: limitMessages.fileSize };
        const created = await withUpload(exchange, limit, ({ file }) => createImport(exchange, name, fileName, file));
        return asUser((ctx) => presentImport(ctx, services.files, created));
      },
    }),
    route({
      method: 'GET',
      path: '/imports/:id',
      summary: 'Read an import: its preview, or the progress of its commit',
      roles: managers,
      handle: async (ctx, { params, services }) => presentImport(ctx, services.files, await loadImport(ctx, params.id)),
    }),
    route({
      method: 'GET',
      path: '/imports/:id/rows',
      summary: "Read a page of an import's rows",
      roles: managers,
      query: {
        view: `One of: ${Object.keys(rowViews).join(', ')}.`,
        limit: `The page size, at most ${maxPageSize}.`,
        cursor: 'The nextCursor of the previous page.',
      },
      handle: async (ctx, { params, query, services }) =>
        getRowPage(services.files, await loadImport(ctx, params.id), parsePageRequest(query)),
    }),
    rawRoute({
      method: 'PATCH',
      path: '/imports/:id',
      summary:
        'Change the sheet or a match, or correct or leave out rows. Each setting that is sent replaces its previous value',
      roles: managers,
      body: settingsInput,
      async handle(exchange) {
        const { asUser, readBody, params, services } = exchange;
        const changes = await asUser(async () => readBody());
        const updated = await updateImport(exchange, params.id, changes);
        return asUser((ctx) => presentImport(ctx, services.files, updated));
      },
    }),
    rawRoute({
      method: 'POST',
      path: '/imports/:id/commit',
      summary: 'Save every row of an import, or none. Answers 202 if it is still running after 20 s',
      roles: managers,
      query: { wait: 'false answers at once.' },
      async handle({ asUser, params, query, reply }) {
        await asUser((ctx) => startCommit(ctx, params.id));
        const state = await waitForCommit(asUser, params.id, query.wait === 'false' ? 0 : commitWaitMs);
        if (state.failure) throw new Problem(409, state.failure);
        if (state.status === 'saving') reply.code(202);
        return state;
      },
    }),
  ],
};
