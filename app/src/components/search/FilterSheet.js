import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterOptions } from '../../hooks/browse/useFilterOptions';
import Button from '../controls/Button';
import ChipSelector from '../controls/ChipSelector';
import Sheet from '../overlays/Sheet';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function FilterSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const [draftFilters, setDraftFilters] = useState(filters);
  const optionsByFilter = useFilterOptions(draftFilters.category);

  function setFilter(name, value) {
    // Each category has its own cuisines.
    const cuisine = name === 'category' ? undefined : draftFilters.cuisine;
    setDraftFilters({ ...draftFilters, cuisine, [name]: value });
  }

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
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <Card key={name}>
          <Text role="heading" variant="subtitle">
            {t(`search.filters.${name}`)}
          </Text>
          <ChipSelector
            wrap
            options={[{ value: undefined, label: t('common.all') }, ...options]}
            value={draftFilters[name]}
            onChange={(value) => setFilter(name, value)}
          />
        </Card>
      ))}
    </Sheet>
  );
}
