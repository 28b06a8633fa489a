import { documentsApi, FILE_EXTENSIONS } from '@rumbu/contract/api/documents';
import { staffDocumentsApi } from '@rumbu/contract/staff/documents';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { downloadDocument } from './download';
import { receiveChunk } from './receive-chunk';
import { startUpload } from './start-upload';
import { toDocumentSummary } from './storage';

export function registerDocumentRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, documentsApi.startUpload, async ({ actor, body }) =>
    toDocumentSummary(
      await runInTransaction(dependencies, (scope) => startUpload(scope, actor, body)),
    ),
  );

  registerRoute(app, documentsApi.uploadChunk, async ({ actor, params, query, body }) => {
    const chunk = { ...params, ...query, uploaderUserId: actor.userId, content: body };
    return toDocumentSummary(await receiveChunk(dependencies, chunk));
  });

  for (const endpoint of [documentsApi.downloadDocument, staffDocumentsApi.downloadDocument]) {
    registerRoute(app, endpoint, async ({ actor, params, reply }) => {
      const { content, mediaType } = await downloadDocument(dependencies, actor, params.documentId);
      const fileName = `document.${FILE_EXTENSIONS[mediaType]}`;
      reply.type(mediaType).header('content-disposition', `attachment; filename="${fileName}"`);
      return content;
    });
  }
}
