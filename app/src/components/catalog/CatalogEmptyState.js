import { useTranslation } from 'react-i18next';

import Button from '../controls/Button';
import EmptyState from '../states/EmptyState';

const ILLUSTRATIONS = {
  search: 'magnifier',
  soldOut: 'checkMark',
  section: 'clipboard',
  catalog: 'shoppingBags',
};

function getVariant({ q, soldOut, sectionId }) {
  if (q) return 'search';
  if (soldOut) return 'soldOut';
  return sectionId ? 'section' : 'catalog';
}

export default function CatalogEmptyState({ filters, onAddItem, onImport }) {
  const { t } = useTranslation();
  const variant = getVariant(filters);

  return (
    <EmptyState
      illustration={ILLUSTRATIONS[variant]}
      title={t(`catalog.empty.${variant}.title`)}
      message={t(`catalog.empty.${variant}.message`)}
      action={
        variant === 'soldOut'
          ? undefined
          : { label: t('catalog.item.newTitle'), icon: 'add', onPress: onAddItem }
      }
    >
      {variant === 'catalog' && (
        <Button variant="text" label={t('catalog.tools.import')} onPress={onImport} />
      )}
    </EmptyState>
  );
}
