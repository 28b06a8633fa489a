import { formatDate } from '@rumbu/contract';
import {
  DOCUMENT_KIND_LABELS,
  FILE_EXTENSIONS,
  SCAN_STATUS_LABELS,
  type DocumentSummary,
  type MediaType,
} from '@rumbu/contract/api/documents';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button, Dialog, ErrorBanner, Row, Spinner } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { downloadDocument } from '@/services/documents';
import { formatFileSize } from '@/utils/file-size';
import { DocumentFrame } from './document-frame';

/** An uploaded document. Once it is clean, a photo opens here and a PDF in the phone's own viewer. */
export function DocumentRow({ document }: { document: DocumentSummary }): ReactNode {
  const { sharing } = useDevice();
  const { mediaType, scanStatus } = document;
  const title = DOCUMENT_KIND_LABELS[document.kind];
  const download = useMutation({
    gcTime: 0,
    async mutationFn(type: MediaType) {
      const content = await downloadDocument(document.id);
      if (type !== 'application/pdf')
        return { imageUri: `data:${type};base64,${fromByteArray(content)}` };
      await sharing.shareFile(content, `${title}.${FILE_EXTENSIONS[type]}`, type);
      return null;
    },
  });
  const canOpen = scanStatus === 'clean' && mediaType !== null && !download.isPending;
  const openDocument = canOpen ? () => download.mutate(mediaType) : undefined;
  return (
    <>
      <Row
        icon={mediaType === 'application/pdf' ? 'file-text' : 'image'}
        title={title}
        subtitle={`${formatFileSize(document.totalBytes)} · ${formatDate(document.createdAt)}`}
        trailing={download.isPending ? <Spinner label="Opening" size={20} /> : undefined}
        status={SCAN_STATUS_LABELS[scanStatus]}
        onPress={openDocument}
      />
      <ErrorBanner error={download.error} onRetry={openDocument} />
      {download.data && (
        <Dialog title={title} onClose={download.reset}>
          <DocumentFrame>
            <Image
              accessible
              aria-label={title}
              source={{ uri: download.data.imageUri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </DocumentFrame>
          <Button label="Close" variant="grey" onPress={download.reset} />
        </Dialog>
      )}
    </>
  );
}
