import { ApiError } from '@rumbu/contract';
import { documentsApi } from '@rumbu/contract/api/documents';

/** An API client that holds the bytes of each document in memory. */
export function createUploadServer() {
  const uploads = new Map();

  function describeDocument(documentId) {
    const { totalBytes, content, scanStatus } = uploads.get(documentId);
    const uploadState = content.length === totalBytes ? 'uploaded' : 'started';
    return { id: documentId, totalBytes, bytesUploaded: content.length, uploadState, scanStatus };
  }

  function startUpload({ id, totalBytes }) {
    if (!uploads.has(id))
      uploads.set(id, { totalBytes, content: Buffer.alloc(0), scanStatus: 'pending' });
    return describeDocument(id);
  }

  function receiveChunk({ params: { documentId }, query: { offset }, body }) {
    if (offset === server.lostRequestOffset) throw new ApiError('network');
    const upload = uploads.get(documentId);
    server.receivedOffsets.push(offset);
    if (offset === upload.content.length) upload.content = Buffer.concat([upload.content, body]);
    if (offset === server.lostReplyOffset) throw new ApiError('timeout');
    return describeDocument(documentId);
  }

  const server = {
    uploads,
    receivedOffsets: [],
    /** The chunk at this offset never arrives. */
    lostRequestOffset: null,
    /** The chunk at this offset is stored, and its reply is lost. */
    lostReplyOffset: null,
    callApi: async (endpoint, request) =>
      endpoint === documentsApi.startUpload ? startUpload(request.body) : receiveChunk(request),
    finishScan(documentId, scanStatus: 'clean' | 'rejected') {
      uploads.get(documentId).scanStatus = scanStatus;
    },
  };
  return server;
}
