import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TEXT_LIMITS} from '../../../contract/limits.js';
import {Loaded} from '../../components/feedback/Loaded';
import {NothingYet} from '../../components/feedback/NothingYet';
import {Outcome} from '../../components/feedback/Outcome';
import {SearchField} from '../../components/fields/SearchField';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {ShownCount} from '../../components/ShownCount';
import {useOwnerList} from '../../src/hooks/owners';
import {useNameSearch} from '../../src/hooks/search';
import {showBalanceOf, showName} from '../../src/locales/phrases';

export const OwnerList = ({navigation}) => {
  const {t} = useTranslation();
  const query = useOwnerList();
  const [typed, setTyped] = useState('');
  const matches = useNameSearch(query.data, typed);

  const renderRow = owner => (
    <CardRow
      disc={owner.name}
      title={showName(owner.name)}
      state={owner.changeState}
      details={[owner.phone, owner.email]}
      detailLines={1}
      value={showBalanceOf(owner)}
      onPress={() => navigation.navigate('OwnerDetail', {id: owner.id})}
    />
  );

  return (
    <ScreenFrame title={t('list.owners')}>
      <Loaded query={query}>
        {owners => (
          <ListPage
            heading={t('owner.heading')}
            add={{
              label: t('owner.add'),
              onPress: () => navigation.navigate('OwnerEdit', {}),
            }}
            controls={
              owners.length > 0 && (
                <>
                  <SearchField
                    value={typed}
                    onChange={setTyped}
                    limit={TEXT_LIMITS.owner.name}
                  />
                  <ShownCount
                    list="owners"
                    shown={matches.length}
                    total={owners.length}
                  />
                </>
              )
            }
            records={matches}
            filterKey={typed}
            renderRow={renderRow}
            empty={
              owners.length > 0 ? (
                <Outcome
                  icon="magnify"
                  title={t('common.noMatch', {typed})}
                  hint={t('common.noMatchHint')}
                />
              ) : (
                <NothingYet icon="account-group" title={t('owner.empty')} />
              )
            }
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};
