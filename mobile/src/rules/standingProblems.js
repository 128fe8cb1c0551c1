export const isSameValue = (a, b) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** Where a row is after its list was edited, or -1 if it was changed or removed. */
const followRow = (before, after, index) => {
  const shift = after.length - before.length;
  const isInPlace = (row, at) => isSameValue(row, after[at]);
  const staysPut =
    shift === 0
      ? isInPlace(before[index], index)
      : before.slice(0, index + 1).every(isInPlace);
  if (staysPut) {
    return index;
  }
  const firstChange = before.findIndex((row, at) => !isInPlace(row, at));
  const moved = index + shift;
  return moved >= firstChange && isInPlace(before[index], moved) ? moved : -1;
};

/**
 * The problems that still stand once `changes` are made to a form's `values`.
 * In a list field, each untouched row keeps its own, wherever it has moved.
 */
export const standingProblems = (problems, values, changes) =>
  problems.flatMap(problem => {
    const {field, index} = problem;
    if (!(field in changes)) {
      return [problem];
    }
    const row =
      index === undefined
        ? -1
        : followRow(values[field], changes[field], index);
    return row < 0 ? [] : [{...problem, index: row}];
  });
