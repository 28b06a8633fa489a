import { DOCUMENT_KIND_LABELS, type DocumentKind } from '@rumbu/contract/api/documents';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LoadingView } from '@/components/common/query-view';
import { CameraCapture } from '@/components/documents/camera-capture';
import { DocumentFrame } from '@/components/documents/document-frame';
import { LocalPreview } from '@/components/documents/local-preview';
import {
  Button,
  Card,
  ErrorBanner,
  FieldFrame,
  IconDisc,
  Inline,
  Text,
  type ButtonProps,
  type IconName,
} from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useDocumentImport } from '@/hooks/use-document-import';
import type { LocalDocument } from '@/offline/uploads';
import { isPdfDocument } from '@/services/local-documents';
import { pickFile, pickPhoto } from '@/services/pickers';

const HINTS: Record<DocumentKind, { icon: IconName; text: string }> = {
  id: { icon: 'credit-card', text: 'Lay the ID card or slip flat, with all four corners showing.' },
  selfie: { icon: 'smile', text: 'Face the camera in good light, without dark glasses.' },
  birthCert: {
    icon: 'file-text',
    text: 'A photo of the whole certificate, or a PDF of up to 10 MB.',
  },
};

interface PhotoFieldProps extends Omit<FieldBinding<LocalDocument | null>, 'onChange'> {
  kind: DocumentKind;
  /** Names the form across restarts, so that a photo picked meanwhile returns to the right one. */
  recoveryKey: string;
  onChange: (document: LocalDocument) => unknown;
}

/** Captures or picks a document and keeps it on the phone. It deletes the file that it replaces. */
export function PhotoField({
  kind,
  recoveryKey,
  value,
  error,
  onChange,
}: PhotoFieldProps): ReactNode {
  const { files } = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const fieldKey = `${recoveryKey}.${kind}`;
  const documentImport = useDocumentImport(kind, fieldKey, async (document) => {
    setIsCameraOpen(false);
    await onChange(document);
    if (value) await files.deleteFile(value.fileName);
  });
  const galleryAction: ButtonProps = {
    label: 'Gallery',
    accessibleName: 'Choose from gallery',
    icon: 'image',
    onPress: () => documentImport.mutate(() => pickPhoto(fieldKey)),
  };

  function renderContent(): ReactNode {
    if (documentImport.isPending) {
      return (
        <DocumentFrame>
          <LoadingView />
        </DocumentFrame>
      );
    }
    if (isCameraOpen) {
      return (
        <CameraCapture
          initialFacing={kind === 'selfie' ? 'front' : 'back'}
          galleryAction={galleryAction}
          onCapture={(uri) => documentImport.mutate(() => ({ uri, isPdf: false }))}
          onClose={() => setIsCameraOpen(false)}
        />
      );
    }
    return (
      <>
        {value ? (
          <LocalPreview document={value} />
        ) : (
          <DocumentFrame isCompact>
            <IconDisc icon={HINTS[kind].icon} size={56} />
            <Text tone="muted" align="center">
              {HINTS[kind].text}
            </Text>
          </DocumentFrame>
        )}
        <Inline>
          <Button
            label={value && !isPdfDocument(value) ? 'Retake' : 'Take photo'}
            icon="camera"
            variant="outline"
            onPress={() => setIsCameraOpen(true)}
            style={styles.action}
          />
          {kind === 'birthCert' ? (
            <Button
              label="Choose file"
              icon="paperclip"
              variant="grey"
              onPress={() => documentImport.mutate(pickFile)}
              style={styles.action}
            />
          ) : (
            <Button {...galleryAction} variant="grey" style={styles.action} />
          )}
        </Inline>
      </>
    );
  }

  return (
    <FieldFrame label={DOCUMENT_KIND_LABELS[kind]} error={error}>
      <Card role="group" aria-label={DOCUMENT_KIND_LABELS[kind]}>
        <ErrorBanner error={documentImport.error} />
        {renderContent()}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
