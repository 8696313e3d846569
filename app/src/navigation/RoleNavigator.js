import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import TabBar from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/**
 * A stack whose first route, 'Tabs', holds `tabs`, each `{ name, icon, labelKey, badgeCount }`.
 * `screens` maps every route name, those of the tabs included, to its component.
 * `renderBanner(route)` returns what sits above the tab bar while the tab at `route` is selected.
 */
export default function RoleNavigator({ tabs, screens, renderBanner }) {
  const stackRouteNames = Object.keys(screens).filter((name) => !tabs.some((tab) => tab.name === name));

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs">
        {() => (
          <Tabs.Navigator
            screenOptions={SCREEN_OPTIONS}
            tabBar={(tabBarProps) => <TabBar tabs={tabs} renderBanner={renderBanner} {...tabBarProps} />}
          >
            {tabs.map(({ name }) => (
              <Tabs.Screen key={name} name={name} component={screens[name]} />
            ))}
          </Tabs.Navigator>
        )}
      </Stack.Screen>
      {stackRouteNames.map((name) => (
        <Stack.Screen key={name} name={name} component={screens[name]} />
      ))}
    </Stack.Navigator>
  );
}
