import type { Child } from '@rumbu/contract/api/children';
import { DOCUMENT_KIND_LABELS } from '@rumbu/contract/api/documents';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { DocumentRow } from '@/components/documents/document-row';
import { UploadProgress } from '@/components/documents/upload-progress';
import { PhotoField } from '@/components/kyc/photo-field';
import { Banner, Button, Card, ErrorBanner, Section, Text } from '@/components/ui';
import { useDevice } from '@/contexts/device';
import { useStoreValue } from '@/hooks/use-store-value';
import {
  createUnsentCertificateQuery,
  resumeCertificateUpload,
  startCertificateUpload,
  uploadAttemptsStore,
  type UploadAttempt,
} from '@/services/certificate-uploads';

function UnfinishedUpload({
  child,
  attempt,
}: {
  child: Child;
  attempt?: UploadAttempt;
}): ReactNode {
  const { files } = useDevice();
  const started = child.documents.find(({ uploadState }) => uploadState === 'started');
  const storedFraction = started ? started.bytesUploaded / started.totalBytes : 0;
  return (
    <Card>
      <UploadProgress
        label={DOCUMENT_KIND_LABELS.birthCert}
        fraction={attempt?.fraction ?? storedFraction}
      />
      {!attempt?.isRunning && (
        <>
          <Text variant="caption" tone="muted">
            The upload stopped. It will continue from where it got to.
          </Text>
          <Button
            label="Resume upload"
            icon="upload-cloud"
            onPress={() => void resumeCertificateUpload(files, child.id)}
          />
        </>
      )}
    </Card>
  );
}

/** The child's documents with their scan status, and the ways to resume or replace an upload. */
export function ChildDocuments({ child }: { child: Child }): ReactNode {
  const { files } = useDevice();
  const [isAdding, setIsAdding] = useState(false);
  const unsentCertificate = useQuery(createUnsentCertificateQuery(child.id));
  const attempt = useStoreValue(uploadAttemptsStore)[child.id];
  if (unsentCertificate.isPending) return null;

  const uploadedDocuments = child.documents.filter(({ uploadState }) => uploadState === 'uploaded');
  const isUnfinished = Boolean(unsentCertificate.data ?? attempt?.isRunning);
  const needsFile = child.status === 'certificateNeeded' && !isUnfinished;
  const canAdd = !needsFile && !attempt?.isRunning && child.status !== 'handedOver';
  const addAction = {
    label: isAdding ? 'Cancel' : 'Upload another',
    onPress: () => setIsAdding(!isAdding),
  };
  return (
    <Section title="Documents" action={canAdd ? addAction : undefined}>
      <ErrorBanner error={attempt?.error} />
      {isUnfinished && <UnfinishedUpload child={child} attempt={attempt} />}
      {!isUnfinished && uploadedDocuments[0]?.scanStatus === 'rejected' && (
        <Banner
          tone="warning"
          title="Upload the certificate again"
          message="The last file did not pass our virus scan. Choose another copy or take a photo."
        />
      )}
      {(needsFile || (canAdd && isAdding)) && (
        <PhotoField
          kind="birthCert"
          recoveryKey={child.id}
          value={null}
          onChange={async (certificate) => {
            await startCertificateUpload(files, child.id, certificate);
            setIsAdding(false);
          }}
        />
      )}
      {uploadedDocuments.length > 0 && (
        <Card variant="rows">
          {uploadedDocuments.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Card>
      )}
    </Section>
  );
}
