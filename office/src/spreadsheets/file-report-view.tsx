import { formatCount } from '@rumbu/contract';
import type { FileReport, LineNote } from '@rumbu/contract/staff/spreadsheets';
import { useState, type ReactNode } from 'react';
import { Button, Card, Table } from '../kit';

const PAGE_SIZE = 100;

interface LineNotesProps {
  title: string;
  description: string;
  messageHeader: string;
  notes: LineNote[];
}

function LineNotes({ title, description, messageHeader, notes }: LineNotesProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (notes.length === 0) return null;
  return (
    <Card title={title} description={description}>
      <Table
        label={title}
        columns={[
          { header: 'Line', renderCell: (note) => <strong>{note.line}</strong> },
          { header: messageHeader, renderCell: (note) => note.message },
        ]}
        rows={notes.slice(0, visibleCount)}
        getRowKey={(note) => note.line}
        footer={
          notes.length > visibleCount && (
            <Button
              label="Show more"
              variant="text"
              size="small"
              onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )
        }
      />
    </Card>
  );
}

interface FileReportViewProps {
  report: FileReport;
  /** Says what happens to the invalid rows. */
  problemAdvice: string;
}

export function FileReportView({ report, problemAdvice }: FileReportViewProps): ReactNode {
  const { problems, skippedLines } = report;
  return (
    <>
      <LineNotes
        title={`${formatCount(problems.length, 'line')} to correct`}
        description={problemAdvice}
        messageHeader="Cause"
        notes={problems}
      />
      <LineNotes
        title={`${formatCount(skippedLines.length, 'line')} skipped`}
        description="Totals and notes are not counted as people."
        messageHeader="Text"
        notes={skippedLines}
      />
    </>
  );
}
