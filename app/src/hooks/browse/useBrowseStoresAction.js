import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the `action` of an EmptyState that leads from a stack screen back to Home. */
export function useBrowseStoresAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('browse.browseStores'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) };
}
