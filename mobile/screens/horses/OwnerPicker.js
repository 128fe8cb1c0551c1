import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';

import {TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {SearchField} from '../../components/fields/SearchField';
import {ListPage} from '../../components/layout/ListPage';
import {Footer, ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {useOwnerList} from '../../src/hooks/owners';
import {useNameSearch} from '../../src/hooks/search';
import {showName} from '../../src/locales/phrases';

/** Picks an owner who has none of `shares`, or names a new one, over the horse's form. */
export const OwnerPicker = ({shares, onPick, onClose}) => {
  const {t} = useTranslation();
  const query = useOwnerList();
  const [typed, setTyped] = useState('');
  const matches = useNameSearch(query.data, typed);
  const free = matches.filter(
    ({id}) => !shares.some(({ownerId}) => ownerId === id),
  );
  const name = typed.trim();
  const isNewName =
    name !== '' &&
    !matches.some(owner => owner.name.toLowerCase() === name.toLowerCase());
  const emptyTitle =
    matches.length > 0
      ? t('shares.alreadyOwner')
      : t('common.noMatch', {typed: name});

  return (
    <Modal
      statusBarTranslucent
      aria-label={t('shares.pickTitle')}
      onRequestClose={onClose}>
      <ScreenFrame title={t('shares.pickTitle')} onBack={onClose}>
        <Loaded query={query}>
          {() => (
            <ListPage
              controls={
                <SearchField
                  label={t('shares.find')}
                  value={typed}
                  onChange={setTyped}
                  limit={TEXT_LIMITS.owner.name}
                  autoCapitalize="words"
                />
              }
              records={free}
              filterKey={typed}
              renderRow={owner => (
                <CardRow
                  disc={owner.name}
                  title={showName(owner.name)}
                  details={[owner.email || owner.phone]}
                  onPress={() => onPick(owner)}
                />
              )}
              empty={
                <Outcome
                  icon="account-plus-outline"
                  title={name ? emptyTitle : t('shares.noneLeft')}
                />
              }
            />
          )}
        </Loaded>
        {isNewName && (
          <Footer>
            <ActionButton
              label={t('shares.create', {name})}
              onPress={() => onPick({name})}
            />
          </Footer>
        )}
      </ScreenFrame>
    </Modal>
  );
};
