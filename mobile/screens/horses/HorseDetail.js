import {useTranslation} from 'react-i18next';

import {HorseOwners} from './HorseOwners';
import {ActionButton} from '../../components/ActionButton';
import {BalanceRow} from '../../components/BalanceRow';
import {ButtonRow} from '../../components/ButtonRow';
import {Loaded} from '../../components/feedback/Loaded';
import {DetailHead} from '../../components/layout/DetailHead';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {RecordChanges} from '../../components/RecordChanges';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useHorseDetail} from '../../src/hooks/horses';
import {joinDetails} from '../../src/locales/format';
import {showAge, showFieldValue, showWord} from '../../src/locales/phrases';
import {horseChargeRow} from '../charges/chargeRows';
import {noteRow} from '../notes/noteRow';

const PROFILE_FIELDS = [
  'status',
  'arrivedOn',
  'leftOn',
  'foalYear',
  'sire',
  'dam',
];

const Horse = ({horse, navigation}) => {
  const {t} = useTranslation();
  const {id, changeState} = horse;
  const opening = (route, params) => () => navigation.navigate(route, params);

  return (
    <Page>
      <DetailHead
        record={horse}
        summary={joinDetails(
          horse.colour,
          showWord(horse.sex),
          showAge(horse.age),
          horse.location,
        )}
      />
      <ButtonRow
        buttons={[
          {
            icon: 'pencil',
            label: t('common.edit'),
            onPress: opening('HorseEdit', {id}),
          },
          {
            icon: 'plus',
            label: t('charge.add'),
            onPress: opening('ChargeEdit', {horseId: id}),
          },
          {
            icon: 'note-plus-outline',
            label: t('note.add'),
            onPress: opening('NoteCompose', {horseId: id}),
          },
        ]}
      />
      {changeState === 'modified' && (
        <RecordChanges kind="horse" record={horse} />
      )}
      <Section>
        {'balance' in horse && changeState !== 'new' && (
          <BalanceRow record={horse} />
        )}
      </Section>
      <HorseOwners horse={horse} />
      <Section
        label={t('horse.recentCharges')}
        emptyText={t('horse.noCharges')}>
        {horse.charges.map(charge => (
          <Row key={charge.id} {...horseChargeRow(charge, navigation)} />
        ))}
        {horse.hasMoreCharges && (
          <ActionButton
            look="link"
            label={t('horse.allCharges')}
            onPress={opening('HorseCharges', {id})}
          />
        )}
      </Section>
      <Section label={t('common.profile')}>
        {PROFILE_FIELDS.filter(field => horse[field]).map(field => (
          <Row
            key={field}
            title={t(`field.${field}`)}
            value={showFieldValue(field, horse[field])}
          />
        ))}
      </Section>
      <Section label={t('list.notes')} emptyText={t('note.empty')}>
        {horse.notes.map(note => (
          <Row key={note.id} {...noteRow(t, note, navigation)} />
        ))}
      </Section>
      {changeState === 'new' && <RecordChanges kind="horse" record={horse} />}
    </Page>
  );
};

export const HorseDetail = ({route, navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('horse.title')}>
      <Loaded query={useHorseDetail(route.params.id)}>
        {horse => <Horse horse={horse} navigation={navigation} />}
      </Loaded>
    </ScreenFrame>
  );
};
