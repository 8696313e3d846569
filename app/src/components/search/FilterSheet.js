import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterOptions } from '../../hooks/browse/useFilterOptions';
import { updateFilter } from '../../utils/browse/filters';
import Button from '../controls/Button';
import ChipSelector from '../controls/ChipSelector';
import Sheet from '../overlays/Sheet';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function FilterSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const [draftFilters, setDraftFilters] = useState(filters);
  const optionsByFilter = useFilterOptions(draftFilters.category);

  function applyFilters(newFilters) {
    onClose();
    onChange(newFilters);
  }

  const footer = (
    <Row>
      <Button variant="secondary" label={t('search.clearAll')} onPress={() => applyFilters({})} />
      <Button grow label={t('search.showResults')} onPress={() => applyFilters(draftFilters)} />
    </Row>
  );

  return (
    <Sheet title={t('search.filtersTitle')} footer={footer} onClose={onClose}>
      <Column gap="lg">
        {Object.entries(optionsByFilter).map(([name, options]) => (
          <Column key={name} gap="sm">
            <Text role="heading" variant="subtitle">
              {t(`search.filters.${name}`)}
            </Text>
            <ChipSelector
              wrap
              options={[{ value: undefined, label: t('common.all') }, ...options]}
              value={draftFilters[name]}
              onChange={(value) => setDraftFilters(updateFilter(draftFilters, name, value))}
            />
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}
