import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterOptions } from '../../hooks/browse/useFilterOptions';
import { updateFilter } from '../../utils/browse/filters';
import Button from '../controls/Button';
import ChipSelector from '../controls/ChipSelector';
import SegmentedControl from '../controls/SegmentedControl';
import Section from '../layout/Section';
import Sheet from '../overlays/Sheet';
import Row from '../ui/Row';
import CategorySelector from './CategorySelector';

export default function FilterSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const [draftFilters, setDraftFilters] = useState(filters);
  const optionsByFilter = useFilterOptions(draftFilters.category);

  function applyFilters(newFilters) {
    onClose();
    onChange(newFilters);
  }

  const getSelectorProps = (name) => ({
    options: [{ value: undefined, label: t('common.all') }, ...optionsByFilter[name]],
    value: draftFilters[name],
    onChange: (value) => setDraftFilters(updateFilter(draftFilters, name, value)),
  });

  const footer = (
    <Row>
      <Button variant="secondary" label={t('search.clearAll')} onPress={() => applyFilters({})} />
      <Button grow label={t('search.showResults')} onPress={() => applyFilters(draftFilters)} />
    </Row>
  );

  return (
    <Sheet title={t('search.filtersTitle')} footer={footer} onClose={onClose}>
      <Section title={t('search.filters.category')}>
        <CategorySelector {...getSelectorProps('category')} />
      </Section>
      <Section title={t('search.filters.minRating')}>
        <SegmentedControl {...getSelectorProps('minRating')} />
      </Section>
      <Section title={t('search.filters.maxKm')}>
        <SegmentedControl {...getSelectorProps('maxKm')} />
      </Section>
      <Section title={t('search.filters.cuisine')}>
        <ChipSelector wrap {...getSelectorProps('cuisine')} />
      </Section>
    </Sheet>
  );
}
