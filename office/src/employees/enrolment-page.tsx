import { formatCount, formatPhone } from '@rumbu/contract';
import { employeesApi, type EnrolmentPreview } from '@rumbu/contract/staff/employees';
import type { ReactNode } from 'react';
import { Send } from 'react-feather';
import { useNavigate } from 'react-router';
import { callApi } from '../api';
import {
  Banner,
  Button,
  ButtonLink,
  Card,
  DownloadButton,
  Figures,
  Page,
  Table,
  useToast,
  type Column,
} from '../kit';
import { FileReportView } from '../spreadsheets/file-report-view';
import { SpreadsheetField } from '../spreadsheets/spreadsheet-field';
import { useSpreadsheetImport } from '../spreadsheets/use-spreadsheet-import';

const COLUMNS: Column<EnrolmentPreview['firstRows'][number]>[] = [
  { header: 'Line', renderCell: (row) => row.line },
  { header: 'Name', renderCell: (row) => <strong>{row.fullName}</strong> },
  { header: 'Email', renderCell: (row) => row.email },
  { header: 'Phone', renderCell: (row) => row.phone && formatPhone(row.phone) },
];

export function EnrolmentPage(): ReactNode {
  const navigate = useNavigate();
  const showToast = useToast();
  const upload = useSpreadsheetImport({
    previewFile: (request) => callApi(employeesApi.previewEnrolment, request),
    async submitFile(request) {
      const { invitedCount } = await callApi(employeesApi.submitEnrolment, request);
      showToast(`${formatCount(invitedCount, 'new invitation')} on the way.`);
      await navigate('/employees');
    },
  });
  const { preview } = upload;
  return (
    <Page
      title="Upload staff list"
      description="It needs a name and an email for each person. Nobody is invited until you confirm."
      back={{ to: '/employees', label: 'Staff' }}
      actions={
        <DownloadButton
          label="Template"
          fileName="staff-list-template.csv"
          fetchFile={() => callApi(employeesApi.downloadTemplate)}
        />
      }
    >
      <Card>
        <SpreadsheetField
          upload={upload}
          submittingLabel={`Inviting ${formatCount(preview?.newCount ?? 0, 'person', 'people')}…`}
        />
      </Card>
      {preview && (
        <>
          <Figures
            items={[
              { label: 'To invite', value: preview.newCount },
              { label: 'Already listed', value: preview.alreadyListedCount },
              {
                label: 'To correct',
                value: preview.problems.length,
                tone: preview.problems.length > 0 ? 'danger' : undefined,
              },
            ]}
          />
          {preview.newCount === 0 && preview.problems.length === 0 && (
            <Banner
              title="Nobody new to invite"
              message="Everyone in this file is already on your list."
              action={
                <ButtonLink
                  to="/employees"
                  label="See your staff"
                  variant="text"
                  tone="info"
                  size="small"
                />
              }
            />
          )}
          <FileReportView
            report={preview}
            problemAdvice="These people are left out. Upload the corrected file at any time: nobody is invited twice."
          />
          {preview.newCount > 0 && (
            <Card
              title="People to invite"
              description={`Showing ${preview.firstRows.length} of ${formatCount(preview.newCount, 'line')}`}
              actions={
                <Button
                  label={`Invite ${formatCount(preview.newCount, 'person', 'people')}`}
                  icon={Send}
                  variant="gradient"
                  isBusy={upload.isSubmitting}
                  onClick={upload.submitFile}
                />
              }
            >
              <Table
                label="People to invite"
                columns={COLUMNS}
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
