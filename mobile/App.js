import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashBoundary} from './components/feedback/CrashBoundary';
import {FeedbackHost} from './components/feedback/FeedbackHost';
import {Icon} from './components/Icon';
import {AppNavigator} from './navigation/AppNavigator';
import {useHasResumed} from './src/hooks/account';
import {useUncaughtLogging} from './src/hooks/failureLog';
import {RuntimeContext, startRuntime} from './src/hooks/runtime';
import {i18n} from './src/locales/i18n';
import {themed, useLibraryThemes, useScheme} from './src/theme';

const PAPER_SETTINGS = {icon: props => <Icon {...props} />};

/** The theme and words, which also serve a page that stands in for the app. */
export const AppShell = ({children}) => (
  <GestureHandlerRootView style={useStyles().root}>
    <StatusBar
      barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'}
    />
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <PaperProvider
          theme={useLibraryThemes().paper}
          settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const App = () => {
  useUncaughtLogging();
  const [runtime] = useState(startRuntime);
  const hasResumed = useHasResumed(runtime);
  return (
    <AppShell>
      <RuntimeContext value={runtime}>
        <CrashBoundary>
          {hasResumed && <AppNavigator />}
          <FeedbackHost />
        </CrashBoundary>
      </RuntimeContext>
    </AppShell>
  );
};

const useStyles = themed(colors => ({
  root: {flex: 1, backgroundColor: colors.page},
}));

export default App;
