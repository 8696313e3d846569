import AccountScreen from './AccountScreen';
import CuisinePreferencesScreen from './CuisinePreferencesScreen';
import DataDeletionScreen from './DataDeletionScreen';
import PrivacyScreen from './PrivacyScreen';
import ProfileScreen from './ProfileScreen';
import SettingsScreen from './SettingsScreen';
import SignInScreen from './SignInScreen';

export const accountScreens = {
  Account: AccountScreen,
  CuisinePreferences: CuisinePreferencesScreen,
  DataDeletion: DataDeletionScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  SignIn: SignInScreen,
};
