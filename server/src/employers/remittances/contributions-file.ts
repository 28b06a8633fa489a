import { contributionAmountSchema, quoteContribution, sumAmounts } from '@rumbu/contract';
import type { ContributionRow, RemittanceTotals } from '@rumbu/contract/staff/remittances';
import type { FileReport } from '@rumbu/contract/staff/spreadsheets';
import { createHash } from 'node:crypto';
import { parseRecords, RowError, type RowReader } from '../spreadsheets/records';
import { readTable, type TableLayout } from '../spreadsheets/table';
import type { LinkedMember } from './linked-members';
import { IDENTIFIER_COLUMNS, indexMembers, matchMember } from './matching';

const LAYOUT: TableLayout = {
  columns: ['fullName', ...IDENTIFIER_COLUMNS, 'amount'],
  requiredColumns: [IDENTIFIER_COLUMNS, ['amount']],
  missingHeaderMessage:
    'We could not find the header row. It needs an "Amount" column, and a "Member number", "Pension number" or "Email" column, as in the template.',
};

type Contribution = ContributionRow & { accountId: string };

export interface ContributionsFile extends FileReport {
  records: Contribution[];
  totals: RemittanceTotals;
  contentHash: Buffer;
}

function readAmount(row: RowReader): string {
  const text = row.getText('amount');
  if (/^\D*\d{1,3}\.\d{3}$/.test(text)) {
    throw row.createCellError(
      'amount',
      'The dot could mark thousands or kobo. Write the amount like 12500.00.',
    );
  }
  if (/^[\d,]+\.\d{3,}$/.test(text)) {
    throw row.createCellError('amount', 'Round the amount to two decimal places.');
  }
  return row.parseCell('amount', contributionAmountSchema);
}

function calculateTotals(records: Contribution[]): RemittanceTotals {
  const amount = sumAmounts(records.map((record) => record.amount));
  const fee = sumAmounts(records.map((record) => record.fee));
  return { rowCount: records.length, amount, fee, total: sumAmounts([amount, fee]) };
}

function hashContent(records: Contribution[]): Buffer {
  const entries = records.map(({ accountId, amount }) => `${accountId} ${amount}`);
  return createHash('sha256').update(entries.sort().join('\n')).digest();
}

export async function readContributionsFile(
  bytes: Uint8Array,
  members: LinkedMember[],
): Promise<ContributionsFile> {
  const table = await readTable(bytes, LAYOUT);
  const memberIndex = indexMembers(members);
  const linesByAccountId = new Map<string, number>();
  const parsed = await parseRecords(table, (row): Contribution => {
    const { amount, fee } = quoteContribution(readAmount(row));
    const { accountId, fullName, memberNumber } = matchMember(memberIndex, row);
    if (!accountId) {
      throw new RowError(
        `${fullName} has no open pension account. It opens when they submit KYC in the app.`,
      );
    }
    const firstLine = linesByAccountId.get(accountId);
    if (firstLine) {
      throw new RowError(`${fullName} is also on line ${firstLine}. Give each person one line.`);
    }
    linesByAccountId.set(accountId, row.line);
    return { line: row.line, accountId, fullName, memberNumber, amount, fee };
  });
  return {
    ...parsed,
    totals: calculateTotals(parsed.records),
    contentHash: hashContent(parsed.records),
  };
}
