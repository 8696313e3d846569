import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `theme` to the views that the system draws, such as dialogs, scroll indicators and the share sheet. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
};
