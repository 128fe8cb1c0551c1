import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {dismissToast, useFeedback} from '../../src/hooks/feedback';
import {radius, space} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';
import {Dialog} from '../layout/Dialog';

const TOAST_MS = 2500;

const Question = ({title, message, choices, cancelLabel, answer}) => {
  const {t} = useTranslation();
  const cancel = {
    key: undefined,
    label: cancelLabel ?? t('common.cancel'),
    look: 'link',
  };
  return (
    <Dialog
      title={title}
      onClose={() => answer()}
      buttons={[...choices, cancel].map(({key, label, look}) => (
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
  return (
    <>
      {question && <Question {...question} />}
      {toast && (
        <Snackbar
          key={toast.number}
          visible
          duration={TOAST_MS}
          onDismiss={dismissToast}
          wrapperStyle={styles.aboveFooter}
          pointerEvents="none"
          style={styles.toast}>
          {toast.text}
        </Snackbar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  aboveFooter: {bottom: 76},
  toast: {borderRadius: radius.field, marginHorizontal: space.lg},
});
