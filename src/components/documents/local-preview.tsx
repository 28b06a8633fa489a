import { DOCUMENT_KIND_LABELS } from '@rumbu/contract/api/documents';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { IconDisc, Text } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import type { LocalDocument } from '@/offline/uploads';
import { isPdfDocument } from '@/services/local-documents';
import { formatFileSize } from '@/utils/file-size';
import { DocumentFrame } from './document-frame';

export function LocalPreview({ document }: { document: LocalDocument }): ReactNode {
  const { files } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ['fileUri', document.fileName],
    queryFn: () => files.getFileUri(document.fileName),
    staleTime: 'static',
  });
  if (isPdfDocument(document)) {
    return (
      <DocumentFrame isCompact>
        <IconDisc icon="file-text" tone="success" size={56} />
        <Text variant="strong">PDF, {formatFileSize(document.totalBytes)}</Text>
      </DocumentFrame>
    );
  }
  return (
    <DocumentFrame>
      {uri !== undefined && (
        <Image
          accessible
          aria-label={DOCUMENT_KIND_LABELS[document.kind]}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </DocumentFrame>
  );
}
