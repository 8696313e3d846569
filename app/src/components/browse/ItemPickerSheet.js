import { useTranslation } from 'react-i18next';

import { useStoreItems } from '../../hooks/browse/useStores';
import { useFormat } from '../../hooks/core/useFormat';
import { useSearchText } from '../../hooks/forms/useSearchText';
import Tag from '../ui/Tag';
import SearchPickerSheet from './SearchPickerSheet';

/** Sold-out items are listed but cannot be selected. */
export default function ItemPickerSheet({ storeId, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const search = useSearchText();
  const itemsQuery = useStoreItems(storeId, { q: search.q });

  const getRowProps = (item) => ({
    title: getTranslation(item),
    subtitle: formatPrice(item.price, item.currency),
    ...(!item.inStock && { onPress: undefined, children: <Tag label={t('browse.soldOut')} /> }),
  });

  return <SearchPickerSheet search={search} query={itemsQuery} getRowProps={getRowProps} {...sheetProps} />;
}
