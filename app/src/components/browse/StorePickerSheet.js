import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/browse/useStores';
import { useFormat } from '../../hooks/core/useFormat';
import { useSearchText } from '../../hooks/forms/useSearchText';
import SearchPickerSheet from './SearchPickerSheet';

export default function StorePickerSheet({ cityId, ...sheetProps }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const search = useSearchText();
  const storesQuery = useStores({ cityId, q: search.q });

  return (
    <SearchPickerSheet
      search={search}
      query={storesQuery}
      getRowProps={(store) => ({
        title: getTranslation(store),
        subtitle: t(`common.storeTypes.${store.type}`),
      })}
      {...sheetProps}
    />
  );
}
