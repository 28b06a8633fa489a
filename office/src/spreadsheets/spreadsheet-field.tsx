import { formatCount, groupThousands } from '@rumbu/contract';
import {
  MAX_SPREADSHEET_MEGABYTES,
  MAX_SPREADSHEET_ROWS,
} from '@rumbu/contract/staff/spreadsheets';
import type { ReactNode } from 'react';
import { ErrorBanner, FileField, Progress } from '../kit';
import type { SpreadsheetImport } from './use-spreadsheet-import';

const HELP = `Excel (.xlsx) or CSV, up to ${groupThousands(String(MAX_SPREADSHEET_ROWS))} rows and ${MAX_SPREADSHEET_MEGABYTES} MB.`;

interface SpreadsheetFieldProps {
  upload: SpreadsheetImport<unknown>;
  /** Says what submitting does, and to how many rows. */
  submittingLabel: string;
}

function UploadProgress({ upload, submittingLabel }: SpreadsheetFieldProps): ReactNode {
  const { progress, isSubmitting, lineCount } = upload;
  if (progress === null) return null;
  if (progress < 1)
    return <Progress label={`Uploading: ${Math.floor(progress * 100)}%`} value={progress} />;
  if (isSubmitting) return <Progress label={submittingLabel} caption="Keep this page open." />;
  const lines = lineCount === null ? 'every line of the workbook' : formatCount(lineCount, 'line');
  return <Progress label={`Checking ${lines}…`} caption="Nothing is saved until you confirm." />;
}

export function SpreadsheetField({ upload, submittingLabel }: SpreadsheetFieldProps): ReactNode {
  return (
    <>
      <FileField
        label="File"
        help={HELP}
        accept=".xlsx,.csv,.tsv,.txt"
        value={upload.file}
        onChange={upload.selectFile}
      />
      <UploadProgress upload={upload} submittingLabel={submittingLabel} />
      <ErrorBanner
        error={upload.error}
        onRetry={upload.preview ? upload.submitFile : upload.retryPreview}
      />
    </>
  );
}
