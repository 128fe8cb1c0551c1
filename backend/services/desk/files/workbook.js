import {packFile, packFiles, zipPacked} from './zip.js';
import {countDays} from '../../../../contract/days.js';
import {remember} from '../../../../contract/remember.js';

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
const CHUNK_LENGTH = 100000;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

const styleOf = (format, font) =>
  `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" applyNumberFormat="1" applyFont="1"/>`;

const formatXml = (name, index) =>
  `<numFmt numFmtId="${FIRST_FORMAT_ID + index}" formatCode="${
    NUMBER_FORMATS[name]
  }"/>`;

const counted = (tag, items) =>
  `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

const STYLES = [
  `<styleSheet ${MAIN}>`,
  counted('numFmts', FORMAT_NAMES.map(formatXml)),
  counted(
    'fonts',
    ['', '<b/>'].map(
      weight => `<font>${weight}<sz val="11"/><name val="Arial"/></font>`,
    ),
  ),
  counted(
    'fills',
    ['none', 'gray125'].map(
      type => `<fill><patternFill patternType="${type}"/></fill>`,
    ),
  ),
  counted('borders', [
    '<border><left/><right/><top/><bottom/><diagonal/></border>',
  ]),
  counted('cellStyleXfs', [styleOf(0, 0)]),
  counted('cellXfs', [
    styleOf(0, 0),
    ...FORMAT_NAMES.map((_, index) => styleOf(FIRST_FORMAT_ID + index, 0)),
    styleOf(0, 1),
  ]),
  '</styleSheet>',
].join('');

const FROZEN_HEADINGS =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

const columnXml = ({width}, index) =>
  `<col min="${index + 1}" max="${
    index + 1
  }" width="${width}" customWidth="1"/>`;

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

/** The worksheet's XML in pieces. Its texts are gathered as the keys of `texts`. */
function* iterateSheetXml(columns, rows, texts) {
  const textCell = remember(() => `" t="s"><v>${texts.size}</v></c>`, texts);
  const cellWriters = columns.map(({format}) => {
    const opening = format
      ? `" s="${FORMAT_NAMES.indexOf(format) + 1}"><v>`
      : '"><v>';
    const numberCell = number => `${opening}${number}</v></c>`;
    return format === 'date'
      ? remember(day => {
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
  const rowXml = (stretches, number) => {
    const place = String(number);
    let xml = `<row r="${place}">`;
    let column = 0;
    for (const stretch of stretches) {
      const first = column;
      stretch.written ??= stretch.values.map(
        (value, index) =>
          value !== null && value !== '' && cellWriters[first + index](value),
      );
      for (const cell of stretch.written) {
        xml += cell ? starts[column] + place + cell : '';
        column += 1;
      }
    }
    return `${xml}</row>`;
  };

  const widths = columns.map(columnXml).join('');
  const headings = columns.map(
    ({heading}) => `" s="${HEADING_STYLE}${textCell(heading)}`,
  );
  let chunk = `${DECLARATION}<worksheet ${MAIN}>${FROZEN_HEADINGS}<cols>${widths}</cols><sheetData>`;
  chunk += rowXml([{written: headings}], 1);
  let rowNumber = 1;
  for (const row of rows) {
    chunk += rowXml(row, ++rowNumber);
    if (chunk.length > CHUNK_LENGTH) {
      yield Buffer.from(chunk, 'ascii');
      chunk = '';
    }
  }
  yield Buffer.from(`${chunk}</sheetData></worksheet>`, 'ascii');
}

/**
 * One sheet of up to 26 `columns`, each `{heading, width, format}`. Text is never a formula.
 * A row is a list of stretches, `{values}`; one that several rows share is worked out once.
 */
export const writeWorkbook = async (sheetName, columns, rows) => {
  const texts = new Map();
  const sheet = await packFile(
    `xl/${PARTS.worksheet}`,
    iterateSheetXml(columns, rows, texts),
  );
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
  const others = Object.entries(parts).map(([name, xml]) => ({
    name,
    bytes: Buffer.from(DECLARATION + xml),
  }));
  return zipPacked([...(await packFiles(others)), sheet]);
};
