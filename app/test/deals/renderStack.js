import { NavigationContainer } from '@react-navigation/native';

import StackNavigator from '../../src/navigation/StackNavigator';
import { renderInShell } from '../support/render';

/** Renders a stack of `screens` that starts at the first one, signed in as `user`. */
export function renderStack(screens, user) {
  return renderInShell(
    <NavigationContainer>
      <StackNavigator screens={screens} />
    </NavigationContainer>,
    { user },
  );
}
