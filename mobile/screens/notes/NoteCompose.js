import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AudioAttachment, PictureAttachment} from './Attachments';
import {LetterPreview} from './LetterPreview';
import {describeChange} from './noteRow';
import {RecipientSummary, Recipients} from './Recipients';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {HorseField} from '../../components/fields/HorseField';
import {TextField} from '../../components/fields/TextField';
import {FormPage} from '../../components/layout/FormPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useNoteEntry, useNoteSeed} from '../../src/hooks/noteEntry';
import {usePlayer, useRecorder} from '../../src/hooks/noteMedia';
import {space} from '../../src/theme';

const NoteForm = ({note, ...endings}) => {
  const {t} = useTranslation();
  const entry = useNoteEntry(note, endings);
  const player = usePlayer();
  const recorder = useRecorder(entry.attach, player);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const isRecording = recorder.seconds !== null;
  const {recipientChange} = entry.audience;

  return (
    <FormPage
      entry={entry}
      submitLabel={t('note.send')}
      isBlocked={isRecording}
      summary={<RecipientSummary audience={entry.audience} />}
      secondary={{
        label: t('note.sendAndRepeat'),
        onPress: entry.submitAndRepeat,
        disabled: entry.isSaving || isRecording,
      }}>
      {recipientChange && (
        <View style={styles.change}>
          <Notice
            title={t('note.changed')}
            text={describeChange(t, recipientChange)}
          />
        </View>
      )}
      <HorseField
        missingName={note.horseName}
        {...entry.bind('horseId')}
        onChange={entry.audience.chooseHorse}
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
      <PictureAttachment
        entry={entry}
        player={player}
        isRecording={isRecording}
      />
      <AudioAttachment entry={entry} recorder={recorder} player={player} />
      <Recipients entry={entry} />
      <View style={styles.actions}>
        <ActionButton
          look="outline"
          icon="eye-outline"
          label={t('note.preview')}
          onPress={() => setIsPreviewing(true)}
        />
        {note.state && (
          <ActionButton
            look="danger"
            label={t('note.delete')}
            onPress={entry.remove}
          />
        )}
      </View>
      {isPreviewing && (
        <LetterPreview
          note={{...note, ...entry.values}}
          onClose={() => setIsPreviewing(false)}
        />
      )}
    </FormPage>
  );
};

export const NoteCompose = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  const onSent = ({subject, wantsAnother}) =>
    wantsAnother
      ? navigation.replace('NoteCompose', {subject})
      : navigation.popTo('NoteList');
  return (
    <ScreenFrame title={t(params.id ? 'note.title' : 'note.add')}>
      <Loaded query={useNoteSeed(params)}>
        {note => (
          <NoteForm
            note={note}
            onSent={onSent}
            onDeleted={() => navigation.goBack()}
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  change: {paddingBottom: space.lg},
  actions: {gap: space.sm},
});
