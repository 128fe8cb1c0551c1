import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {FeedbackHost} from './components/feedback/FeedbackHost';
import {Glyph} from './components/Glyph';
import {AppNavigator} from './navigation/AppNavigator';
import {useHasResumed} from './src/hooks/account';
import {PhoneContext, startPhone} from './src/hooks/phone';
import {i18n} from './src/locales/i18n';
import {themed, useLibraryThemes, useScheme} from './src/theme';

const PAPER_SETTINGS = {icon: props => <Glyph {...props} />};

const App = () => {
  const [phone] = useState(startPhone);
  const hasResumed = useHasResumed(phone);
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <StatusBar
        barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider
            theme={useLibraryThemes().paper}
            settings={PAPER_SETTINGS}>
            <PhoneContext value={phone}>
              {hasResumed && <AppNavigator />}
              <FeedbackHost />
            </PhoneContext>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const useStyles = themed(colors => ({
  root: {flex: 1, backgroundColor: colors.page},
}));

export default App;
