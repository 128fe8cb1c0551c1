import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Platform} from 'react-native';

import {Login} from '../screens/account/Login';
import {OwnPassword} from '../screens/account/OwnPassword';
import {ChargeBatch} from '../screens/charges/ChargeBatch';
import {ChargeEdit} from '../screens/charges/ChargeEdit';
import {ChargeList} from '../screens/charges/ChargeList';
import {FailureLog} from '../screens/home/FailureLog';
import {Home} from '../screens/home/Home';
import {HorseCharges} from '../screens/horses/HorseCharges';
import {HorseDetail} from '../screens/horses/HorseDetail';
import {HorseEdit} from '../screens/horses/HorseEdit';
import {HorseList} from '../screens/horses/HorseList';
import {NoteCompose} from '../screens/notes/NoteCompose';
import {NoteDetail} from '../screens/notes/NoteDetail';
import {NoteList} from '../screens/notes/NoteList';
import {OwnerDetail} from '../screens/owners/OwnerDetail';
import {OwnerEdit} from '../screens/owners/OwnerEdit';
import {OwnerList} from '../screens/owners/OwnerList';
import {Export} from '../screens/sync/Export';
import {Import} from '../screens/sync/Import';
import {useBackgroundChores} from '../src/hooks/background';
import {clearFeedback} from '../src/hooks/feedback';
import {useSessionQueryClient} from '../src/hooks/localQuery';
import {useSession} from '../src/hooks/runtime';
import {useLibraryThemes} from '../src/theme';

const Stack = createStackNavigator();

export const SIGNED_IN_SCREENS = {
  Home,
  Import,
  Export,
  HorseList,
  HorseDetail,
  HorseEdit,
  HorseCharges,
  OwnerList,
  OwnerDetail,
  OwnerEdit,
  ChargeList,
  ChargeBatch,
  ChargeEdit,
  NoteList,
  NoteCompose,
  NoteDetail,
  FailureLog,
  OwnPassword,
};

// Without the flex, a browser lets a screen grow instead of scroll.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

// In a browser a detached list has no size, and forgets its scroll position.
const DETACHES = Platform.OS !== 'web';

const Screens = ({screens}) => (
  <NavigationContainer
    theme={useLibraryThemes().navigation}
    documentTitle={{enabled: false}}>
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      detachInactiveScreens={DETACHES}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

const BackgroundChores = () => {
  useBackgroundChores();
  return null;
};

const SignedIn = () => {
  useEffect(() => clearFeedback, []);
  return (
    <QueryClientProvider client={useSessionQueryClient()}>
      <BackgroundChores />
      <Screens screens={SIGNED_IN_SCREENS} />
    </QueryClientProvider>
  );
};

/** Each session gets screens and a cache of its own, so nothing of one user's reaches the next. */
export const AppNavigator = () => {
  const session = useSession();
  return session ? (
    <SignedIn key={session.token} />
  ) : (
    <Screens screens={{Login}} />
  );
};
