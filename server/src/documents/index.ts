import type { Feature } from '../feature';
import { deleteAbandonedUploads } from './cleanup';
import { registerDocumentRoutes } from './routes';
import { retryPendingScans, scanDocumentJob } from './scan';

export const documentsFeature: Feature = {
  routes: [registerDocumentRoutes],
  jobs: [scanDocumentJob],
  sweeps: { deleteAbandonedUploads, retryPendingScans },
};
