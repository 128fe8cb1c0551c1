import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Outcome} from './Outcome';
import {ShareLogButton} from './ShareLogButton';
import {useAnnouncement} from './useAnnouncement';
import {logFailure} from '../../src/hooks/failureLog';
import {clearFeedback} from '../../src/hooks/feedback';
import {ActionButton} from '../ActionButton';
import {Footer, Page} from '../layout/ScreenFrame';

// It shares the log itself, since Home may be the screen that crashes.
const Crashed = ({onRestart}) => {
  const {t} = useTranslation();
  useAnnouncement(t('crash.hint'));
  return (
    <SafeAreaView style={styles.screen}>
      <Page style={styles.page}>
        <Outcome
          icon="alert-circle-outline"
          tone="error"
          title={t('crash.title')}
          hint={t('crash.hint')}
        />
      </Page>
      <Footer>
        <ShareLogButton look="outline" />
        <ActionButton label={t('crash.restart')} onPress={onRestart} />
      </Footer>
    </SafeAreaView>
  );
};

/** Stands in for children that failed to render. A restart mounts them afresh. */
export class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error, {componentStack}) {
    logFailure('render', error, componentStack);
    clearFeedback();
  }

  render() {
    return this.state.hasCrashed ? (
      <Crashed onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  page: {justifyContent: 'center'},
});
