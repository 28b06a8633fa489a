import * as z from 'zod';
import { bytesSchema, defineEndpoint } from '../endpoint';
import { idSchema, instantSchema } from '../schemas';

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
/** About 13 seconds on a 2G uplink of 20 kbit/s. */
export const MAX_CHUNK_BYTES = 32 * 1024;
/** The first chunk must hold the file's signature. */
const MIN_CHUNK_BYTES = 64;

/** The length of the chunk at `offset`. A file is split into an even number of equal chunks. */
export function getChunkLength(totalBytes: number, offset: number): number {
  const chunkCount = 2 * Math.ceil(totalBytes / (2 * MAX_CHUNK_BYTES));
  const fullLength = Math.max(MIN_CHUNK_BYTES, Math.ceil(totalBytes / chunkCount));
  return Math.min(fullLength, totalBytes - offset);
}

export const documentKindSchema = z.enum(['id', 'selfie', 'birthCert'], 'Choose a document kind.');
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  id: 'ID photo',
  selfie: 'Selfie',
  birthCert: 'Birth certificate',
};

export const mediaTypeSchema = z.enum(['image/jpeg', 'image/png', 'application/pdf']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export const documentSizeSchema = z
  .int('Give the size of the file in bytes.')
  .min(1, 'That file is empty. Choose another.')
  .max(MAX_DOCUMENT_BYTES, 'That file is larger than 10 MB. Choose a smaller one or take a photo.');

export const documentSchema = z.object({
  id: idSchema,
  kind: documentKindSchema,
  uploadState: z.enum(['started', 'uploaded']),
  bytesUploaded: z.number(),
  totalBytes: z.number(),
  scanStatus: z.enum(['pending', 'clean', 'rejected']),
  /** Null until the first chunk has arrived. */
  mediaType: mediaTypeSchema.nullable(),
  createdAt: instantSchema,
});
export type DocumentSummary = z.infer<typeof documentSchema>;

export const SCAN_STATUS_LABELS = {
  pending: { label: 'Scan pending', tone: 'info' },
  clean: { label: 'Scan clean', tone: 'success' },
  rejected: { label: 'Scan rejected', tone: 'danger' },
} as const;

const CHECKSUM_MESSAGE = 'Give the SHA-256 of the file in lower-case hexadecimal.';

export const newUploadSchema = z
  .object({
    id: idSchema,
    kind: documentKindSchema,
    totalBytes: documentSizeSchema,
    sha256: z.string(CHECKSUM_MESSAGE).regex(/^[0-9a-f]{64}$/, CHECKSUM_MESSAGE),
    childId: idSchema.optional(),
  })
  .refine(({ kind, childId }) => (kind === 'birthCert') === (childId !== undefined), {
    path: ['childId'],
    message: 'A birth certificate, and nothing else, belongs to a child.',
  });
export type NewUpload = z.infer<typeof newUploadSchema>;

const byteCountSchema = z.coerce.number<number>().int().min(0).max(MAX_DOCUMENT_BYTES);
export const documentParamsSchema = z.object({ documentId: idSchema });

export const documentsApi = {
  startUpload: defineEndpoint({
    method: 'POST',
    path: '/documents',
    summary: 'Start an upload under an id that the client chose, or learn how far it has got',
    access: ['member', 'agent'],
    body: newUploadSchema,
    response: documentSchema,
  }),
  uploadChunk: defineEndpoint({
    method: 'PUT',
    path: '/documents/:documentId/content',
    summary: 'Send the chunk that starts at bytesUploaded',
    access: ['member', 'agent'],
    bodyLimit: MAX_CHUNK_BYTES,
    params: documentParamsSchema,
    query: z.object({ offset: byteCountSchema, totalBytes: byteCountSchema }),
    body: bytesSchema,
    response: documentSchema,
  }),
  downloadDocument: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/content',
    summary: "Download one of the member's documents that has scanned clean",
    access: ['member'],
    params: documentParamsSchema,
    response: bytesSchema,
  }),
};
