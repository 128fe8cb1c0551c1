import {byCellKey, firstRowOf} from './entries.js';
import {createIndex, createNamesakes, marksOf} from './namesakes.js';
import {groupBy} from '../../../../contract/groups.js';

const foalKey = ({dam, year}, isNamed) => `${dam}\n${year}\n${isNamed}`;

// The only horse of its name is the same one when just its dam or its year is put right.
const isCorrected = (listed, {dam, year}) =>
  !listed.dam || !dam || listed.dam === dam || (year && listed.year === year);

/** Gives each entry that is a listed horse its `held`, and `takesName` if the sheet's name is to stand. */
export const matchHorses = (entries, horses, report) => {
  const listed = new Map(
    Array.from(horses, ([id, horse]) => [id, {horse, marks: marksOf(horse)}]),
  );
  const byId = byCellKey(listed);
  const byName = groupBy(listed.values(), ({marks}) => marks.name);
  const inSheet = groupBy(entries, ({marks}) => marks.name);
  const namesakes = createNamesakes();
  const foals = createIndex(marks =>
    marks.dam ? [foalKey(marks, marks.isNamed)] : [],
  );
  listed.forEach(namesakes.add);
  listed.forEach(foals.add);
  const claims = new Map();

  const withId = ({read}) =>
    byId.has(read.id?.text) ? [byId.get(read.id.text)] : [];
  const withName = ({marks}) => namesakes.fitting(marks);
  const corrected = ({marks}) =>
    marks.isNamed &&
    byName.get(marks.name)?.length === 1 &&
    inSheet.get(marks.name).length === 1
      ? byName
          .get(marks.name)
          .filter(
            only => !claims.has(only.horse) && isCorrected(only.marks, marks),
          )
      : [];
  // A mare has one foal a year, so an unnamed one is that foal, on either side.
  const asFoal = ({marks}) =>
    foals.firstTwo(
      foalKey(marks, false),
      !marks.isNamed && marks.year && foalKey(marks, true),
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
          `This could be any of several listed horses called “${horse.name}”. Give its dam and foal year, or start from a download.`,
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
        entry.takesName =
          find === withId || (find === asFoal && entry.marks.isNamed);
        claims.set(horse, entry);
        foals.remove(found[0]);
        // One that is claimed by name stays, so that a second row for it is noticed.
        if (find === withId) {
          namesakes.remove(found[0]);
        }
      }
      return !horse;
    });
  }
};
