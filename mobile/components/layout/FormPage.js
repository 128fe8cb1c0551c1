import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {showFailure} from '../../src/locales/phrases';
import {space} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {Footer, Page} from './ScreenFrame';
import {Notice} from '../feedback/Notice';

/** The fields of a `useEntry` form over its submit button. A failure shows beside the button. */
export const FormPage = ({entry, submitLabel, isBlocked, children}) => {
  const {t} = useTranslation();
  return (
    <>
      <Page ref={entry.scroller} style={styles.fields}>
        {children}
      </Page>
      <Footer>
        {entry.failure && (
          <Notice tone="error" text={showFailure(entry.failure)} />
        )}
        <ActionButton
          label={submitLabel ?? t('common.save')}
          onPress={entry.submit}
          loading={entry.isSaving}
          disabled={entry.isSaving || isBlocked}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({fields: {gap: space.xs}});
