import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';

import NotificationListener from '../components/notifications/NotificationListener';
import { useTheme } from '../context/ThemeContext';
import { useUser } from '../hooks/account/useAccount';
import { useSettingsSync } from '../hooks/account/useSettingsSync';
import { useDestinationSync } from '../hooks/addresses/useDestinationSync';
import WelcomeScreen from '../screens/customer/addresses/WelcomeScreen';
import { accountScreens } from '../screens/shared/account';
import { applicationScreens } from '../screens/shared/application';
import { useDestinationStore } from '../state/destinationStore';
import AdminNavigator from './AdminNavigator';
import CustomerNavigator from './CustomerNavigator';
import RiderNavigator from './RiderNavigator';
import StackNavigator from './StackNavigator';
import StoreNavigator from './StoreNavigator';

const NAVIGATORS = {
  welcome: (
    <StackNavigator initialRouteName="Welcome" screens={{ Welcome: WelcomeScreen, ...accountScreens }} />
  ),
  applicant: (
    <StackNavigator
      initialRouteName="ApplicationStatus"
      screens={{ ...applicationScreens, ...accountScreens }}
    />
  ),
  customer: <CustomerNavigator />,
  rider: <RiderNavigator />,
  store_operator: <StoreNavigator />,
  admin: <AdminNavigator />,
};

function selectNavigatorName(user, hasCity) {
  // A guest uses the customer's navigator, so signing in returns to the same screen.
  if (!user || user.role === 'customer') return hasCity ? 'customer' : 'welcome';
  return user.approvalStatus === 'approved' ? user.role : 'applicant';
}

function buildNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function SessionNavigator({ user }) {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const hasCity = useDestinationStore((state) => state.city !== null);
  const navigatorName = selectNavigatorName(user, hasCity);
  useSettingsSync();
  useDestinationSync();

  function resumeOnboarding() {
    if (user?.name === '') navigationRef.navigate('SignIn');
  }

  return (
    <NavigationContainer
      key={navigatorName}
      ref={navigationRef}
      direction={theme.direction}
      theme={buildNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={resumeOnboarding}
    >
      {NAVIGATORS[navigatorName]}
      <NotificationListener />
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  const user = useUser();
  const isSignedIn = user !== null;
  const [wasSignedIn, setWasSignedIn] = useState(isSignedIn);
  const [signOutCount, setSignOutCount] = useState(0);

  if (isSignedIn !== wasSignedIn) {
    setWasSignedIn(isSignedIn);
    if (wasSignedIn) setSignOutCount(signOutCount + 1);
  }

  // A sign-out unmounts every screen, so that none keeps the previous user's data in its state.
  return <SessionNavigator key={signOutCount} user={user} />;
}
