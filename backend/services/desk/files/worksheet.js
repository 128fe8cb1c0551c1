import {countDays} from '../../../../contract/days.js';
import {remember} from '../../../../contract/remember.js';
import {PieceWriter} from '../pieceWriter.js';

const FIRST_DAY = '1899-12-31';
const CELL_END = '</v></c>';

const styleXml = style => (style ? ` s="${style}"` : '');

const textXml = (place, style) =>
  `"${styleXml(style)} t="s"><v>${place}${CELL_END}`;

/**
 * Writes the XML of a worksheet's rows to its `file`, for up to 26 `columns`, each `{style, isDate}`. Cells that
 * rows share are kept first, and a row is added from left to right. The keys of `texts` are the shared strings.
 */
export const startRows = columns => {
  const file = new PieceWriter();
  const texts = new Map();
  const keepText = remember(() => file.keep(textXml(texts.size)), texts);
  const layouts = columns.map(({style, isDate}, index) => {
    const numberOpening = `"${styleXml(style)}><v>`;
    const keepNumber = number => file.keep(numberOpening + number + CELL_END);
    const keepDay = day => {
      const serial = countDays(FIRST_DAY, day);
      return Number.isInteger(serial)
        ? keepNumber(serial)
        : keepText(String(day));
    };
    const keepFigure = remember(isDate ? keepDay : keepNumber);
    return {
      opening: file.keep(`<c r="${String.fromCharCode(65 + index)}`),
      numberOpening: file.keep(numberOpening),
      keep: value =>
        isDate || typeof value === 'number'
          ? keepFigure(value)
          : keepText(String(value)),
    };
  });
  const [rowOpening, rowOpened, rowEnd, cellEnd] = [
    '<row r="',
    '">',
    '</row>',
    CELL_END,
  ].map(xml => file.keep(xml));
  let rowCount = 0;
  let rowName;
  let column;

  const openCell = () => {
    file.add(layouts[column].opening);
    file.add(rowName);
  };
  return {
    file,
    texts,
    keepCells: (firstColumn, values) =>
      values.map((value, index) =>
        value === null || value === ''
          ? null
          : layouts[firstColumn + index].keep(value),
      ),
    /** They differ, and come before any other text. */
    keepHeadings: (headings, style) =>
      headings.map((heading, place) => {
        keepText(heading);
        return file.keep(textXml(place, style));
      }),
    startRow: () => {
      rowName = file.keep(String(++rowCount));
      column = 0;
      file.add(rowOpening);
      file.add(rowName);
      file.add(rowOpened);
    },
    addCells: cells => {
      for (const cell of cells) {
        if (cell !== null) {
          openCell();
          file.add(cell);
        }
        column += 1;
      }
    },
    addNumber: number => {
      openCell();
      file.add(layouts[column].numberOpening);
      file.addDigits(String(number));
      file.add(cellEnd);
      column += 1;
    },
    endRow: () => file.add(rowEnd),
  };
};
