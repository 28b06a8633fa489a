import type { DocumentKind } from '@rumbu/contract/api/documents';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '@/contexts/device';
import type { LocalDocument } from '@/offline/uploads';
import { importDocument, type SourceFile } from '@/services/local-documents';
import { recoverPickedPhoto } from '@/services/pickers';

type SourceLoader = () => SourceFile | Promise<SourceFile | null>;

/** Imports the file that a `SourceLoader` gives, and one picked for `fieldKey` before a restart. */
export function useDocumentImport(
  kind: DocumentKind,
  fieldKey: string,
  onImport: (document: LocalDocument) => unknown,
): UseMutationResult<LocalDocument | null, Error, SourceLoader> {
  const { files } = useDevice();
  const mutation = useMutation({
    async mutationFn(loadSource: SourceLoader) {
      const source = await loadSource();
      return source && importDocument(files, kind, source);
    },
    onSuccess: (document) => document && onImport(document),
  });
  const { mutate } = mutation;
  useEffect(() => {
    void recoverPickedPhoto(fieldKey).then((source) => source && mutate(() => source));
  }, [fieldKey, mutate]);
  return mutation;
}
