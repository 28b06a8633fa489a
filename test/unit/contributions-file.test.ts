import { expect, test } from 'vitest';
import { readContributionsFile } from '../../server/src/employers/remittances/contributions-file';
import { buildWorkbook, toRowsXml } from '../support/workbook';

const MEMBERS = [
  {
    accountId: 'ada',
    fullName: 'Ada Okafor',
    email: 'ada@example.com',
    listedEmail: 'ada@example.com',
    memberNumber: 'RM10000001',
    pensionNumber: 'PEN100200300400',
  },
  {
    accountId: 'musa',
    fullName: 'Musa Bello',
    email: 'corrected@example.com',
    listedEmail: 'musa@example.com',
    memberNumber: 'RM10000002',
    pensionNumber: null,
  },
];
const CLEAN_RESULT = {
  problems: [],
  records: [
    { accountId: 'ada', amount: '12500.00', fee: '187.50' },
    { accountId: 'musa', amount: '1000.10', fee: '15.00' },
  ],
  totals: { rowCount: 2, amount: '13500.10', fee: '202.50', total: '13702.60' },
};
const CLEAN_CSV = 'Member number,Amount\nRM10000001,12500.00\nRM10000002,1000.10\n';
const CLEAN_SHEET = toRowsXml([
  ['March payroll'],
  [],
  ['Member number', 'Amount'],
  [10000001, 12500],
  ['RM10000002', 1000.1],
]);

const readFile = (content) => readContributionsFile(Buffer.from(content), MEMBERS);

test.each(
  Object.entries({
    'no irregularity': CLEAN_CSV,
    'a byte order mark and CRLF': `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`,
    'semicolons and decimal commas':
      'Member number;Amount\nRM10000001;12 500,00\nRM10000002;1000,10',
    tabs: CLEAN_CSV.replaceAll(',', '\t'),
    'title rows': `Acme, Ltd\nMarch, 2025\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
    'empty rows': CLEAN_CSV.replaceAll('\n', '\n\n,\n'),
    'a currency row': CLEAN_CSV.replace('Amount', 'Amount\n,(₦)'),
    'a totals row': `${CLEAN_CSV}Grand Total,13500.10`,
    'an unlabelled total and a note': `${CLEAN_CSV},13500.10\nPrepared by Grace`,
    'a repeated header': CLEAN_CSV.replace('RM10000002', 'Member number,Amount\nRM10000002'),
    'trailing delimiters': 'Member number,Amount\nRM10000001,12500,\nRM10000002,1000.1,',
    'other header case and order': 'AMOUNT (₦),member_no\n12500,rm 10000001\n1000.1,10000002',
    'naira signs': 'Email,Amount\n Ada@Example.COM ,"₦12,500.00"\nmusa@example.com,"NGN 1,000.10"',
    'a different identifier on each row':
      'RSA PIN,Email,Amount\npen 100200300400,,12500\n,corrected@example.com,1000.10',
    'a pension number that is not on record':
      'PEN,Email,Amount\n,ada@example.com,12500\nPEN999999999999,musa@example.com,1000.10',
    'the xlsx format': buildWorkbook({ Payroll: CLEAN_SHEET }),
    'a cover sheet': buildWorkbook({ Cover: toRowsXml([['Acme']]), Payroll: CLEAN_SHEET }),
  }),
)('a file with %s gives the clean result', async (_name, content) => {
  expect(await readFile(content)).toMatchObject(CLEAN_RESULT);
});

test.each([
  ['RM10000001,,,12.500', 'Cell D3 holds "12.500". The dot could mark thousands or kobo.'],
  ['RM10000001,,,8333.333333', 'Cell D3 holds "8333.333333". Round the amount'],
  ['RM10000001,,,', 'Cell D3 is empty.'],
  ['RM10000001,,,$5000', 'Enter an amount in naira'],
  ['RM10000001,,,-5000', 'Cell D3 holds "-5000". Enter an amount'],
  ['RM10000001,,,499.99', 'The smallest contribution is ₦500.00.'],
  ['RM10000001,,,600,000', 'This line has more cells than the header.'],
  [',,Ada Okafor,5000', 'Give a member number, a pension number or an email.'],
  ['RM10000003,,,5000', 'Cell A3 holds "RM10000003". Nobody who is linked to you matches it.'],
  ['RM10000002,ada@example.com,,5000', 'The rest of the line is for Musa Bello (RM10000002).'],
  ['RM10000002,,Ada Okafor,5000', 'Cell C3 holds "Ada Okafor". The rest of the line is for Musa'],
])('the row %s is reported with its line and cause', async (row, expectedMessage) => {
  expect(await readFile(`Member number,Email,Name,Amount\n\n${row}`)).toMatchObject({
    records: [],
    problems: [{ line: 3, message: expect.stringContaining(expectedMessage) }],
  });
});

test('a second line for one member is reported', async () => {
  const { problems } = await readFile(`${CLEAN_CSV}RM10000001,700`);
  expect(problems).toEqual([
    { line: 4, message: 'Ada Okafor is also on line 2. Give each person one line.' },
  ]);
});

test('a lone amount that is not the total is reported', async () => {
  expect((await readFile(`${CLEAN_CSV},7000`)).problems).toMatchObject([{ line: 4 }]);
});

test('skipped lines are listed with their text', async () => {
  const { skippedLines } = await readFile(`${CLEAN_CSV}Total,13500.10`);
  expect(skippedLines).toEqual([{ line: 4, message: 'Total 13500.10' }]);
});

test.each([
  ['no header', 'RM10000001,12500', 'We could not find the header row.'],
  ['no rows', 'Email,Amount\n', 'a header but no rows'],
  [
    'two amount columns',
    'Email,Amount,Contribution\na@example.com,1,2',
    'Columns B ("Amount") and C ("Contribution")',
  ],
  ['an unclosed quotation mark', `${CLEAN_CSV}"RM1,5`, 'Line 4 has a quotation mark'],
  ['another encoding', Buffer.from(`é${CLEAN_CSV}`, 'latin1'), 'not UTF-8 text'],
  ['20,001 rows', `Email,Amount\n${'a@example.com,500\n'.repeat(20_001)}`, 'more than 20,000 rows'],
  [
    'two sheets of contributions',
    buildWorkbook({ March: CLEAN_SHEET, April: CLEAN_SHEET }),
    'Sheets "March" and "April"',
  ],
  [
    'a truncated archive',
    buildWorkbook({ March: CLEAN_SHEET }).subarray(0, 200),
    'This file is damaged',
  ],
  [
    'a value in the last cell of the grid',
    buildWorkbook({ March: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    'too much data',
  ],
])('a file with %s is refused', async (_name, content, expectedMessage) => {
  await expect(readFile(content)).rejects.toThrow(expectedMessage);
});

test('a small workbook that inflates past the limit is refused', async () => {
  const workbook = buildWorkbook({ March: ' '.repeat(60 * 1024 * 1024) });
  await expect(readFile(workbook)).rejects.toThrow('too much data');
});
