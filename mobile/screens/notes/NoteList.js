import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {noteRow} from './noteRow';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {SectionHeading} from '../../components/Section';
import {canRetry, useNoteList, useRetryNote} from '../../src/hooks/notes';
import {space} from '../../src/theme';

const markFirstOfHorse = notes =>
  notes.map((note, index) => ({
    ...note,
    isFirst: note.horseId !== notes[index - 1]?.horseId,
  }));

export const NoteList = ({navigation}) => {
  const {t} = useTranslation();
  const retry = useRetryNote();

  const renderRow = note => (
    <>
      {note.isFirst && (
        <View style={styles.horse}>
          <SectionHeading>{note.horseName || t('note.noHorse')}</SectionHeading>
        </View>
      )}
      <CardRow {...noteRow(t, note, navigation)} />
      {canRetry(note) && (
        <ActionButton
          look="compact"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retry(note.id)}
          style={styles.retry}
        />
      )}
    </>
  );

  return (
    <ScreenFrame title={t('list.notes')}>
      <Loaded query={useNoteList()}>
        {notes => (
          <ListPage
            heading={t('note.heading')}
            add={{
              label: t('note.add'),
              onPress: () => navigation.navigate('NoteCompose', {}),
            }}
            records={markFirstOfHorse(notes)}
            filterKey={notes[0]?.id}
            renderRow={renderRow}
            empty={
              <Outcome
                icon="note-text-outline"
                title={t('note.empty')}
                hint={t('note.emptyHint')}
              />
            }
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  horse: {paddingTop: 6},
  retry: {marginTop: -space.xs, marginBottom: 10},
});
