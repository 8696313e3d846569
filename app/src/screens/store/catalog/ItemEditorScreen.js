import { useTranslation } from 'react-i18next';

import ItemForm from '../../../components/catalog/item/ItemForm';
import FormSkeleton from '../../../components/editors/FormSkeleton';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/states/QueryView';
import { useOwnSections } from '../../../hooks/store/useOwnCatalog';
import { useOwnStore } from '../../../hooks/store/useOwnStore';

export default function ItemEditorScreen({ route }) {
  const { t } = useTranslation();
  const { item, sectionId } = route.params;
  const storeQuery = useOwnStore();
  const sectionsQuery = useOwnSections();
  const title = t(item ? 'catalog.item.editTitle' : 'catalog.item.newTitle');
  const pendingQuery = [storeQuery, sectionsQuery].find((query) => !query.data);

  return pendingQuery ? (
    <Screen scroll title={title}>
      <QueryView query={pendingQuery} skeleton={<FormSkeleton />} />
    </Screen>
  ) : (
    <ItemForm
      title={title}
      store={storeQuery.data}
      sections={sectionsQuery.data}
      item={item}
      defaultSectionId={sectionId}
    />
  );
}
