import escapeHtml from 'escape-html';
import { zipSync } from 'fflate';
import { formatColumnLetters } from '../../server/src/employers/spreadsheets/columns';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The content of a `sheetData` element. Numbers get 17 digits, as Excel stores them. */
export function toRowsXml(rows: (string | number)[][]) {
  const toCellXml = (value: string | number, address: string) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value.toPrecision(17)}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(value)}</t></is></c>`;
  return rows
    .map((values, rowIndex) => {
      const line = rowIndex + 1;
      const cells = values.map((value, index) =>
        toCellXml(value, formatColumnLetters(index) + line),
      );
      return `<row r="${line}">${cells.join('')}</row>`;
    })
    .join('');
}

/** A minimal xlsx file. `sheets` maps each sheet's name to the XML of its rows. */
export function buildWorkbook(sheets: Record<string, string>) {
  const names = Object.keys(sheets);
  const sheetTags = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationshipTags = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const entries = {
    'xl/workbook.xml': Buffer.from(
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': Buffer.from(
      `<Relationships>${relationshipTags.join('')}</Relationships>`,
    ),
  };
  for (const name of names) {
    entries[`xl/worksheets/${name}.xml`] = Buffer.from(
      `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
    );
  }
  return zipSync(entries, { level: 1 });
}
