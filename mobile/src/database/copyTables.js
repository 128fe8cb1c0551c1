import {stagedField} from './snapshotStage.js';
import {PUBLISHED_KINDS} from '../../../contract/fields.js';
import {FIELDS} from '../../../contract/fieldTypes.js';
import {RECORDS} from '../../../contract/records.js';

const describeTable = kind => {
  const {list, key, isTracked, isExported} = RECORDS[kind];
  const columnsWhere = holds =>
    Object.keys(FIELDS[kind]).filter(
      name => name !== key && holds(FIELDS[kind][name]),
    );
  return {
    kind,
    table: list,
    key,
    isTracked,
    // A charge's price is worked out from its other fields, and is wrong once they change.
    arePricesDerived: isExported && !isTracked,
    read: name => stagedField(kind, name),
    open: columnsWhere(({isPrice}) => !isPrice),
    prices: columnsWhere(({isPrice}) => isPrice),
    // A record has "changed" for its users if one of these has. A balance moves daily.
    compared: columnsWhere(
      ({isPrice, from}) => !isPrice && (from === 'user' || !isExported),
    ),
    comparedPrices: columnsWhere(({isPrice}) => isPrice && !isTracked),
  };
};

/** How each list of a snapshot maps onto a table of the copy. */
export const COPY_TABLES = PUBLISHED_KINDS.filter(
  kind => !RECORDS[kind].isPartOfHorse,
).map(describeTable);

/** SQL that is true if two rows differ in any of `columns`. */
export const differIn = (columns, before, after, operator = 'IS NOT') =>
  `(${
    columns
      .map(name => `${before}.${name} ${operator} ${after}.${name}`)
      .join(' OR ') || 'false'
  })`;
