import {LIST_NAMES, SHEETS} from './lists.js';
import {mapValues} from '../../../../contract/fields.js';
import {groupBy} from '../../../../contract/groups.js';
import {searchKeyOf} from '../../../../contract/nameKeys.js';

const UNIT = /\s*[([][^()[\]]*[)\]]$|\s(GBP|USD|EUR|AUD|NZD|CAD)$/i;

export const headingKey = heading =>
  searchKeyOf(heading) || (heading.includes('%') ? 'percent' : '');

const USUAL_KEYS = mapValues(SHEETS, ({columns}) =>
  mapValues(columns, ({headings}) => headings.map(headingKey)),
);

/**
 * The field of each heading, or '' for one that is not used. `chosen` maps the indexes
 * that the user has matched. A field takes its best heading, of those with cells if any has.
 */
export const matchHeadings = (
  list,
  headings,
  {chosen = new Map(), hasCells = () => true} = {},
) => {
  const fields = headings.map((_, index) => chosen.get(index) ?? '');
  const exact = headings.map(headingKey);
  const bare = headings.map(heading => headingKey(heading.replace(UNIT, '')));
  const placesIn = [exact, bare].map(form =>
    groupBy(form.keys(), at => form[at]),
  );
  for (const [field, keys] of Object.entries(USUAL_KEYS[list])) {
    const free = placesIn
      .flatMap(places => keys.flatMap(key => places.get(key) ?? []))
      .filter(index => !fields[index] && !chosen.has(index));
    if (free.length > 0 && !fields.includes(field)) {
      fields[free.find(hasCells) ?? free[0]] = field;
    }
  }
  return fields;
};

export const countMatches = (list, headings) =>
  matchHeadings(list, headings).filter(Boolean).length;

/** The other list that these headings plainly belong to, if there is one. */
export const findLikelierList = (list, headings) => {
  const own = countMatches(list, headings);
  return LIST_NAMES.find(
    other => countMatches(other, headings) >= Math.max(own + 2, own * 2),
  );
};

/** The field that a user means by its name or label; '' for none. */
export const findField = (list, name) =>
  ['', 'none', 'notused'].includes(headingKey(name))
    ? ''
    : Object.keys(USUAL_KEYS[list]).find(field =>
        [headingKey(field), USUAL_KEYS[list][field][0]].includes(
          headingKey(name),
        ),
      );
