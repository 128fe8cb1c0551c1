import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {showFailure} from '../../src/locales/phrases';
import {space, useColors} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {Footer, Page} from './ScreenFrame';
import {Notice} from '../feedback/Notice';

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

/** The fields of a `useEntry` form over its submit button. A failure shows beside the button. */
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
  return (
    <>
      <Page ref={entry.scroller} style={styles.fields}>
        {children}
      </Page>
      <Footer>
        {entry.failure && (
          <Notice tone="error" text={showFailure(entry.failure)} />
        )}
        {summary}
        {secondary && (
          <ActionButton look="link" disabled={entry.isSaving} {...secondary} />
        )}
        <ActionButton
          label={submitLabel ?? t('common.save')}
          onPress={entry.submit}
          icon={entry.isSaving ? Spinner : undefined}
          theme={entry.isSaving ? atWork : undefined}
          disabled={entry.isSaving || isBlocked}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({fields: {gap: space.xs}});
