/** Every racehorse turns a year older on the same day, `birthday` ("MM-DD"). */
export const horseAge = (foalYear, birthday, today) => {
  if (foalYear === null) {
    return null;
  }
  const years = Number(today.slice(0, 4)) - foalYear;
  return Math.max(0, today.slice(5) < birthday ? years - 1 : years);
};
