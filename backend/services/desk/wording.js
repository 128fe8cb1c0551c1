import {showCount} from '../../../contract/figures.js';

/** "1 horse", "1,200 horses". */
export const showCounted = (count, one, many = `${one}s`) =>
  `${showCount(count)} ${count === 1 ? one : many}`;

/** "1 charge is", "2 charges are". */
export const showCharges = (count, singular, plural) =>
  showCounted(count, `charge ${singular}`, `charges ${plural}`);

/** "A, B, and 5 more", from the first of a `total`. */
export const showFirst = (texts, total) =>
  [
    ...texts,
    ...(total > texts.length
      ? [`and ${showCount(total - texts.length)} more`]
      : []),
  ].join(', ');

/** "Larkfield Racing 75%, Kestrel Stud 25%", of the first `most` shares. */
export const showShares = (ownerships, nameOf, most = Infinity) =>
  showFirst(
    ownerships
      .slice(0, most)
      .map(
        ({ownerId, sharePercent}) =>
          `${nameOf(ownerId) ?? 'an owner no longer listed'} ${
            sharePercent ?? '?'
          }%`,
      ),
    ownerships.length,
  );

/** The invoice numbers of a run. */
export const showNumbers = ({firstInvoice, lastInvoice}) =>
  firstInvoice === lastInvoice
    ? firstInvoice
    : `${firstInvoice} to ${lastInvoice}`;
