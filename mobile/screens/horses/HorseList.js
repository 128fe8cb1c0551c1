import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {HorseRow} from './HorseRow';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {SearchField} from '../../components/fields/SearchField';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useHorseList} from '../../src/hooks/horses';
import {useNameSearch} from '../../src/hooks/search';
import {showCount} from '../../src/locales/format';

const NoHorses = ({total, typed, inactiveMatches, onShowAll, navigation}) => {
  const {t} = useTranslation();
  const name = typed.trim();
  if (total === 0) {
    return (
      <Outcome icon="horse-variant" title={t('horse.empty')}>
        <ActionButton
          look="compact"
          label={t('import.title')}
          onPress={() => navigation.navigate('Import')}
        />
      </Outcome>
    );
  }
  return (
    <Outcome
      icon="magnify"
      title={name ? t('common.noMatch', {typed: name}) : t('horse.noneActive')}
      hint={
        inactiveMatches > 0
          ? t('horse.inactiveMatch', {count: inactiveMatches})
          : t('common.noMatchHint')
      }>
      {inactiveMatches > 0 ? (
        <ActionButton
          look="compact"
          label={t('horse.showAll')}
          onPress={onShowAll}
        />
      ) : (
        <ActionButton
          look="compact"
          icon="plus"
          label={t('horse.addNamed', {name})}
          onPress={() => navigation.navigate('HorseEdit', {name})}
        />
      )}
    </Outcome>
  );
};

const Horses = ({horses, navigation}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const matches = useNameSearch(horses, typed);
  const shown = showsAll
    ? matches
    : matches.filter(horse => horse.status === 'active');

  return (
    <ListPage
      heading={t('horse.heading')}
      add={{
        label: t('horse.add'),
        onPress: () => navigation.navigate('HorseEdit', {}),
      }}
      controls={
        <>
          <SearchField
            value={typed}
            onChange={setTyped}
            limit={TEXT_LIMITS.horse.name}
          />
          <View style={styles.filters}>
            <Chip
              label={t('horse.active')}
              isSelected={!showsAll}
              onPress={() => setShowsAll(false)}
            />
            <Chip
              label={t('horse.all')}
              isSelected={showsAll}
              onPress={() => setShowsAll(true)}
            />
            <AppText
              variant="caption"
              color="muted"
              aria-live="polite"
              style={styles.count}>
              {t('common.shownOf', {
                shown: showCount(shown.length),
                total: t('count.horses', {count: horses.length}),
              })}
            </AppText>
          </View>
        </>
      }
      records={shown}
      filterKey={`${showsAll} ${typed}`}
      renderRow={horse => <HorseRow horse={horse} navigation={navigation} />}
      empty={
        <NoHorses
          total={horses.length}
          typed={typed}
          inactiveMatches={matches.length}
          onShowAll={() => setShowsAll(true)}
          navigation={navigation}
        />
      }
    />
  );
};

export const HorseList = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('list.horses')}>
      <Loaded query={useHorseList()}>
        {horses => <Horses horses={horses} navigation={navigation} />}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  filters: {flexDirection: 'row', alignItems: 'center', gap: 6},
  count: {flex: 1, textAlign: 'right'},
});
