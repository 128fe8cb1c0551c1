import {startRows} from './worksheet.js';
import {packFile, packFiles, zipPacked} from './zip.js';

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
const CHUNK_BYTES = 512 * 1024;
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

/** The worksheet's XML in chunks, so that it is compressed while it is written. */
function* iterateSheetXml(columns, rows, groups, addRows) {
  const widths = columns.map(columnXml).join('');
  const headings = columns.map(({heading}) => heading);
  rows.file.addText(
    `${DECLARATION}<worksheet ${MAIN}>${FROZEN_HEADINGS}<cols>${widths}</cols><sheetData>`,
  );
  rows.startRow();
  rows.addCells(rows.keepHeadings(headings, HEADING_STYLE));
  rows.endRow();
  for (const group of groups) {
    addRows(group);
    if (rows.file.length > CHUNK_BYTES) {
      yield rows.file.take();
    }
  }
  rows.file.addText('</sheetData></worksheet>');
  yield rows.file.take();
}

const listOtherParts = (sheetName, texts) => {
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
  return Object.entries(parts).map(([name, xml]) => ({
    name,
    bytes: Buffer.from(DECLARATION + xml),
  }));
};

/**
 * A workbook of one sheet, with `columns` of `{heading, width, format}`. Text is never a formula.
 * `write(groups, addRows)` gives its bytes, where `addRows(group)` adds to `rows`.
 */
export const startWorkbook = (sheetName, columns) => {
  const rows = startRows(
    columns.map(({format}) => ({
      style: FORMAT_NAMES.indexOf(format) + 1,
      isDate: format === 'date',
    })),
  );
  const write = async (groups, addRows) => {
    const sheet = await packFile(
      `xl/${PARTS.worksheet}`,
      iterateSheetXml(columns, rows, groups, addRows),
    );
    const others = await packFiles(listOtherParts(sheetName, rows.texts));
    return zipPacked([...others, sheet]);
  };
  return {rows, write};
};
