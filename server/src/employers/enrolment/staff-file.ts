import { emailInputSchema, fullNameInputSchema, phoneInputSchema } from '@rumbu/contract';
import type { EmployeeDetails } from '@rumbu/contract/staff/employees';
import type { FileReport } from '@rumbu/contract/staff/spreadsheets';
import { parseRecords, RowError, type RowReader } from '../spreadsheets/records';
import { readTable, type TableLayout } from '../spreadsheets/table';

export const STAFF_FILE_HEADERS = ['Full name', 'Email', 'Phone'];

const NAME_PART_COLUMNS = ['firstName', 'middleName', 'lastName'] as const;
const LAYOUT: TableLayout = {
  columns: ['fullName', ...NAME_PART_COLUMNS, 'email', 'phone'],
  requiredColumns: [['fullName', 'lastName'], ['email']],
  missingHeaderMessage:
    'We could not find the header row. It needs a "Full name" column and an "Email" column, as in the template.',
};

type StaffRecord = EmployeeDetails & { line: number };

function readFullName(row: RowReader): string {
  const fullName = row.getText('fullName');
  const [firstName, middleName, lastName = ''] = NAME_PART_COLUMNS.map((column) =>
    row.getText(column),
  );
  // Beside a "Surname" column, a "Name" column can hold only the given name.
  const name =
    fullName && fullName.toLowerCase().includes(lastName.toLowerCase())
      ? fullName
      : [firstName || fullName, middleName, lastName].join(' ');
  const result = fullNameInputSchema.safeParse(name);
  if (result.success) return result.data;
  throw new RowError(`The name is missing or cannot be used. ${result.error.issues[0]?.message}`);
}

export async function readStaffFile(
  bytes: Uint8Array,
): Promise<FileReport & { records: StaffRecord[] }> {
  const linesByEmail = new Map<string, number>();
  return parseRecords(await readTable(bytes, LAYOUT), (row) => {
    const email = row.parseCell('email', emailInputSchema);
    const fullName = readFullName(row);
    const phone = row.getText('phone') ? row.parseCell('phone', phoneInputSchema) : null;
    const firstLine = linesByEmail.get(email);
    if (firstLine) throw row.createCellError('email', `Line ${firstLine} has the same email.`);
    linesByEmail.set(email, row.line);
    return { line: row.line, fullName, email, phone };
  });
}
