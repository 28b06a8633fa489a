import { documentParamsSchema } from '../api/documents';
import { bytesSchema, defineEndpoint } from '../endpoint';

export const staffDocumentsApi = {
  downloadDocument: defineEndpoint({
    method: 'GET',
    path: '/staff/documents/:documentId/content',
    summary: 'Download a clean document for review. Each call is audited',
    access: ['administrator', 'employer'],
    params: documentParamsSchema,
    response: bytesSchema,
  }),
};
