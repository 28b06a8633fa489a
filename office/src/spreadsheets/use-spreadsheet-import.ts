import { UserFacingError } from '@rumbu/contract';
import type { CallOptions } from '@rumbu/contract/client';
import {
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_MEGABYTES,
} from '@rumbu/contract/staff/spreadsheets';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateServerData } from '../api';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

type UploadRequest = CallOptions & { body: Uint8Array };

interface ImportSteps<Preview> {
  /** What the preview depends on besides the file. A new value checks the file again. */
  previewKey?: string;
  previewFile: (request: UploadRequest) => Promise<Preview>;
  submitFile: (request: UploadRequest) => Promise<unknown>;
}

export interface SpreadsheetImport<Preview> {
  file: File | null;
  preview: Preview | undefined;
  error: unknown;
  /** The uploaded fraction, or null when no request is running. */
  progress: number | null;
  /** The non-empty lines of a text file, or null for a workbook, which only the server parses. */
  lineCount: number | null;
  isSubmitting: boolean;
  selectFile: (file: File | null) => void;
  submitFile: () => void;
  retryPreview: () => unknown;
}

async function readFile(file: File): Promise<Uint8Array> {
  if (file.size > MAX_SPREADSHEET_BYTES) {
    throw new UserFacingError(
      `This file is larger than ${MAX_SPREADSHEET_MEGABYTES} MB. Split it into smaller files.`,
    );
  }
  if (file.size === 0) throw new UserFacingError('This file is empty.');
  return new Uint8Array(await file.arrayBuffer());
}

function countLines(fileName: string, bytes: Uint8Array): number | null {
  if (fileName.toLowerCase().endsWith('.xlsx')) return null;
  const lines = new TextDecoder().decode(bytes).split(/[\r\n]/);
  return lines.filter((line) => line !== '').length;
}

/** Previews a file as soon as it is selected, then submits exactly the bytes that were previewed. */
export function useSpreadsheetImport<Preview>(
  steps: ImportSteps<Preview>,
): SpreadsheetImport<Preview> {
  const [selection, setSelection] = useState<{ file: File; selectedAt: number } | null>(null);
  const [progress, setProgress] = useState(0);
  const [lineCount, setLineCount] = useState<number | null>(null);

  function createRequest(body: Uint8Array): UploadRequest {
    setProgress(0);
    return {
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => setProgress(event.progress ?? 0),
    };
  }

  async function checkFile(file: File): Promise<{ bytes: Uint8Array; preview: Preview }> {
    setProgress(0);
    const bytes = await readFile(file);
    setLineCount(countLines(file.name, bytes));
    return { bytes, preview: await steps.previewFile(createRequest(bytes)) };
  }

  const check = useQuery({
    queryKey: ['spreadsheetPreview', selection?.selectedAt, steps.previewKey],
    queryFn: selection ? () => checkFile(selection.file) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
  const submission = useMutation({
    mutationFn: (bytes: Uint8Array) => steps.submitFile(createRequest(bytes)),
    onSuccess: invalidateServerData,
  });

  return {
    file: selection?.file ?? null,
    preview: check.data?.preview,
    error: check.error ?? submission.error,
    progress: check.isFetching || submission.isPending ? progress : null,
    lineCount,
    isSubmitting: submission.isPending,
    retryPreview: check.refetch,
    selectFile(file) {
      if (!file) return;
      submission.reset();
      setSelection({ file, selectedAt: Date.now() });
    },
    submitFile() {
      if (check.data) submission.mutate(check.data.bytes);
    },
  };
}
