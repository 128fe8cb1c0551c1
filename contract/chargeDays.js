// A charge covers every day from its `fromDate`, if it has one, to its `date`.

export const firstDayOf = ({fromDate, date}) => fromDate || date;

export const findPeriodProblems = ({fromDate, date}) =>
  fromDate && date && fromDate > date
    ? [{field: 'fromDate', code: 'afterLastDay'}]
    : [];
