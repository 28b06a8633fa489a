import { getErrorMessage } from '@rumbu/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Download } from 'react-feather';
import { Button, type ButtonAppearance } from './button';
import { useToast } from './toast';

interface DownloadButtonProps extends ButtonAppearance {
  fileName: string;
  /** Calls an endpoint whose response is `bytesSchema`. */
  fetchFile: () => Promise<Uint8Array>;
}

function saveCsvFile(bytes: Uint8Array, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function DownloadButton({ fileName, fetchFile, ...button }: DownloadButtonProps): ReactNode {
  const showToast = useToast();
  const download = useMutation({
    mutationFn: fetchFile,
    onSuccess: (bytes) => saveCsvFile(bytes, fileName),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });
  return (
    <Button
      variant="outline"
      icon={Download}
      {...button}
      isBusy={download.isPending}
      onClick={download.mutate}
    />
  );
}
