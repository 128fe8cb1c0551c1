import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {dismissToast, useFeedback} from '../../src/hooks/feedback';
import {TOUCH_SIZE, radius, space} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';
import {Dialog} from '../layout/Dialog';

const TOAST_MS = 2500;

const Question = ({title, message, choices, cancelLabel, answer}) => {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={() => answer()}
      closeLabel={cancelLabel ?? t('common.cancel')}
      buttons={choices.map(({key, label, look}) => (
        <ActionButton
          key={label}
          label={label}
          look={look}
          onPress={() => answer(key)}
        />
      ))}>
      <AppText color="secondary">{message}</AppText>
    </Dialog>
  );
};

/** Shows the app's one dialog and one toast. */
export const FeedbackHost = () => {
  const {question, toast} = useFeedback();
  const {top} = useSafeAreaInsets();
  return (
    <>
      {question && <Question {...question} />}
      {toast && (
        <Snackbar
          key={toast.number}
          visible
          duration={TOAST_MS}
          onDismiss={dismissToast}
          wrapperStyle={[styles.overTitle, {top}]}
          pointerEvents="none"
          style={styles.toast}>
          {toast.text}
        </Snackbar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // There it hides no control, and no keyboard hides it.
  overTitle: {bottom: 'auto'},
  toast: {
    borderRadius: radius.field,
    marginVertical: space.xxs,
    marginHorizontal: TOUCH_SIZE + space.sm,
  },
});
