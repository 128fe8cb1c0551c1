import {useTranslation} from 'react-i18next';

import {HorseRow} from './HorseRow';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {NothingYet} from '../../components/feedback/NothingYet';
import {Outcome} from '../../components/feedback/Outcome';
import {HorseFinder} from '../../components/HorseFinder';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {ShownCount} from '../../components/ShownCount';
import {useHorseList} from '../../src/hooks/horses';
import {useHorseFinder} from '../../src/hooks/search';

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
        total > 0 && (
          <>
            <HorseFinder finder={finder} />
            <ShownCount
              list="horses"
              shown={finder.shown.length}
              total={total}
            />
          </>
        )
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
          <NothingYet icon="horse-variant" title={t('horse.empty')} />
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
