import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {Outcome} from '../../components/feedback/Outcome';
import {SearchField} from '../../components/fields/SearchField';
import {EMAIL_INPUT, TextField} from '../../components/fields/TextField';
import {ListPage} from '../../components/layout/ListPage';
import {ModalScreen} from '../../components/layout/ModalScreen';
import {Footer} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {useOwnerChoice} from '../../src/hooks/ownerChoice';
import {showName} from '../../src/locales/phrases';

const NewOwner = ({choice: {name, owners, email, create}}) => {
  const {t} = useTranslation();
  const [isAsked, setIsAsked] = useState(false);
  // Above the keyboard, the field would hide owners who match.
  const showsEmail = isAsked || owners.length === 0 || email.value !== '';
  return (
    <Footer>
      {showsEmail ? (
        <TextField
          label={t('shares.email')}
          limit={TEXT_LIMITS.owner.email}
          autoFocus={isAsked}
          {...email}
          {...EMAIL_INPUT}
        />
      ) : (
        <ActionButton
          look="link"
          label={t('shares.withEmail')}
          onPress={() => setIsAsked(true)}
        />
      )}
      <ActionButton label={t('shares.create', {name})} onPress={create} />
    </Footer>
  );
};

const KnownOwner = ({choice: {named, holder}, onPick}) => {
  const {t} = useTranslation();
  if (named.length === 1) {
    return (
      <Footer>
        <ActionButton
          label={t('shares.choose', {name: named[0].name})}
          onPress={() => onPick(named[0])}
        />
      </Footer>
    );
  }
  return holder ? (
    <Footer>
      <Notice text={t('shares.holder', {name: holder.name})} />
    </Footer>
  ) : null;
};

/** Picks an owner who has none of `shares`, or names a new one, over the horse's form. */
export const OwnerPicker = ({shares, onPick, onClose}) => {
  const {t} = useTranslation();
  const choice = useOwnerChoice(shares, onPick);
  const {typed, name} = choice;
  const emptyTitle = choice.areAllTaken
    ? t('shares.alreadyOwner')
    : t('common.noMatch', {typed: name});

  return (
    <ModalScreen title={t('shares.pickTitle')} onBack={onClose}>
      <Loaded query={choice.query}>
        {() => (
          <ListPage
            controls={
              <SearchField
                label={t('shares.find')}
                value={typed}
                onChange={choice.setTyped}
                limit={TEXT_LIMITS.owner.name}
                autoCapitalize="words"
              />
            }
            records={choice.owners}
            filterKey={typed}
            renderRow={owner => (
              <CardRow
                disc={owner.name}
                title={showName(owner.name)}
                details={[owner.email || owner.phone]}
                detailLines={1}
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
      {choice.canCreate ? (
        <NewOwner choice={choice} />
      ) : (
        <KnownOwner choice={choice} onPick={onPick} />
      )}
    </ModalScreen>
  );
};
