import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterOptions } from '../../hooks/browse/useFilterOptions';
import Chip from '../controls/Chip';
import OptionSheet from '../forms/OptionSheet';
import HorizontalScroll from '../layout/HorizontalScroll';

const SORTS = ['distance', 'rating'];

function OptionChip({ title, options, value, onChange, ...chipProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip label={title} onPress={() => setIsSheetOpen(true)} {...chipProps} />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The sort, then a removable chip for each filter that is set, then a chip that sets each of the others. */
export default function FilterChips({ sort, filters, onChangeSort, onChangeFilters }) {
  const { t } = useTranslation();
  const optionsByFilter = useFilterOptions(filters.category);
  const filterNames = Object.keys(optionsByFilter);
  const setFilter = (name, value) => onChangeFilters({ ...filters, [name]: value });

  function renderActiveFilter(name) {
    const { label, icon } = optionsByFilter[name].find((option) => option.value === filters[name]);
    return (
      <Chip
        key={name}
        selected
        label={label}
        icon={icon}
        endIcon="close"
        aria-label={t('search.removeFilter', { label })}
        onPress={() => setFilter(name, undefined)}
      />
    );
  }

  function renderUnsetFilter(name) {
    return (
      <OptionChip
        key={name}
        title={t(`search.filters.${name}`)}
        endIcon="chevron-down"
        options={optionsByFilter[name]}
        onChange={(value) => setFilter(name, value)}
      />
    );
  }

  return (
    <HorizontalScroll>
      <OptionChip
        title={t('search.sortTitle')}
        label={t(`search.sorts.${sort}`)}
        icon="swap-vertical"
        options={SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
        value={sort}
        onChange={onChangeSort}
      />
      {filterNames.filter((name) => filters[name]).map(renderActiveFilter)}
      {filterNames.filter((name) => !filters[name]).map(renderUnsetFilter)}
    </HorizontalScroll>
  );
}
