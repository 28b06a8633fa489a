import { expect, test } from 'vitest';
import { readStaffFile } from '../../server/src/employers/enrolment/staff-file';
import { buildWorkbook, toRowsXml } from '../support/workbook';

const FULL_NAME = "Ọláolúwa O'Neil-Bello";
const readFile = (content) => readStaffFile(Buffer.from(content));

test.each(
  Object.entries({
    'no irregularity': `Full name,Email,Phone\n${FULL_NAME},ola@example.com,0803 123 4567`,
    'a phone that lost its leading zero': `Full name,Email,Phone\n${FULL_NAME},ola@example.com,8031234567`,
    'a phone kept as text': `Full name,Email,Phone\n${FULL_NAME},ola@example.com,"=""08031234567"""`,
    'a surname column':
      "Surname;First Name;E-mail;GSM\nO'Neil-Bello;Ọláolúwa; Ola@Example.COM ;+234 (0) 803-123-4567",
    'a numeric phone cell': buildWorkbook({
      Staff: toRowsXml([
        ['Name', 'Email address', 'Mobile'],
        [FULL_NAME, 'ola@example.com', 2348031234567],
      ]),
    }),
  }),
)('a staff list with %s gives the clean result', async (_name, content) => {
  expect(await readFile(content)).toMatchObject({
    problems: [],
    records: [{ fullName: FULL_NAME, email: 'ola@example.com', phone: '+2348031234567' }],
  });
});

test.each([
  ['Musa Bello,musa@example,', 'Cell B3 holds "musa@example". Enter an email address'],
  ['Musa Bello,,', 'Cell B3 is empty.'],
  ['Musa Bello,musa@example.com,2.34803E+12', 'Cell C3 holds "2.34803E+12". Enter a mobile number'],
  [',musa@example.com,', 'The name is missing'],
  ['Musa Bello,ADA@example.com,', 'Line 2 has the same email.'],
])('the row %s is reported, and the valid row is kept', async (row, expectedMessage) => {
  expect(await readFile(`Name,Email,Phone\nAda Okafor,ada@example.com,\n${row}`)).toMatchObject({
    records: [{ email: 'ada@example.com', phone: null }],
    problems: [{ line: 3, message: expect.stringContaining(expectedMessage) }],
  });
});
