import SettingsScreen from './SettingsScreen';

export const accountScreens = { Account: SettingsScreen, Settings: SettingsScreen };
