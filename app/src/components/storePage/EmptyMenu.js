import { useTranslation } from 'react-i18next';

import { useBrowseStoresAction } from '../../hooks/browse/useBrowseStoresAction';
import EmptyState from '../states/EmptyState';

/** The state of a store with no items, or with none that match `searchText`. */
export default function EmptyMenu({ searchText }) {
  const { t } = useTranslation();
  const browseStoresAction = useBrowseStoresAction();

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
      action={browseStoresAction}
    />
  );
}
