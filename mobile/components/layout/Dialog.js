import {KeyboardAvoidingView, Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radius, space, themed} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';

/**
 * A card over the screen. Its content scrolls, and its buttons stay in view.
 * `closeLabel` adds a last one that closes it.
 */
export const Dialog = ({title, onClose, closeLabel, buttons, children}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[
            styles.card,
            {marginTop: top + space.xl, marginBottom: bottom + space.xl},
          ]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          {buttons}
          {closeLabel && (
            <ActionButton look="link" label={closeLabel} onPress={onClose} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themed(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    gap: space.sm,
    padding: 20,
    paddingBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: {gap: space.sm, paddingBottom: space.sm},
}));
