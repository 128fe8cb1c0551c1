import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {NOTE_EMAILS_PER_OWNER, TEXT_LIMITS} from '../../../contract/limits.js';
import {ActionButton, IconOnlyButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {FieldMessage} from '../../components/fields/FieldFrame';
import {EMAIL_INPUT, TextField} from '../../components/fields/TextField';
import {FormPage} from '../../components/layout/FormPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useOwnerEntry, useOwnerSeed} from '../../src/hooks/ownerEntry';
import {space} from '../../src/theme';

const OwnerForm = ({owner, onSaved}) => {
  const {t} = useTranslation();
  const entry = useOwnerEntry(owner, onSaved);
  const {noteEmails} = entry;
  const listPlace = entry.place('noteEmails');

  const text = (field, props) => (
    <TextField
      label={t(`field.${field}`)}
      limit={TEXT_LIMITS.owner[field]}
      {...entry.bind(field)}
      {...props}
    />
  );

  return (
    <FormPage entry={entry}>
      {text('name', {autoCapitalize: 'words', autoCorrect: false})}
      {text('phone', {inputMode: 'tel'})}
      {text('email', {...EMAIL_INPUT, onChange: entry.setEmail})}
      {text('address1', {autoCapitalize: 'words'})}
      {text('address2', {autoCapitalize: 'words'})}
      {noteEmails.map(({row, onRemove, ...field}, shownAt) => (
        <TextField
          key={row}
          label={t('owner.noteEmail', {number: shownAt + 1})}
          limit={TEXT_LIMITS.owner.noteEmails}
          after={
            <IconOnlyButton
              icon="close"
              label={t('owner.removeNoteEmail', {number: shownAt + 1})}
              onPress={onRemove}
            />
          }
          {...field}
          {...EMAIL_INPUT}
        />
      ))}
      <View ref={listPlace.anchorRef} collapsable={false} style={styles.more}>
        {listPlace.problem && <FieldMessage problem={listPlace.problem} />}
        {noteEmails.length < NOTE_EMAILS_PER_OWNER && (
          <ActionButton
            look="compact"
            icon="plus"
            label={t('owner.addNoteEmail')}
            onPress={entry.addNoteEmail}
          />
        )}
        <AppText variant="caption" color="muted">
          {t('owner.noteEmailsHint')}
        </AppText>
      </View>
    </FormPage>
  );
};

export const OwnerEdit = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  const showDetail = id =>
    params.id ? navigation.goBack() : navigation.replace('OwnerDetail', {id});
  return (
    <ScreenFrame title={t(params.id ? 'owner.editTitle' : 'owner.add')}>
      <Loaded query={useOwnerSeed(params.id)}>
        {owner => <OwnerForm owner={owner} onSaved={showDetail} />}
      </Loaded>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({more: {gap: space.sm}});
