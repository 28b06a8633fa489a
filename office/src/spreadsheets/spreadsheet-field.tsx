import { groupThousands } from '@rumbu/contract';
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
}

function UploadProgress({ upload: { progress, isSubmitting } }: SpreadsheetFieldProps): ReactNode {
  if (progress === null) return null;
  if (progress < 1)
    return <Progress label={`Uploading: ${Math.floor(progress * 100)}%`} value={progress} />;
  return <Progress label={isSubmitting ? 'Saving the rows…' : 'Checking every row…'} />;
}

export function SpreadsheetField({ upload }: SpreadsheetFieldProps): ReactNode {
  return (
    <>
      <FileField
        label="File"
        help={HELP}
        accept=".xlsx,.csv,.tsv,.txt"
        value={upload.file}
        onChange={upload.selectFile}
      />
      <UploadProgress upload={upload} />
      <ErrorBanner
        error={upload.error}
        onRetry={upload.preview ? upload.submitFile : upload.retryPreview}
      />
    </>
  );
}
