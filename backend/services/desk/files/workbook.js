import {zipFiles} from './zip.js';
import {countDays} from '../../../../contract/days.js';

// write-excel-file needs several seconds for a large stable's month, so the one sheet is written here.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const NUMBER_FORMATS = {
  date: 'yyyy\\-mm\\-dd',
  money: '#,##0.00',
  rate: '#,##0.00####',
};
const FORMAT_NAMES = Object.keys(NUMBER_FORMATS);
const FIRST_FORMAT_ID = 164;
const HEADING_STYLE = FORMAT_NAMES.length + 1;
const FIRST_DAY = '1899-12-31';

const STYLES = `<styleSheet ${MAIN}><numFmts count="${
  FORMAT_NAMES.length
}">${FORMAT_NAMES.map(
  (name, index) =>
    `<numFmt numFmtId="${FIRST_FORMAT_ID + index}" formatCode="${
      NUMBER_FORMATS[name]
    }"/>`,
).join('')}</numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs><cellXfs count="${
  HEADING_STYLE + 1
}"><xf/>${FORMAT_NAMES.map(
  (_, index) =>
    `<xf numFmtId="${FIRST_FORMAT_ID + index}" applyNumberFormat="1"/>`,
).join('')}<xf fontId="1" applyFont="1"/></cellXfs></styleSheet>`;

const PARTS = {
  worksheet: 'worksheets/sheet1.xml',
  styles: 'styles.xml',
  sharedStrings: 'sharedStrings.xml',
};

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${Object.entries({
  'sheet.main': 'workbook.xml',
  ...PARTS,
})
  .map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="${TYPES}.${type}+xml"/>`,
  )
  .join('')}</Types>`;

const relationships = targets =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(
    targets,
  )
    .map(
      ([type, path]) =>
        `<Relationship Id="${type}" Type="${LINKS}/${type}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

// XML cannot hold most control characters, and Excel reads _x0041_ as the letter A.
const escapeText = text =>
  text
    .replace(/[^\t\n\P{Cc}]|[\ufffe\uffff]/gu, ' ')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`);

const remembered = (results, work) => key => {
  if (!results.has(key)) {
    results.set(key, work(key));
  }
  return results.get(key);
};

/** One sheet of up to 26 `columns`, each `{heading, width, format}`. Text is never a formula. */
export const writeWorkbook = (sheetName, columns, rows) => {
  const texts = new Map();
  const textCell = remembered(texts, () => `" t="s"><v>${texts.size}</v></c>`);
  const cellWriters = columns.map(({format}) => {
    const opening = format
      ? `" s="${FORMAT_NAMES.indexOf(format) + 1}"><v>`
      : '"><v>';
    const numberCell = number => `${opening}${number}</v></c>`;
    return format === 'date'
      ? remembered(new Map(), day => {
          const serial = countDays(FIRST_DAY, day);
          return Number.isInteger(serial)
            ? numberCell(serial)
            : textCell(String(day));
        })
      : value =>
          typeof value === 'number'
            ? numberCell(value)
            : textCell(String(value));
  });
  const starts = columns.map(
    (_, index) => `<c r="${String.fromCharCode(65 + index)}`,
  );
  const rowXml = (row, number, cellOf) => {
    const place = String(number);
    let xml = `<row r="${place}">`;
    row.forEach((value, index) => {
      if (value !== null && value !== '') {
        xml += starts[index] + place + cellOf(value, index);
      }
    });
    return Buffer.from(`${xml}</row>`);
  };

  const sheet = [
    Buffer.from(
      `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${columns
        .map(
          ({width}, index) =>
            `<col min="${index + 1}" max="${
              index + 1
            }" width="${width}" customWidth="1"/>`,
        )
        .join('')}</cols><sheetData>`,
    ),
    rowXml(
      columns,
      1,
      ({heading}) => `" s="${HEADING_STYLE}${textCell(heading)}`,
    ),
    ...rows.map((row, index) =>
      rowXml(row, index + 2, (value, column) => cellWriters[column](value)),
    ),
    Buffer.from('</sheetData></worksheet>'),
  ];
  const parts = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': relationships({officeDocument: 'xl/workbook.xml'}),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets><sheet name="${sheetName}" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(PARTS),
    [`xl/${PARTS.styles}`]: STYLES,
    [`xl/${PARTS.sharedStrings}`]: `<sst ${MAIN}>${Array.from(
      texts.keys(),
      text => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`,
    ).join('')}</sst>`,
  };
  return zipFiles([
    ...Object.entries(parts).map(([name, xml]) => ({
      name,
      bytes: Buffer.from(xml),
    })),
    {name: `xl/${PARTS.worksheet}`, bytes: Buffer.concat(sheet)},
  ]);
};
