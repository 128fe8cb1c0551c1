import {useTranslation} from 'react-i18next';

import {describeRefusals, describeSending} from './noteRow';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useNote, useRetryNote} from '../../src/hooks/notes';

export const NoteDetail = ({route}) => {
  const {t} = useTranslation();
  const retry = useRetryNote();
  return (
    <ScreenFrame title={t('note.title')}>
      <Loaded query={useNote(route.params.id)}>
        {note => (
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
            {note.refused.length > 0 && (
              <Notice tone="error" text={describeRefusals(t, note)} />
            )}
            {note.state === 'failed' && (
              <ActionButton
                look="outline"
                label={t('common.retry')}
                onPress={() => retry(note.id)}
              />
            )}
            <Section label={t('note.attached')}>
              {note.mediaFile && <Row title={t(`media.${note.mediaType}`)} />}
              {note.audioFile && <Row title={t('media.audio')} />}
            </Section>
            <Section label={t('field.recipients')}>
              {note.recipients.map(address => (
                <Row key={address} title={address} />
              ))}
            </Section>
          </Page>
        )}
      </Loaded>
    </ScreenFrame>
  );
};
