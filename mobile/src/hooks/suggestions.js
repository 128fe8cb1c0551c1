import {useLocalQuery} from './localQuery';
import {useNameSearch} from './search';
import {asOneLine} from '../../../contract/characters.js';
import {listUsedValues} from '../database/usedValues';

const MOST_SUGGESTIONS = 6;

/** Values that other horses have in this field and that match what is typed. */
export const useSuggestions = (field, value) => {
  const typed = asOneLine(value);
  const {data} = useLocalQuery(['usedValues', field], sql =>
    listUsedValues(sql, field),
  );
  return useNameSearch(data, typed)
    .filter(({name}) => name !== typed)
    .slice(0, MOST_SUGGESTIONS);
};
