import { useTranslation } from 'react-i18next';

import BrowseScreen from '../../../components/browse/BrowseScreen';
import StoreList from '../../../components/browse/StoreList';
import EmptyState from '../../../components/states/EmptyState';
import { useStoreLabels } from '../../../hooks/browse/useStoreLabels';
import { useRecommendedStores } from '../../../hooks/browse/useStores';

export default function RecommendedScreen() {
  const { t } = useTranslation();
  const { formatReason } = useStoreLabels();
  const storesQuery = useRecommendedStores();

  return (
    <BrowseScreen title={t('browse.recommended')}>
      <StoreList
        query={storesQuery}
        getSubtitle={formatReason}
        emptyState={
          <EmptyState
            illustration="store"
            title={t('browse.noStores.title')}
            message={t('browse.noStores.message')}
          />
        }
      />
    </BrowseScreen>
  );
}
