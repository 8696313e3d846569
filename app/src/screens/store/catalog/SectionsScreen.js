import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SectionRow from '../../../components/catalog/SectionRow';
import SectionSheet from '../../../components/catalog/SectionSheet';
import Button from '../../../components/controls/Button';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import Text from '../../../components/ui/Text';
import { useOwnSections, useReorderSections } from '../../../hooks/store/useOwnCatalog';
import { swapElements } from '../../../utils/lists';

export default function SectionsScreen() {
  const { t } = useTranslation();
  const sectionsQuery = useOwnSections();
  const reorderSections = useReorderSections();
  const [sheetProps, setSheetProps] = useState(null);
  const sections = sectionsQuery.data ?? [];

  return (
    <Screen
      title={t('catalog.sections.title')}
      footer={<Button icon="add" label={t('catalog.sections.add')} onPress={() => setSheetProps({})} />}
    >
      <GroupedQueryList
        query={sectionsQuery}
        header={sections.length > 0 ? <Text color="hint">{t('catalog.sections.hint')}</Text> : null}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('catalog.sections.empty.title')}
            message={t('catalog.sections.empty.message')}
          />
        }
        renderRow={(section, index) => (
          <SectionRow
            section={section}
            position={index + 1}
            isLast={index === sections.length - 1}
            onEdit={() => setSheetProps({ section })}
            onMove={(step) => reorderSections.mutate(swapElements(sections, index, index + step))}
          />
        )}
      />
      {sheetProps && <SectionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
