import { addCalendarDays, formatDate, type Page, type PageQuery } from '@rumbu/contract';
import type { DailyReport, ReportContent, ReportSummary } from '@rumbu/contract/staff/finance';
import type { JSONColumnType } from 'kysely';
import { getStartOfBusinessDate, getToday } from '../clock';
import type { Database } from '../database/connection';
import { mapPage, toPage } from '../database/pagination';
import type { Dependencies } from '../dependencies';
import { NotFoundError, RefusalError } from '../errors';
import { queueMail } from '../mail/queue';
import { reconcileLedger } from './reconciliation';

declare module '../database/tables' {
  interface Tables {
    dailyReports: {
      reportDate: string;
      isBalanced: boolean;
      content: JSONColumnType<ReportContent>;
      checkedAt: Date;
    };
  }
}

export async function runDailyReport(
  dependencies: Dependencies,
  reportDate: string,
): Promise<DailyReport> {
  const { db, clock, settings } = dependencies;
  if (reportDate > getToday(dependencies)) {
    throw new RefusalError('future_report', 'Choose today or an earlier date.', {
      field: 'reportDate',
    });
  }
  const checkedAt = clock.now();
  const content = await reconcileLedger(db, {
    start: getStartOfBusinessDate(reportDate, settings.policy.timeZone),
    end: getStartOfBusinessDate(addCalendarDays(reportDate, 1), settings.policy.timeZone),
  });
  const isBalanced = Object.values(content.checks).every(Boolean);
  const row = { reportDate, isBalanced, checkedAt, content: JSON.stringify(content) };
  await db
    .insertInto('dailyReports')
    .values(row)
    .onConflict((conflict) => conflict.column('reportDate').doUpdateSet(row))
    .execute();
  return { reportDate, isBalanced, content, checkedAt: checkedAt.toISOString() };
}

/** Reports on yesterday once it has ended, and emails the administrators if the ledger disagrees. */
export async function runDueDailyReport(dependencies: Dependencies): Promise<void> {
  const { db, settings } = dependencies;
  const today = getToday(dependencies);
  const reportDate = addCalendarDays(today, -1);
  const finalReport = await db
    .selectFrom('dailyReports')
    .select('reportDate')
    .where('reportDate', '=', reportDate)
    .where('checkedAt', '>=', getStartOfBusinessDate(today, settings.policy.timeZone))
    .executeTakeFirst();
  if (finalReport) return;
  const { isBalanced } = await runDailyReport(dependencies, reportDate);
  if (isBalanced) return;

  const administrators = await db
    .selectFrom('users')
    .select('email')
    .where('role', '=', 'administrator')
    .where('status', '=', 'active')
    .execute();
  for (const { email } of administrators) {
    await queueMail(dependencies, {
      to: email,
      subject: `The daily report for ${formatDate(reportDate)} does not agree`,
      text: `Open the report: ${settings.PUBLIC_URL}/office/daily-reports/${reportDate}`,
    });
  }
}

export async function getDailyReport(db: Database, reportDate: string): Promise<DailyReport> {
  const report = await db
    .selectFrom('dailyReports')
    .selectAll()
    .where('reportDate', '=', reportDate)
    .executeTakeFirstOrThrow(() => new NotFoundError('report'));
  return { ...report, checkedAt: report.checkedAt.toISOString() };
}

/** The cursor is the date of the last report on the previous page. */
export async function listDailyReports(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportSummary>> {
  const rows = await db
    .selectFrom('dailyReports')
    .select(['reportDate', 'isBalanced', 'checkedAt'])
    .where('reportDate', '<', cursor ?? 'infinity')
    .orderBy('reportDate', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => row.reportDate);
  return mapPage(page, (row) => ({ ...row, checkedAt: row.checkedAt.toISOString() }));
}
