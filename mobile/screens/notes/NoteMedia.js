import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {Notice} from '../../components/feedback/Notice';
import {useFileUri} from '../../src/hooks/noteMedia';
import {MEDIA_KEPT_DAYS} from '../../src/hooks/notes';
import {showFailure} from '../../src/locales/phrases';
import {radius, space} from '../../src/theme';

/** `isWhole` shows it uncropped, as the mail does. */
export const Photo = ({name, isWhole}) => {
  const {t} = useTranslation();
  const uri = useFileUri(name);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const measure = () =>
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  return uri ? (
    <Image
      source={{uri}}
      accessible
      alt={t('media.photo')}
      aria-label={t('media.photo')}
      onLoad={measure}
      style={[styles.photo, isWhole ? {aspectRatio} : styles.cropped]}
    />
  ) : null;
};

export const watchButton = (t, player, uri) =>
  uri && {
    icon: 'play',
    label: t('media.playVideo'),
    onPress: () => player.watch(uri, t('media.video')),
  };

export const listenButton = (t, player, name) =>
  player.isPlaying
    ? {icon: 'stop', label: t('media.stop'), onPress: player.stop}
    : {icon: 'play', label: t('media.play'), onPress: () => player.play(name)};

/** A note's photo, video and recording, for as long as the phone has them. */
export const NoteMedia = ({note, player}) => {
  const {t} = useTranslation();
  const {mediaType, mediaFile, audioFile} = note;
  const mediaUri = useFileUri(mediaFile);
  const audioUri = useFileUri(audioFile);
  const buttons = [
    mediaType === 'video' && watchButton(t, player, mediaUri),
    audioUri && listenButton(t, player, audioFile),
  ];
  const remarks = [
    mediaUri === null && t(`media.gone_${mediaType}`),
    audioUri === null && t('media.gone_audio'),
    (mediaUri || audioUri) && t('media.kept', {days: MEDIA_KEPT_DAYS}),
  ];
  return (
    <View style={styles.stack}>
      {mediaType === 'photo' && <Photo name={mediaFile} isWhole />}
      {buttons.some(Boolean) && <ButtonRow buttons={buttons} />}
      {player.trouble && (
        <Notice tone="error" text={showFailure(player.trouble.failure)} />
      )}
      <AppText variant="caption" color="muted">
        {remarks.filter(Boolean).join(' ')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.sm},
  photo: {width: '100%', borderRadius: radius.field},
  cropped: {height: 180},
});
