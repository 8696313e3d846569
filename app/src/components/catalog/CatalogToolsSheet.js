import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFileExport } from '../../hooks/files/useFileExport';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Sheet from '../overlays/Sheet';

const EXPORT_ICONS = { xlsx: 'grid', csv: 'document-text' };

export default function CatalogToolsSheet({ onNavigate, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exportFile, pendingFormat } = useFileExport();

  function openScreen(routeName) {
    onClose();
    onNavigate(routeName);
  }

  function exportCatalog(format) {
    if (pendingFormat === null) exportFile({ path: '/my-store/catalog', params: { format } });
  }

  return (
    <Sheet title={t('catalog.tools.title')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="albums"
          title={t('catalog.sections.title')}
          subtitle={t('catalog.tools.sectionsHint')}
          onPress={() => openScreen('CatalogSections')}
        />
        <ListRow
          icon="cloud-upload"
          tone="info"
          title={t('catalog.tools.import')}
          subtitle={t('catalog.tools.importHint')}
          onPress={() => openScreen('CatalogImport')}
        />
      </RowGroup>
      <RowGroup>
        {Object.entries(EXPORT_ICONS).map(([format, icon]) => (
          <ListRow
            key={format}
            icon={icon}
            tone="success"
            title={t(`catalog.tools.${format}`)}
            subtitle={t(`catalog.tools.${format}Hint`)}
            onPress={() => exportCatalog(format)}
          >
            {pendingFormat === format && <ActivityIndicator aria-hidden color={colors.primary} />}
          </ListRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
