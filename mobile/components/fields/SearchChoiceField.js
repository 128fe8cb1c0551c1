import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChoiceBox} from './ChoiceField';
import {FieldFrame} from './FieldFrame';
import {SearchField} from './SearchField';
import {Suggestions} from './Suggestions';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {useNameSearch} from '../../src/hooks/search';
import {filterByName} from '../../src/rules/nameSearch';
import {space} from '../../src/theme';

const SEARCH_FROM = 15;
const MOST_SUGGESTIONS = 4;

/**
 * A ChoiceField that becomes a search box, with the list behind an arrow, once the
 * list is long. Options also have `name` and `searchKey`. `missingLabel` names a
 * value that is not listed.
 * Box and choice always agree: typing takes the only match or clears the choice,
 * and otherwise the box holds the chosen name.
 */
export const SearchChoiceField = ({
  options,
  searchLabel,
  missingLabel,
  value,
  onChange,
  label,
  problem,
  anchorRef,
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
  const current = options.find(option => option.value === value);
  const chosenLabel = current?.label ?? (value ? missingLabel : prompt);
  const listed = useMemo(
    () =>
      matches.includes(current)
        ? matches
        : [{value, label: chosenLabel}, ...matches],
    [matches, current, value, chosenLabel],
  );
  const isLong = options.length >= SEARCH_FROM;
  const boxText = typed || (value && (current?.name || chosenLabel));
  // The line below says what the box does not: the match taken, or which namesake.
  const hint = value
    ? boxText !== chosenLabel && t('entry.chosen', {label: chosenLabel})
    : isSearching && prompt;

  return (
    <FieldFrame
      label={label}
      problem={problem}
      hint={isLong && hint}
      anchorRef={anchorRef}>
      <View style={isLong && styles.line}>
        {isLong && (
          <View style={styles.search}>
            <SearchField
              label={searchLabel}
              value={boxText}
              onChange={search}
              hasProblem={Boolean(problem)}
              selectsOnFocus
              limit={TEXT_LIMITS.horse.name}
            />
          </View>
        )}
        <ChoiceBox
          label={label}
          value={value}
          options={listed}
          onChange={choose}
          problem={problem}
          isArrowOnly={isLong}
        />
      </View>
      {isSearching && (
        <Suggestions
          options={matches.slice(0, MOST_SUGGESTIONS)}
          onPick={choose}
          style={styles.suggestions}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  search: {flex: 1},
  suggestions: {marginTop: 6, marginBottom: -space.xs},
});
