const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "3 Dec 2026". Text that is not YYYY-MM-DD stays as it is. */
export const dayText = day => {
  const [, year, month, date] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(day) ?? [];
  return MONTHS[month - 1]
    ? `${Number(date)} ${MONTHS[month - 1]} ${year}`
    : String(day ?? '');
};

/** "1–31 Dec 2026", "28 Nov – 3 Dec 2026", or one day. */
export const daysText = ({fromDate, date}) => {
  const last = dayText(date);
  if (!fromDate || fromDate === date) {
    return last;
  }
  const [day, month, year] = dayText(fromDate).split(' ');
  if (last.endsWith(` ${month} ${year}`)) {
    return `${day}–${last}`;
  }
  return `${
    last.endsWith(` ${year}`) ? `${day} ${month}` : dayText(fromDate)
  } – ${last}`;
};

/** What a user wrote about a charge: its description without the dates or the item's name. */
export const ownWordsOf = (charge, itemName) => {
  const {description, fromDate} = charge;
  const days = fromDate && daysText(charge);
  const text =
    days && description.endsWith(days)
      ? description.slice(0, -days.length).replace(/, $/, '')
      : description;
  return text === itemName ? '' : text;
};
