import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import {Photo} from './NoteMedia';
import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {Dialog} from '../../components/layout/Dialog';
import {useNoteLetter} from '../../src/hooks/noteEntry';

const Letter = ({letter, note}) => {
  const {t} = useTranslation();
  const {stable, replyTo, subject, horse, title, paragraphs, signature} =
    letter;
  const heads = [
    stable && t('letter.from', {stable}),
    replyTo && t('letter.replyTo', {replyTo}),
    t('letter.subject', {subject}),
  ];
  const enclosed = [
    note.mediaType === 'video' && 'video',
    note.audioFile && 'audio',
  ];
  return (
    <>
      <AppText variant="detail" color="secondary">
        {heads.filter(Boolean).join('\n')}
      </AppText>
      <Divider />
      {stable ? (
        <AppText variant="action" color="primary">
          {stable}
        </AppText>
      ) : null}
      <AppText variant="display">{horse || title}</AppText>
      {horse && title ? <AppText color="secondary">{title}</AppText> : null}
      {note.mediaType === 'photo' && <Photo name={note.mediaFile} isWhole />}
      {paragraphs.map((text, index) => (
        <AppText key={index}>{text}</AppText>
      ))}
      {enclosed.filter(Boolean).map(type => (
        <AppText key={type} color="secondary">
          {t(`letter.${type}`)}
        </AppText>
      ))}
      {signature ? (
        <>
          <Divider />
          <AppText color="secondary">{signature}</AppText>
        </>
      ) : null}
    </>
  );
};

/** The mail as an owner will get it. */
export const LetterPreview = ({note, onClose}) => {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('letter.title')}
      onClose={onClose}
      closeLabel={t('common.done')}>
      <Loaded query={useNoteLetter(note)}>
        {letter => <Letter letter={letter} note={note} />}
      </Loaded>
    </Dialog>
  );
};
