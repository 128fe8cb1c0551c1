import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from './Chip';
import {SearchField} from './fields/SearchField';
import {TEXT_LIMITS} from '../../contract/limits.js';
import {space} from '../src/theme';

/** The search box and chips of a `useHorseFinder`, for the `controls` of a ListPage. */
export const HorseFinder = ({finder}) => {
  const {t} = useTranslation();
  const scopes = [
    {key: 'active', name: t('horse.active')},
    {key: 'all', name: t('horse.all')},
    ...finder.barns,
  ];
  return (
    <>
      <SearchField
        placeholder={t('horse.searchHint')}
        value={finder.typed}
        onChange={finder.setTyped}
        limit={TEXT_LIMITS.horse.name}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('horse.scope')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.chips}>
        {scopes.map(({key, name}) => (
          <Chip
            key={key}
            label={name}
            isSelected={key === finder.scope}
            onPress={() => finder.setScope(key)}
          />
        ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  // Chips run to the screen's edge, which shows that there are more.
  line: {flexGrow: 0, marginHorizontal: -space.lg},
  chips: {gap: 6, paddingHorizontal: space.lg},
});
