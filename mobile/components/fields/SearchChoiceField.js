import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChoiceField} from './ChoiceField';
import {SearchField} from './SearchField';
import {Suggestions} from './Suggestions';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {useNameSearch} from '../../src/hooks/search';
import {filterByName} from '../../src/rules/nameSearch';
import {space} from '../../src/theme';

const SEARCH_FROM = 15;
const MOST_SUGGESTIONS = 4;

/**
 * A ChoiceField for a list that may be long, narrowed by a search box. Options
 * also have `name` and `searchKey`. `missingLabel` names a value that is not listed.
 * Box and choice always agree: typing takes the only match or clears the choice,
 * and otherwise the box holds the chosen name.
 */
export const SearchChoiceField = ({
  options,
  searchLabel,
  missingLabel,
  value,
  onChange,
  ...field
}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const matches = useNameSearch(options, typed);
  const isSearching = typed.trim() !== '';
  // A form may take a moment to show these choices. Any other ends the search.
  const taken = useRef([]);
  const endSearch = () => {
    taken.current = [];
    setTyped('');
  };
  useEffect(() => {
    if (!taken.current.includes(value)) {
      endSearch();
    }
  }, [value]);

  const choose = chosen => {
    endSearch();
    onChange(chosen);
  };
  const search = text => {
    const found = text === '' ? [] : filterByName(options, text);
    const match = found.length === 1 ? found[0].value : '';
    setTyped(text);
    if (match !== (taken.current.at(-1) ?? value)) {
      taken.current.push(match);
      onChange(match);
    }
  };

  const prompt = isSearching
    ? t('entry.chooseMatch', {count: matches.length})
    : t('entry.choose');
  const current = options.find(option => option.value === value) ?? {
    value,
    label: value ? missingLabel : prompt,
  };
  const listed = matches.includes(current) ? matches : [current, ...matches];

  return (
    <ChoiceField
      {...field}
      value={value}
      onChange={choose}
      options={listed.map(option => ({
        value: option.value,
        label: option.label,
      }))}
      above={
        options.length >= SEARCH_FROM && (
          <View style={styles.search}>
            <SearchField
              label={searchLabel}
              value={typed || (value && (current.name || current.label))}
              onChange={search}
              selectsOnFocus
              limit={TEXT_LIMITS.horse.name}
            />
            {isSearching && (
              <Suggestions
                options={matches.slice(0, MOST_SUGGESTIONS)}
                onPick={choose}
              />
            )}
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({search: {gap: 6, paddingBottom: space.xs}});
