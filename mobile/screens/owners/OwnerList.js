import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TEXT_LIMITS} from '../../../contract/limits.js';
import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {SearchField} from '../../components/fields/SearchField';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {useOwnerList} from '../../src/hooks/owners';
import {useNameSearch} from '../../src/hooks/search';
import {showCount} from '../../src/locales/format';
import {showName, showPriceOf} from '../../src/locales/phrases';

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
      value={
        owner.changeState === 'new' ? undefined : showPriceOf(owner, 'balance')
      }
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
              <>
                <SearchField
                  value={typed}
                  onChange={setTyped}
                  limit={TEXT_LIMITS.owner.name}
                />
                <AppText variant="caption" color="muted" aria-live="polite">
                  {t('common.shownOf', {
                    shown: showCount(matches.length),
                    total: t('count.owners', {count: owners.length}),
                  })}
                </AppText>
              </>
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
                <Outcome icon="account-group" title={t('owner.empty')} />
              )
            }
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};
