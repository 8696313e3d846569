import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useRecommendedStores } from '../../hooks/browse/useStores';
import StoreCarousel from '../browse/StoreCarousel';

/** It is omitted when it has no stores or cannot load; the store list below it reports the cause. */
export default function RecommendedRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatReason } = useStoreLabels();
  const { data: stores, isLoading } = useRecommendedStores();

  if (!isLoading && !stores?.length) return null;
  return (
    <StoreCarousel
      title={t('browse.recommended')}
      stores={stores}
      getSubtitle={formatReason}
      onSeeAll={() => navigation.navigate('Recommended')}
    />
  );
}
