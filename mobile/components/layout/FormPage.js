import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {showFailure} from '../../src/locales/phrases';
import {space, useColors} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {Footer, Page} from './ScreenFrame';
import {Notice} from '../feedback/Notice';

// Less than this is left above an open keyboard.
const ROOMY_HEIGHT = 440;

// Paper's own has no accessible name.
const Spinner = ({size, color}) => (
  <ActivityIndicator
    accessible
    role="progressbar"
    aria-label={useTranslation().t('common.loading')}
    size={size}
    color={color}
  />
);

/**
 * The fields of a `useEntry` form over its submit button. A failure shows beside
 * the button. So does `secondary`, unless the fields need the room.
 */
export const FormPage = ({
  entry,
  submitLabel,
  isBlocked,
  summary,
  secondary,
  children,
}) => {
  const {t} = useTranslation();
  const {primary, onPrimary} = useColors();
  // Greyed out, a button at work looks stuck and its spinner is hard to see.
  const atWork = {
    colors: {surfaceDisabled: primary, onSurfaceDisabled: onPrimary},
  };
  const [isShort, setIsShort] = useState(false);
  const otherButton = secondary && (
    <ActionButton look="link" disabled={entry.isSaving} {...secondary} />
  );
  return (
    <View
      style={styles.form}
      onLayout={({nativeEvent: {layout}}) =>
        setIsShort(layout.height < ROOMY_HEIGHT)
      }>
      <Page ref={entry.scroller} style={styles.fields}>
        {children}
        {isShort && otherButton}
      </Page>
      <Footer>
        {entry.failure && (
          <Notice tone="error" text={showFailure(entry.failure)} />
        )}
        {summary}
        {!isShort && otherButton}
        <ActionButton
          label={submitLabel ?? t('common.save')}
          onPress={entry.submit}
          icon={entry.isSaving ? Spinner : undefined}
          theme={entry.isSaving ? atWork : undefined}
          disabled={entry.isSaving || isBlocked}
        />
      </Footer>
    </View>
  );
};

const styles = StyleSheet.create({form: {flex: 1}, fields: {gap: space.xs}});
