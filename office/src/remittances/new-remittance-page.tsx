import { formatCount, formatMonth, shiftMonth, toMonth } from '@rumbu/contract';
import { remittancesApi } from '@rumbu/contract/staff/remittances';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { callApi } from '../api';
import { StaffSetupNotice } from '../employees/setup-notice';
import { Card, DownloadButton, Page, SelectField, Table, Toolbar, type Option } from '../kit';
import { useBusinessDate } from '../shell/session';
import { FileReportView } from '../spreadsheets/file-report-view';
import { SpreadsheetField } from '../spreadsheets/spreadsheet-field';
import { useSpreadsheetImport } from '../spreadsheets/use-spreadsheet-import';
import { CONTRIBUTION_COLUMNS, TotalFigures } from './contributions';
import { PreviewStatus } from './preview-status';

const MONTH_OPTION_COUNT = 26;

/** From next month back, for an employer who pays ahead or in arrears. */
function listMonthOptions(currentMonth: string): Option<string>[] {
  const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
    shiftMonth(currentMonth, 1 - index),
  );
  return months.map((value) => ({ value, label: formatMonth(value) }));
}

export function NewRemittancePage(): ReactNode {
  const currentMonth = toMonth(useBusinessDate());
  const navigate = useNavigate();
  const [month, setMonth] = useState(currentMonth);
  const upload = useSpreadsheetImport({
    previewKey: month,
    previewFile: (request) =>
      callApi(remittancesApi.previewRemittance, { ...request, query: { month } }),
    async submitFile(request) {
      const { id } = await callApi(remittancesApi.submitRemittance, {
        ...request,
        query: { month },
      });
      await navigate(`/remittances/${id}`, { replace: true });
    },
  });
  const { preview } = upload;
  return (
    <Page
      title="New remittance"
      description="Each line needs an amount, and a member number, pension number or email."
      back={{ to: '/remittances', label: 'Remittances' }}
      actions={
        <DownloadButton
          label="Template with your staff"
          fileName="remittance-template.csv"
          fetchFile={() => callApi(remittancesApi.downloadTemplate)}
        />
      }
    >
      <StaffSetupNotice />
      <Card>
        <Toolbar>
          <SelectField
            label="Month"
            options={listMonthOptions(currentMonth)}
            value={month}
            onChange={setMonth}
          />
        </Toolbar>
        <SpreadsheetField
          upload={upload}
          submittingLabel={`Saving ${formatCount(preview?.totals.rowCount ?? 0, 'contribution')}…`}
        />
      </Card>
      {preview && (
        <>
          <TotalFigures totals={preview.totals} />
          <PreviewStatus
            preview={preview}
            month={month}
            isSubmitting={upload.isSubmitting}
            onSubmit={upload.submitFile}
          />
          <FileReportView report={preview} problemAdvice="The totals leave these lines out." />
          {preview.totals.rowCount > 0 && (
            <Card
              title="Contributions"
              description={`Showing ${preview.firstRows.length} of ${formatCount(preview.totals.rowCount, 'line')}`}
            >
              <Table
                label="Contributions"
                columns={CONTRIBUTION_COLUMNS}
                rows={preview.firstRows}
                getRowKey={(row) => row.line}
              />
            </Card>
          )}
        </>
      )}
    </Page>
  );
}
