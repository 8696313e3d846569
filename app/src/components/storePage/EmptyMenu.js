import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../states/EmptyState';

/** The state of a store with no items, or with none that match `searchText`. */
export default function EmptyMenu({ searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (searchText) {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('search.noResultsFor', { text: searchText })}
        message={t('search.spellingHint')}
      />
    );
  }
  return (
    <EmptyState
      illustration="clipboard"
      title={t('storePage.empty.title')}
      message={t('storePage.empty.message')}
      action={{
        label: t('browse.browseStores'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
