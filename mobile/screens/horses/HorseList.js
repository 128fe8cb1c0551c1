import {useTranslation} from 'react-i18next';

import {HorseRow} from './HorseRow';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {HorseFinder} from '../../components/HorseFinder';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useHorseList} from '../../src/hooks/horses';
import {useHorseFinder} from '../../src/hooks/search';
import {showCount} from '../../src/locales/format';

const NoHorses = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Outcome icon="horse-variant" title={t('horse.empty')}>
      <ActionButton
        look="compact"
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </Outcome>
  );
};

const NoMatch = ({finder: {typed, found, barn, setScope}, navigation}) => {
  const {t} = useTranslation();
  const name = typed.trim();
  const title = name
    ? t('common.noMatch', {typed: name})
    : t('horse.noneActive');
  return found.length > 0 ? (
    <Outcome
      icon="magnify"
      title={title}
      hint={t(barn ? 'horse.otherMatch' : 'horse.inactiveMatch', {
        count: found.length,
      })}>
      <ActionButton
        look="compact"
        label={t('horse.showAll')}
        onPress={() => setScope('all')}
      />
    </Outcome>
  ) : (
    <Outcome icon="magnify" title={title} hint={t('common.noMatchHint')}>
      <ActionButton
        look="compact"
        icon="plus"
        label={t('horse.addNamed', {name})}
        onPress={() => navigation.navigate('HorseEdit', {name})}
      />
    </Outcome>
  );
};

const Horses = ({index, navigation}) => {
  const {t} = useTranslation();
  const finder = useHorseFinder(index);
  const total = index.horses.length;

  return (
    <ListPage
      heading={t('horse.heading')}
      add={{
        label: t('horse.add'),
        onPress: () => navigation.navigate('HorseEdit', {}),
      }}
      controls={
        <>
          <HorseFinder finder={finder} />
          <AppText variant="caption" color="muted" aria-live="polite">
            {t('common.shownOf', {
              shown: showCount(finder.shown.length),
              total: t('count.horses', {count: total}),
            })}
          </AppText>
        </>
      }
      records={finder.shown}
      filterKey={finder.filterKey}
      renderRow={horse => (
        <HorseRow
          horse={horse}
          reason={finder.reasonFor(horse)}
          navigation={navigation}
        />
      )}
      empty={
        total === 0 ? (
          <NoHorses navigation={navigation} />
        ) : (
          <NoMatch finder={finder} navigation={navigation} />
        )
      }
    />
  );
};

export const HorseList = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('list.horses')}>
      <Loaded query={useHorseList()}>
        {index => <Horses index={index} navigation={navigation} />}
      </Loaded>
    </ScreenFrame>
  );
};
