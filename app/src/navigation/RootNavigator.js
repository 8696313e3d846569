import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useTheme } from '../context/ThemeContext';
import { useUser } from '../hooks/account/useAccount';
import AdminNavigator from './AdminNavigator';
import CustomerNavigator from './CustomerNavigator';
import RiderNavigator from './RiderNavigator';
import StoreNavigator from './StoreNavigator';

const NAVIGATORS = {
  customer: CustomerNavigator,
  rider: RiderNavigator,
  store_operator: StoreNavigator,
  admin: AdminNavigator,
};

function buildNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export default function RootNavigator() {
  const theme = useTheme();
  // A guest uses the customer's navigator, so signing in returns to the same screen.
  const role = useUser()?.role ?? 'customer';
  const Navigator = NAVIGATORS[role];

  return (
    <NavigationContainer
      key={role}
      direction={theme.direction}
      theme={buildNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Navigator />
    </NavigationContainer>
  );
}
