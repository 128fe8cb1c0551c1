import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AudioAttachment, PictureAttachment} from './Attachments';
import {Recipients} from './Recipients';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {HorseField} from '../../components/fields/HorseField';
import {TextField} from '../../components/fields/TextField';
import {FormPage} from '../../components/layout/FormPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useRecorder} from '../../src/hooks/noteMedia';
import {useNoteEntry, useNoteSeed} from '../../src/hooks/notes';
import {showFailure} from '../../src/locales/phrases';
import {space} from '../../src/theme';

const NoteForm = ({note, onDone}) => {
  const {t} = useTranslation();
  const entry = useNoteEntry(note, onDone);
  const recorder = useRecorder(entry.attach);

  return (
    <FormPage
      entry={entry}
      submitLabel={t('note.send')}
      isBlocked={recorder.seconds !== null}>
      {note.failure && (
        <View style={styles.failure}>
          <Notice
            tone="error"
            title={t('state.failed')}
            text={showFailure(note.failure)}
          />
        </View>
      )}
      <HorseField
        missingName={note.horseName}
        {...entry.bind('horseId')}
        onChange={entry.chooseHorse}
      />
      <TextField
        label={t('field.subject')}
        limit={TEXT_LIMITS.note.subject}
        {...entry.bind('subject')}
      />
      <TextField
        label={t('field.body')}
        limit={TEXT_LIMITS.note.body}
        isLongText
        {...entry.bind('body')}
      />
      <PictureAttachment entry={entry} />
      <AudioAttachment entry={entry} recorder={recorder} />
      <Recipients
        horseId={entry.values.horseId}
        {...entry.bind('recipients')}
      />
      {note.state && (
        <ActionButton
          look="danger"
          label={t('note.delete')}
          onPress={entry.remove}
        />
      )}
    </FormPage>
  );
};

export const NoteCompose = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t(params.id ? 'note.title' : 'note.add')}>
      <Loaded query={useNoteSeed(params)}>
        {note => (
          <NoteForm note={note} onDone={() => navigation.popTo('NoteList')} />
        )}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({failure: {paddingBottom: space.lg}});
