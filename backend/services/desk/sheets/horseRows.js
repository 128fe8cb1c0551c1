import {addRow, firstRowOf, startEntry} from './entries.js';
import {recordFields} from './lists.js';
import {createNamesakes, marksOf} from './namesakes.js';

const HORSE_FIELDS = ['id', ...recordFields('horses')];

export const NEEDS_NAME = 'The horse needs a name, or else a dam.';

/** Gathers the rows of each horse, wherever in the sheet they are. */
export const gatherHorses = (rows, report) => {
  const entries = [];
  const byId = new Map();
  const namesakes = createNamesakes();
  // A row with a new desk id cannot belong to a horse that has another.
  const withoutId = createNamesakes();
  let above;

  const learn = (entry, {dam, year}, id) => {
    namesakes.remove(entry);
    withoutId.remove(entry);
    entry.marks.dam ||= dam;
    entry.marks.year ||= year;
    namesakes.add(entry);
    if (!id && !entry.read.id) {
      withoutId.add(entry);
    }
  };

  const findByMarks = ({number, read: {id, name, dam, foalYear}}) => {
    const marks = marksOf({
      name: name?.text,
      dam: dam?.text,
      foalYear: foalYear?.value,
    });
    const fitting = (id ? withoutId : namesakes).fitting(marks);
    if (fitting.length > 1) {
      const [first, second] = fitting.map(firstRowOf);
      report(
        number,
        'name',
        `This could be the horse of row ${first} or of row ${second}. Give its dam and foal year.`,
      );
      return undefined;
    }
    if (fitting.length === 0) {
      entries.push({...startEntry(), marks});
    }
    const entry = fitting[0] ?? entries.at(-1);
    learn(entry, marks, id);
    return entry;
  };

  const findEntry = row => {
    const {number, read} = row;
    if (byId.has(read.id?.text)) {
      return byId.get(read.id.text);
    }
    const repeats = field => read[field]?.text === above.read[field]?.text;
    if (above && HORSE_FIELDS.every(repeats)) {
      return above;
    }
    if (read.id || read.name || read.dam) {
      return findByMarks(row);
    }
    const isFurtherOwner = !HORSE_FIELDS.some(field => read[field]);
    if (!isFurtherOwner || row === rows[0]) {
      report(number, 'name', NEEDS_NAME);
    }
    return isFurtherOwner ? above : undefined;
  };

  for (const row of rows) {
    above = findEntry(row);
    if (above) {
      addRow(above, row, HORSE_FIELDS, report);
      if (row.read.id) {
        byId.set(row.read.id.text, above);
      }
    }
  }
  return entries;
};
