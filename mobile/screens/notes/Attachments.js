import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Photo, listenButton, watchButton} from './NoteMedia';
import {SECONDS_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Notice} from '../../components/feedback/Notice';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {openPermissionSettings, useFileUri} from '../../src/hooks/noteMedia';
import {showSeconds} from '../../src/locales/format';
import {showFailure} from '../../src/locales/phrases';
import {space} from '../../src/theme';

const Trouble = ({denied, failure}) => {
  const {t} = useTranslation();
  if (failure) {
    return <Notice tone="error" text={showFailure(failure)} />;
  }
  const sentences = [
    `denied_${denied}`,
    !openPermissionSettings && 'browserSettings',
    'deniedHint',
  ];
  return (
    <Notice
      text={sentences
        .filter(Boolean)
        .map(key => t(`media.${key}`))
        .join(' ')}>
      {openPermissionSettings && (
        <ActionButton
          look="compact"
          label={t('media.openSettings')}
          onPress={() => openPermissionSettings()}
        />
      )}
    </Notice>
  );
};

const Attachment = ({entry, field, trouble, buttons, children, ...frame}) => {
  const reveal = useRef(entry.reveal).current;
  useEffect(() => {
    if (trouble) {
      reveal(field);
    }
  }, [field, reveal, trouble]);
  return (
    <FieldFrame {...frame} anchorRef={entry.place(field).anchorRef}>
      <View style={styles.stack}>
        {children}
        <ButtonRow buttons={buttons} />
        {trouble && <Trouble {...trouble} />}
      </View>
    </FieldFrame>
  );
};

export const PictureAttachment = ({entry, player, isRecording}) => {
  const {t} = useTranslation();
  const {trouble, isReading, pick} = entry.picker;
  const {mediaFile, mediaType} = entry.values;
  const videoUri = useFileUri(mediaType === 'video' ? mediaFile : null);
  const buttons = mediaFile
    ? [
        !isRecording && watchButton(t, player, videoUri),
        {
          icon: 'close',
          label: t(`media.remove_${mediaType}`),
          onPress: () => entry.attach({mediaFile: null, mediaType: null}),
        },
      ]
    : [
        {
          icon: 'camera-outline',
          label: t('media.takePhoto'),
          onPress: () => pick({from: 'camera', type: 'photo'}),
        },
        {
          icon: 'video-outline',
          label: t('media.takeVideo'),
          onPress: () => pick({from: 'camera', type: 'video'}),
        },
        {
          icon: 'image-outline',
          label: t('media.library'),
          onPress: () => pick({from: 'library'}),
        },
      ].map(button => ({...button, disabled: isReading}));
  return (
    <Attachment
      entry={entry}
      field="mediaFile"
      label={t('media.section')}
      aside={isReading && t('media.reading')}
      trouble={trouble}
      buttons={buttons}>
      {mediaType === 'photo' && <Photo name={mediaFile} />}
      <Section>
        {mediaType === 'video' && <Row title={t('media.videoAttached')} />}
      </Section>
    </Attachment>
  );
};

export const AudioAttachment = ({entry, recorder, player}) => {
  const {t} = useTranslation();
  const {audioFile} = entry.values;
  const {seconds, record, stop} = recorder;
  const isRecording = seconds !== null;
  const idleButtons = audioFile
    ? [
        listenButton(t, player, audioFile),
        {
          icon: 'microphone-outline',
          label: t('media.rerecord'),
          onPress: record,
        },
        {
          icon: 'close',
          label: t('media.removeRecording'),
          onPress: () => {
            player.stop();
            entry.attach({audioFile: null});
          },
        },
      ]
    : [{icon: 'microphone-outline', label: t('media.record'), onPress: record}];

  return (
    <Attachment
      entry={entry}
      field="audioFile"
      asideTone="error"
      label={t('media.audio')}
      aside={
        isRecording &&
        t('media.recording', {
          elapsed: showSeconds(seconds),
          limit: showSeconds(SECONDS_LIMITS.audio),
        })
      }
      trouble={recorder.trouble ?? player.trouble}
      buttons={
        isRecording
          ? [{icon: 'stop', label: t('media.stop'), onPress: stop}]
          : idleButtons
      }
    />
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.sm},
});
