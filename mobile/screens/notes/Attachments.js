import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {SECONDS_LIMITS} from '../../../contract/limits.js';
import {ActionButton} from '../../components/ActionButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Notice} from '../../components/feedback/Notice';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {
  openPermissionSettings,
  useFileUri,
  useMediaPicker,
} from '../../src/hooks/noteMedia';
import {showSeconds} from '../../src/locales/format';
import {showFailure} from '../../src/locales/phrases';
import {radius, space} from '../../src/theme';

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

const Attachment = ({label, aside, trouble, buttons, children}) => (
  <FieldFrame label={label} aside={aside} asideTone="error">
    <View style={styles.stack}>
      {children}
      <ButtonRow buttons={buttons} />
      {trouble && <Trouble {...trouble} />}
    </View>
  </FieldFrame>
);

const Photo = ({name}) => {
  const {t} = useTranslation();
  const uri = useFileUri(name);
  return (
    <Image
      source={uri && {uri}}
      accessible
      alt={t('media.photo')}
      aria-label={t('media.photo')}
      style={styles.photo}
    />
  );
};

export const PictureAttachment = ({entry}) => {
  const {t} = useTranslation();
  const {trouble, pick} = useMediaPicker(entry.attach);
  const {mediaFile, mediaType} = entry.values;
  const buttons = mediaFile
    ? [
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
      ];
  return (
    <Attachment label={t('media.section')} trouble={trouble} buttons={buttons}>
      {mediaType === 'photo' && <Photo name={mediaFile} />}
      <Section>
        {mediaType === 'video' && <Row title={t('media.videoAttached')} />}
      </Section>
    </Attachment>
  );
};

export const AudioAttachment = ({entry, recorder}) => {
  const {t} = useTranslation();
  const {audioFile} = entry.values;
  const {seconds, isPlaying, record, play, stop} = recorder;
  const isRecording = seconds !== null;
  const idleButtons = audioFile
    ? [
        {icon: 'play', label: t('media.play'), onPress: () => play(audioFile)},
        {
          icon: 'microphone-outline',
          label: t('media.rerecord'),
          onPress: record,
        },
        {
          icon: 'close',
          label: t('media.removeRecording'),
          onPress: () => entry.attach({audioFile: null}),
        },
      ]
    : [{icon: 'microphone-outline', label: t('media.record'), onPress: record}];

  return (
    <Attachment
      label={t('media.audio')}
      aside={
        isRecording &&
        t('media.recording', {
          elapsed: showSeconds(seconds),
          limit: showSeconds(SECONDS_LIMITS.audio),
        })
      }
      trouble={recorder.trouble}
      buttons={
        isRecording || isPlaying
          ? [{icon: 'stop', label: t('media.stop'), onPress: stop}]
          : idleButtons
      }
    />
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.sm},
  photo: {height: 180, borderRadius: radius.field},
});
