import {
  addRow,
  addTo,
  byCellKey,
  firstRowOf,
  groupBy,
  startEntry,
} from './entries.js';
import {recordFields} from './lists.js';
import {normaliseField} from '../../../../contract/fieldTypes.js';
import {comparableName} from '../../../../contract/nameKeys.js';

const HORSE_FIELDS = ['id', ...recordFields('horses')];
const COUNTRY = / ?\([A-Z]{2,3}\)$/i;
const NO_NAME = /^(ex |un-?named\b|$)| \/ /i;

export const nameFromDam = dam => `ex ${dam}`;

/** What tells one horse from another. `isNamed` is false for "Unnamed", "ex DAM" and "SIRE / DAM". */
const marksOf = ({name, dam, foalYear}) => {
  const [given, damName] = [name, dam].map(text => String(text ?? ''));
  return {
    name: comparableName(given || (damName && nameFromDam(damName))),
    isNamed: !NO_NAME.test(given),
    dam: comparableName(damName.replace(COUNTRY, '')),
    year: normaliseField('horse', 'foalYear', foalYear),
  };
};

const marksOfCells = ({name, dam, foalYear}) =>
  marksOf({name: name?.text, dam: dam?.text, foalYear: foalYear?.value});

const differ = (a, b) => Boolean(a && b) && a !== b;
const agree = (a, b) => Boolean(a) && a === b;

/** Keeps things that have `marks`, and finds the namesakes that a dam and a year fit best. */
const createNamesakes = () => {
  const byName = new Map();
  const byDam = new Map();
  const withDam = (name, dam) => byDam.get(`${name}\n${dam}`) ?? [];
  return {
    add: member => {
      const {name, dam} = member.marks;
      addTo(byName, name, member);
      addTo(byDam, `${name}\n${dam}`, member);
    },
    all: name => byName.get(name) ?? [],
    fitting: ({name, dam, year}, isOpen) => {
      const candidates = (
        dam
          ? [...withDam(name, dam), ...withDam(name, '')]
          : byName.get(name) ?? []
      ).filter(
        other =>
          isOpen(other) &&
          !differ(other.marks.dam, dam) &&
          !differ(other.marks.year, year),
      );
      const byFit = groupBy(
        candidates,
        ({marks}) => agree(marks.dam, dam) + agree(marks.year, year),
      );
      return byFit.get(2) ?? byFit.get(1) ?? candidates;
    },
  };
};

/** Gathers the rows of each horse, wherever in the sheet they are. */
export const gatherHorses = (rows, report) => {
  const entries = [];
  const byId = new Map();
  const namesakes = createNamesakes();
  let above;

  const findEntry = ({number, read}) => {
    const id = read.id?.text;
    if (byId.has(id)) {
      return byId.get(id);
    }
    const repeats = field => read[field]?.text === above.read[field]?.text;
    if (above && HORSE_FIELDS.every(repeats)) {
      return above;
    }
    if (!id && !read.name && !read.dam) {
      const isFurtherOwner = !HORSE_FIELDS.some(field => read[field]);
      if (!isFurtherOwner || number === rows[0].number) {
        report(number, 'name', 'The horse needs a name, or else a dam.');
      }
      return isFurtherOwner ? above : undefined;
    }
    const marks = marksOfCells(read);
    const fitting = namesakes.fitting(marks, other => !id || !other.read.id);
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
      namesakes.add(entries.at(-1));
    }
    const entry = fitting[0] ?? entries.at(-1);
    entry.marks.dam ||= marks.dam;
    entry.marks.year ||= marks.year;
    return entry;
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

/** Gives each entry that is a listed horse its `held`, and `takesName` if the sheet's name is to stand. */
export const matchHorses = (entries, horses, report) => {
  const byId = byCellKey(horses);
  const listed = Array.from(horses.values(), horse => ({
    horse,
    marks: marksOf(horse),
  }));
  const namesakes = createNamesakes();
  listed.forEach(namesakes.add);
  const byDam = groupBy(listed, ({marks}) => marks.dam);
  const inSheet = groupBy(entries, ({marks}) => marks.name);
  const claims = new Map();
  const isFree = ({horse}) => !claims.has(horse);

  const withId = ({read}) =>
    byId.has(read.id?.text) ? [{horse: byId.get(read.id.text)}] : [];
  const withName = ({marks}) =>
    namesakes.fitting(marks, ({horse}) => !claims.get(horse)?.isById);
  // The only horse of its name is the same one when just its dam or its year is put right.
  const corrected = ({marks: {name, isNamed, dam, year}}) =>
    isNamed &&
    namesakes.all(name).length === 1 &&
    inSheet.get(name).length === 1
      ? namesakes
          .all(name)
          .filter(isFree)
          .filter(
            ({marks}) => !differ(marks.dam, dam) || agree(marks.year, year),
          )
      : [];
  // A mare has one foal a year.
  const asFoal = ({marks: {isNamed, dam, year}}) =>
    (dam ? byDam.get(dam) ?? [] : [])
      .filter(isFree)
      .filter(
        ({marks}) =>
          marks.year === year && (!marks.isNamed || (!isNamed && year)),
      );

  let unmatched = entries;
  for (const find of [withId, withName, corrected, asFoal]) {
    unmatched = unmatched.filter(entry => {
      const found = find(entry);
      const horse = found[0]?.horse;
      if (found.length > 1) {
        report(
          firstRowOf(entry),
          'name',
          `This could be any of ${found.length} listed horses called “${horse.name}”. Give its dam and foal year, or start from a download.`,
        );
      } else if (claims.has(horse)) {
        report(
          firstRowOf(entry),
          'name',
          `This row and row ${firstRowOf(
            claims.get(horse),
          )} could both be the listed “${
            horse.name
          }”. Start from a download, whose desk ids tell them apart.`,
        );
      } else if (horse) {
        entry.held = horse;
        entry.isById = find === withId;
        entry.takesName =
          entry.isById || (find === asFoal && entry.marks.isNamed);
        claims.set(horse, entry);
      }
      return !horse;
    });
  }
};
