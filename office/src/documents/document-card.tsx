import { formatDateTime } from '@rumbu/contract';
import {
  DOCUMENT_KIND_LABELS,
  SCAN_STATUS_LABELS,
  type DocumentSummary,
  type MediaType,
} from '@rumbu/contract/api/documents';
import { staffDocumentsApi } from '@rumbu/contract/staff/documents';
import { useQuery } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';
import { callApi, invalidateServerData } from '../api';
import { Button, Card, Inline, QueryView, StatusLabel } from '../kit';
import './document-card.css';

const UNAVAILABLE_MESSAGES = {
  pending: 'This file opens once the virus scan has finished.',
  rejected: 'This file failed the virus scan and was deleted.',
};

function FilePreview({ label, file }: { label: string; file: Blob }): ReactNode {
  const attachFile = useCallback(
    (element: HTMLElement | null) => {
      const url = URL.createObjectURL(file);
      element?.setAttribute(element instanceof HTMLAnchorElement ? 'href' : 'src', url);
      return () => URL.revokeObjectURL(url);
    },
    [file],
  );
  if (file.type === 'application/pdf')
    return <iframe ref={attachFile} className="document-preview" title={label} />;
  return (
    <a ref={attachFile} target="_blank" title="Open at full size">
      <img ref={attachFile} className="document-preview" alt={label} />
    </a>
  );
}

function DocumentPreview({
  document,
  type,
}: {
  document: DocumentSummary;
  type: MediaType;
}): ReactNode {
  const params = { documentId: document.id };
  // Each download is an audit event, so the query never refetches and lasts as long as the view.
  const query = useQuery({
    queryKey: [staffDocumentsApi.downloadDocument.path, params],
    async queryFn() {
      const content = await callApi(staffDocumentsApi.downloadDocument, { params });
      return new Blob([new Uint8Array(content)], { type });
    },
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {(file) => <FilePreview label={DOCUMENT_KIND_LABELS[document.kind]} file={file} />}
    </QueryView>
  );
}

export function DocumentCard({ document }: { document: DocumentSummary }): ReactNode {
  const { scanStatus, mediaType } = document;
  return (
    <Card
      title={DOCUMENT_KIND_LABELS[document.kind]}
      description={`Uploaded ${formatDateTime(document.createdAt)}`}
      actions={<StatusLabel {...SCAN_STATUS_LABELS[scanStatus]} />}
    >
      {scanStatus === 'clean' ? (
        mediaType && <DocumentPreview document={document} type={mediaType} />
      ) : (
        <p className="muted">{UNAVAILABLE_MESSAGES[scanStatus]}</p>
      )}
      {scanStatus === 'pending' && (
        <Inline>
          <Button label="Check again" size="small" onClick={invalidateServerData} />
        </Inline>
      )}
    </Card>
  );
}
