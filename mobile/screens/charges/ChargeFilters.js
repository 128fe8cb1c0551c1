import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TEXT_LIMITS} from '../../../contract/limits.js';
import {Chip} from '../../components/Chip';
import {ChoiceBox} from '../../components/fields/ChoiceField';
import {SearchField} from '../../components/fields/SearchField';
import {MonthStepper} from '../../components/MonthStepper';
import {space} from '../../src/theme';

/** The controls of a `useChargeList`. */
export const ChargeFilters = ({list: {filter, choose, stepMonth, items}}) => {
  const {t} = useTranslation();
  const options = useMemo(
    () => [
      {value: '', label: t('month.allItems')},
      ...(items ?? []).map(({code, name}) => ({value: code, label: name})),
    ],
    [items, t],
  );
  const scope = (label, isWholeStable) => (
    <Chip
      label={t(label)}
      isSelected={isWholeStable === filter.isWholeStable}
      onPress={() => choose({isWholeStable})}
    />
  );

  return (
    <>
      <View style={styles.scopeLine}>
        <View
          role="radiogroup"
          aria-label={t('month.scope')}
          style={styles.chips}>
          {scope('month.thisPhone', false)}
          {scope('month.wholeStable', true)}
        </View>
        <MonthStepper month={filter.month} onStep={stepMonth} />
      </View>
      <View style={styles.pair}>
        <View style={styles.half}>
          <SearchField
            label={t('month.search')}
            placeholder={t('month.searchHint')}
            value={filter.typed}
            onChange={typed => choose({typed})}
            limit={TEXT_LIMITS.horse.name}
          />
        </View>
        <View style={styles.half}>
          <ChoiceBox
            label={t('month.item')}
            options={options}
            value={filter.itemCode}
            onChange={itemCode => choose({itemCode})}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  scopeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6},
  pair: {flexDirection: 'row', gap: space.sm},
  half: {flex: 1},
});
