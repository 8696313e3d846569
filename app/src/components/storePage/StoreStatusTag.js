import { useTranslation } from 'react-i18next';

import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import Tag from '../ui/Tag';

export default function StoreStatusTag({ store }) {
  const { t } = useTranslation();
  const { formatClosing } = useStoreLabels();
  if (store.open) return <Tag tone="success" label={formatClosing(store)} />;
  return <Tag tone="error" label={t('browse.status.closed')} />;
}
