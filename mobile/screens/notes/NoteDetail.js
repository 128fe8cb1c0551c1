import {useTranslation} from 'react-i18next';

import {Deliveries} from './Deliveries';
import {NoteMedia} from './NoteMedia';
import {describeChange, describeSending} from './noteRow';
import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {Footer, Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {usePlayer} from '../../src/hooks/noteMedia';
import {
  canRetry,
  useNote,
  useRemoveNote,
  useReopenNote,
  useRetryNote,
} from '../../src/hooks/notes';

const Actions = ({note, navigation, onCopy}) => {
  const {t} = useTranslation();
  const retry = useRetryNote();
  const reopen = useReopenNote();
  const remove = useRemoveNote();
  const {id, isFixed, state, refused} = note;
  const canCopy =
    isFixed && (['sent', 'failed'].includes(state) || refused.length > 0);
  const buttons = [
    canRetry(note) && {
      icon: 'refresh',
      label: t('common.retry'),
      onPress: () => retry(id),
    },
    !isFixed && {
      icon: 'pencil-outline',
      label: t('note.edit'),
      onPress: () => reopen(id, () => navigation.replace('NoteCompose', {id})),
    },
    !isFixed && {
      icon: 'delete-outline',
      label: t('note.delete'),
      onPress: async () => (await remove(id)) && navigation.goBack(),
    },
    canCopy && {
      icon: 'send-outline',
      label: t('note.sendAgain'),
      onPress: onCopy,
    },
  ];
  return (
    <Footer>
      {isFixed && !note.settledAt ? (
        <AppText variant="detail" color="secondary">
          {t('failure.noteFixed')}
        </AppText>
      ) : null}
      {buttons.some(Boolean) && <ButtonRow buttons={buttons} />}
    </Footer>
  );
};

export const NoteDetail = ({route, navigation}) => {
  const {t} = useTranslation();
  const player = usePlayer();
  const open = (screen, params) => {
    player.stop();
    navigation.navigate(screen, params);
  };
  return (
    <ScreenFrame title={t('note.title')}>
      <Loaded query={useNote(route.params.id)}>
        {note => (
          <>
            <Page>
              <Section>
                <Row
                  title={note.subject}
                  titleVariant="strong"
                  state={note.state}
                  details={[note.horseName, describeSending(t, note)]}
                />
                {note.body && <Row title={note.body} />}
              </Section>
              {note.recipientChange && (
                <Notice
                  title={t('note.changed')}
                  text={describeChange(t, note.recipientChange)}
                />
              )}
              <Deliveries note={note} onMend={id => open('OwnerEdit', {id})}>
                {(note.mediaFile || note.audioFile) && (
                  <NoteMedia note={note} player={player} />
                )}
              </Deliveries>
            </Page>
            <Actions
              note={note}
              navigation={navigation}
              onCopy={() => open('NoteCompose', {copyOf: note.id})}
            />
          </>
        )}
      </Loaded>
    </ScreenFrame>
  );
};
