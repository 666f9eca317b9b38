import { documents, maxFileBytes } from '@compliance/domain/documents/document';
import { documentChanges, documentInput, fileMessages } from '@compliance/domain/documents/inputs';
import { visible } from '@compliance/domain/records/access';
import { Problem } from '@compliance/domain/records/problem';
import { logEvent } from '../audit-log/log';
import type { Feature } from '../feature';
import { asUrlHolder, sendFile, signedUrl } from '../http/downloads';
import { rawRoute, route } from '../http/route';
import { withUpload } from '../http/uploads';
import { updateRecord } from '../records/commands';
import { load } from '../records/load';
import { registerRoutes } from '../records/routes';
import { acceptBytes, announceDocument, fileKeyOf, loadAnnounced, loadByStorageKey, typeOfContent } from './commands';

export const documentsFeature: Feature = {
  routes: [
    ...registerRoutes(documents, {
      create: { body: documentInput, command: announceDocument },
      update: { body: documentChanges, command: (ctx, id, changes) => updateRecord(ctx, documents, id, changes) },
    }),
    rawRoute({
      method: 'PUT',
      path: '/files/:storageKey',
      summary: 'Send the bytes of an announced document',
      roles: documents.permissions.create,
      takesBytes: true,
      answers: { one: documents },
      async handle(exchange) {
        const { asUser, params } = exchange;
        // No transaction stays open while the bytes arrive.
        await asUser((ctx) => loadAnnounced(ctx, params.storageKey));
        return withUpload(exchange, { maxBytes: maxFileBytes, message: fileMessages.tooLarge }, async (upload) => {
          const mimeType = await typeOfContent(upload.file);
          return asUser((ctx) => acceptBytes(ctx, params.storageKey, upload, mimeType));
        });
      },
    }),
    route({
      method: 'GET',
      path: '/documents/:id/url',
      summary: 'Get a signed address for a document, good for five minutes',
      roles: documents.permissions.read,
      async handle(ctx, { params, services }) {
        const document = await load(ctx, documents, params.id);
        if (!document.uploadedAt) throw new Problem(409, 'This file has not arrived yet.');
        return { url: signedUrl(services, ctx, `/files/${document.storageKey}`) };
      },
    }),
    rawRoute({
      method: 'GET',
      path: '/files/:storageKey',
      summary: 'Download a document from its signed address',
      roles: 'anyone',
      query: { signature: 'From GET /documents/{id}/url.' },
      async handle(exchange) {
        const document = await asUrlHolder(exchange, async (ctx) => {
          const found = await loadByStorageKey(ctx, exchange.params.storageKey, visible(documents, ctx.viewer));
          await logEvent(ctx, 'download', documents.name, found.id);
          return found;
        });
        const file = await exchange.services.files.open(fileKeyOf(document));
        if (!file) throw new Problem(410, 'This file is missing from storage. Tell whoever runs your server.');
        return sendFile(exchange.reply, { ...document, ...file }, 'inline');
      },
    }),
  ],
};
